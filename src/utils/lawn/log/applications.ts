import { NPK } from '../../../types/nutrients';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import { daysBetween } from '../../base/dates';
import { exceeds, sum } from '../../base/numbers';
import { nutrientsIn } from '../calculator/material';
import { orBlocked, type Blocked } from '../calculator/problems';
import { zonesAreaSqFt } from '../calculator/zoneShares';
import type { Grass } from '../grasses';
import { perThousand, type Npk } from '../nutrients';
import { materialOfProduct } from '../productRecord';
import { isDry, isPesticide } from '../products';
import { recordedAmount, storedAmount } from './amounts';

type Label = Omit<Product, 'id'>;
/** What an application freezes. */
export type Dosage = Pick<
  Application,
  'zoneId' | 'amount' | 'amountUnit' | 'areaSqFt' | 'nDelivered' | 'pDelivered' | 'kDelivered'
>;

/** lb per 1,000 sq ft. It is blocked for a liquid with nutrients and no density. */
export function deliveredBy(product: Label, amount: number, areaSqFt: number): Npk | Blocked {
  return orBlocked(() => nutrientsIn(materialOfProduct(product), perThousand(amount, areaSqFt)));
}

/** One amount over several zones is split by area. `treatedSqFt` may be less than the zones. */
export function splitOverZones(
  product: Label,
  amount: number,
  zones: readonly Zone[],
  treatedSqFt: number,
  { n, p, k }: Npk,
): Dosage[] {
  const allSqFt = zonesAreaSqFt(zones);
  return zones.map(zone => {
    const share = zone.areaSqFt / allSqFt;
    return {
      zoneId: zone.id,
      ...recordedAmount(amount * share, isDry(product)),
      areaSqFt: treatedSqFt * share,
      nDelivered: n,
      pDelivered: p,
      kDelivered: k,
    };
  });
}

/** An entry's nutrients at another amount or area, from its own frozen figures and not today's product. */
export function rescaled(
  log: Application,
  loggedSqFt: number,
  amount: number,
  areaSqFt: number,
): Npk {
  const factor = (amount / storedAmount(log)) * (loggedSqFt / areaSqFt);
  return { n: log.nDelivered * factor, p: log.pDelivered * factor, k: log.kDelivered * factor };
}

type Entry = Pick<Application, 'id' | 'productId' | 'zoneId' | 'date'>;

/** The double-apply guard: the nearest other log of that product and zone, before or after, in any season. */
export function tooCloseTo(
  entry: Entry,
  reapplyDays: number | null,
  logs: readonly Application[],
): Application | undefined {
  const gap = (log: Application): number => Math.abs(daysBetween(log.date, entry.date));
  return logs
    .filter(
      log =>
        log.productId === entry.productId && log.zoneId === entry.zoneId && log.id !== entry.id,
    )
    .filter(log => gap(log) < (reapplyDays ?? 1))
    .sort((a, b) => gap(a) - gap(b))[0];
}

/** The library's product of the same form and N-P-K. With no nutrients, only the name can tell. */
export function libraryMatch(typed: Label, library: readonly Product[]): Product | undefined {
  const named = (product: Product): boolean =>
    product.name.toLowerCase() === typed.name.toLowerCase();
  const alike = library.filter(
    product =>
      !product.archived &&
      product.form === typed.form &&
      isDry(product) === isDry(typed) &&
      isPesticide(product) === isPesticide(typed) &&
      NPK.every(nutrient => product[nutrient] === typed[nutrient]),
  );
  return alike.find(named) ?? (typed.n + typed.p + typed.k > 0 ? alike[0] : undefined);
}

/** lb per 1,000 sq ft, by calendar date and not by season. */
export function nitrogenInYear(logs: readonly Application[], zoneId: string, today: Day): number {
  const year = today.slice(0, 4);
  return sum(
    logs
      .filter(log => log.zoneId === zoneId && log.date.startsWith(year))
      .map(log => log.nDelivered),
  );
}

export function yearlyNitrogen(
  soFar: number,
  added: number,
  grass: Grass | undefined,
): { total: number; over: boolean } {
  return {
    total: soFar + added,
    over: grass !== undefined && exceeds(soFar + added, grass.yearlyNLbPer1k[1]),
  };
}
