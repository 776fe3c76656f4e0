import type { Job } from '../../../types/job';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Aftercare, Product } from '../../../types/records/product';
import { daysBetween, NOON } from '../../base/dates';
import { sum } from '../../base/numbers';
import { aftercareOf, aftercareOfJob } from '../jobs';
import { hundredths } from '../weather/readings';
import { span, TODAY, type Outlook } from './outlook';

export const WATER_IN_DAYS = 3;
export const WATER_IN_LEAST_IN = 0.25;

/** Something put on the lawn, or planned, that the watering must work around. */
export interface Treatment {
  day: number;
  hour: number;
  aftercare: Aftercare;
  /** Absent for the whole lawn. */
  zoneId?: string;
}

const dayIndex = ({ days }: Outlook, date: Day): number =>
  TODAY + daysBetween(days[TODAY]!.date, date);

export function plannedTreatments(
  outlook: Outlook,
  { date, hour, jobs }: { date: Day; hour: number; jobs: readonly Job[] },
): Treatment[] {
  const day = dayIndex(outlook, date);
  return [...new Set(jobs.map(aftercareOfJob))].map(aftercare => ({ day, hour, aftercare }));
}

export function loggedTreatments(
  outlook: Outlook,
  applications: readonly Application[],
  products: readonly Product[],
): Treatment[] {
  const since = outlook.days[TODAY - WATER_IN_DAYS]!.date;
  return applications
    .filter(({ date }) => date >= since)
    .flatMap(({ productId, zoneId, date }) => {
      const product = products.find(({ id }) => id === productId);
      const day = dayIndex(outlook, date);
      // A log has no time of day. Rain that came before noon is taken to have missed it.
      return product ? [{ day, hour: NOON, aftercare: aftercareOf(product), zoneId }] : [];
    });
}

/** A keep-dry product holds watering to the end of the next day. */
export function heldDays(treatments: readonly Treatment[]): Set<number> {
  return new Set(
    treatments.flatMap(({ day, aftercare }) => (aftercare === 'keepDry' ? [day, day + 1] : [])),
  );
}

/** The days on which a water-in counts. */
function waterInDays({ day }: Treatment): number[] {
  return span(day, day + WATER_IN_DAYS);
}

/** The rain, fallen or likely, that reaches a treatment in time to water it in. */
export function rainAfter({ days, rain }: Outlook, { day, hour }: Treatment): number {
  const first = days[day]!.date;
  const last = days[day + WATER_IN_DAYS]!.date;
  const inTime = rain.filter(
    ({ date, hour: at }) => date <= last && (date > first || (date === first && at >= hour)),
  );
  return hundredths(sum(inTime.map(({ inches }) => inches ?? 0)));
}

export interface AftercarePlan {
  dryThrough?: Day;
  waterIn?: { by: 'rain' } | { by: 'watering'; date: Day } | { by: 'nothing' };
}

/** What a spray at that time would ask of the watering, told before it is planned. */
export function aftercarePlan(
  outlook: Outlook,
  spray: Parameters<typeof plannedTreatments>[1],
): AftercarePlan {
  const treatments = plannedTreatments(outlook, spray);
  const held = heldDays(treatments);
  const dryThrough = held.size > 0 ? outlook.days[Math.max(...held)]!.date : undefined;
  const thirsty = treatments.find(({ aftercare }) => aftercare === 'waterIn');
  if (!thirsty) {
    return { dryThrough };
  }
  if (rainAfter(outlook, thirsty) >= WATER_IN_LEAST_IN) {
    return { dryThrough, waterIn: { by: 'rain' } };
  }
  const day = waterInDays(thirsty).find(one => outlook.days[one]!.allowed && !held.has(one));
  return {
    dryThrough,
    waterIn: day ? { by: 'watering', date: outlook.days[day]!.date } : { by: 'nothing' },
  };
}
