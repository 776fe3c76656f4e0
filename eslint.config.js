const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**', 'server/testing/**'];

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
];
