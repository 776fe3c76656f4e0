import type { Job } from '../../types/job';
import type { Day } from '../../types/records/fields';
import { SPRAY_LIMITS, type Rule } from '../../utils/lawn/spray/rules';
import type { SprayWindow } from '../../utils/lawn/spray/sprayDays';
import type { Limit, Verdict } from '../../utils/lawn/spray/verdict';
import type { Format } from '../../utils/units/format';
import { listOf } from '../../utils/base/text';
import { dayWord, hoursWord } from './timeWords';

export const JOB_NAMES: Record<Job, string> = {
  anySpray: 'any spray',
  weedKiller: 'weed killer',
  preEmergent: 'pre-emergent',
  preEmergentSpray: 'sprayed pre-emergent',
  granularFertilizer: 'granular fertilizer',
};

const READINGS: Record<Rule['reads'], string> = {
  windMph: 'wind',
  gustMph: 'gusts',
  tempF: 'temperature',
  highF24h: 'temperature',
  soilTempF: 'soil temperature',
  rainIn: 'rain',
  rainIn48h: 'rain',
  rainProb24h: 'chance of rain',
};

type Print = (value: number) => string;

export const percent: Print = value => `${Math.round(value)}%`;

/** "4–9 mph": the unit is printed once. */
export function rangeWord([low, high]: readonly [number, number], print: Print): string {
  return print(low) === print(high) ? print(high) : `${print(low).split(' ')[0]}–${print(high)}`;
}

/** A value that would print as its own limit is told apart from it. */
function past({ value, limit }: Limit, print: Print): string {
  const side = value > limit ? 'over' : 'under';
  return print(value) === print(limit) ? `just ${side} ${print(limit)}` : print(value);
}

function limitSentence(broken: Limit, { wind, temperature, depth }: Format): string {
  const { factor, value, limit } = broken;
  switch (factor) {
    case 'breeze':
      return `Breezy: under ${wind(limit)} is best.`;
    case 'drift':
      return `Too windy: at ${wind(value)} it can drift onto other plants.`;
    case 'wind':
      return `Too windy: ${past(broken, wind)}.`;
    case 'gusts':
      return `Too gusty: ${past(broken, wind)}.`;
    case 'rainChance':
      return `Rain may wash it off: ${percent(value)} chance within 24 hours.`;
    case 'cold':
      return `Too cold: ${past(broken, temperature)}.`;
    case 'hot':
      return `Too hot: ${past(broken, temperature)}.`;
    case 'hotLater':
      return `Too hot: ${past(broken, temperature)} within 24 hours.`;
    case 'washout':
      return `Heavy rain could wash it away: ${depth(value)} within 48 hours.`;
    case 'frozenSoil':
      return 'The soil is frozen.';
    case 'raining':
      return 'Rain is due in those hours.';
  }
}

/** What limits it, then its cautions and its plus. Empty for a plainly good hour. */
export function verdictSentences(verdict: Verdict, format: Format): string[] {
  const { rating, limits, missing, cautions, rainWatersIn } = verdict;
  if (rating === 'poor') {
    const hotLater = limits.some(({ factor }) => factor === 'hotLater');
    return limits
      .filter(({ factor }) => !(hotLater && factor === 'hot'))
      .slice(0, 2)
      .map(limit => limitSentence(limit, format));
  }
  const lacking = listOf([...new Set(missing.map(reads => READINGS[reads]))]);
  const cautionWords = {
    calm: `In air calmer than ${format.wind(SPRAY_LIMITS.calmMph)}, fine spray can hang and wander.`,
    gusty: `Gusts pass ${format.wind(SPRAY_LIMITS.gustMph)}.`,
  };
  return [
    ...(rating === 'unknown' ? [`The forecast lacks the ${lacking}.`] : []),
    ...limits.map(limit => limitSentence(limit, format)),
    ...cautions.map(caution => cautionWords[caution]),
    ...(rainWatersIn ? ['Rain will water it in.'] : []),
  ];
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
  const why = verdictSentences(best.verdict, format).join(' ');
  switch (best.verdict.rating) {
    case 'good':
      return { answer: `Best: ${when}`, reason: `${windowFigures(best, format)} ${why}`.trim() };
    case 'unknown':
      return { answer: 'No sure day this week', reason: `Perhaps ${when}. ${why}` };
    case 'marginal':
      return { answer: 'No good day this week', reason: `Least bad: ${when}. ${why}` };
    case 'poor':
      return {
        answer: 'No good day this week',
        reason: `Wait if you can. Least bad: ${when}. ${why}`,
      };
  }
}
