import { exceeds } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import { handStep } from './handStep';
import { SMALLEST_SESSION_IN, thirstOf, type Need } from './need';
import { pause, type Pause, type WateringStep } from './step';
import { ZoneWater } from './zoneWater';

/** A run is left alone unless it gives this much more than is useful, */
const WORTH_CUTTING_IN = 0.1;
/** or this much less than the soil must have. */
const WORTH_ADDING_IN = 0.05;

const skip = (why: Pause): WateringStep => ({ action: 'timerSkip', inches: 0, why });

/**
 * A timer is not turned down to the weekly inch while the grass is using far more, nor when it runs
 * on odd or even dates, which gives one week three runs and the next four.
 */
function sumSuitsTimer(water: ZoneWater): boolean {
  const { method, zone } = water.facts;
  return method === 'weeklyInch' && thirstOf(water) !== 'high' && !zone.timer?.dates;
}

/** What to do with the standing run. `owedIn` is what a product still needs to be watered in. */
function adviceOn(water: ZoneWater, day: number, need: Need, owedIn: number): WateringStep {
  const runIn = water.timerRunIn;
  const run: WateringStep = { action: 'timerRun', inches: runIn };
  const obstacle = water.obstacleOn(day);
  if (obstacle) {
    return obstacle === 'away' ? run : skip(obstacle);
  }
  const leastIn = Math.max(need.leastIn, owedIn);
  if (water.days[day]!.rainyMorning && (leastIn === 0 || need.nextChance.day === day + 1)) {
    return skip('rain');
  }
  const usefulIn = hundredths(
    Math.max(need.inches, owedIn, sumSuitsTimer(water) ? 0 : need.roomIn),
  );
  // A timer that runs little and often is not skipped for a need that is most of its run.
  if (owedIn === 0 && usefulIn < Math.min(SMALLEST_SESSION_IN, runIn / 2)) {
    return skip('enough');
  }
  if (!water.facts.rate) {
    return run;
  }
  if (hundredths(leastIn - runIn) >= WORTH_ADDING_IN || exceeds(owedIn, runIn)) {
    return { action: 'timerAdd', inches: Math.max(need.inches, owedIn) };
  }
  return hundredths(runIn - usefulIn) >= WORTH_CUTTING_IN
    ? { action: 'timerCut', inches: usefulIn }
    : run;
}

/** A day on which the timer is still to run. A change that the user confirmed is judged again. */
export function timerStep(water: ZoneWater, day: number, need: Need, owedIn: number): WateringStep {
  const advice = adviceOn(water, day, need, owedIn);
  const confirmedIn = water.confirmedRunIn(day);
  const stands =
    confirmedIn !== undefined &&
    (confirmedIn === 0) === (advice.inches === 0) &&
    confirmedIn >= Math.min(owedIn, advice.inches) &&
    hundredths(Math.abs(confirmedIn - advice.inches)) < WORTH_CUTTING_IN;
  return stands ? { action: 'timerSet', inches: confirmedIn } : advice;
}

/** A day between the timer's runs. It gets an extra one if the soil won't last to the next. */
export function offDayStep(water: ZoneWater, day: number, need: Need): WateringStep {
  const tooDry = water.facts.rate && need.missingIn > water.soil.dueIn + WORTH_ADDING_IN;
  if (tooDry) {
    return handStep(water, day, need);
  }
  return pause(
    water.givenIn[day]! > 0 ? 'done' : water.obstacleOn(day) === 'held' ? 'held' : 'noRun',
  );
}
