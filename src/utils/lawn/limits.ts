/** True when `value` passes `limit` by more than floating-point noise. */
export function exceeds(value: number, limit: number): boolean {
  return value > limit * (1 + 1e-9) + 1e-12;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
