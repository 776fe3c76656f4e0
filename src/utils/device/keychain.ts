import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** `signedOut` holds the tokens that are still to be revoked. */
type SecretName = 'session' | 'signedOut';

const serviceOf = (name: SecretName): string => `com.lawncalculator.${name}`;

export async function readSecret(name: SecretName = 'session'): Promise<string | null> {
  const held = await getGenericPassword({ service: serviceOf(name) }).catch(() => {
    throw new Error('This phone’s secure storage couldn’t open your sign-in.');
  });
  return held ? held.password : null;
}

export async function writeSecret(
  secret: string | null,
  name: SecretName = 'session',
): Promise<void> {
  const service = serviceOf(name);
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  const writing =
    secret === null
      ? resetGenericPassword({ service })
      : setGenericPassword(name, secret, { service, accessible });
  await writing.catch(() => {
    throw new Error('This phone’s secure storage couldn’t update your sign-in. Try again.');
  });
}
