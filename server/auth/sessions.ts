import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { SignedIn } from '../../src/types/auth';
import { DAY_MS } from '../../src/utils/base/dates';
import type { Database, Tables } from '../database/tables';
import { HttpError } from '../errors';

const UNUSED_SESSION_MS = 180 * DAY_MS;
/**
 * A session is ended by making it expire. Its row stays, so that a signed-out device which still
 * has the account's records can be told when the account is deleted.
 */
const ENDED = { last_used_at: new Date(0) };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind the token check. */
    userId: string;
  }
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token is 256 random bits, so a fast hash is enough. */
export function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function tokenHashOf(request: FastifyRequest): string {
  return hashOf(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

export function accountGone(): HttpError {
  return new HttpError(410, 'accountDeleted', 'This account has been deleted.');
}

export async function startSession(
  db: Database,
  { id, email }: { id: string; email: string },
): Promise<SignedIn> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: id, last_used_at: new Date() })
    .execute();
  const profile = await db
    .selectFrom('records')
    .select('data')
    .where('user_id', '=', id)
    .where('type', '=', 'profile')
    .executeTakeFirst();
  return { token, userId: id, email, profile: JSON.parse(profile?.data ?? 'null') };
}

export async function endSession(db: Database, tokenHash: string): Promise<void> {
  await db.updateTable('sessions').set(ENDED).where('token_hash', '=', tokenHash).execute();
}

export async function endSessionsOf(db: Database, userId: string, exceptHash = ''): Promise<void> {
  await db
    .updateTable('sessions')
    .set(ENDED)
    .where('user_id', '=', userId)
    .where('token_hash', '!=', exceptHash)
    .execute();
}

function findSession(db: Database, tokenHash: string): Promise<Tables['sessions'] | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
}

const unusedMs = (session: Tables['sessions']): number => Date.now() - Number(session.last_used_at);

export async function isSignedInAs(
  db: Database,
  tokenHash: string,
  userId: string,
): Promise<boolean> {
  const session = await findSession(db, tokenHash);
  return session?.user_id === userId && unusedMs(session) <= UNUSED_SESSION_MS;
}

export async function userIdOf(db: Database, request: FastifyRequest): Promise<string> {
  const session = await findSession(db, tokenHashOf(request));
  if (session?.user_id === null) {
    throw accountGone();
  }
  if (!session || unusedMs(session) > UNUSED_SESSION_MS) {
    throw new HttpError(401, 'signedOut', 'Sign in again.');
  }
  if (unusedMs(session) > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: new Date() })
      .where('token_hash', '=', session.token_hash)
      // It may have been ended since it was read.
      .where('last_used_at', '>', ENDED.last_used_at)
      .execute()
      // A full disk must not stop a device from reading.
      .catch((error: Error) => request.log.warn(error.message));
  }
  return session.user_id;
}
