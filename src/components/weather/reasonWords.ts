import type { Day } from '../../types/records/fields';
import { addDays } from '../../utils/base/dates';
import { listOf } from '../../utils/base/text';
import type { Need } from '../../utils/lawn/watering/need';
import { newGrassStage } from '../../utils/lawn/watering/newGrass';
import { pauseBefore, type ZoneStep } from '../../utils/lawn/watering/nextSteps';
import { FREEZING_F } from '../../utils/lawn/watering/outlook';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import { forecastThrough, type ZonePlan } from '../../utils/lawn/watering/planZone';
import type { Pause } from '../../utils/lawn/watering/step';
import { WATER_IN_DAYS } from '../../utils/lawn/watering/waterIn';
import type { Obstacle } from '../../utils/lawn/watering/zoneWater';
import type { Format } from '../../utils/units/format';
import { stageAdvice } from './newGrassWords';
import { percent } from './sprayWords';
import { PAUSE_WORDS } from './stepWords';
import { dayWord, onDay } from './timeWords';

const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export function levelWord(level: number): string {
  return `${percent(level * 100)} full`;
}

/** Why the first step isn't sooner. */
function waitSentence(step: ZoneStep, today: Day, format: Format): string | undefined {
  const pause = pauseBefore(step);
  const [day, onThatDay] = [dayWord, onDay].map(word => pause && word(pause.date, today));
  const waits: Partial<Record<Pause, string>> = {
    held: `Keep the lawn dry through ${day}, for the product on it.`,
    freeze: `Wait out the freeze: it drops to ${format.temperature(FREEZING_F)} or below.`,
    rain: `Wait for now, and leave it to the rain ${onThatDay}.`,
    away: `You’re away through ${day}.`,
    notAllowed: `You can’t water ${onThatDay}.`,
    done: 'Today’s watering is done.',
    enough: `Nothing is needed ${onThatDay}.`,
    damp: `Wait for now: ${pause?.date === today ? 'it’s still' : `${day} it will be`} damp.`,
  };
  return pause && waits[pause.why];
}

/** Why the soil can't wait, where that is because days without water follow. */
function lastChanceSentence({ nextChance }: Need, today: Day): string | undefined {
  const until = dayWord(nextChance.date, today);
  const reasons: Record<Obstacle, string> = {
    away: `Fill the soil before you leave: it has to last until ${until}.`,
    held: `The lawn has to stay dry for a spray after this, until ${until}.`,
    freeze: `A freeze follows, so this has to last until ${until}.`,
    notAllowed: `This has to last until ${until}, your next watering day.`,
  };
  return nextChance.obstacle && reasons[nextChance.obstacle];
}

/** Why that day gets water. */
function needSentence({ plan: zone, day }: ZoneStep, today: Day, format: Format): string {
  const { depthInWords } = format;
  const { need, date } = day;
  const lastChance = need.leastIn > 0 && lastChanceSentence(need, today);
  if (zone.thirst === 'high') {
    const use = depthInWords(Number(zone.weeklyUseIn.toFixed(1)));
    return sentences(`Hot week: the grass is using ${use}.`, lastChance);
  }
  if (lastChance) {
    return lastChance;
  }
  if (need.by === 'soil') {
    return date === today
      ? `The soil’s water is down to ${percent(zone.soil.level * 100)}, and grass suffers below half.`
      : 'By then the soil will be running dry.';
  }
  const { wantedIn, needIn } = zone.sum;
  return date === today
    ? `Of its ${depthInWords(wantedIn)} a week, the lawn still needs ${needIn < wantedIn ? depthInWords(needIn) : 'it all'}.`
    : `By then the lawn will be short of its ${depthInWords(wantedIn)} a week.`;
}

/** What the lawn has had, and what is only forecast up to that day, which are never mixed. */
function plentySentence(zone: ZonePlan, through: Day, { depthInWords }: Format): string {
  const { rainIn, wateredIn } = zone.sum;
  const forecastIn = forecastThrough(zone, through);
  const had = [
    ...(rainIn > 0 ? [`${depthInWords(rainIn)} of rain`] : []),
    ...(wateredIn > 0 ? [`${depthInWords(wateredIn)} of watering`] : []),
  ];
  return sentences(
    had.length > 0
      ? `The lawn has had ${listOf(had)} in the last week.`
      : `The soil is ${levelWord(zone.soil.level)}.`,
    forecastIn > 0 && `The forecast has ${depthInWords(forecastIn)} of rain.`,
  );
}

export function reasonFor(step: ZoneStep, { today }: WateringPlan, format: Format): string {
  const { plan: zone, day } = step;
  const wait = waitSentence(step, today, format);
  const afterRain = day.afterRain && 'Rain is likely first, but too little: water once it stops.';
  const plenty = plentySentence(zone, addDays(day.date, 1), format);
  switch (day.action) {
    case 'waterIn':
      return sentences(
        wait,
        day.appliedOn === day.date
          ? 'Water once it’s down, to wash it into the soil.'
          : `It’s due within ${WATER_IN_DAYS} days of going down ${onDay(day.appliedOn, today)}.`,
        afterRain,
      );
    case 'newGrass':
      return sentences(wait, stageAdvice(newGrassStage(zone.zone, day.date)!));
    case 'timerSkip':
      return day.why === 'enough' ? plenty : `${PAUSE_WORDS[day.why]}.`;
    case 'timerCut':
      return `A full run is more than it needs. ${plenty}`;
    case 'timerAdd':
    case 'timerRun':
      return zone.thirst === 'high' || day.need.nextChance.obstacle
        ? needSentence(step, today, format)
        : 'Any less won’t be enough to last until its next run.';
    default:
      return sentences(wait, needSentence(step, today, format), afterRain);
  }
}

/** Why a whole week needs no watering. */
export function idleReason({ zones }: WateringPlan, format: Format): string {
  const [zone] = zones as [ZonePlan];
  const freezes = zone.days.some(day => day.action === 'none' && day.why === 'freeze');
  return sentences(
    freezes && 'Wait out the freeze.',
    plentySentence(zone, zone.days.at(-1)!.date, format),
  );
}

const SHORTFALL_CAUSES: Record<Obstacle, string> = {
  away: 'while you’re away',
  notAllowed: 'because you can’t water on those days. Mow high, and expect some browning',
  held: 'while a product has to stay dry',
  freeze: 'during the freeze',
};

export function shortfallSentence(zone: ZonePlan, plan: WateringPlan, format: Format): string {
  const { from, inches, obstacle } = zone.shortfall!;
  const cure = zone.zone.timer
    ? 'Lengthen the timer’s runs before you go.'
    : 'Ask a neighbor to water.';
  return sentences(
    `From ${dayWord(from, plan.today)}, ${plan.zones.length > 1 ? zone.zone.name : 'the soil'} falls up to ${format.depthInWords(inches)} short, ${SHORTFALL_CAUSES[obstacle]}.`,
    obstacle === 'away' && cure,
  );
}
