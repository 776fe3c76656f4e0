import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { SignedIn } from '../../src/types/auth';
import { DAY_MS } from '../../src/utils/base/dates';
import type { Database } from '../database/tables';
import { HttpError } from '../errors';

const UNUSED_SESSION_MS = 180 * DAY_MS;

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

export async function userIdOf(db: Database, request: FastifyRequest): Promise<string> {
  const hash = tokenHashOf(request);
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', hash)
    .executeTakeFirst();
  if (session?.user_id === null) {
    throw accountGone();
  }
  const unusedMs = Date.now() - Number(session?.last_used_at);
  if (!session || unusedMs > UNUSED_SESSION_MS) {
    throw new HttpError(401, 'signedOut', 'Sign in again.');
  }
  if (unusedMs > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: new Date() })
      .where('token_hash', '=', hash)
      .execute();
  }
  return session.user_id;
}
