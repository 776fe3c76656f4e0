import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
// @ts-expect-error The package ships no types.
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICONS = 'node_modules/@react-native-vector-icons/material-design-icons';
const PAPER_ICONS = ['check', 'close', 'magnify', 'checkbox-marked', 'checkbox-blank-outline'];
const LATIN = String.fromCodePoint(...Array.from({ length: 224 }, (_, index) => 32 + index));

/** Every icon whose name stands as a string somewhere in the app. */
function usedGlyphs(): Record<string, number> {
  const all = JSON.parse(readFileSync(`${ICONS}/glyphmaps/MaterialDesignIcons.json`, 'utf8'));
  const strings = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(
      path => readFileSync(join('src', path), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    );
  const names = [...PAPER_ICONS, ...strings].filter(name => Object.hasOwn(all, name));
  return Object.fromEntries(names.map(name => [name, all[name]]));
}

async function fontFace(family: string, file: string, characters: string): Promise<string> {
  const font = await subsetFont(readFileSync(file), characters, { targetFormat: 'woff2' });
  const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
  return `@font-face { font-family: '${family}'; src: ${source}; }`;
}

/** The whole icon font is larger than the rest of the app, so only what is drawn is shipped. */
export function subsetFonts(): Plugin {
  const glyphs = usedGlyphs();
  return {
    name: 'subset-fonts',
    resolveId: id => (id === 'virtual:glyphs' ? `\0${id}` : null),
    load: id => (id === '\0virtual:glyphs' ? `export default ${JSON.stringify(glyphs)}` : null),
    // In the page itself, since a style sheet would queue behind the app's code.
    async transformIndexHtml() {
      const icons = String.fromCodePoint(...Object.values(glyphs));
      const display = 'BarlowSemiCondensed-Bold';
      const faces = [
        await fontFace('MaterialDesignIcons', `${ICONS}/fonts/MaterialDesignIcons.ttf`, icons),
        await fontFace(display, `assets/fonts/${display}.ttf`, `${LATIN}⅓⅔⅛₂₅–’“”…−`),
      ];
      return [{ tag: 'style', children: faces.join('\n'), injectTo: 'head' }];
    },
  };
}
