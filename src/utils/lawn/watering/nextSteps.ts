import type { Day } from '../../../types/records/fields';
import type { Watering } from '../../../types/records/watering';
import { daysBetween } from '../../base/dates';
import { compareDays } from '../../base/lists';
import type { Pause, PlanDay } from './planDay';
import type { WateringPlan } from './planWatering';
import type { ZonePlan } from './planZone';

export interface ZoneStep {
  plan: ZonePlan;
  day: PlanDay;
}

/** The steps that ask something of the user, the most pressing first. */
const ASKS: readonly PlanDay['action'][] = ['waterIn', 'water', 'timerSkip', 'timerCut'];

function asksAction(day: PlanDay): boolean {
  return ASKS.includes(day.action);
}

/** The first thing to do, in every zone that has the same to do that day. */
export function nextSteps({ zones }: WateringPlan): ZoneStep[] {
  const steps = zones
    .flatMap(plan => plan.days.filter(asksAction).map(day => ({ plan, day })))
    .sort(
      (a, b) =>
        compareDays(a.day.date, b.day.date) ||
        ASKS.indexOf(a.day.action) - ASKS.indexOf(b.day.action),
    );
  const first = steps[0]?.day;
  return steps.filter(({ day }) => day.date === first?.date && day.action === first.action);
}

/** Why nothing is asked sooner than `step`. A hold is named whenever one comes before it. */
export function pauseBefore({
  plan,
  day: step,
}: ZoneStep): { why: Pause; day: PlanDay } | undefined {
  const pauses = plan.days.flatMap(day =>
    day.date < step.date && day.action === 'none' && day.why !== 'morningOver'
      ? [{ why: day.why, day }]
      : [],
  );
  return pauses.filter(({ why }) => why === 'held').at(-1) ?? pauses[0];
}

/** The same for a double tap or a second phone, so that neither counts twice. */
export function entryId(kind: Watering['kind'], date: Day, about: string): string {
  return `${kind}.${date}.${about}`.slice(0, 128);
}

/** A change to the timer can be told ahead. A watering can be told only once it might be done. */
export function canConfirm({ plan, day }: ZoneStep, today: Day): boolean {
  if (day.action === 'water') {
    const [first] = plan.days;
    const closed = first?.action === 'none' && (first.why === 'held' || first.why === 'done');
    return daysBetween(today, day.date) <= 1 && !closed;
  }
  return day.action === 'waterIn' ? day.date === today : asksAction(day);
}

/** The entry that says a step was followed: a watering today, or a change to the timer's run. */
export function entryFor({ plan, day }: ZoneStep, today: Day): Watering {
  const [kind, date] = day.onTimer
    ? (['timerRun', day.date] as const)
    : (['watered', today] as const);
  const zoneId = plan.zone.id;
  return { id: entryId(kind, date, zoneId), kind, zoneId, date, inches: day.inches };
}
