import type { LogDraft } from '../../types/logDraft';
import type { Day } from '../../types/records/fields';
import { yearOf } from '../../utils/base/dates';
import { useToday } from '../../utils/device/useNow';
import { valuesOfDraft } from '../../utils/drafts/log/logValues';
import { readLog, type LogRow } from '../../utils/drafts/log/readLog';
import { zoneYears, type ZoneYear } from '../../utils/drafts/log/zoneYears';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useAppSelector } from '../../utils/store/hooks';
import { selectLogContext, selectLogsOfYear } from '../../utils/store/log/selectors';

/** A calculation as the log would read it, beside what each of its zones has had this year. */
export function useDraftInYear(draft: LogDraft): { rows: LogRow[]; years: ZoneYear[]; today: Day } {
  const today = useToday();
  const hasLog = useProAccess() !== 'locked';
  const context = useAppSelector(state => selectLogContext(state, today));
  const logs = useAppSelector(state => selectLogsOfYear(state, yearOf(today)));
  const reading = readLog(valuesOfDraft(draft, context), context);
  return { rows: reading.rows, years: hasLog ? zoneYears(reading, logs, today) : [], today };
}
