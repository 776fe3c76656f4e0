import { DAY_MS } from '../../src/utils/base/dates';
import { TryLater } from '../errors';

const MAX_ZIPS_A_DAY = 20;

/**
 * Every account draws on one daily quota, which the provider renews at midnight UTC. The function
 * returned counts a ZIP code against an account's day, or refuses it with 429.
 */
export function createZipLimit(): (userId: string, zip: string, now: number) => void {
  const zipsByAccount = new Map<string, Set<string>>();
  let dayEndsAt = 0;
  return (userId, zip, now) => {
    if (now >= dayEndsAt) {
      zipsByAccount.clear();
      dayEndsAt = now - (now % DAY_MS) + DAY_MS;
    }
    const zips = zipsByAccount.get(userId) ?? new Set();
    if (zips.size >= MAX_ZIPS_A_DAY && !zips.has(zip)) {
      const reason = `You can get the weather for ${MAX_ZIPS_A_DAY} ZIP codes a day.`;
      throw new TryLater(429, 'tooManyZips', reason, dayEndsAt - now);
    }
    zipsByAccount.set(userId, zips.add(zip));
  };
}
