import { NPK } from '../../../types/nutrients';
import type { Formulation, Ingredient } from '../../../types/records/product';
import { productPer1k, type Rate } from '../calculator/dose';
import { nutrientsIn, unstatedNutrients, type Material } from '../calculator/material';
import { block, orBlocked, type Blocked, type Given } from '../calculator/problems';
import type { Npk } from '../nutrients';

export const MAX_ROWS = 6;

export interface Row {
  id: string;
  name: string;
  material: Material;
  rate: Rate;
  /** The solver leaves it as it is. */
  locked: boolean;
  /** Null until the user says what it is. */
  formulation: Formulation | null;
  ingredients: readonly Ingredient[];
}

export interface DosedRow extends Row {
  kind: 'dosed';
  /** lb of a dry product, or gal of a liquid. */
  per1k: number;
  nutrients: Npk;
}

export type BlockedRow = Row & Blocked;

export function isFixed(row: Row): boolean {
  return row.locked || row.material.pesticide;
}

/** The nutrients in one lb or gal. A pesticide's or a surfactant's label may print no analysis. */
export function nutrientsPerUnit({ material, formulation }: Row): Npk {
  const printsOne = !material.pesticide && formulation !== 'surfactant';
  if (printsOne && unstatedNutrients(material).length === NPK.length) {
    block({ kind: 'missing', field: 'analysis' });
  }
  return nutrientsIn(material, 1);
}

export function doseRow(row: Row, carrierGalPer1k: Given): DosedRow | BlockedRow {
  const dosed = orBlocked(() => {
    nutrientsPerUnit(row);
    // The solver gives 0 to a product that it has no use for.
    const per1k =
      row.rate.value === 0
        ? 0
        : productPer1k(row.material, row.rate, { areaSqFt: null, carrierGalPer1k });
    return { kind: 'dosed' as const, per1k, nutrients: nutrientsIn(row.material, per1k) };
  });
  return { ...row, ...dosed };
}
