import { wholeNeeded } from '../../base/numbers';
import { clamp, hundredths } from '../weather/readings';
import { WEEK } from './calendar';
import { laterRainOn } from './outlook';
import { weeklySum } from './weeklySum';
import { ZoneWater, type NextChance } from './zoneWater';

export const SESSION_IN = 0.5;
export const SMALLEST_SESSION_IN = 0.25;
const LARGEST_SESSION_IN = 1;
/** A refill leaves room for this share of the likely rain, which often comes short. */
const TRUSTED_RAIN_SHARE = 0.5;
/** A refill is rounded up to twentieths of an inch, since it is only an estimate. */
const STEPS_PER_INCH = 20;

/** Outside this, in inches a week, the weekly inch is a poor guide. */
const USUAL_USE_IN = { least: 0.7, most: 1.3 };

export type Thirst = 'low' | 'usual' | 'high';

export function thirstOf({ weeklyUseIn }: ZoneWater): Thirst {
  if (weeklyUseIn >= USUAL_USE_IN.most) {
    return 'high';
  }
  return weeklyUseIn <= USUAL_USE_IN.least ? 'low' : 'usual';
}

/** What a zone asks for on one morning. */
export interface Need {
  /** The amount to give, if it is watered. */
  inches: number;
  /** Which of the two set that amount. */
  by: 'sum' | 'soil';
  /** The least that lasts to the next chance with no rain. 0 when the soil can wait. */
  leastIn: number;
  missingIn: number;
  /** What the soil has room for, once the likely rain is in. */
  roomIn: number;
  nextChance: NextChance;
}

export function needOn(water: ZoneWater, day: number): Need {
  const { soil, days } = water;
  const nextChance = water.nextChance(day);
  const missingIn = soil.missingAfter(water.givenIn[day]!);
  const leastIn = hundredths(clamp(missingIn + nextChance.lossIn - soil.dueIn, 0, missingIn));
  const rainIn = laterRainOn(days[day]!) + days[day + 1]!.forecastIn;
  const shared = { leastIn, missingIn, roomIn: Math.max(0, missingIn - rainIn), nextChance };

  const sessionIn = nextChance.day - day >= WEEK ? LARGEST_SESSION_IN : SESSION_IN;
  const sumIn =
    water.facts.method === 'weeklyInch' ? Math.min(weeklySum(water, day).needIn, sessionIn) : 0;
  // The sum's own amount stands if it lasts to the next chance with a day to spare.
  const lastingIn = clamp(leastIn + soil.useOn(day), SMALLEST_SESSION_IN, missingIn);
  if (leastIn === 0 || sumIn >= hundredths(lastingIn)) {
    return { inches: sumIn, by: 'sum', ...shared };
  }
  const refillIn = clamp(
    missingIn - rainIn * TRUSTED_RAIN_SHARE,
    Math.min(SMALLEST_SESSION_IN, missingIn),
    LARGEST_SESSION_IN,
  );
  const inches = wholeNeeded(Math.max(refillIn, leastIn) * STEPS_PER_INCH) / STEPS_PER_INCH;
  return { inches, by: 'soil', ...shared };
}
