import { sum, wholeNeeded } from '../../base/numbers';
import { clamp, hundredths } from '../weather/readings';
import { DAY_HOURS, timeOf, TODAY } from './calendar';
import { SESSION_IN, SMALLEST_SESSION_IN } from './need';
import type { NewGrassPace } from './newGrass';
import { laterRainOn } from './outlook';
import { pause, type WateringStep } from './step';
import { ZoneWater } from './zoneWater';

const LIGHT_RUN_IN = 0.1;
const LIGHT_RUNS = { least: 2, most: 4 };
/** Seedlings left wet overnight invite disease, so from then on only a day with no water gets any. */
const EVENING_HOUR = 18;

/** A day's runs in dry weather. Bare, wet soil loses about the whole of ET0. */
function dryDayRuns(water: ZoneWater, day: number, pace: NewGrassPace): [number, number] {
  if (pace === 'keepMoist') {
    const runs = wholeNeeded((water.days[day]!.et0In ?? 0) / LIGHT_RUN_IN);
    return [clamp(runs, LIGHT_RUNS.least, LIGHT_RUNS.most), LIGHT_RUN_IN];
  }
  const usedIn = water.soil.useOn(day) * (pace === 'daily' ? 1 : 2);
  return [1, usedIn > SMALLEST_SESSION_IN ? SESSION_IN : SMALLEST_SESSION_IN];
}

/** A day of new seed or sod, whose roots are too short for the soil's deeper water to count. */
export function newGrassStep(water: ZoneWater, day: number, pace: NewGrassPace): WateringStep {
  const obstacle = water.obstacleOn(day);
  if (obstacle && !(obstacle === 'away' && water.facts.zone.timer)) {
    return pause(obstacle);
  }
  const weather = water.days[day]!;
  const [runs, runIn] = dryDayRuns(water, day, pace);
  const runsLeft = (hadIn: number): number => runs - Math.round(hadIn / runIn);
  const wateredIn = sum(water.entriesOn(day, 'watered').map(({ inches }) => inches));
  if (runsLeft(wateredIn) <= 0) {
    return pause('done');
  }
  // New grass can't wait for a forecast to fail, so today's rain counts only once it is here.
  const rainIn = weather.earlyRainIn + (day === TODAY ? 0 : laterRainOn(weather));
  const times = runsLeft(wateredIn + rainIn);
  if (times <= 0 || weather.rainyMorning) {
    return pause('rain');
  }
  const wetYesterday =
    water.wateredIn(day - 1) >= SMALLEST_SESSION_IN || weather.hoursSinceSoaking <= DAY_HOURS;
  if (pace === 'everyOtherDay' && wetYesterday) {
    return pause('damp');
  }
  if (water.outlook.calendar.now < timeOf(day, EVENING_HOUR)) {
    return { action: 'newGrass', inches: hundredths(times * runIn), times };
  }
  return wateredIn + rainIn > 0
    ? pause('morningOver')
    : { action: 'newGrass', inches: runIn, times: 1 };
}
