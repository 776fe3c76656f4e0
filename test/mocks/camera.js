/* global jest */
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({}),
  usePhotoOutput: jest.fn(),
  useCameraPermission: jest.fn(() => ({
    hasPermission: false,
    requestPermission: async () => false,
  })),
}));
