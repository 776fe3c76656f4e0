import { DAY_HOURS, span } from './calendar';
import { SMALLEST_SESSION_IN, type Need } from './need';
import { SOAKING_IN } from './outlook';
import { pause, type Pause, type WateringStep } from './step';
import { ZoneWater } from './zoneWater';

/** Days from one watering to the next, while the soil can wait. */
const DAYS_APART = 3;

function wasWet(water: ZoneWater, day: number, within: { days: number; inches: number }): boolean {
  return (
    water.days[day]!.hoursSinceSoaking <= within.days * DAY_HOURS ||
    span(day - within.days, day - 1).some(past => water.wateredIn(past) >= within.inches)
  );
}

/** Why a watering is better left for tomorrow, even on dry soil. */
function reasonToWait(water: ZoneWater, day: number): Pause | undefined {
  if (water.days[day]!.rainyMorning) {
    return 'rain';
  }
  if (wasWet(water, day, { days: 1, inches: SOAKING_IN })) {
    return 'damp';
  }
  return water.hasPassed(day) ? 'morningOver' : undefined;
}

/** A day of a zone whose sprinkler is started by hand. */
export function handStep(water: ZoneWater, day: number, need: Need): WateringStep {
  const obstacle = water.obstacleOn(day);
  const lastChance = need.nextChance.day > day + 1;
  const needsTopUp = lastChance && need.leastIn >= SMALLEST_SESSION_IN;
  if (water.givenIn[day]! >= SMALLEST_SESSION_IN && !needsTopUp) {
    return pause('done');
  }
  if (obstacle) {
    return pause(obstacle);
  }
  if (need.inches < SMALLEST_SESSION_IN) {
    return pause('enough');
  }
  const soilCanWait = need.leastIn === 0 || need.missingIn < SMALLEST_SESSION_IN;
  const wait = reasonToWait(water, day);
  if (wait && (soilCanWait || !lastChance)) {
    return pause(wait);
  }
  if (soilCanWait && wasWet(water, day, { days: DAYS_APART - 1, inches: SMALLEST_SESSION_IN })) {
    return pause('damp');
  }
  return { action: 'water', inches: need.inches };
}
