import type { Job } from '../../../types/job';
import type { Application } from '../../../types/records/application';
import type { Aftercare, Product } from '../../../types/records/product';
import type { WateringOf } from '../../../types/records/watering';
import { groupBy } from '../../base/lists';
import { aftercareOf, aftercareOfJob, jobOf } from '../jobs';
import { DAY_HOURS, timeOf, type Calendar } from './calendar';

/** Something put on the lawn, or planned, that the watering must work around. */
export interface Treatment {
  day: number;
  /** It is down by this time, so that later water is sure to come after it. */
  downBy: number;
  /** When it was logged. Nothing that the user said before then was about it. */
  loggedAt?: string;
  job: Job;
  aftercare: Aftercare;
  /** Absent for the whole lawn. */
  zoneId?: string;
}

export function plannedTreatments(
  { dayOf }: Calendar,
  { date, hour, jobs }: WateringOf<'plannedSpray'>,
): Treatment[] {
  const day = dayOf(date);
  return jobs.map(job => ({ day, downBy: timeOf(day, hour), job, aftercare: aftercareOfJob(job) }));
}

/** Water that comes after the last of them comes after them all. */
function asOne(alike: readonly Treatment[]): Treatment {
  const loggedMs = ({ loggedAt }: Treatment): number => (loggedAt ? Date.parse(loggedAt) : 0);
  return alike.reduce((one, other) => ({
    ...one,
    downBy: Math.max(one.downBy, other.downBy),
    loggedAt: loggedMs(other) > loggedMs(one) ? other.loggedAt : one.loggedAt,
  }));
}

/** Products that need the same care on one zone and day make one treatment. */
export function loggedTreatments(
  calendar: Calendar,
  applications: readonly Application[],
  products: readonly Product[],
): Treatment[] {
  const productsById = new Map(products.map(product => [product.id, product]));
  const each = applications
    .filter(({ date }) => date >= calendar.dates[0]!)
    .flatMap(({ productId, zoneId, date, loggedAt }) => {
      const product = productsById.get(productId);
      const day = calendar.dayOf(date);
      const savedAt = loggedAt ? calendar.timeAt(loggedAt) : calendar.now;
      // A log has no time of day, so one that was saved on another day is down only by midnight.
      const sameDay = Math.floor(savedAt / DAY_HOURS) === day;
      const downBy = sameDay ? savedAt : timeOf(day, DAY_HOURS - 1);
      return product
        ? [{ day, downBy, loggedAt, job: jobOf(product), aftercare: aftercareOf(product), zoneId }]
        : [];
    });
  const alike = groupBy(each, one => `${one.zoneId} ${one.day} ${one.job} ${one.aftercare}`);
  return [...alike.values()].map(asOne);
}

/** A keep-dry product holds watering to the end of the next day. */
export function heldDays(treatments: readonly Treatment[]): Set<number> {
  return new Set(
    treatments.flatMap(({ day, aftercare }) => (aftercare === 'keepDry' ? [day, day + 1] : [])),
  );
}
