import { expect, test, vi } from 'vitest';
import { hashPassword } from './passwords';

const argon2 = vi.hoisted(() => ({ running: 0, mostAtOnce: 0 }));
vi.mock('@node-rs/argon2', () => ({
  async hash(password) {
    argon2.mostAtOnce = Math.max(argon2.mostAtOnce, (argon2.running += 1));
    await new Promise(setImmediate);
    argon2.running -= 1;
    return `hash of ${password}`;
  },
}));

test('of 300 passwords at once, two are hashed at a time, 100 wait and the rest get 503', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 300 }, () => hashPassword('a')));
  expect(argon2.mostAtOnce).toBe(2);
  expect(outcomes.map(({ value, reason }) => value ?? reason.status)).toEqual([
    ...Array(102).fill('hash of a'),
    ...Array(198).fill(503),
  ]);
  expect(await hashPassword('b')).toBe('hash of b');
});
