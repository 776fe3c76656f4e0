import type { FastifyInstance, FastifyRequest } from 'fastify';
import { emailSchema } from '../../src/types/auth';
import { HttpError } from '../errors';
import { isLoopback } from '../settings';

const timeWindow = '15 minutes';

export interface Limit {
  /** Counts an attempt, or refuses it with 429. */
  take(request: FastifyRequest): Promise<void>;
  giveBack(request: FastifyRequest): Promise<unknown>;
}

export function limitOf(
  app: FastifyInstance,
  options: Parameters<FastifyInstance['createRateLimit']>[0],
): Limit {
  const check = app.createRateLimit({ timeWindow, ...options });
  return {
    async take(request) {
      const limit = await check(request);
      if (!limit.isAllowed && limit.isExceeded) {
        const minutes = Math.ceil(limit.ttlInSeconds / 60);
        throw new HttpError(
          429,
          'tooManyAttempts',
          `Too many attempts. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`,
        );
      }
    },
    giveBack: request => check(request, { refund: true }),
  };
}

const addressOf = (request: FastifyRequest): string =>
  emailSchema.parse((request.body as { email: unknown }).email);

export function authLimits(
  app: FastifyInstance,
): Record<'caller' | 'wrongPasswords' | 'links', Limit> {
  return {
    // Behind a proxy on this machine, `ip` is the real caller's.
    caller: limitOf(app, { max: 60, allowList: request => isLoopback(request.ip) }),
    wrongPasswords: limitOf(app, { max: 10, keyGenerator: addressOf }),
    links: limitOf(app, { max: 5, keyGenerator: addressOf }),
  };
}
