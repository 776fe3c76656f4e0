import { exceeds } from '../base/numbers';

type Fraction = readonly [value: number, glyph: string];

/** The fractions in which each thing is measured. */
// prettier-ignore
const FRACTIONS = {
  tsp: [[0, ''], [1 / 8, '⅛'], [1 / 4, '¼'], [1 / 2, '½'], [3 / 4, '¾'], [1, '']],
  tbsp: [[0, ''], [1 / 2, '½'], [1, '']],
  inch: [[0, ''], [1 / 4, '¼'], [1 / 2, '½'], [3 / 4, '¾'], [1, '']],
  bag: [[0, ''], [1 / 8, '⅛'], [1 / 4, '¼'], [1 / 3, '⅓'], [1 / 2, '½'], [2 / 3, '⅔'], [3 / 4, '¾'], [1, '']],
} satisfies Record<string, Fraction[]>;

interface Closeness {
  /** As a share of the value. */
  tolerance: number;
  roundDown?: boolean;
}

/** "1½", or null when no such fraction is close enough. */
export function asFraction(
  value: number,
  of: keyof typeof FRACTIONS,
  { tolerance, roundDown }: Closeness,
): string | null {
  const whole = Math.floor(value);
  const missBy = ([part]: Fraction): number =>
    roundDown && exceeds(whole + part, value) ? Infinity : Math.abs(whole + part - value);
  const fractions: Fraction[] = FRACTIONS[of];
  const nearest = fractions.reduce((best, next) => (missBy(next) < missBy(best) ? next : best));
  const wholes = Math.floor(whole + nearest[0]);
  return value > 0 && missBy(nearest) <= value * tolerance
    ? `${wholes ? wholes.toLocaleString('en-US') : ''}${nearest[1]}`
    : null;
}
