import type { LogDraft } from '../../types/logDraft';
import { useToday } from '../../utils/device/useNow';
import { jobOf } from '../../utils/lawn/jobs';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { useYearlyMaximum } from '../log/useYearlyMaximum';
import { newGrassNotices } from '../weather/newGrassWords';
import type { Worded } from './Notices';

const NOTHING: LogDraft = { zoneIds: [], areaSqFt: null, rows: [] };

/** What this lawn's own records say against a dose that is right by the label. */
export function useLawnNotices(log: LogDraft | null): Worded[] {
  const draft = log ?? NOTHING;
  const jobs = draft.rows.map(({ product }) => jobOf(product));
  return [
    ...newGrassNotices(useActiveZones(), draft.zoneIds, jobs, useToday()),
    ...useYearlyMaximum(draft),
  ];
}
