/* global jest */
jest.mock('react-native-keychain', () => {
  let password = null;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => password !== null && { password },
    setGenericPassword: async (_, secret) => Boolean((password = secret)),
    resetGenericPassword: async () => (password = null),
  };
});
