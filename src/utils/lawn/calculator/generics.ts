import { NPK, type MajorNutrient } from '../../../types/nutrients';
import type { Form, Ingredient } from '../../../types/records/product';
import type { Npk } from '../nutrients';
import type { Given } from './problems';

/** A common product, from the extension tables named in docs/formulas.md. The user's label wins. */
export interface Generic extends Npk {
  id: string;
  name: string;
  /** Only a liquid has one. */
  densityLbPerGal?: number;
  /** A dry product that can be dissolved in a tank. */
  soluble?: boolean;
  solubilityLbPerGal?: number;
  slowNPct?: number;
  ingredients?: Ingredient[];
}

type Extras = Omit<Generic, 'id' | 'name' | MajorNutrient>;

function generic(
  id: string,
  name: string,
  [n, p, k]: [number, number, number],
  extras: Extras = {},
): Generic {
  return { id, name, n, p, k, ...extras };
}

const soluble = true;

// prettier-ignore
const GENERICS: readonly Generic[] = [
  generic('urea', 'Urea', [46, 0, 0], { soluble, solubilityLbPerGal: 6.5 }),
  generic('ams', 'Ammonium sulfate', [21, 0, 0], { soluble, solubilityLbPerGal: 5.9, ingredients: ['sulfate'] }),
  generic('calciumNitrate', 'Calcium nitrate', [15.5, 0, 0], { soluble, ingredients: ['calcium'] }),
  generic('scu', 'Sulfur-coated urea', [37, 0, 0], { slowNPct: 37 }),
  generic('map', 'MAP', [11, 52, 0]),
  generic('dap', 'DAP', [18, 46, 0]),
  generic('tsp', 'Triple superphosphate', [0, 45, 0]),
  generic('mop', 'Muriate of potash', [0, 0, 60]),
  generic('sop', 'Sulfate of potash', [0, 0, 50], { soluble, solubilityLbPerGal: 0.67, ingredients: ['sulfate'] }),
  generic('potassiumNitrate', 'Potassium nitrate', [13, 0, 44], { soluble }),
  generic('fas', 'Ferrous sulfate', [0, 0, 0], { soluble, solubilityLbPerGal: 1.7, ingredients: ['iron', 'sulfate'] }),
  generic('blend10', 'Blend', [10, 10, 10]),
  generic('blend19', 'Blend', [19, 19, 19]),
  generic('blend16', 'Blend', [16, 4, 8]),
  generic('soluble20', 'Soluble', [20, 20, 20], { soluble, ingredients: ['phosphate'] }),
  generic('biosolids', 'Biosolids', [6, 4, 0], { slowNPct: 4.8 }),
  generic('bloodMeal', 'Blood meal', [12, 0, 0]),
  generic('boneMeal', 'Bone meal', [3, 15, 0]),
  generic('cornGluten', 'Corn gluten', [9, 0, 0]),
  generic('uan28', 'UAN', [28, 0, 0], { densityLbPerGal: 10.67 }),
  generic('uan32', 'UAN', [32, 0, 0], { densityLbPerGal: 11.06 }),
  generic('app', 'Ammonium polyphosphate', [10, 34, 0], { densityLbPerGal: 11.65, ingredients: ['phosphate'] }),
  generic('ats', 'Ammonium thiosulfate', [12, 0, 0], { densityLbPerGal: 11.04, ingredients: ['sulfate'] }),
  generic('starter', 'Starter', [7, 21, 7], { densityLbPerGal: 11.2, ingredients: ['phosphate'] }),
];

export function genericWithId(id: string | null): Generic | undefined {
  return GENERICS.find(product => product.id === id);
}

export function genericsFor(form: Form): Generic[] {
  return GENERICS.filter(product =>
    form === 'granular'
      ? !product.densityLbPerGal
      : form === 'liquid' && (product.soluble || product.densityLbPerGal),
  );
}

/** A typed 46-0-0 powder is urea, but a typed 0-0-0 could be anything. */
export function solubilityFor(
  genericId: string | null,
  analysis: Record<MajorNutrient, Given>,
): number | null {
  const sameAnalysis = (product: Generic): boolean =>
    product.n + product.k > 0 &&
    NPK.every(nutrient => product[nutrient] === (analysis[nutrient] ?? 0));
  return (genericWithId(genericId) ?? GENERICS.find(sameAnalysis))?.solubilityLbPerGal ?? null;
}

/** Products of one nutrient alone, which close a gap without passing another goal. */
export const STRAIGHTS: Record<MajorNutrient, Generic> = {
  n: genericWithId('urea')!,
  p: genericWithId('tsp')!,
  k: genericWithId('sop')!,
};
