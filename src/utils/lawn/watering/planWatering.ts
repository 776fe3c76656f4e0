import type { Application } from '../../../types/records/application';
import type { Calibration } from '../../../types/records/calibration';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Profile } from '../../../types/records/profile';
import type { Watering } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { addDays } from '../../base/dates';
import { latestBy, newestFirst } from '../../base/lists';
import { exceeds } from '../../base/numbers';
import { lawnTime } from '../weather/lawnTime';
import { fiveDayMean } from '../weather/soil';
import { METHODS, RUNNING_DAYS, type MethodName } from './methods';
import { outlookOf, TODAY, WEEK, type Outlook } from './outlook';
import { planZone, type ZonePlan } from './planZone';
import { loggedTreatments, plannedTreatments } from './treatments';
import type { PlanZone } from './zoneLedger';

export const RESTING_BELOW_F = 45;

/** Stands in while the account has no zone. */
export const WHOLE_LAWN: PlanZone = { id: 'lawn', name: 'the lawn', grassType: null };

export interface LawnRecords {
  profile: Pick<Profile, 'wateringDays' | 'wateringMethod'>;
  zones: readonly PlanZone[];
  calibrations: readonly Calibration[];
  waterings: readonly Watering[];
  applications: readonly Application[];
  products: readonly Product[];
}

export interface WateringPlan {
  today: Day;
  method: MethodName;
  outlook: Outlook;
  /** The 5-day mean that says so: the soil's, or where that is unknown, the air's. */
  resting: { of: 'soil' | 'air'; meanF: number } | null;
  zones: ZonePlan[];
  /** The user's entries that still count, latest first. */
  entries: Watering[];
  /** Days in the sum with gaps in their rain, and days whose ET0 the method needs and lacks. */
  unknownDays: { rain: number; use: number };
  askIfWatered: boolean;
}

function restingOf(weather: Weather, now: number): WateringPlan['resting'] {
  const soilF = fiveDayMean(weather, now, 'soilTempF');
  const meanF = soilF ?? fiveDayMean(weather, now, 'tempF');
  return meanF !== null && exceeds(RESTING_BELOW_F, meanF)
    ? { of: soilF === null ? 'air' : 'soil', meanF }
    : null;
}

export function planWatering(weather: Weather, now: number, records: LawnRecords): WateringPlan {
  const { profile, waterings } = records;
  const today = lawnTime(weather, now).date;
  const method = profile.wateringMethod ?? 'weeklyInch';
  const daysBack = method === 'weeklyInch' ? WEEK - 1 : RUNNING_DAYS;
  const since = addDays(today, -daysBack);
  const entries = waterings.filter(({ date }) => date >= since);

  const gauges = entries.filter(entry => entry.kind === 'gauge');
  const outlook = outlookOf(weather, now, profile.wateringDays, gauges);
  const treatments = [
    ...loggedTreatments(outlook, records.applications, records.products),
    ...entries
      .filter(entry => entry.kind === 'plannedSpray')
      .flatMap(spray => plannedTreatments(outlook, spray)),
  ];
  const given = entries.filter(entry => entry.kind === 'watered' || entry.kind === 'timerRun');
  const tests = latestBy(records.calibrations, test => test.zoneId);
  const resting = restingOf(weather, now);

  const zones = records.zones.length > 0 ? records.zones : [WHOLE_LAWN];
  const plans = zones.map(zone => {
    // What was said of the whole lawn, before it had zones, holds for each of them.
    const isHere = ({ zoneId = WHOLE_LAWN.id }: { zoneId?: string }): boolean =>
      zoneId === zone.id || zoneId === WHOLE_LAWN.id;
    const facts = {
      zone,
      rateInPerHr: tests.get(zone.id)?.rateInPerHr ?? null,
      entries: given.filter(isHere),
      treatments: treatments.filter(isHere),
    };
    return planZone(outlook, facts, METHODS[method], resting !== null);
  });

  const summed = outlook.days.slice(TODAY - daysBack, TODAY + 2);
  const answered = waterings.some(({ kind }) => kind === 'watered' || kind === 'notWatered');
  return {
    today,
    method,
    outlook,
    resting,
    zones: plans,
    entries: newestFirst(entries),
    unknownDays: {
      rain: summed.filter(day => day.rainUnknown).length,
      use: method === 'weeklyInch' ? 0 : summed.filter(day => day.et0In === null).length,
    },
    askIfWatered: !answered && !resting && zones.some(zone => !zone.timer),
  };
}
