import { sum } from '../../base/numbers';
import { span, WEEK } from './calendar';
import type { OutlookDay } from './outlook';

export const WEEKLY_TARGET_IN = 1;

/** The rule of thumb, term by term. */
export interface WeeklySum {
  wantedIn: number;
  rainIn: number;
  wateredIn: number;
  forecastIn: number;
  needIn: number;
}

/** Rounds the terms to steps of that size first, so that they add up as printed. */
export function inSteps(terms: Omit<WeeklySum, 'needIn'>, stepsPerInch: number): WeeklySum {
  const round = (inches: number): number => Math.round(inches * stepsPerInch) / stepsPerInch;
  const wantedIn = round(terms.wantedIn);
  const rainIn = round(terms.rainIn);
  const wateredIn = round(terms.wateredIn);
  const forecastIn = round(terms.forecastIn);
  const needIn = round(Math.max(0, wantedIn - rainIn - forecastIn - wateredIn));
  return { wantedIn, rainIn, wateredIn, forecastIn, needIn };
}

/** 1 in − rain in the last 7 days − forecast rain − watering in those days */
export function weeklySum(
  water: { days: readonly OutlookDay[]; wateredIn(day: number): number },
  day: number,
): WeeklySum {
  const week = span(day - (WEEK - 1), day);
  const terms = {
    wantedIn: WEEKLY_TARGET_IN,
    rainIn: sum(week.map(one => water.days[one]!.fallenIn)),
    wateredIn: sum(week.map(one => water.wateredIn(one))),
    forecastIn: sum([...week, day + 1].map(one => water.days[one]!.forecastIn)),
  };
  return inSteps(terms, 100);
}
