import { NativeModules, Platform } from 'react-native';

export const keychain = { entries: new Map(), failing: false };

// A locked iPhone, and an Android keystore that has lost its key.
const FAILURE = Platform.select({
  ios: { code: 'E_AUTH_INTERACTION_NOT_ALLOWED', message: 'User interaction is not allowed.' },
  android: { code: 'E_INTERNAL_ERROR', message: 'Could not decrypt data with alias: session' },
});
const storage = Platform.select({ ios: 'keychain', android: 'KeystoreAESGCM_NoAuth' });

const method =
  work =>
  async ({ service }, ...rest) =>
    keychain.failing ? Promise.reject(Object.assign(new Error(), FAILURE)) : work(service, ...rest);

NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: method(service => keychain.entries.get(service) ?? false),
  setGenericPasswordForOptions: method((service, username, password) => {
    keychain.entries.set(service, { service, storage, username, password });
    return { service, storage };
  }),
  resetGenericPasswordForOptions: method(service => {
    keychain.entries.delete(service);
    return true;
  }),
};
