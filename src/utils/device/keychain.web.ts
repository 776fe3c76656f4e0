import type * as Native from './keychain';

const KEY = 'lawn.session';

export const readSecret: typeof Native.readSecret = async () => localStorage.getItem(KEY);

export const writeSecret: typeof Native.writeSecret = async secret =>
  secret === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, secret);
