import type { Job } from '../../../types/job';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Planting, Zone } from '../../../types/records/zone';
import { addDays } from '../../base/dates';
import { compareDays } from '../../base/lists';
import { jobOf } from '../jobs';
import { YOUNG_DAYS } from './newGrass';

/** The days after which it no longer harms seed, where the label isn't known. */
const SAFE_AFTER_DAYS = { preEmergent: 122, weedKiller: 42 };

export type WeedControl = keyof typeof SAFE_AFTER_DAYS;

const WEED_CONTROLS: Partial<Record<Job, WeedControl>> = {
  weedKiller: 'weedKiller',
  preEmergent: 'preEmergent',
  preEmergentSpray: 'preEmergent',
};

/** Weed control and a planting that are too close together. */
export interface NewGrassRisk {
  control: WeedControl;
  appliedOn: Day;
  planting: Planting;
  first: 'control' | 'planting';
  /** The day from which the second of the two is usually safe. */
  safeFrom: Day;
}

/** What those jobs, done on that day, could do to the planting. */
export function newGrassRisks(
  planting: Planting | undefined,
  jobs: readonly Job[],
  appliedOn: Day,
): NewGrassRisk[] {
  if (!planting) {
    return [];
  }
  const controls = new Set(jobs.flatMap(job => WEED_CONTROLS[job] ?? []));
  return [...controls].flatMap(control => {
    const [first, safeFrom, secondOn] =
      appliedOn < planting.date
        ? (['control', addDays(appliedOn, SAFE_AFTER_DAYS[control]), planting.date] as const)
        : (['planting', addDays(planting.date, YOUNG_DAYS), appliedOn] as const);
    return secondOn < safeFrom ? [{ control, appliedOn, planting, first, safeFrom }] : [];
  });
}

/** Of the weed control logged on a zone before its planting, the one that lasts longest into it. */
export function lingeringRisk(
  { id, planting }: Pick<Zone, 'id' | 'planting'>,
  applications: readonly Application[],
  products: readonly Product[],
): NewGrassRisk | undefined {
  if (!planting) {
    return undefined;
  }
  const jobs = new Map(products.map(product => [product.id, [jobOf(product)]]));
  return applications
    .filter(({ zoneId, date }) => zoneId === id && date <= planting.date)
    .flatMap(({ productId, date }) => newGrassRisks(planting, jobs.get(productId) ?? [], date))
    .sort((a, b) => compareDays(b.safeFrom, a.safeFrom))[0];
}
