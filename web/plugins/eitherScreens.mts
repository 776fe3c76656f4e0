import type { Plugin } from 'vite';
import { otherSpelling } from '../../scripts/screensSpelling.js';

export function eitherScreens(): Plugin {
  return {
    name: 'either-screens',
    resolveId: {
      // Runs only after Vite's own resolver has failed.
      filter: { id: /\/[sS]creens\// },
      handler(request, importer) {
        const respelled = otherSpelling(request);
        return respelled ? this.resolve(respelled, importer) : null;
      },
    },
  };
}
