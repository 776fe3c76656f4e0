import { exceeds } from '../../base/numbers';

/** Whether two positive figures differ by no more than that share. 0 allows for floating-point noise. */
export function isNear(share: number, a: number, b: number): boolean {
  return !exceeds(Math.max(a, b), Math.min(a, b) * (1 + share));
}
