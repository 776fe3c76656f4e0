import type * as Native from './keychain';

export const readSecret: typeof Native.readSecret = async (name = 'session') =>
  localStorage.getItem(`lawn.${name}`);

export const writeSecret: typeof Native.writeSecret = async (secret, name = 'session') =>
  secret === null
    ? localStorage.removeItem(`lawn.${name}`)
    : localStorage.setItem(`lawn.${name}`, secret);
