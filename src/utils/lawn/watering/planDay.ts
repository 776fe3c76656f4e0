import type { Day } from '../../../types/records/fields';
import { clamp, hundredths } from '../weather/readings';
import {
  DAYS_APART,
  LARGEST_SESSION_IN,
  SESSION_IN,
  SMALLEST_SESSION_IN,
  type Balance,
  type Method,
} from './methods';
import { rainOn, span, TODAY, WEEK } from './outlook';
import { runTime, type RunTime } from './runTime';
import { WATER_IN_DAYS, WATER_IN_LEAST_IN } from './treatments';
import type { ZoneLedger } from './zoneLedger';

/** Why a day has no watering. */
export type Pause = 'held' | 'notAllowed' | 'done' | 'enough' | 'tooSoon' | 'morningOver' | 'noRun';

type Step =
  | { action: 'water' | 'timerRun' | 'timerCut'; inches: number }
  | { action: 'waterIn'; inches: number; appliedOn: Day }
  /** The user has said what the timer does that day. */
  | { action: 'timerSet'; inches: number }
  | { action: 'timerSkip' | 'none'; inches: 0; why: Pause };

export type PlanDay = Step & {
  date: Day;
  /** As it stands that morning, before this step. */
  balance: Balance;
  /** Null with nothing to put down, or without a catch-can test. */
  run: RunTime | null;
  /** The zone's timer is still to run that day, so this step takes its place. */
  onTimer: boolean;
};

/** A timer's run is left alone unless it would give this much more than is needed. */
const WORTH_CUTTING_IN = 0.1;

const none = (why: Pause): Step => ({ action: 'none', inches: 0, why });

function blockedBy(ledger: ZoneLedger, day: number): Pause | undefined {
  return ledger.isHeld(day) ? 'held' : ledger.days[day]!.allowed ? undefined : 'notAllowed';
}

function waterInStep(ledger: ZoneLedger, day: number, needIn: number): Step | undefined {
  const waiting = ledger
    .waterIns()
    .find(
      one => one.day <= day && day <= one.day + WATER_IN_DAYS && one.receivedIn < WATER_IN_LEAST_IN,
    );
  if (!waiting || !ledger.canWater(day)) {
    return undefined;
  }
  const inches = clamp(needIn, WATER_IN_LEAST_IN, SESSION_IN);
  return { action: 'waterIn', inches, appliedOn: ledger.days[waiting.day]!.date };
}

/** A soaking wants days to dry out, unless waiting for the next open day would lose the week. */
function isTooSoon(ledger: ZoneLedger, day: number, gap: number): boolean {
  return span(day - DAYS_APART + 1, day).some(past => {
    const rainIn = past === day ? ledger.days[day]!.fallenIn : rainOn(ledger.days[past]!);
    const soaked = ledger.wateredIn[past]! >= SMALLEST_SESSION_IN || rainIn >= SESSION_IN;
    return soaked && day + gap < past + WEEK;
  });
}

function handStep(ledger: ZoneLedger, method: Method, day: number, { needIn }: Balance): Step {
  const gap = ledger.gapAfter(day);
  const use = method.dailyUseIn(ledger, day);
  const blocked = blockedBy(ledger, day);
  if (ledger.wateredIn[day]! >= SMALLEST_SESSION_IN) {
    return none('done');
  }
  if (blocked !== 'held' && !method.isDue(needIn, use, gap)) {
    return none('enough');
  }
  if (blocked) {
    return none(blocked);
  }
  if (isTooSoon(ledger, day, gap)) {
    return none('tooSoon');
  }
  // Late in the day beats missing it, where tomorrow is no option.
  if (ledger.hasPassed(day) && gap === 1) {
    return none('morningOver');
  }
  return { action: 'water', inches: Math.min(needIn, method.mostAtOnceIn(use, gap)) };
}

function timerStep(ledger: ZoneLedger, method: Method, day: number, balance: Balance): Step {
  // A timer is not turned down to the weekly inch while the grass is using far more.
  const heat = method.flat && ledger.unusualUse?.kind === 'more' ? ledger.unusualUse : undefined;
  const needIn = heat
    ? hundredths(heat.weeklyIn - balance.rainIn - balance.wateredIn - balance.forecastIn)
    : balance.needIn;
  const runIn = ledger.timerRunIn;
  // A timer that runs little and often is not skipped for a need that is most of its run.
  const worthRunning = needIn >= Math.min(SMALLEST_SESSION_IN, (runIn ?? Infinity) / 2);
  const why = blockedBy(ledger, day) ?? (worthRunning ? undefined : 'enough');
  if (why) {
    return { action: 'timerSkip', inches: 0, why };
  }
  const most = method.mostAtOnceIn(method.dailyUseIn(ledger, day), ledger.gapAfter(day));
  const wantedIn = Math.min(needIn, heat ? LARGEST_SESSION_IN : most);
  return runIn !== null && hundredths(runIn - wantedIn) >= WORTH_CUTTING_IN
    ? { action: 'timerCut', inches: wantedIn }
    : { action: 'timerRun', inches: runIn ?? 0 };
}

/** Decides one day, and enters its water in the ledger for the days after it. */
export function planDay(ledger: ZoneLedger, method: Method, day: number): PlanDay {
  const { zone, rateInPerHr } = ledger.facts;
  const balance = method.balance(ledger, day);
  const change = ledger.timerChange(day);
  const onTimer = ledger.isTimerDay(day) && !ledger.hasPassed(day) && !change;

  const usualStep = (): Step => {
    if (change && !ledger.hasPassed(day)) {
      return { action: 'timerSet', inches: change.inches };
    }
    if (zone.timer && !onTimer) {
      return none(ledger.isHeld(day) ? 'held' : 'noRun');
    }
    return (onTimer ? timerStep : handStep)(ledger, method, day, balance);
  };
  const step = waterInStep(ledger, day, balance.needIn) ?? usualStep();

  if (step.action !== 'timerSet') {
    ledger.wateredIn[day]! += step.inches;
  }
  const run = rateInPerHr && step.inches > 0 ? runTime(step.inches, rateInPerHr, zone.soil) : null;
  return { date: ledger.days[day]!.date, balance, run, onTimer, ...step };
}

export const PLAN_DAYS = span(TODAY, TODAY + WEEK - 1);
