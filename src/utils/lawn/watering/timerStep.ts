import { exceeds } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import { handStep } from './handStep';
import { SMALLEST_SESSION_IN, thirstOf, type Need } from './need';
import { pause, type Pause, type WateringStep } from './step';
import { ZoneWater } from './zoneWater';

/** Nobody is sent to the timer to change a run by less than this. */
const WORTH_CHANGING_IN = 0.1;
/** A run that gives this much less than the soil must have is too short. */
const TOO_SHORT_IN = 0.05;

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
  if (hundredths(leastIn - runIn) >= TOO_SHORT_IN || exceeds(owedIn, runIn)) {
    const inches = Math.max(need.inches, owedIn, hundredths(runIn + WORTH_CHANGING_IN));
    return { action: 'timerAdd', inches };
  }
  return hundredths(runIn - usefulIn) >= WORTH_CHANGING_IN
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
    hundredths(Math.abs(confirmedIn - advice.inches)) < WORTH_CHANGING_IN;
  return stands ? { action: 'timerSet', inches: confirmedIn } : advice;
}

/** A day between the timer's runs. It gets an extra one if the soil won't last to the next. */
export function offDayStep(water: ZoneWater, day: number, need: Need): WateringStep {
  const tooDry = need.missingIn > water.soil.dueIn + TOO_SHORT_IN;
  const leaving = water.days[day + 1]!.away && need.leastIn > 0;
  if (water.facts.rate && (tooDry || leaving)) {
    return handStep(water, day, need);
  }
  if (water.givenIn[day]! > 0) {
    return pause('done');
  }
  return pause(water.obstacleOn(day) === 'held' ? 'held' : 'noRun');
}
