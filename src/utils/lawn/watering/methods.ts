import type { Profile } from '../../../types/records/profile';
import { sum } from '../../base/numbers';
import { clamp, hundredths } from '../weather/readings';
import { rainOn, span, TODAY, WEEK, type OutlookDay } from './outlook';

export type MethodName = NonNullable<Profile['wateringMethod']>;

export const WEEKLY_TARGET_IN = 1;
export const SESSION_IN = 0.5;
export const SMALLEST_SESSION_IN = 0.25;
export const LARGEST_SESSION_IN = 1;
export const DAYS_APART = 3;
/** The most water that the root zone can lack. */
export const ROOT_ZONE_IN = 1;
export const RUNNING_DAYS = 14;

/** One zone's days. `wateredIn` holds what is logged and what has been planned so far. */
export interface WaterLedger {
  days: readonly OutlookDay[];
  wateredIn: readonly number[];
  cropCoefficient: number;
}

/** The sum behind one day's need, term by term. */
export interface Balance {
  /** The week's inch, or what the grass has used. */
  wantedIn: number;
  rainIn: number;
  wateredIn: number;
  /** What the three terms above leave. */
  shortIn: number;
  forecastIn: number;
  needIn: number;
}

export interface Method {
  /** It takes no account of how much the grass is using. */
  flat: boolean;
  balance(ledger: WaterLedger, day: number): Balance;
  /** `gap` is the number of days until the next chance to water. */
  isDue(needIn: number, dailyUseIn: number, gap: number): boolean;
  mostAtOnceIn(dailyUseIn: number, gap: number): number;
  dailyUseIn(ledger: WaterLedger, day: number): number;
}

/** ET0 × the crop coefficient. A day whose ET0 is unknown takes its share of the week's inch. */
function grassUseIn({ days, cropCoefficient }: WaterLedger, day: number): number {
  const { et0In } = days[day]!;
  return et0In === null ? WEEKLY_TARGET_IN / WEEK : et0In * cropCoefficient;
}

/** Outside this, in inches a week, the flat weekly inch is a poor guide. */
const USUAL_USE_IN = { least: 0.7, most: 1.3 };

export interface UnusualUse {
  kind: 'more' | 'less';
  weeklyIn: number;
}

/** By the seven days around today. */
export function unusualUseOf(ledger: WaterLedger): UnusualUse | undefined {
  const weeklyIn = hundredths(sum(span(TODAY - 3, TODAY + 3).map(day => grassUseIn(ledger, day))));
  if (weeklyIn >= USUAL_USE_IN.most) {
    return { kind: 'more', weeklyIn };
  }
  return weeklyIn <= USUAL_USE_IN.least ? { kind: 'less', weeklyIn } : undefined;
}

/** The terms of the days from `first` to `day`. Rain forecast before `day` has come by then. */
function termsOf(
  { days, wateredIn }: WaterLedger,
  first: number,
  day: number,
): Pick<Balance, 'rainIn' | 'wateredIn' | 'forecastIn'> {
  return {
    rainIn: hundredths(sum(days.slice(first, day).map(rainOn)) + days[day]!.fallenIn),
    wateredIn: hundredths(sum(wateredIn.slice(first, day + 1))),
    forecastIn: hundredths(days[day]!.forecastIn + days[day + 1]!.forecastIn),
  };
}

const atLeastZero = (inches: number): number => hundredths(Math.max(0, inches));

/** 1 in − rain in the last 7 days − forecast rain − watering in those days */
const weeklyInch: Method = {
  flat: true,
  balance(ledger, day) {
    const terms = termsOf(ledger, day - (WEEK - 1), day);
    const shortIn = atLeastZero(WEEKLY_TARGET_IN - terms.rainIn - terms.wateredIn);
    const needIn = atLeastZero(shortIn - terms.forecastIn);
    return { wantedIn: WEEKLY_TARGET_IN, ...terms, shortIn, needIn };
  },
  isDue: needIn => needIn >= SMALLEST_SESSION_IN,
  mostAtOnceIn: (_use, gap) => (gap >= WEEK ? LARGEST_SESSION_IN : SESSION_IN),
  dailyUseIn: () => WEEKLY_TARGET_IN / WEEK,
};

/** A running shortfall, raised by the grass's use and lowered by rain and watering. */
const followWeather: Method = {
  flat: false,
  balance(ledger, day) {
    const { days, wateredIn } = ledger;
    const before = span(day - RUNNING_DAYS, day - 1);
    const atDawn = before.reduce((short, past) => {
      const change = grassUseIn(ledger, past) - rainOn(days[past]!) - wateredIn[past]!;
      return clamp(short + change, 0, ROOT_ZONE_IN);
    }, 0);
    const shortIn = atLeastZero(atDawn - days[day]!.fallenIn - wateredIn[day]!);
    const terms = termsOf(ledger, day - RUNNING_DAYS, day);
    const wantedIn = hundredths(sum(before.map(past => grassUseIn(ledger, past))));
    return { wantedIn, ...terms, shortIn, needIn: atLeastZero(shortIn - terms.forecastIn) };
  },
  // A smaller need is met early if the soil would run dry before the next chance.
  isDue: (needIn, use, gap) =>
    needIn >= SESSION_IN || (needIn >= SMALLEST_SESSION_IN && needIn + use * gap > ROOT_ZONE_IN),
  mostAtOnceIn: (use, gap) =>
    hundredths(clamp(use * Math.max(gap, DAYS_APART), SESSION_IN, LARGEST_SESSION_IN)),
  dailyUseIn: grassUseIn,
};

export const METHODS: Record<MethodName, Method> = { weeklyInch, followWeather };
