const preset = require('@react-native/jest-preset');

const UNCOMPILED =
  'react-native|@react-native|@react-navigation|@notifee|react-redux|@reduxjs|immer|uuid';

const phone = (platform, testMatch) => ({
  ...preset,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  haste: { ...preset.haste, defaultPlatform: platform },
  transform: {
    ...preset.transform,
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', './test/setup.js'],
});

// Rules are the same on both phones, so only the screen tests run twice.
module.exports = {
  testTimeout: 60_000,
  projects: [phone('ios', ['**/*.test.ts?(x)']), phone('android', ['**/*.test.tsx'])],
};
