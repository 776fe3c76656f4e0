import type { Day } from '../../types/records/fields';
import { nextSteps, pauseBefore, type ZoneStep } from '../../utils/lawn/watering/nextSteps';
import type { Pause, PlanDay } from '../../utils/lawn/watering/planDay';
import { RESTING_BELOW_F, type WateringPlan } from '../../utils/lawn/watering/planWatering';
import type { Format } from '../../utils/units/format';
import { listOf, saidOnce } from '../../utils/base/text';
import { dayWord, onDay } from './timeWords';

export const PAUSE_WORDS: Record<Pause, string> = {
  held: 'Keep it dry for the product',
  notAllowed: 'Not a watering day',
  done: 'Already watered',
  enough: 'No water needed',
  tooSoon: 'Let it dry out',
  morningOver: 'Wait for morning',
  noRun: 'No timer run',
};

/** "0.5 in: 38 min", or without a catch-can test, "0.5 in". */
export function amountWord({ inches, run }: PlanDay, format: Format): string {
  return run ? `${format.depth(inches)}: ${run.minutes} min` : format.depth(inches);
}

export function cyclesSentence({ run }: PlanDay): string | undefined {
  return run && run.cycles > 1
    ? `Run it as ${run.cycles} cycles of ${run.cycleMinutes} min, 30–60 min apart, so that it soaks in.`
    : undefined;
}

/** What the one answer can't hold: each zone's minutes, and any cycles. */
export function stepLines(steps: readonly ZoneStep[], format: Format): string[] {
  if (steps.length === 1) {
    return steps.flatMap(({ day }) => cyclesSentence(day) ?? []);
  }
  const runs = steps
    .filter(({ day }) => day.inches > 0)
    .map(({ plan, day }) => ({
      name: plan.zone.name,
      text: `${amountWord(day, format)}. ${cyclesSentence(day) ?? ''}`.trim(),
    }));
  return saidOnce(runs).map(({ name, text }) => `${name}, ${text}`);
}

function whenWord({ date, action }: PlanDay, plan: WateringPlan): string {
  if (date !== plan.today) {
    return `${dayWord(date, plan.today)}${action === 'water' ? ' morning' : ''}`;
  }
  return action === 'water' && !plan.outlook.morningOver ? 'this morning' : 'today';
}

function instruction(steps: readonly ZoneStep[], plan: WateringPlan, format: Format): string {
  const { day } = steps[0]!;
  const names = steps.map(step => step.plan.zone.name);
  const zones = names.length > 2 ? `${names.length} zones` : listOf(names);
  const when = whenWord(day, plan);
  const minutes = steps.length === 1 && day.run ? `${day.run.minutes} min` : '';
  if (day.action === 'timerSkip') {
    return `Skip ${when}’s timer run for ${zones}`;
  }
  if (day.action === 'timerCut') {
    return `Cut ${when}’s timer run for ${zones}${minutes && ` to ${minutes}`}`;
  }
  const depths = new Set(steps.map(step => format.depth(step.day.inches)));
  const depth = depths.size === 1 ? ` ${format.depth(day.inches)}` : '';
  return `Water ${zones}${depth} ${when}${minutes && `: ${minutes}`}`;
}

/** The day's sum in a sentence. */
function needSentence({ balance }: PlanDay, plan: WateringPlan, { depth }: Format): string {
  const { wantedIn, rainIn, wateredIn, shortIn, forecastIn } = balance;
  const coming = forecastIn > 0 ? `, with ${depth(forecastIn)} of rain likely` : '';
  if (plan.method === 'followWeather') {
    return `The soil is ${shortIn > 0 ? `${depth(shortIn)} short` : 'full'}${coming}.`;
  }
  const had = [
    ...(rainIn > 0 ? [`${depth(rainIn)} of rain`] : []),
    ...(wateredIn > 0 ? [`${depth(wateredIn)} of watering`] : []),
  ];
  return `Of the week’s ${depth(wantedIn)}, it has had ${listOf(had) || 'none'}${coming}.`;
}

