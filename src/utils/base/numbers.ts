/** True when `value` passes `limit` by more than floating-point noise. */
export function exceeds(value: number, limit: number): boolean {
  return value > limit * (1 + 1e-9) + 1e-12;
}

/** Rounds up, except where floating-point noise alone would turn exactly one bag into two. */
export function wholeNeeded(count: number): number {
  return Math.ceil(count * (1 - 1e-9));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
