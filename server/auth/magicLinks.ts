import { randomUUID } from 'node:crypto';
import type { SignedIn } from '../../src/types/auth';
import type { Database } from '../database/tables';
import { HttpError } from '../errors';
import { endSessionsOf, hashOf, isSignedInAs, newToken, startSession } from './sessions';

// Anyone can sign up with any address, and only a link shows whose it is. So whoever opens the first
// link keeps the sign-up's password and sessions only by holding one of those sessions, or by
// giving that password.

export const LINK_MINUTES = 15;

function badLink(): HttpError {
  return new HttpError(
    400,
    'badLink',
    'This link has been used or has expired. Ask for a new one.',
  );
}

export async function issueLink(db: Database, email: string): Promise<string> {
  const token = newToken();
  const expires = new Date(Date.now() + LINK_MINUTES * 60_000);
  await db.deleteFrom('magic_links').where('expires_at', '<', new Date()).execute();
  await db
    .insertInto('magic_links')
    .values({ token_hash: hashOf(token), email, expires_at: expires })
    .execute();
  return token;
}

interface Opener {
  /** Of the session, if any, that the device opening the link already has. */
  heldTokenHash: string;
  /** Of the password, if any, that the user has just got right. */
  provenPasswordHash?: string | null;
}

/** Looks at a link without spending it. */
export async function findLink(
  db: Database,
  token: string,
  { heldTokenHash }: Opener,
): Promise<{ email: string; passwordHash: string | null; needsPassword: boolean }> {
  const { email, id, verified, password_hash } = await db
    .selectFrom('magic_links')
    .leftJoin('users', 'users.email', 'magic_links.email')
    .select(['magic_links.email', 'id', 'verified', 'password_hash'])
    .where('token_hash', '=', hashOf(token))
    .where('expires_at', '>', new Date())
    .executeTakeFirstOrThrow(badLink);
  const needsPassword = id !== null && !verified && !(await isSignedInAs(db, heldTokenHash, id));
  return { email, passwordHash: password_hash, needsPassword };
}

export function redeemLink(db: Database, token: string, opener: Opener): Promise<SignedIn> {
  return db.transaction().execute(async tx => {
    const { email } = await tx
      .deleteFrom('magic_links')
      .where('token_hash', '=', hashOf(token))
      .where('expires_at', '>', new Date())
      .returning('email')
      .executeTakeFirstOrThrow(badLink);
    await tx
      .insertInto('users')
      .values({ id: randomUUID(), email, verified: true })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const user = await tx
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (!user.verified) {
      const signedUp =
        opener.provenPasswordHash === user.password_hash ||
        (await isSignedInAs(tx, opener.heldTokenHash, user.id));
      await tx
        .updateTable('users')
        .set({ verified: true, password_hash: signedUp ? user.password_hash : null })
        .where('id', '=', user.id)
        .execute();
      if (!signedUp) {
        await endSessionsOf(tx, user.id);
      }
    }
    return startSession(tx, user);
  });
}
