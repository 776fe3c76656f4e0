import { keyed } from '../../../types/keyed';
import { NUTRIENTS } from '../../../types/nutrients';
import { exceeds, sum } from '../../base/numbers';
import type { Rate } from '../calculator/startingPoint';
import { LIMIT_LB_PER_1K, limitsPassed, towardLimits, type LimitPassed } from '../limits';
import type { DosedRow } from './rows';

export interface OverLimit extends LimitPassed {
  /** The rows that count toward it, the largest first. */
  causes: DosedRow[];
  /** What to multiply those that aren't pesticides by. Null when the pesticides alone fill the limit. */
  scale: number | null;
}

export function overLimitsOf(rows: readonly DosedRow[]): OverLimit[] {
  return limitsPassed(rows).map(({ limit, lbPer1k }) => {
    const shareOf = (row: DosedRow): number => towardLimits(row)[limit];
    const causes = rows.filter(row => shareOf(row) > 0).sort((a, b) => shareOf(b) - shareOf(a));
    const fixed = sum(causes.filter(row => row.material.pesticide).map(shareOf));
    const most = LIMIT_LB_PER_1K[limit];
    return {
      limit,
      lbPer1k,
      causes,
      scale: exceeds(most, fixed) ? (most - fixed) / (lbPer1k - fixed) : null,
    };
  });
}

function scaled(row: DosedRow, scale: number): DosedRow {
  const per1k = row.per1k * scale;
  const rate: Rate = row.rate.value
    ? { ...row.rate, value: row.rate.value * scale }
    : { by: 'rate', value: per1k, per: 'area' };
  return {
    ...row,
    rate,
    per1k,
    nutrients: keyed(NUTRIENTS, nutrient => row.nutrients[nutrient] * scale),
  };
}

/** The rows at rates that meet every limit that can be met. Pesticides are never touched. */
export function scaledToLimits(rows: readonly DosedRow[]): readonly DosedRow[] {
  // The deepest cut goes first, since it may meet the other limits too.
  const [worst] = overLimitsOf(rows)
    .filter(({ scale }) => scale !== null)
    .sort((a, b) => a.scale! - b.scale!);
  return worst
    ? scaledToLimits(
        rows.map(row =>
          worst.causes.includes(row) && !row.material.pesticide ? scaled(row, worst.scale!) : row,
        ),
      )
    : rows;
}
