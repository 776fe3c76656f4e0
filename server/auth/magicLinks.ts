import { randomUUID } from 'node:crypto';
import type { SignedIn } from '../../src/types/auth';
import type { Database } from '../database/tables';
import { HttpError } from '../errors';
import { LINK_MINUTES } from './linkSender';
import { hashOf, newToken, startSession } from './sessions';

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

/** `heldTokenHash` is of the session, if any, that the device opening the link already has. */
export function redeemLink(db: Database, token: string, heldTokenHash: string): Promise<SignedIn> {
  return db.transaction().execute(async tx => {
    const link = await tx
      .deleteFrom('magic_links')
      .where('token_hash', '=', hashOf(token))
      .where('expires_at', '>', new Date())
      .returning('email')
      .executeTakeFirst();
    if (!link) {
      throw new HttpError(
        400,
        'badLink',
        'This link has been used or has expired. Ask for a new one.',
      );
    }
    const { email } = link;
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
      const held = await tx
        .selectFrom('sessions')
        .select('user_id')
        .where('token_hash', '=', heldTokenHash)
        .executeTakeFirst();
      // Someone else may have signed up with this address before its owner did.
      const stranger = held?.user_id !== user.id;
      await tx
        .updateTable('users')
        .set({ verified: true, password_hash: stranger ? null : user.password_hash })
        .where('id', '=', user.id)
        .execute();
      if (stranger) {
        await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
      }
    }
    return startSession(tx, user);
  });
}
