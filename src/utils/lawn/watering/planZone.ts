import type { Day } from '../../../types/records/fields';
import { sum } from '../../base/numbers';
import { clamp, hundredths } from '../weather/readings';
import { LAST_PLANNED, span, timeOf, TODAY, WEEK } from './calendar';
import { thirstOf, type Thirst } from './need';
import { newGrassStage, type NewGrassStage } from './newGrass';
import type { Outlook } from './outlook';
import { planDay, type PlanDay } from './planDay';
import { DRY_SHARE, type SoilLevels } from './soilBalance';
import type { SprinklerRate } from './sprinklers';
import { waterInsOf, type WaterInReport } from './waterIn';
import { weeklySum, type WeeklySum } from './weeklySum';
import { ZoneWater, type Obstacle, type PlanZone, type ZoneFacts } from './zoneWater';

export interface ChartDay {
  date: Day;
  /** Fallen or forecast. */
  rainIn: number;
  forecastIn: number;
  /** Done or planned. */
  wateredIn: number;
  levels: SoilLevels;
}

export interface ZonePlan {
  zone: PlanZone;
  rate: SprinklerRate | null;
  /** As it stands today. */
  sum: WeeklySum;
  /** `level` is how full it is now, from 0 to 1. */
  soil: { holdsIn: number; level: number };
  weeklyUseIn: number;
  thirst: Thirst;
  newGrass?: NewGrassStage;
  /** Today and the six days after. */
  days: PlanDay[];
  /** The last 7 days and the six to come. */
  chart: ChartDay[];
  /** Where the days that can be watered don't keep the soil half full. */
  shortfall?: Shortfall;
  waterIns: WaterInReport[];
}

interface Shortfall {
  from: Day;
  /** How far the soil falls below half full, at its worst. */
  inches: number;
  obstacle: Obstacle;
}

/** Over the coming week, and to the end of a trip that begins in it. */
function shortfallOf(water: ZoneWater): Shortfall | undefined {
  const { soil, days, facts } = water;
  const shortIn = (day: number): number =>
    hundredths((1 - DRY_SHARE - soil.levels[day]!.afterWatering) * soil.holdsIn);
  const lastShown = TODAY + WEEK - 1;
  const dry = span(TODAY, LAST_PLANNED)
    .filter(day => day <= lastShown || (days[lastShown]!.away && days[day]!.away))
    .filter(day => water.obstacleOn(day) && water.obstacleOn(day) !== 'freeze' && shortIn(day) > 0);
  const first = dry[0];
  return first === undefined || facts.resting
    ? undefined
    : {
        from: days[first]!.date,
        inches: Math.max(...dry.map(shortIn)),
        obstacle: water.obstacleOn(first)!,
      };
}

/** The grass draws its day's water over these hours. */
const GROWING_HOURS = { from: 8, to: 20 };

function levelNow({ soil, outlook, givenIn }: ZoneWater): number {
  const { from, to } = GROWING_HOURS;
  const dayShare = clamp((outlook.calendar.now - timeOf(TODAY, from)) / (to - from), 0, 1);
  const missingIn = soil.missingAfter(givenIn[TODAY]! - soil.useOn(TODAY) * dayShare);
  return Math.max(0, 1 - missingIn / soil.holdsIn);
}

export function planZone(outlook: Outlook, facts: ZoneFacts): ZonePlan {
  const { zone, rate, resting } = facts;
  const water = new ZoneWater(outlook, facts);
  const today = {
    sum: weeklySum(water, TODAY),
    soil: { holdsIn: water.soil.holdsIn, level: levelNow(water) },
  };
  const waterIns = waterInsOf(water);
  const days = span(TODAY, LAST_PLANNED).map(day => planDay(water, day, waterIns));
  const reports = waterIns.map(one => one.report());
  return {
    zone,
    rate,
    ...today,
    weeklyUseIn: water.weeklyUseIn,
    thirst: thirstOf(water),
    newGrass: resting ? undefined : newGrassStage(zone, outlook.calendar.today),
    days: days.slice(0, WEEK),
    chart: span(TODAY - WEEK + 1, TODAY + WEEK - 1).map(day => {
      const { date, fallenIn, forecastIn } = outlook.days[day]!;
      return {
        date,
        rainIn: hundredths(fallenIn + forecastIn),
        forecastIn: hundredths(forecastIn),
        wateredIn: hundredths(water.wateredIn(day)),
        levels: water.soil.levels[day]!,
      };
    }),
    shortfall: shortfallOf(water),
    // A spray that was planned and then logged is one product.
    waterIns: [...new Map(reports.map(report => [report.key, report])).values()],
  };
}

/** The likely rain up to the end of that day. */
export function forecastThrough({ chart }: ZonePlan, last: Day): number {
  return hundredths(sum(chart.filter(({ date }) => date <= last).map(day => day.forecastIn)));
}
