import { keyed } from '../../../types/keyed';
import { NPK, NUTRIENTS, type Nutrients } from '../../../types/nutrients';
import type { Formulation, Ingredient } from '../../../types/records/product';
import { checkLabel, nutrientsIn, unstatedNutrients, type Material } from '../calculator/material';
import { block, orBlocked, type Blocked, type Given } from '../calculator/problems';
import {
  productPer1k,
  rateOrBag,
  type Rate,
  type StartingPoint,
} from '../calculator/startingPoint';
import type { Dose } from '../limits';

export const MAX_ROWS = 6;

export interface Row {
  id: string;
  name: string;
  /** Rows of one product share it. Null where nothing but its grade says which product it is. */
  identity: string | null;
  material: Material;
  rate: Rate;
  /** False for a pesticide whose rate is left over from another product. */
  confirmed: boolean;
  /** The solver leaves it as it is. */
  locked: boolean;
  /** These two are null until the user says. */
  formulation: Formulation | null;
  ingredients: readonly Ingredient[] | null;
}

export interface DosedRow extends Row, Dose {
  kind: 'dosed';
  nutrients: Nutrients;
}

export type BlockedRow = Row & Blocked;

export function isFixed(row: Row): boolean {
  return row.locked || row.material.pesticide || row.material.spooned;
}

/** The nutrients in one lb or gal. The label of lime, a pesticide or a surfactant may print no analysis. */
export function nutrientsPerUnit({ material, formulation }: Row): Nutrients {
  checkLabel(material);
  const printsOne = !material.pesticide && !material.ccePct && formulation !== 'surfactant';
  if (printsOne && unstatedNutrients(material).length === NPK.length) {
    block({ kind: 'missing', field: 'analysis' });
  }
  // What a spoon of powder holds is unknown. It counts as nothing, and the totals say so.
  return material.spooned ? keyed(NUTRIENTS, () => 0) : nutrientsIn(material, 1);
}

export function doseRow(row: Row, carrierGalPer1k: Given): DosedRow | BlockedRow {
  const dosed = orBlocked(() => {
    const perUnit = nutrientsPerUnit(row);
    const start: StartingPoint = row.confirmed
      ? rateOrBag(row.material, row.rate)
      : { by: 'unconfirmed' };
    // The solver gives 0 to a product that it has no use for.
    const per1k =
      row.rate.value === 0
        ? 0
        : productPer1k(row.material, start, { areaSqFt: null, carrierGalPer1k });
    return {
      kind: 'dosed' as const,
      per1k,
      nutrients: row.material.spooned ? perUnit : nutrientsIn(row.material, per1k),
    };
  });
  return { ...row, ...dosed };
}
