import { listOf } from '../../utils/base/text';
import { addedMinutes, firstDaySteps, type ZoneStep } from '../../utils/lawn/watering/nextSteps';
import type { PlanDay } from '../../utils/lawn/watering/planDay';
import { RESTING_BELOW_F, type WateringPlan } from '../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../utils/lawn/watering/planZone';
import { isTimerStep } from '../../utils/lawn/watering/step';
import type { Format } from '../../utils/units/format';
import { idleReason, reasonFor, shortfallSentence } from './reasonWords';
import { besideLimit, JOB_NAMES } from './sprayWords';
import { minutesWord, timesWord } from './stepWords';
import { dayWord } from './timeWords';

function whenWord({ date, action, afterRain }: PlanDay, plan: WateringPlan): string {
  const morning = action === 'water' && !afterRain;
  if (date !== plan.today) {
    return `${dayWord(date, plan.today)}${morning ? ' morning' : ''}`;
  }
  return morning && !plan.outlook.morningOver ? 'this morning' : 'today';
}

/** Nothing where the lawn has one zone, which needs no naming. */
export function zonesWord(named: readonly ZonePlan[], plan: WateringPlan): string | undefined {
  if (plan.zones.length === 1) {
    return undefined;
  }
  return named.length > 2 ? `${named.length} zones` : listOf(named.map(({ zone }) => zone.name));
}

/** The steps share their day and their action. */
export function instruction(
  steps: readonly ZoneStep[],
  plan: WateringPlan,
  format: Format,
): string {
  const [first] = steps as [ZoneStep];
  const { day } = first;
  const zones = zonesWord(
    steps.map(step => step.plan),
    plan,
  );
  const when = whenWord(day, plan);
  const timerRun = `${when}’s timer run${zones ? ` for ${zones}` : ''}`;
  const run = steps.length === 1 ? day.run : null;
  switch (day.action) {
    case 'waterIn':
      return `Water in the ${JOB_NAMES[day.job]}${zones ? ` on ${zones}` : ''} ${when}`;
    case 'newGrass': {
      const alike = steps.every(step => step.day.inches === day.inches);
      const what = zones ?? `the new ${first.plan.zone.planting?.kind}`;
      return `Water ${what} ${alike ? `${timesWord(day.times)} ` : ''}${when}`;
    }
    case 'timerSkip':
      return `Skip ${timerRun}`;
    case 'timerCut':
      return `Cut ${timerRun}${run ? ` to ${minutesWord(run)}` : ''}`;
    case 'timerAdd':
      return run ? `Add ${addedMinutes(first)} min to ${timerRun}` : `Lengthen ${timerRun}`;
    case 'timerRun':
      return `Put back ${timerRun}`;
    default:
      return `Water ${zones ?? format.depthInWords(day.inches)} ${when}`;
  }
}

interface WateringAnswer {
  answer: string;
  reason: string;
  steps: ZoneStep[];
}

function idleAnswer(plan: WateringPlan, format: Format): Omit<WateringAnswer, 'steps'> {
  const timed = plan.zones.filter(({ zone }) => zone.timer);
  if (plan.resting) {
    const { of, meanF } = plan.resting;
    const mean = besideLimit(meanF, RESTING_BELOW_F, format.temperature);
    return {
      answer: 'No watering: the lawn is resting',
      reason: `The ${of} has averaged ${mean} for 5 days, and grass hardly grows below ${format.temperature(RESTING_BELOW_F)}.${timed.length > 0 ? ' Turn the timer off.' : ''}`,
    };
  }
  const short = plan.zones.find(({ shortfall }) => shortfall);
  if (short) {
    return { answer: 'The lawn will run dry', reason: shortfallSentence(short, plan, format) };
  }
  const timerDays = timed.flatMap(({ days }) => days.filter(isTimerStep));
  if (timerDays.some(({ inches }) => inches > 0)) {
    const changed = timerDays.some(({ action }) => action === 'timerSet');
    return {
      answer: changed ? 'The timer is all set' : 'Let the timer run',
      reason: timed.some(({ rate }) => !rate)
        ? 'Rain won’t cover the week. Pick your kind of sprinkler to see whether the timer does.'
        : `${changed ? 'With your changes, its' : 'Its'} runs are about what the lawn needs this week.`,
    };
  }
  return { answer: 'No watering this week', reason: idleReason(plan, format) };
}

export function wateringAnswer(plan: WateringPlan, format: Format): WateringAnswer {
  const [steps, ...others] = firstDaySteps(plan);
  if (!steps) {
    return { ...idleAnswer(plan, format), steps: [] };
  }
  const reason = [
    reasonFor(steps[0]!, plan, format),
    ...others.map(other => `${instruction(other, plan, format)}, too.`),
  ].join(' ');
  return { answer: instruction(steps, plan, format), reason, steps };
}
