import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { TryLater } from '../errors';
import { addressLimit } from './limits';
import { newToken } from './sessions';

/** Two of Node's four worker threads stay free for files, compression and name lookups. */
const hashing = pLimit(2);
const MAX_WAITING = 100;

async function whenFree<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= MAX_WAITING) {
    throw new TryLater(503, 'busy', 'The server is busy.', 5000);
  }
  return hashing(work);
}

/** Keyboards differ in how they write an accented letter. */
const normalized = (password: string): string => password.normalize('NFKC');

/** The library's defaults are argon2id at OWASP's 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return whenFree(() => hash(normalized(password)));
}

type PasswordCheck = (
  request: FastifyRequest,
  attempt: { email: string; password: string; passwordHash: string | null },
) => Promise<boolean>;

/** Only wrong passwords count against the limit. */
export async function createPasswordCheck(): Promise<PasswordCheck> {
  const countAttempt = addressLimit(10);
  // Checked in a missing password's place, so that the time taken doesn't tell who has an account.
  const decoy = await hashPassword(newToken());
  return async (request, { email, password, passwordHash }) => {
    // With the hash in the key, a new password starts a new count.
    const giveBack = await countAttempt(request, `${email} ${passwordHash}`);
    let wrong = false;
    try {
      wrong = !(await whenFree(() => verify(passwordHash ?? decoy, normalized(password))));
      return !wrong;
    } finally {
      if (!wrong) {
        await giveBack();
      }
    }
  };
}
