/* global jest, __dirname */
require('fast-check').configureGlobal({ seed: 20270106 });

jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => ({}));

// Each stands in for native code, so that its library's own JavaScript runs in the tests.
for (const mock of require('fs').readdirSync(`${__dirname}/mocks`)) {
  require(`./mocks/${mock}`);
}
