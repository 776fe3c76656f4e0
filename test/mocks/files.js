/* global jest, Buffer */
// The native halves of react-native-fs, react-native-share and the document picker, so that the
// libraries' own JavaScript runs in tests. Replies and failures follow each platform's source.
const { NativeModules, Platform } = require('react-native');

const ios = Platform.OS === 'ios';
const files = new Map();
const folders = new Set(['/documents', '/caches', '/tmp']);

const parentOf = path => path.slice(0, path.lastIndexOf('/'));
const isUnder = (path, folder) => `${path}/`.startsWith(`${folder}/`);
const used = () => [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
const noSuchFile = path => new Error(`ENOENT: no such file or directory, open '${path}'`);

function bytesAt(path) {
  if (!files.has(path)) {
    throw noSuchFile(path);
  }
  return files.get(path);
}

function append(path, base64) {
  const bytes = Buffer.from(base64, 'base64');
  const room = disk.capacity - used();
  if (!folders.has(parentOf(path))) {
    throw noSuchFile(path);
  }
  files.set(path, Buffer.concat([files.get(path) ?? Buffer.of(), bytes.subarray(0, room)]));
  if (bytes.length > room) {
    throw ios ? noSuchFile(path) : new Error('write failed: ENOSPC (No space left on device)');
  }
}

const disk = {
  /** For tests: the bytes at each path, and the size of the disk. */
  files,
  capacity: Infinity,

  RNFSDocumentDirectoryPath: '/documents',
  RNFSCachesDirectoryPath: '/caches',
  addListener() {},
  removeListeners() {},
  getFSInfo: async () => ({ totalSpace: disk.capacity, freeSpace: disk.capacity - used() }),
  exists: async path => [...folders, ...files.keys()].some(known => isUnder(known, path)),
  stat: async path => ({ size: bytesAt(path).length, ctime: 0, mtime: 0 }),
  readDir: async folder =>
    [...files.keys()]
      .filter(path => parentOf(path) === folder)
      .map(path => ({ path, name: path.slice(folder.length + 1) })),
  readFile: async path => bytesAt(path).toString('base64'),
  read: async (path, length, start) =>
    bytesAt(path).toString('base64', start, ios && length === 0 ? undefined : start + length),
  appendFile: async (path, base64) => append(path, base64),
  async writeFile(path, base64) {
    files.delete(path);
    append(path, base64);
  },
  async mkdir(path) {
    for (let folder = path; folder; folder = parentOf(folder)) {
      folders.add(folder);
    }
  },
  async moveFile(from, to) {
    if (ios && files.has(to)) {
      throw new Error('An item with the same name already exists.');
    }
    files.set(to, bytesAt(from));
    files.delete(from);
  },
  async unlink(path) {
    if (!(await disk.exists(path))) {
      throw noSuchFile(path);
    }
    for (const paths of [files, folders]) {
      [...paths.keys()].filter(known => isUnder(known, path)).forEach(known => paths.delete(known));
    }
  },
};

NativeModules.RNFSManager = disk;
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({
    success: true,
    message: ios ? 'com.apple.DocumentManagerUICore.SaveToFiles' : 'OK',
  })),
};
NativeModules.RNDocumentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
