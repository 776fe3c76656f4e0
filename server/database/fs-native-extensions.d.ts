// The package has types of its own from 1.6, but that release crashes on Node 20.
declare module 'fs-native-extensions' {
  /** False if the file is already locked. */
  export function tryLock(fd: number): boolean;
}
