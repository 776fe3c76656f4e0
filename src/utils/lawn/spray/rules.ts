import type { Job } from '../../../types/job';
import type { Conditions } from './conditions';

export const SPRAY_LIMITS = {
  calmMph: 3,
  breezeMph: 10,
  windMph: 15,
  gustMph: 15,
  rainPct: 30,
  coldF: 45,
  hotF: 85,
  frozenF: 32,
  washoutIn: 1,
  waterInFromIn: 0.25,
  waterInToIn: 0.5,
} as const;

export type Factor =
  | 'breeze'
  | 'drift'
  | 'wind'
  | 'gusts'
  | 'rainChance'
  | 'rainSoon'
  | 'cold'
  | 'hot'
  | 'hotLater'
  | 'washout'
  | 'frozenSoil'
  | 'raining';

export interface Rule {
  factor: Factor;
  rating: 'marginal' | 'poor';
  reads: Exclude<keyof Conditions, 'likelyRainIn3Days'>;
  when: '<' | '<=' | '>=' | '>';
  limit: number;
  /** How far past the limit makes it twice as bad. This only orders poor hours. */
  scale: number;
}

const poor = (
  factor: Factor,
  reads: Rule['reads'],
  when: Rule['when'],
  limit: number,
  scale: number,
): Rule => ({ factor, rating: 'poor', reads, when, limit, scale });

const { breezeMph, windMph, gustMph, rainPct, coldF, hotF, frozenF, washoutIn } = SPRAY_LIMITS;

const WIND_AND_TEMPERATURE: Rule[] = [
  { ...poor('breeze', 'windMph', '>=', breezeMph, 5), rating: 'marginal' },
  poor('wind', 'windMph', '>', windMph, 5),
  poor('cold', 'tempF', '<', coldF, 10),
  poor('hot', 'tempF', '>', hotF, 5),
];
const ANY_SPRAY = [...WIND_AND_TEMPERATURE, poor('rainChance', 'rainProb24h', '>=', rainPct, 25)];
const DRIFT = poor('drift', 'windMph', '>=', breezeMph, 5);
const HOT_LATER = poor('hotLater', 'highF24h', '>', hotF, 10);
const WATERED_IN = [
  ...WIND_AND_TEMPERATURE,
  poor('washout', 'rainIn48h', '>=', washoutIn, 0.25),
  poor('frozenSoil', 'soilTempF', '<=', frozenF, 1),
];

/** Strictest first. docs/weather.md gives each rule's source. */
export const JOB_RULES: Record<Job, readonly Rule[]> = {
  weedKiller: [...ANY_SPRAY, DRIFT, poor('gusts', 'gustMph', '>', gustMph, 10), HOT_LATER],
  anySpray: ANY_SPRAY,
  leafFeed: [...WIND_AND_TEMPERATURE, poor('rainSoon', 'rainProb6h', '>=', rainPct, 25), HOT_LATER],
  preEmergentSpray: [...WATERED_IN, DRIFT, poor('raining', 'rainIn', '>', 0, 0.05)],
  preEmergent: WATERED_IN,
  granularFertilizer: WATERED_IN,
  granularPestControl: WATERED_IN,
  otherGranules: WATERED_IN,
};

/** Without repeats, strictest first. No job at all is any spray. */
export function byStrictness(jobs: readonly Job[]): [Job, ...Job[]] {
  const [strictest = 'anySpray', ...others] = (Object.keys(JOB_RULES) as Job[]).filter(job =>
    jobs.includes(job),
  );
  return [strictest, ...others];
}

/** A leaf feed needs 6 dry hours. Any other job, or a mix with one, is told of the next 24. */
export function rainChanceRead(jobs: readonly Job[]): 'rainProb6h' | 'rainProb24h' {
  const reads = jobs.flatMap(job => JOB_RULES[job]).map(rule => rule.reads);
  return reads.includes('rainProb6h') && !reads.includes('rainProb24h')
    ? 'rainProb6h'
    : 'rainProb24h';
}

/** A season that is closed to fertilizer is closed to these. */
export function isFeeding(job: Job): boolean {
  return job === 'granularFertilizer' || job === 'leafFeed';
}
