import { defineConfig } from 'vitest/config';

export default defineConfig({
  logLevel: 'warn',
  build: {
    ssr: 'server/main.ts',
    outDir: 'dist/server',
    target: 'node20',
    rolldownOptions: { output: { entryFileNames: 'main.mjs' } },
  },
  test: { include: ['server/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
