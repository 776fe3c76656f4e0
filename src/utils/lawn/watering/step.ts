import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { hundredths } from '../weather/readings';
import type { Obstacle } from './zoneWater';

/** Why a day has no watering. */
export type Pause =
  Obstacle | 'resting' | 'done' | 'enough' | 'rain' | 'damp' | 'morningOver' | 'noRun';

/** What one zone does on one day. `inches` is the whole day's. */
export type WateringStep =
  | { action: 'water' | 'timerRun' | 'timerCut' | 'timerAdd'; inches: number }
  | { action: 'waterIn'; inches: number; job: Job; appliedOn: Day }
  | { action: 'newGrass'; inches: number; times: number }
  /** The user has confirmed a change to the timer's run, and it is still right. */
  | { action: 'timerSet'; inches: number }
  | { action: 'timerSkip' | 'none'; inches: 0; why: Pause };

export function pause(why: Pause): WateringStep {
  return { action: 'none', inches: 0, why };
}

/** The depth of one run of the sprinkler. New grass gets several in a day. */
export function inchesPerRun(step: WateringStep): number {
  return step.action === 'newGrass' ? hundredths(step.inches / step.times) : step.inches;
}

/** It is about the timer's own run, and nobody has to start the sprinkler. */
export function isTimerStep({ action }: WateringStep): boolean {
  return action.startsWith('timer');
}
