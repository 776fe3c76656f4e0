import type { Job } from '../../types/job';
import type { Day } from '../../types/records/fields';
import { listOf } from '../../utils/base/text';
import { SPRAY_LIMITS, type Rule } from '../../utils/lawn/spray/rules';
import type { SprayWindow } from '../../utils/lawn/spray/sprayDays';
import type { Breach, Verdict } from '../../utils/lawn/spray/verdict';
import type { Format } from '../../utils/units/format';
import { closureWords } from '../localRules/ruleWords';
import { dayWord, hoursWord } from './timeWords';

export const JOB_NAMES: Record<Job, string> = {
  anySpray: 'any spray',
  weedKiller: 'weed killer',
  leafFeed: 'leaf feed or iron',
  preEmergent: 'pre-emergent',
  preEmergentSpray: 'sprayed pre-emergent',
  granularFertilizer: 'granular fertilizer',
  granularPestControl: 'grub or disease granules',
  otherGranules: 'granules',
};

/** "weed killer and pre-emergent". In a sentence, the catch-all job is just "spray". */
export function jobsWord(jobs: readonly Job[]): string {
  const other = jobs.length > 1 ? 'other spray' : 'spray';
  return listOf(jobs.map(job => (job === 'anySpray' ? other : JOB_NAMES[job])));
}

const READINGS: Record<Rule['reads'], string> = {
  windMph: 'wind',
  gustMph: 'gusts',
  tempF: 'temperature',
  highF24h: 'temperature',
  soilTempF: 'soil temperature',
  rainIn: 'rain',
  rainIn48h: 'rain',
  rainProb6h: 'chance of rain',
  rainProb24h: 'chance of rain',
};

type Print = (value: number) => string;

export const percent: Print = value => `${Math.round(value)}%`;

/** "4–9 mph": the unit is printed once. */
export function rangeWord([low, high]: readonly [number, number], print: Print): string {
  return print(low) === print(high) ? print(high) : `${print(low).split(' ')[0]}–${print(high)}`;
}

/** A value that would print as its own limit is told apart from it. */
export function besideLimit(value: number, limit: number, print: Print): string {
  const side = value > limit ? 'over' : 'under';
  return value !== limit && print(value) === print(limit)
    ? `just ${side} ${print(limit)}`
    : print(value);
}

function breachSentence({ factor, value, limit }: Breach, format: Format): string {
  const { wind, temperature, depthInWords } = format;
  const past = (print: Print): string => besideLimit(value, limit, print);
  switch (factor) {
    case 'breeze':
      return `Breezy: under ${wind(limit)} is best.`;
    case 'drift':
      return `Too windy: at ${wind(value)} it can drift onto other plants.`;
    case 'wind':
      return `Too windy: ${past(wind)}.`;
    case 'gusts':
      return `Too gusty: ${past(wind)}.`;
    case 'rainChance':
      return `Rain may wash it off: ${percent(value)} chance within 24 hours.`;
    case 'rainSoon':
      return `Rain may wash it off: ${percent(value)} chance within 6 hours.`;
    case 'cold':
      return `Too cold: ${past(temperature)}.`;
    case 'hot':
      return `Too hot: ${past(temperature)}.`;
    case 'hotLater':
      return `Too hot: ${past(temperature)} within 24 hours.`;
    case 'washout':
      return `Heavy rain could wash it away: ${depthInWords(value)} within 48 hours.`;
    case 'frozenSoil':
      return 'The soil is frozen.';
    case 'raining':
      return 'It will be raining.';
  }
}

/** Heat within 24 hours takes in the heat of the hour itself. */
function withoutRepeats<Broken extends Breach>(breaches: readonly Broken[]): Broken[] {
  const hotLater = breaches.some(({ factor }) => factor === 'hotLater');
  return breaches.filter(({ factor }) => !(hotLater && factor === 'hot'));
}

/** What breaches it, then its cautions and its plus. Empty for a plainly good hour. */
export function verdictSentences(verdict: Verdict, format: Format): string[] {
  const { rating, breaches, missing, cautions, rainWatersIn, closure } = verdict;
  if (closure) {
    return [closureWords(closure)];
  }
  if (rating === 'poor') {
    return withoutRepeats(breaches)
      .slice(0, 2)
      .map(breach => breachSentence(breach, format));
  }
  const lacking = listOf([...new Set(missing.map(reads => READINGS[reads]))]);
  const cautionWords = {
    calm: `In air calmer than ${format.wind(SPRAY_LIMITS.calmMph)}, fine spray can hang and wander.`,
    gusty: `Gusts pass ${format.wind(SPRAY_LIMITS.gustMph)}.`,
  };
  return [
    ...(rating === 'unknown' ? [`The forecast is missing the ${lacking}.`] : []),
    ...breaches.map(breach => breachSentence(breach, format)),
    ...cautions.map(caution => cautionWords[caution]),
    ...(rainWatersIn ? ['Rain will water it in.'] : []),
  ];
}

/** Why a day has its rating. A poor one has no good hours to describe, so all of it is told. */
export function daySentences({ verdict, spoilers }: SprayWindow, format: Format): string[] {
  if (verdict.rating !== 'poor' || verdict.closure) {
    return verdictSentences(verdict, format);
  }
  return withoutRepeats(spoilers).map(({ hours, ...breach }) => {
    const sentence = breachSentence(breach, format);
    return hours ? `${sentence.slice(0, -1)} (${hoursWord(hours)}).` : sentence;
  });
}

/** "Wind 4–9 mph, 5% chance of rain, 55–66 °F." */
export function windowFigures({ windMph, rainProb, tempF }: SprayWindow, format: Format): string {
  return `${[
    `Wind ${windMph ? rangeWord(windMph, format.wind) : 'unknown'}`,
    rainProb ? `${percent(rainProb[1])} chance of rain` : 'rain unknown',
    ...(tempF ? [rangeWord(tempF, format.temperature)] : []),
  ].join(', ')}.`;
}

/** "Thursday 8–11 am" */
export function windowWord({ date, hours }: SprayWindow, today: Day): string {
  if (!hours) {
    return dayWord(date, today);
  }
  return hours.begun ? hoursWord(hours) : `${dayWord(date, today)} ${hoursWord(hours)}`;
}

/** The week's answer, from its best window. */
export function sprayAnswer(
  best: SprayWindow | undefined,
  today: Day,
  format: Format,
): { answer: string; reason: string } {
  if (!best) {
    return { answer: 'No window this week', reason: 'No day has two hours of daylight left.' };
  }
  const when = windowWord(best, today);
  const why = daySentences(best, format).join(' ');
  if (best.verdict.closure) {
    return { answer: 'No feeding this week', reason: why };
  }
  switch (best.verdict.rating) {
    case 'good':
      return { answer: `Best: ${when}`, reason: `${windowFigures(best, format)} ${why}`.trim() };
    case 'unknown':
      return { answer: 'No sure day this week', reason: `Perhaps ${when}. ${why}` };
    case 'marginal':
      return { answer: 'No good day this week', reason: `Your best bet is ${when}. ${why}` };
    case 'poor':
      return {
        answer: 'No good day this week',
        reason: `Wait if you can. Your best bet is ${when}. ${why}`,
      };
  }
}
