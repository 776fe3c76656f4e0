/* global jest */
jest.mock('react-native-fs', () => {
  const files = new Map();
  const under = path => [...files.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
  return {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    mkdir: async () => {},
    exists: async path => under(path).length > 0,
    writeFile: async (path, content) => void files.set(path, content),
    readFile: async path => files.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`)),
    unlink: async path => under(path).forEach(key => files.delete(key)),
  };
});
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
