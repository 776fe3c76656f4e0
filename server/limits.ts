import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { TryLater } from './errors';

export interface Limit {
  /** Counts an attempt, or refuses it with 429. */
  take(key: string, cost?: number): Promise<void>;
  giveBack(key: string, cost?: number): Promise<unknown>;
}

/** Allows each key `max` attempts in so many minutes, counted from its first. */
export function createLimit(max: number, minutes: number): Limit {
  const counts = new RateLimiterMemory({ points: max, duration: minutes * 60 });
  return {
    async take(key, cost) {
      await counts.consume(key, cost).catch(async ({ msBeforeNext }: RateLimiterRes) => {
        await counts.reward(key, cost);
        throw new TryLater(429, 'tooManyAttempts', 'Too many attempts.', msBeforeNext);
      });
    },
    giveBack: (key, cost) => counts.reward(key, cost),
  };
}
