import type { Job } from '../../../types/job';
import { exceeds, sum } from '../../base/numbers';
import { aftercareOfJob, isSpread } from '../jobs';
import type { Closure } from '../localRules/closures';
import type { Conditions } from './conditions';
import { JOB_RULES, SPRAY_LIMITS, type Factor, type Rule } from './rules';

/** Best first. */
const RATINGS = ['good', 'marginal', 'unknown', 'poor'] as const;
export type Rating = (typeof RATINGS)[number];

export interface Breach {
  factor: Factor;
  value: number;
  limit: number;
}

export interface Verdict {
  rating: Rating;
  /** The rules that gave the rating, the worst first. */
  breaches: Breach[];
  missing: Rule['reads'][];
  cautions: ('calm' | 'gusty')[];
  rainWatersIn: boolean;
  /** A local rule bars fertilizer on that day, which makes it poor in any weather. */
  closure: Closure | null;
  /** Lower is better. It orders hours within a rating too. */
  score: number;
}

const RATING_STEP = 1000;

const BREAKS: Record<Rule['when'], (value: number, limit: number) => boolean> = {
  '>': exceeds,
  '>=': (value, limit) => !exceeds(limit, value),
  '<': (value, limit) => exceeds(limit, value),
  '<=': (value, limit) => !exceeds(value, limit),
};

function cautionsOf({ windMph, gustMph }: Conditions, jobs: readonly Job[]): Verdict['cautions'] {
  // Granules don't drift in still air.
  const calm = !jobs.every(isSpread) && (windMph.value ?? Infinity) < SPRAY_LIMITS.calmMph;
  const gusty = exceeds(gustMph.value ?? 0, SPRAY_LIMITS.gustMph);
  return [...(calm ? (['calm'] as const) : []), ...(gusty ? (['gusty'] as const) : [])];
}

/** Rates one hour for every job at once: the worst factor wins. */
export function verdictOn(
  conditions: Conditions,
  jobs: readonly Job[],
  closure: Closure | null,
): Verdict {
  const rules = [...new Set(jobs.flatMap(job => JOB_RULES[job]))];
  const broken = rules
    .flatMap(rule => {
      const { value } = conditions[rule.reads];
      return value !== null && BREAKS[rule.when](value, rule.limit)
        ? [{ ...rule, value, severity: 1 + Math.abs(value - rule.limit) / rule.scale }]
        : [];
    })
    .sort((a, b) => b.severity - a.severity);
  const poor = broken
    .filter(rule => rule.rating === 'poor')
    .filter((rule, index, all) => all.findIndex(({ reads }) => reads === rule.reads) === index);
  const missing = [...new Set(rules.map(rule => rule.reads))].filter(
    reads => !conditions[reads].whole,
  );

  let rating: Rating = 'good';
  if (poor.length > 0 || closure) {
    rating = 'poor';
  } else if (missing.length > 0) {
    rating = 'unknown';
  } else if (broken.length > 0) {
    rating = 'marginal';
  }

  const cautions = cautionsOf(conditions, jobs);
  const rainWatersIn =
    jobs.every(job => aftercareOfJob(job) === 'waterIn') &&
    conditions.likelyRainIn3Days >= SPRAY_LIMITS.waterInFromIn &&
    conditions.likelyRainIn3Days <= SPRAY_LIMITS.waterInToIn;
  const withinRating =
    rating === 'poor'
      ? sum(poor.map(rule => rule.severity)) + cautions.length / 10
      : 2 * cautions.length + (rainWatersIn ? 0 : 1);
  return {
    rating,
    breaches: (rating === 'poor' ? poor : broken).map(({ factor, value, limit }) => ({
      factor,
      value,
      limit,
    })),
    missing,
    cautions,
    rainWatersIn,
    closure,
    score: (closure ? RATINGS.length : RATINGS.indexOf(rating)) * RATING_STEP + withinRating,
  };
}
