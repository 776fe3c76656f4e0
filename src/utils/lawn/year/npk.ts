import { keyed } from '../../../types/keyed';
import { NPK, type MajorNutrient } from '../../../types/nutrients';
import { sum } from '../../base/numbers';

/** Pounds of the three nutrients that a soil test sets goals for. */
export type Npk = Record<MajorNutrient, number>;

export function poundsOf({ n, p, k }: Npk): number {
  return n + p + k;
}

export function totalOf(parts: readonly { nutrients: Npk }[]): Npk {
  return keyed(NPK, nutrient => sum(parts.map(part => part.nutrients[nutrient])));
}
