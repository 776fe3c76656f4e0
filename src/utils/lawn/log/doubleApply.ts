import type { Application } from '../../../types/records/application';
import { daysBetween } from '../../base/dates';

/** The double-apply guard: the nearest log of that product and zone, before or after, in any season. */
export function tooCloseTo(
  entry: Pick<Application, 'productId' | 'zoneId' | 'date'>,
  reapplyDays: number | null,
  others: readonly Application[],
): Application | undefined {
  const gap = (log: Application): number => Math.abs(daysBetween(log.date, entry.date));
  return others
    .filter(log => log.productId === entry.productId && log.zoneId === entry.zoneId)
    .filter(log => gap(log) < (reapplyDays ?? 1))
    .sort((a, b) => gap(a) - gap(b))[0];
}
