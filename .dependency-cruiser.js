// The layers of docs/architecture.md. Each may import only from those after it.
const LAYERS = [
  'Navigation',
  '[sS]creens',
  'components',
  'utils/store',
  'utils/api',
  'utils/storage',
  'utils/device',
  'utils/drafts',
  'utils/product',
  'utils/lawn',
  'utils/units',
  'utils/base',
  'types',
].map(folder => `^src/${folder}/`);

const FIRST_PURE = LAYERS.indexOf('^src/utils/drafts/');
const UI_LIBRARIES = '^node_modules/(@?react|@reduxjs|@notifee)';
const TESTS = ['\\.test\\.', '^server/testing/'];

// `reachable` follows every chain of imports, not only the first step.
const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: to, reachable: true },
});

module.exports = {
  forbidden: [
    ...LAYERS.map((layer, index) =>
      never('imports-run-one-way', layer, [...LAYERS.slice(0, index), '^(server|web|test)/']),
    ),
    {
      name: 'pure-code-imports-no-ui',
      severity: 'error',
      from: { path: [...LAYERS.slice(FIRST_PURE), '^server/'] },
      to: { path: UI_LIBRARIES, dependencyTypesNot: ['type-only'] },
    },
    never('server-imports-only-pure-code', '^server/', [...LAYERS.slice(0, FIRST_PURE), '^web/']),
    {
      name: 'every-folder-has-a-layer',
      severity: 'error',
      from: {},
      to: { path: '^src/', pathNot: LAYERS },
    },
    {
      name: 'only-dates-imports-moment',
      severity: 'error',
      from: { pathNot: '^src/utils/base/dates\\.ts$' },
      to: { path: '^node_modules/moment/' },
    },
    {
      name: 'no-circles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: TESTS,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
