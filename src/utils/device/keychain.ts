import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.lawncalculator.session';

export async function readSecret(): Promise<string | null> {
  const held = await getGenericPassword({ service });
  return held ? held.password : null;
}

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) {
    await resetGenericPassword({ service });
  } else if (
    !(await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }))
  ) {
    throw new Error('The sign-in could not be saved on this device.');
  }
}
