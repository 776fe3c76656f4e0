const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**', 'server/testing/**'];
const NAVIGATION = '**/Navigation/**';
const SCREENS = '**/screens/**';
const COMPONENTS = '**/components/**';
const IMPURE = ['react', 'react-*', '@react-*/**', '**/store/**', '**/services/**', '**/device/**'];

const forbid = (files, group, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'moment', message: 'Use utils/dates.' }],
        patterns: [{ group, message: 'Imports run one way. See docs/architecture.md.' }],
      },
    ],
  },
});

module.exports = [
  { ignores: ['build/', 'dist/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  ...reactNative,
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  { rules: { 'no-void': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(['src/**'], ['**/server/**'], ['src/utils/dates.ts']),
  forbid(['src/screens/**', 'src/Screens/**'], ['**/server/**', NAVIGATION]),
  forbid(['src/components/**'], ['**/server/**', NAVIGATION, SCREENS]),
  forbid(['src/utils/**'], ['**/server/**', NAVIGATION, SCREENS, COMPONENTS], ['**/dates.ts']),
  forbid(['src/utils/lawn/**', 'server/**'], [NAVIGATION, SCREENS, COMPONENTS, ...IMPURE]),
  forbid(['src/types/**'], ['**/server/**', NAVIGATION, SCREENS, COMPONENTS, '**/utils/**']),
];
