import type { Day } from '../../../types/records/fields';
import { sum } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import {
  LARGEST_SESSION_IN,
  SMALLEST_SESSION_IN,
  type Balance,
  type Method,
  type UnusualUse,
} from './methods';
import { rainOn, span, TODAY, WEEK, type Outlook } from './outlook';
import { PLAN_DAYS, planDay, type PlanDay } from './planDay';
import { WATER_IN_DAYS, WATER_IN_LEAST_IN } from './treatments';
import { ZoneLedger, type PlanZone, type ZoneFacts } from './zoneLedger';

export interface ChartDay {
  date: Day;
  fallenIn: number;
  forecastIn: number;
  wateredIn: number;
  plannedIn: number;
}

export interface ZonePlan {
  zone: PlanZone;
  rateInPerHr: number | null;
  /** Today's sum. */
  balance: Balance;
  /** Today and the six days after. None while the lawn rests. */
  days: PlanDay[];
  /** The last 7 days and the six to come. */
  chart: ChartDay[];
  /** What the allowed days, holds or the timer leave the coming week short of. */
  shortfallIn: number;
  /** The last days of water-ins that neither rain nor the plan meets. */
  unmetWaterIns: Day[];
  unusualUse?: UnusualUse;
}

function shortfallOf(ledger: ZoneLedger, method: Method, days: readonly PlanDay[]): number {
  const atOnce = ledger.timerRunIn ?? LARGEST_SESSION_IN;
  const short = hundredths(
    sum(
      PLAN_DAYS.map(day => {
        const given = rainOn(ledger.days[day]!) + (ledger.isOpen(day) ? atOnce : 0);
        return method.dailyUseIn(ledger, day) - given;
      }),
    ),
  );
  const endsDry = (days.at(-1)?.balance.needIn ?? 0) >= SMALLEST_SESSION_IN;
  return endsDry && short >= SMALLEST_SESSION_IN ? short : 0;
}

export function planZone(
  outlook: Outlook,
  facts: ZoneFacts,
  method: Method,
  resting: boolean,
): ZonePlan {
  const ledger = new ZoneLedger(outlook, facts);
  const balance = method.balance(ledger, TODAY);
  const given = ledger.wateredIn.slice(0, TODAY + 1);
  const days = resting ? [] : PLAN_DAYS.map(day => planDay(ledger, method, day));
  const pastThePlan = (day: number): boolean =>
    !resting && span(TODAY + WEEK, day + WATER_IN_DAYS).some(later => ledger.canWater(later));
  return {
    zone: facts.zone,
    rateInPerHr: facts.rateInPerHr,
    balance,
    days,
    chart: span(TODAY - WEEK + 1, TODAY + WEEK - 1).map(day => {
      const { date, fallenIn, forecastIn } = outlook.days[day]!;
      const wateredIn = given[day] ?? 0;
      const plannedIn = ledger.wateredIn[day]! - wateredIn;
      return { date, fallenIn, forecastIn, wateredIn, plannedIn };
    }),
    shortfallIn: shortfallOf(ledger, method, days),
    unmetWaterIns: [
      ...new Set(
        ledger
          .waterIns()
          .filter(({ day, receivedIn }) => receivedIn < WATER_IN_LEAST_IN && !pastThePlan(day))
          .map(({ day }) => outlook.days[day + WATER_IN_DAYS]!.date),
      ),
    ],
    unusualUse: resting ? undefined : ledger.unusualUse,
  };
}
