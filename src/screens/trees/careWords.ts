import type { CareType, TreeCareLog } from '../../types/records/tree';
import type { Format } from '../../utils/units/format';

export const CARE_LABELS: Record<CareType, string> = {
  water: 'Water',
  feed: 'Feed',
  prune: 'Prune',
  ph: 'pH',
};

/** A log's value is gal of water, lb of feed, or the pH. */
export function careTitle({ type, value }: TreeCareLog, format: Format): string {
  const print = { water: format.water, feed: format.weight, ph: format.number, prune: null }[type];
  return value === null || !print ? CARE_LABELS[type] : `${CARE_LABELS[type]}: ${print(value)}`;
}
