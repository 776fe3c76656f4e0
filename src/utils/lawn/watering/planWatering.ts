import type { Application } from '../../../types/records/application';
import type { Calibration } from '../../../types/records/calibration';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Profile } from '../../../types/records/profile';
import type { Watering } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { latestBy, newestFirst } from '../../base/lists';
import { exceeds } from '../../base/numbers';
import { clamp, hundredths } from '../weather/readings';
import { fiveDayMean } from '../weather/soil';
import { calendarOf, TODAY, WEEK, type Calendar } from './calendar';
import { outlookOf, type Outlook, type WateringRules } from './outlook';
import { planZone, type ZonePlan } from './planZone';
import { inchesIn } from './rain';
import { sprinklerRate } from './sprinklers';
import { loggedTreatments, plannedTreatments } from './treatments';
import type { PlanZone, WateringMethod } from './zoneWater';

export const RESTING_BELOW_F = 45;

/** Stands in while the account has no zone. */
export const WHOLE_LAWN: PlanZone = { id: 'lawn', name: 'the lawn', grassType: null };

export interface LawnRecords {
  profile: WateringRules & Pick<Profile, 'wateringMethod'>;
  zones: readonly PlanZone[];
  calibrations: readonly Calibration[];
  waterings: readonly Watering[];
  applications: readonly Application[];
  products: readonly Product[];
}

export interface WateringPlan {
  today: Day;
  method: WateringMethod;
  outlook: Outlook;
  /** The 5-day mean that says so: the soil's, or where that is unknown, the air's. */
  resting: { of: 'soil' | 'air'; meanF: number } | null;
  /** A trip that is not yet over. */
  away?: Profile['away'];
  zones: ZonePlan[];
  /** The user's entries that still count, latest first. */
  entries: Watering[];
  /** Days of the last week with gaps in their rain, and with no figure for the grass's use. */
  unknownDays: { rain: number; use: number };
  /** Rain that an old forecast gave for hours now past. It counts, though nobody saw it fall. */
  unconfirmedRainIn: number;
  askIfWatered: boolean;
}

function restingOf(weather: Weather, now: number): WateringPlan['resting'] {
  const soilF = fiveDayMean(weather, now, 'soilTempF');
  const meanF = soilF ?? fiveDayMean(weather, now, 'tempF');
  return meanF !== null && exceeds(RESTING_BELOW_F, meanF)
    ? { of: soilF === null ? 'air' : 'soil', meanF }
    : null;
}

/**
 * The first day whose watering the user has told of, or undefined if they have told of none.
 * Nothing is known of the days before it, and unknown watering must not count as none.
 */
function firstDayToldOf(waterings: readonly Watering[], calendar: Calendar): number | undefined {
  const earliest = (kind: Watering['kind']): number => {
    const dates = waterings.filter(entry => entry.kind === kind).map(({ date }) => date);
    return dates.length > 0 ? calendar.dayOf(dates.reduce((a, b) => (b < a ? b : a))) : Infinity;
  };
  const day = Math.min(earliest('watered'), earliest('notWatered') - (WEEK - 1));
  return day === Infinity ? undefined : day;
}

export function planWatering(weather: Weather, now: number, records: LawnRecords): WateringPlan {
  const { profile, waterings } = records;
  const calendar = calendarOf(weather, now);
  const method = profile.wateringMethod ?? 'weeklyInch';
  const entries = waterings.filter(({ date }) => date >= calendar.dates[0]!);

  const gauges = entries.filter(entry => entry.kind === 'gauge');
  const outlook = outlookOf(weather, calendar, profile, gauges);
  const treatments = [
    ...entries
      .filter(entry => entry.kind === 'plannedSpray')
      .flatMap(spray => plannedTreatments(calendar, spray)),
    ...loggedTreatments(calendar, records.applications, records.products),
  ];
  const tests = latestBy(records.calibrations, test => test.zoneId);
  const resting = restingOf(weather, now);

  const weekStart = TODAY - (WEEK - 1);
  const firstTold = firstDayToldOf(waterings, calendar);
  // With no sum to fall back on, a soil that began full a week ago might never come due.
  const firstDay = clamp(firstTold ?? (method === 'followWeather' ? 0 : weekStart), 0, weekStart);

  const zones = records.zones.length > 0 ? records.zones : [WHOLE_LAWN];
  const plans = zones.map(zone => {
    // What was said of the whole lawn, before it had zones, holds for each of them.
    const isHere = ({ zoneId = WHOLE_LAWN.id }: { zoneId?: string }): boolean =>
      zoneId === zone.id || zoneId === WHOLE_LAWN.id;
    return planZone(outlook, {
      zone,
      method,
      resting: resting !== null,
      rate: sprinklerRate(tests.get(zone.id)?.rateInPerHr, zone.sprinkler),
      firstDay: zone.timer ? 0 : firstDay,
      entries: entries.filter(isHere),
      treatments: treatments.filter(isHere),
    });
  });

  const summed = outlook.days.slice(weekStart, TODAY + 2);
  const unconfirmed = outlook.wetHours.filter(({ fallen, time }) => !fallen && time < calendar.now);
  return {
    today: calendar.today,
    method,
    outlook,
    resting,
    away: profile.away && profile.away.to >= calendar.today ? profile.away : undefined,
    zones: plans,
    entries: newestFirst(entries),
    unknownDays: {
      rain: summed.filter(day => day.rainUnknown).length,
      use: summed.filter(day => day.et0Unknown).length,
    },
    unconfirmedRainIn: hundredths(inchesIn(unconfirmed)),
    askIfWatered: firstTold === undefined && !resting && zones.some(zone => !zone.timer),
  };
}
