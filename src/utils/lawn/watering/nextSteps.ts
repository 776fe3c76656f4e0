import type { Day } from '../../../types/records/fields';
import { compareDays, groupBy } from '../../base/lists';
import { sum } from '../../base/numbers';
import type { PlanDay } from './planDay';
import type { WateringPlan } from './planWatering';
import type { ZonePlan } from './planZone';
import { gallonsOf } from './runTime';
import { isTimerStep, type Pause } from './step';

export interface ZoneStep {
  plan: ZonePlan;
  day: PlanDay;
}

/** The most pressing first. A standing run asks something only where a change must be undone. */
const ASKS: readonly PlanDay['action'][] = [
  'waterIn',
  'newGrass',
  'water',
  'timerAdd',
  'timerSkip',
  'timerCut',
  'timerRun',
];

function asksAction({ action, changed }: PlanDay): boolean {
  return action === 'timerRun' ? changed : ASKS.includes(action);
}

/** Everything that the week asks of the user, the soonest first. */
export function allSteps({ zones }: WateringPlan): ZoneStep[] {
  return zones
    .flatMap(plan => plan.days.filter(asksAction).map(day => ({ plan, day })))
    .sort(
      (a, b) =>
        compareDays(a.day.date, b.day.date) ||
        ASKS.indexOf(a.day.action) - ASKS.indexOf(b.day.action),
    );
}

/** The first day's steps. Zones that have the same to do are in one group. */
export function firstDaySteps(plan: WateringPlan): ZoneStep[][] {
  const steps = allSteps(plan);
  const firstDay = steps.filter(({ day }) => day.date === steps[0]!.day.date);
  return [...groupBy(firstDay, ({ day }) => day.action).values()];
}

/** The first thing to do. */
export function nextSteps(plan: WateringPlan): ZoneStep[] {
  return firstDaySteps(plan)[0] ?? [];
}

const TELLING: readonly Pause[] = ['held', 'freeze', 'rain', 'away'];

/** Why nothing is asked sooner than `step`: the last day of a telling reason, or else the first. */
export function pauseBefore({ plan, day: step }: ZoneStep): { why: Pause; date: Day } | undefined {
  const pauses = plan.days.flatMap(day =>
    day.date < step.date && day.action === 'none' ? [{ why: day.why, date: day.date }] : [],
  );
  const telling = TELLING.find(reason => pauses.some(({ why }) => why === reason));
  return (
    pauses.filter(({ why }) => why === telling).at(-1) ??
    pauses.find(({ why }) => why !== 'morningOver')
  );
}

/** A change to the timer can be told ahead. A watering can be told only once it might be done. */
export function canConfirm({ plan, day }: ZoneStep, today: Day): boolean {
  if (isTimerStep(day)) {
    return asksAction(day);
  }
  const [first] = plan.days;
  const missedMorning = first?.action === 'none' && first.why === 'morningOver';
  return asksAction(day) && (day.date === today || (missedMorning && day.action !== 'waterIn'));
}

/** How much longer the step is than the timer's standing run. */
export function addedMinutes({ plan, day }: ZoneStep): number {
  return day.run!.minutes - plan.zone.timer!.minutes;
}

/** To three figures, since an area and a depth are seldom known better. */
export function gallonsFor(steps: readonly ZoneStep[]): number {
  const gallons = sum(steps.map(({ plan, day }) => gallonsOf(day.inches, plan.zone.areaSqFt ?? 0)));
  return Math.round(Number(gallons.toPrecision(3)));
}
