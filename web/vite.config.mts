import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { eitherScreens } from './plugins/eitherScreens.mts';
import { homeScreen } from './plugins/homeScreen.mts';
import { precompress } from './plugins/precompress.mts';
import { quickStart } from './plugins/quickStart.mts';
import { subsetFonts } from './plugins/subsetFonts.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: 'web',
  logLevel: 'warn',
  plugins: [
    react({ compiler: true }),
    eitherScreens(),
    subsetFonts(),
    quickStart(),
    homeScreen(),
    precompress(),
  ],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        // Paper asks for each of these in turn.
        find: /^(@react-native-vector-icons|@expo\/vector-icons|react-native-vector-icons)\/.*/,
        replacement: resolve('web/GlyphIcon.tsx'),
      },
    ],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // React Navigation probes for exports that react-native-web lacks.
    rolldownOptions: { checks: { importIsUndefined: false, bundlerTimings: false } },
  },
});
