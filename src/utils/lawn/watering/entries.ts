import type { Day } from '../../../types/records/fields';
import type { Watering } from '../../../types/records/watering';
import { addDays, daysBetween } from '../../base/dates';
import { WEEK } from './calendar';
import type { ZoneStep } from './nextSteps';
import { WHOLE_LAWN, type WateringPlan } from './planWatering';
import { inchesPerRun, isTimerStep } from './step';

/** The same for a double tap or a second phone, so that neither counts twice. */
export function entryId(kind: Watering['kind'], date: Day, about: string): string {
  return `${kind}.${date}.${about}`.slice(0, 128);
}

/** A second watering of the same day must not replace the first. */
function nextWateredId({ today, entries }: WateringPlan, zoneId: string): string {
  for (let count = 1; ; count += 1) {
    const id = entryId('watered', today, count === 1 ? zoneId : `${count}.${zoneId}`);
    if (!entries.some(entry => entry.id === id)) {
      return id;
    }
  }
}

/** The entries that say a step was followed: a watering today, or a change to the timer's run. */
export function entriesFor(plan: WateringPlan, step: ZoneStep, saidAt: string): Watering[] {
  const { day } = step;
  const zoneId = step.plan.zone.id;
  const timerGives = (inches: number): Watering => ({
    id: entryId('timerRun', day.date, zoneId),
    kind: 'timerRun',
    zoneId,
    date: day.date,
    inches,
  });
  if (isTimerStep(day)) {
    return [timerGives(day.inches)];
  }
  const watered: Watering = {
    id: nextWateredId(plan, zoneId),
    kind: 'watered',
    zoneId,
    date: plan.today,
    inches: inchesPerRun(day),
    ...(day.action === 'waterIn' && { wateredInAt: saidAt }),
  };
  return day.onTimer && day.date === plan.today ? [watered, timerGives(0)] : [watered];
}

/** A new gauge reading covers the time since the last one, or with none this week, from yesterday. */
export function nextGaugeFrom({ entries, today }: WateringPlan): Day {
  const last = entries.find(({ kind }) => kind === 'gauge');
  return last && daysBetween(last.date, today) < WEEK ? last.date : addDays(today, -1);
}

export function notWateredEntry(date: Day): Watering {
  return { id: entryId('notWatered', date, WHOLE_LAWN.id), kind: 'notWatered', date };
}

export function waterOrderEntry(date: Day, cameAfter: boolean, answeredAt: string): Watering {
  const id = entryId('waterOrder', date, WHOLE_LAWN.id);
  return { id, kind: 'waterOrder', date, cameAfter, answeredAt };
}
