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
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-date-picker', () => 'DatePicker');

for (const mock of require('fs').readdirSync(`${__dirname}/mocks`)) {
  require(`./mocks/${mock}`);
}
