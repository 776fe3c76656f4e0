import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createLimit } from '../limits';
import { isLoopback } from '../settings';

export const LIMIT_MINUTES = 15;

/** Behind a trusted proxy, `ip` is the real caller's. An IPv6 subscriber has a whole /64 to pick from. */
function callerOf({ ip }: FastifyRequest): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join() : String(address);
}

/** One allowance for each caller. A route's options say which of its replies count against it. */
export function callerLimit(
  max: number,
): (counts: (status: number) => boolean) => RouteShorthandOptions {
  const limit = createLimit(max, LIMIT_MINUTES);
  const counted = new WeakMap<FastifyRequest, string>();
  return counts => ({
    async onRequest(request) {
      if (!isLoopback(request.ip)) {
        const caller = callerOf(request);
        await limit.take(caller);
        counted.set(request, caller);
      }
    },
    async onSend(request, reply) {
      const caller = counted.get(request);
      if (caller && !counts(reply.statusCode)) {
        await limit.giveBack(caller);
      }
    },
  });
}

/** Counts an attempt or refuses it. Resolves to the function that takes it off the count again. */
type AddressLimit = (request: FastifyRequest, address: string) => Promise<() => Promise<unknown>>;

/**
 * Each caller has an allowance of its own for an address, so that nobody can use up its owner's.
 * Once a crowd has used ten allowances, each further caller gets a single attempt.
 */
export function addressLimit(max: number): AddressLimit {
  const each = createLimit(max, LIMIT_MINUTES);
  const crowd = new RateLimiterMemory({ points: 10 * max, duration: LIMIT_MINUTES * 60 });
  return async (request, address) => {
    const key = `${callerOf(request)} ${address}`;
    const cost = (await crowd.get(address))?.remainingPoints === 0 ? max : 1;
    await each.take(key, cost);
    await crowd.penalty(address);
    return () => Promise.all([each.giveBack(key, cost), crowd.reward(address)]);
  };
}
