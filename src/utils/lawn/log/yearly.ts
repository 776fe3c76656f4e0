import type { LoggedProduct } from '../../../types/logDraft';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Zone } from '../../../types/records/zone';
import { yearOf } from '../../base/dates';
import { exceeds, sum } from '../../base/numbers';
import type { Grass } from '../grasses';
import { perThousand } from '../nutrients';
import { materialOfProduct } from '../productRecord';
import { isWeight, storedAmount } from './amounts';
import { asMeasured } from './asMeasured';
import { totalDelivered } from './delivered';

/** By calendar date, and not by season. */
export function loggedInYear(
  logs: readonly Application[],
  zoneId: string,
  day: Day,
): Application[] {
  return logs.filter(log => log.zoneId === zoneId && yearOf(log.date) === yearOf(day));
}

/** lb or gal of the product per 1,000 sq ft. A log that names no area covered its whole zone. */
export function loggedPer1k(log: Application, zone: Zone): number {
  return perThousand(storedAmount(log), log.areaSqFt ?? zone.areaSqFt);
}

/** lb per 1,000 sq ft. */
export interface YearsNitrogen {
  logged: number;
  added: number;
  total: number;
  over: boolean;
  /** Logs whose nitrogen isn't known. */
  uncounted: number;
}

export function yearlyNitrogen(
  yearsLogs: readonly Application[],
  added: number,
  grass: Grass | undefined,
): YearsNitrogen {
  const logged = totalDelivered(yearsLogs).lbPer1k.n;
  const total = logged + added;
  return {
    logged,
    added,
    total,
    over: grass !== undefined && exceeds(total, grass.yearlyNLbPer1k[1]),
    uncounted: yearsLogs.filter(log => log.nDelivered === null).length,
  };
}

/** A zone's year against a label's maximum, in lb or gal of the product per 1,000 sq ft. */
export interface Allowance {
  max: number;
  used: number;
  /** Before the application in hand. */
  left: number;
  /** With it. */
  total: number;
  over: boolean;
  /** Logs that were weighed although the product is now a liquid, or the reverse. */
  uncounted: number;
}

/** Null where the label gives no maximum. `year` holds this product's logs on one zone. */
export function yearlyAllowance(
  product: LoggedProduct,
  addedPer1k: number,
  year?: { zone: Zone; logs: readonly Application[] },
): Allowance | null {
  const { dry, yearlyMaxPer1k: max } = materialOfProduct(asMeasured(product));
  if (max === null) {
    return null;
  }
  const rates = (year?.logs ?? []).map(log =>
    isWeight(log.amountUnit) === dry ? loggedPer1k(log, year!.zone) : null,
  );
  const used = sum(rates.map(rate => rate ?? 0));
  const total = used + addedPer1k;
  return {
    max,
    used,
    left: exceeds(max, used) ? max - used : 0,
    total,
    over: exceeds(total, max),
    uncounted: rates.filter(rate => rate === null).length,
  };
}
