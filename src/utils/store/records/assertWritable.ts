import { RECORDS, type RecordChange } from '../../../types/records';
import { statusOf } from '../billing/localBilling';
import { selectEntitlement } from '../billing/proAccess';
import { selectClosedSeasonOf } from '../log/seasons';
import type { AppState } from '../store';
import { selectRecord } from './selectors';

export function assertPro(state: AppState, now: number): void {
  if (statusOf(selectEntitlement(state), now).state === 'lapsed') {
    throw new Error('Changing this needs Pro. Your records are safe.');
  }
}

/** Here, and not in the screens, so that no link or stale screen gets round a lapse or a closed season. */
export function assertWritable(
  state: AppState,
  changes: readonly RecordChange[],
  now: number,
): void {
  for (const change of changes) {
    if (RECORDS[change.type].pro) {
      assertPro(state, now);
    }
    if (change.type === 'application') {
      const before = selectRecord(state, 'application', change.data.id);
      const closed =
        (before && selectClosedSeasonOf(state, before)) ?? selectClosedSeasonOf(state, change.data);
      if (closed) {
        throw new Error(`The ${closed.year} season is closed, so its logs can’t be changed.`);
      }
    }
  }
}
