import type { Day } from '../../../types/records/fields';
import { clamp } from '../weather/readings';
import { handStep } from './handStep';
import { needOn, SESSION_IN, type Need } from './need';
import { newGrassStage } from './newGrass';
import { newGrassStep } from './newGrassStep';
import { oneRun, runTime, type RunTime } from './runTime';
import { inchesPerRun, isTimerStep, pause, type WateringStep } from './step';
import { offDayStep, timerStep } from './timerStep';
import { WATER_IN_LEAST_IN, WaterIn } from './waterIn';
import { ZoneWater } from './zoneWater';

export type PlanDay = WateringStep & {
  date: Day;
  /** As it stands that morning, before this step. */
  need: Need;
  /** Of one run. Null with nothing to put down, or with no idea of the sprinkler's rate. */
  run: RunTime | null;
  /** The zone's timer is still to run that day, so this step takes its place. */
  onTimer: boolean;
  /** The user confirmed other advice for that run, and the weather or the records have moved on. */
  changed: boolean;
  /** Rain is likely that morning, but the water can't wait for another day. */
  afterRain: boolean;
};

function stepOn(
  water: ZoneWater,
  day: number,
  need: Need,
  waterIns: readonly WaterIn[],
): WateringStep {
  const { zone, resting } = water.facts;
  const { date, rainyMorning } = water.days[day]!;
  const stage = resting ? undefined : newGrassStage(zone, date);
  const obstacle = water.obstacleOn(day);
  // New grass's runs replace the timer's, which must still be skipped when no water may go on.
  const replaced = stage && (!obstacle || obstacle === 'away');
  const onTimer = water.timerWillRun(day) && !resting && !replaced;

  const owed = waterIns.filter(one => one.owedOn(day) > 0);
  const byHand = owed.find(one => {
    const canWait = day < one.dueDay && !water.obstacleOn(day + 1);
    // The timer, or new grass's own light runs, will do for a product that is already down.
    return !(canWait && (rainyMorning || stage)) && (!onTimer || one.treatment.day === day);
  });
  if (byHand && !obstacle) {
    const { job, day: applied } = byHand.treatment;
    const inches = clamp(resting || stage ? 0 : need.inches, WATER_IN_LEAST_IN, SESSION_IN);
    return { action: 'waterIn', inches, job, appliedOn: water.days[applied]!.date };
  }
  if (resting) {
    return pause('resting');
  }
  if (onTimer) {
    return timerStep(water, day, need, Math.max(0, ...owed.map(one => one.owedOn(day))));
  }
  if (stage) {
    return newGrassStep(water, day, stage.pace);
  }
  return (zone.timer ? offDayStep : handStep)(water, day, need);
}

function runOf(
  { facts: { zone, rate }, timerRunIn }: ZoneWater,
  step: WateringStep,
): RunTime | null {
  const byTimer = zone.timer && isTimerStep(step);
  if (byTimer && step.inches === timerRunIn) {
    return oneRun(zone.timer!.minutes);
  }
  // A timer's dial takes one figure, and not a range.
  return rate && step.inches > 0
    ? runTime(inchesPerRun(step), byTimer ? { ...rate, range: undefined } : rate, zone.soil)
    : null;
}

/** Decides one day, and enters its water for the days after it. */
export function planDay(water: ZoneWater, day: number, waterIns: readonly WaterIn[]): PlanDay {
  const { date, rainyMorning } = water.days[day]!;
  const need = needOn(water, day);
  const step = stepOn(water, day, need, waterIns);
  const onTimer = water.timerWillRun(day);
  const advisesTimer = isTimerStep(step) && step.action !== 'timerSet';
  water.plan(day, step);
  return {
    date,
    need,
    run: runOf(water, step),
    onTimer,
    changed: advisesTimer && water.confirmedRunIn(day) !== undefined,
    afterRain: rainyMorning && step.inches > 0 && !onTimer,
    ...step,
  };
}
