import type { Day } from '../../../types/records/fields';
import { rulesAt, type LocalRule } from './regions';
import type { Regulated, Span } from './table';

export type Closure = Extract<LocalRule, { kind: 'closed' }>;

export function isWithin(day: Day, { from, to }: Span): boolean {
  const monthAndDay = day.slice(5);
  return from <= to
    ? from <= monthAndDay && monthAndDay <= to
    : from <= monthAndDay || monthAndDay <= to;
}

/** The rule that closes a day to these nutrients, or with none named, to a feed of nitrogen. */
export function closureOn(
  zip: string,
  day: Day,
  nutrients: Record<Regulated, number> = { n: 1, p: 0, k: 0 },
): Closure | null {
  return (
    rulesAt(zip)
      .filter(rule => rule.kind === 'closed')
      .find(rule => isWithin(day, rule) && rule.bars.some(barred => nutrients[barred] > 0)) ?? null
  );
}
