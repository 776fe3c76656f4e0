/* global jest, Buffer */
import { NativeModules } from 'react-native';

export const camera = {
  /** A new install, whose user will give this answer when asked. */
  reset({ userAllows = true, inUse = false } = {}) {
    Object.assign(this, { userAllows, inUse, permission: 'not-determined' });
  },
};
camera.reset();

/** Set `reply` to what the system's photo picker answers. */
export const photoPicker = { reply: { didCancel: true } };

NativeModules.ImagePicker = { launchImageLibrary: (_, answer) => answer(photoPicker.reply) };

/** The file that it saves holds only its size and format, as text. */
const image = (width, height) => ({
  width,
  height,
  resizeAsync: async (...size) => image(...size),
  async saveToTemporaryFileAsync(format) {
    const path = `/tmp/drawn.${format}`;
    NativeModules.RNFSManager.files.set(path, Buffer.from(`${width}x${height} ${format}`));
    return path;
  },
});

const subscribe = () => ({ remove() {} });
const BACK_CAMERA = { id: '0', position: 'back' };

const session = {
  configure: async connections => connections.map(() => ({ dispose() {} })),
  start: async () => camera.inUse && Promise.reject(new Error('The camera is in use.')),
  stop: async () => {},
  dispose() {},
  addOnErrorListener: subscribe,
};

// vision-camera and nitro-image reach their native code through these Nitro objects.
const mockHybridObjects = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    async requestCameraPermission() {
      camera.permission = camera.userAllows ? 'authorized' : 'denied';
      return camera.userAllows;
    },
    createDeviceFactory: async () => ({
      cameraDevices: [BACK_CAMERA],
      getDefaultCamera: () => BACK_CAMERA,
      addOnCameraDevicesChangedListener: subscribe,
    }),
    createCameraSession: async () => session,
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createPreviewOutput: () => ({}),
    createPhotoOutput: () => ({
      capturePhoto: async () => ({ toImageAsync: async () => image(3024, 4032), dispose() {} }),
    }),
  },
  ImageFactory: { loadFromFileAsync: async () => image(1280, 720) },
  ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: name => mockHybridObjects[name] },
  getHostComponent: name => name,
  callback: f => ({ f }),
}));

// Its source is what Metro loads. The build that Jest would choose can't find its own files.
jest.mock('react-native-nitro-image', () => require('react-native-nitro-image/src'));
