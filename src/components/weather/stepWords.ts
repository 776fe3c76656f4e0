import { dotted, saidOnce } from '../../utils/base/text';
import { gallonsFor, type ZoneStep } from '../../utils/lawn/watering/nextSteps';
import type { PlanDay } from '../../utils/lawn/watering/planDay';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import type { RunTime } from '../../utils/lawn/watering/runTime';
import { inchesPerRun, type Pause } from '../../utils/lawn/watering/step';
import type { Format } from '../../utils/units/format';

export const PAUSE_WORDS: Record<Pause, string> = {
  held: 'Keep it dry for the product',
  freeze: 'A freeze is due',
  notAllowed: 'Not a watering day',
  away: 'You’re away',
  resting: 'The lawn is resting',
  done: 'Watered',
  enough: 'No water needed',
  rain: 'Leave it to the rain',
  damp: 'Still damp',
  morningOver: 'Wait for morning',
  noRun: 'No timer run',
};

/** "38 min", "about 20 min", or for an untested sprinkler on a hose, "30–150 min". */
export function minutesWord({ minutes, estimated, rangeMinutes }: RunTime): string {
  return rangeMinutes
    ? `${rangeMinutes.join('–')} min`
    : `${estimated ? 'about ' : ''}${minutes} min`;
}

export function timesWord(times: number): string {
  return ['once', 'twice'][times - 1] ?? `${times} times`;
}

/** Of one run: "½ inch, 38 min", or with no rate for the sprinkler, "½ inch". */
export function amountWord(day: PlanDay, format: Format): string {
  const depth = format.depthInWords(inchesPerRun(day));
  return day.run ? `${depth}, ${minutesWord(day.run)}` : depth;
}

/** "1,560 gal". Nothing where the area isn't known. */
export function gallonsWord(steps: readonly ZoneStep[], format: Format): string | undefined {
  const gallons = gallonsFor(steps);
  return gallons > 0 ? format.water(gallons) : undefined;
}

export function cyclesSentence({ run }: PlanDay): string | undefined {
  return run && run.cycles > 1
    ? `Split it into ${run.cycles} runs of ${run.cycleMinutes} min, half an hour apart, so that it soaks in.`
    : undefined;
}

/** What the one answer can't hold: each zone's minutes, and the water that it all takes. */
export function stepLines(
  steps: readonly ZoneStep[],
  { zones }: WateringPlan,
  format: Format,
): string[] {
  const wet = steps.filter(({ day }) => day.inches > 0 && day.action !== 'timerRun');
  const gallons = gallonsWord(wet, format);
  const lineOf = (day: PlanDay): string =>
    `${amountWord(day, format)}${day.action === 'newGrass' && day.times > 1 ? ' each time' : ''}`;
  if (wet.length === 1) {
    const { day } = wet[0]!;
    const depthIsSaid = day.action === 'water' && zones.length === 1;
    const run = depthIsSaid ? day.run && `Run it ${minutesWord(day.run)}` : lineOf(day);
    return [dotted([run, gallons]), cyclesSentence(day) ?? ''].filter(Boolean);
  }
  const lines = wet.map(({ plan, day }) => ({ name: plan.zone.name, text: lineOf(day) }));
  return [
    ...saidOnce(lines).map(({ name, text }) => `${name}: ${text}`),
    ...(gallons ? [`${gallons} in all`] : []),
  ];
}