function reasonFor(step: ZoneStep, plan: WateringPlan, format: Format): string {
  const { day } = step;
  const { today } = plan;
  const pause = pauseBefore(step);
  if (day.action === 'waterIn') {
    const goesDown = day.appliedOn >= today;
    const after = pause?.why === 'held' ? ', once it has had its dry day' : '';
    return goesDown && day.appliedOn === day.date
      ? 'Water after the product is down, to wash it into the soil.'
      : `This waters in ${dayWord(day.appliedOn, today)}’s product${after}.`;
  }
  if (day.action === 'timerSkip' && day.why !== 'enough') {
    return day.why === 'held'
      ? 'A product on the lawn must stay dry.'
      : 'It is not a watering day.';
  }
  if (day.onTimer) {
    return `${day.date === today ? '' : 'By then: '}${needSentence(day, plan, format)}`;
  }
  const waits: Partial<Record<Pause, (date: Day) => string>> = {
    held: date => `Keep the lawn dry through ${dayWord(date, today)}, for the product on it.`,
    notAllowed: () => 'That is your next watering day.',
    done: () => 'Today’s watering is done.',
    enough: date => `Nothing is needed ${onDay(date, today)}.`,
    tooSoon: () => 'It is still damp from its last soaking.',
  };
  const wait = pause && waits[pause.why]?.(pause.day.date);
  return pause?.why === 'held'
    ? wait!
    : `${wait ?? ''} ${needSentence(pause?.day ?? day, plan, format)}`.trim();
}

export interface WateringAnswer {
  answer: string;
  reason: string;
  steps: ZoneStep[];
}

function idleAnswer(plan: WateringPlan, format: Format): Omit<WateringAnswer, 'steps'> {
  if (plan.resting) {
    const { of, meanF } = plan.resting;
    const timers = plan.zones.some(({ zone }) => zone.timer) ? ' Switch the timer off.' : '';
    return {
      answer: 'No watering: the lawn is resting',
      reason: `The ${of} has averaged ${format.temperature(meanF)} for 5 days, and grass hardly grows under ${format.temperature(RESTING_BELOW_F)}.${timers}`,
    };
  }
  const short = plan.zones.find(({ shortfallIn }) => shortfallIn > 0);
  if (short) {
    return {
      answer: `${format.depth(short.shortfallIn)} short this week`,
      reason: short.days.some(day => day.onTimer)
        ? `The timer gives ${short.zone.name} too little. Lengthen its runs, or add a day.`
        : `No day is open for watering ${short.zone.name}.`,
    };
  }
  const timed = plan.zones.find(({ days }) => days.some(day => day.action === 'timerRun'));
  if (timed) {
    return {
      answer: 'Let the timer run',
      reason:
        timed.rateInPerHr === null
          ? 'Rain won’t cover the week. A catch-can test would tell whether the timer does.'
          : 'Its runs are about what the lawn needs this week.',
    };
  }
  const reason = needSentence(plan.zones[0]!.days[0]!, plan, format);
  return { answer: 'No watering this week', reason };
}

/** The weekly inch would starve a lawn in a heat wave, so the answer itself says so. */
function thirstSentence({ method, zones }: WateringPlan, { depth }: Format): string {
  const use = zones.find(({ unusualUse }) => unusualUse?.kind === 'more')?.unusualUse;
  return use && method === 'weeklyInch'
    ? ` In this weather it is using ${depth(use.weeklyIn)} a week, so watch for wilt.`
    : '';
}

export function wateringAnswer(plan: WateringPlan, format: Format): WateringAnswer {
  const steps = nextSteps(plan);
  const { answer, reason } = steps[0]
    ? { answer: instruction(steps, plan, format), reason: reasonFor(steps[0], plan, format) }
    : idleAnswer(plan, format);
  return { answer, reason: `${reason}${thirstSentence(plan, format)}`, steps };
}

export function confirmLabel({ action }: PlanDay): string {
  return { timerSkip: 'I’ll skip it', timerCut: 'I’ll cut it' }[action as string] ?? 'I watered';
}
