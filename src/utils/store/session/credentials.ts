import { credentialsSchema, type Credentials } from '../../../types/auth';
import { createQueue } from '../../base/queue';
import { readSecret, writeSecret } from '../../device/keychain';

// What the keychain holds: the present sign-in, and a list of those that were signed out.

export async function readCredentials(): Promise<Credentials | null> {
  return credentialsSchema.nullable().parse(JSON.parse((await readSecret()) ?? 'null'));
}

export function saveCredentials(credentials: Credentials | null): Promise<void> {
  return writeSecret(credentials && JSON.stringify(credentials));
}

export async function readSignedOut(): Promise<Credentials[]> {
  return credentialsSchema.array().parse(JSON.parse((await readSecret('signedOut')) ?? '[]'));
}

function saveSignedOut(list: Credentials[]): Promise<void> {
  return writeSecret(list.length > 0 ? JSON.stringify(list) : null, 'signedOut');
}

const enqueue = createQueue();
const without = (list: Credentials[], { token }: Credentials): Credentials[] =>
  list.filter(held => held.token !== token);

export function addSignedOut(credentials: Credentials): Promise<void> {
  return enqueue(async () => {
    // A list that can't be read is replaced, or nobody could sign out of this device again.
    const list = await readSignedOut().catch(() => []);
    await saveSignedOut([...without(list, credentials), credentials]);
  });
}

export function forgetSignedOut(credentials: Credentials): Promise<void> {
  return enqueue(async () => saveSignedOut(without(await readSignedOut(), credentials)));
}
