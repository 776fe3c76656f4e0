import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Zone } from '../../../types/records/zone';
import { deviceDay } from '../../base/dates';
import { grassNamed } from '../../lawn/grasses';
import { totalDelivered } from '../../lawn/log/delivered';
import {
  loggedInYear,
  loggedPer1k,
  yearlyNitrogen,
  type YearsNitrogen,
} from '../../lawn/log/yearly';
import { isNear } from './isNear';
import type { LogReading, LogRow } from './readLog';

/** A zone's calendar year, as a calculation finds it. */
export interface ZoneYear {
  zone: Zone;
  logs: Application[];
  /** The calculation is already among those logs, so it must not be added to them again. */
  logged: boolean;
}

/** What was logged is often the answer rounded: 20 lb for 20.8. */
const SAME_RATE = 0.1;

function isLogOf(row: LogRow, log: Application, zone: Zone): boolean {
  return log.productId === row.libraryId && isNear(SAME_RATE, loggedPer1k(log, zone), row.per1k);
}

/** Applied or written down today. On a later day, the same calculation is the next application. */
function isTodays({ date, loggedAt }: Application, today: Day): boolean {
  return date === today || (loggedAt !== undefined && deviceDay(Date.parse(loggedAt)) === today);
}

export function zoneYears(
  { rows, zones }: LogReading,
  allLogs: readonly Application[],
  today: Day,
): ZoneYear[] {
  return zones.map(zone => {
    const logs = loggedInYear(allLogs, zone.id, today);
    const logged = rows.every(row =>
      logs.some(log => isLogOf(row, log, zone) && isTodays(log, today)),
    );
    return { zone, logs, logged };
  });
}

export function nitrogenOfYear(
  rows: readonly LogRow[],
  { zone, logs, logged }: ZoneYear,
): YearsNitrogen {
  const added = logged ? 0 : totalDelivered(rows.map(row => row.delivered)).lbPer1k.n;
  return yearlyNitrogen(logs, added, grassNamed(zone.grassType));
}
