import { NPK, type MajorNutrient, type Nutrient, type Target } from '../../../types/nutrients';
import type { Form, ProductLabel } from '../../../types/records/product';
import type { Given } from './problems';

/** A common product, from the extension tables named in docs/formulas.md. The user's label wins. */
export interface Generic extends Pick<
  ProductLabel,
  'name' | Nutrient | 'slowNPct' | 'ccePct' | 'ingredients'
> {
  id: string;
  /** Only a liquid has one. */
  densityLbPerGal?: number;
  /** A dry product that can be dissolved in a tank. */
  soluble?: boolean;
  solubilityLbPerGal?: number;
  /** Of its granules, where a source gives it. */
  cupsPerLb?: number;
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
  generic('urea', 'Urea', [46, 0, 0], { soluble, solubilityLbPerGal: 6.5, cupsPerLb: 2.6 }),
  generic('ams', 'Ammonium sulfate', [21, 0, 0], { s: 24, cupsPerLb: 2.4, soluble, solubilityLbPerGal: 5.9, ingredients: ['sulfate'] }),
  generic('calciumNitrate', 'Calcium nitrate', [15.5, 0, 0], { soluble, ingredients: ['calcium'] }),
  generic('scu', 'Sulfur-coated urea', [37, 0, 0], { slowNPct: 37 }),
  generic('map', 'MAP', [11, 52, 0]),
  generic('dap', 'DAP', [18, 46, 0]),
  generic('tsp', 'Triple superphosphate', [0, 45, 0]),
  generic('mop', 'Muriate of potash', [0, 0, 60], { cupsPerLb: 1.95 }),
  generic('sop', 'Sulfate of potash', [0, 0, 50], { s: 18, soluble, solubilityLbPerGal: 0.67, ingredients: ['sulfate'] }),
  generic('potassiumNitrate', 'Potassium nitrate', [13, 0, 44], { soluble }),
  generic('fas', 'Ferrous sulfate', [0, 0, 0], { fe: 20, s: 11.5, soluble, solubilityLbPerGal: 1.7, ingredients: ['iron', 'sulfate'] }),
  generic('lime', 'Lime', [0, 0, 0], { ccePct: 100 }),
  generic('sulfur', 'Elemental sulfur', [0, 0, 0], { s: 90 }),
  generic('blend10', 'Blend', [10, 10, 10], { cupsPerLb: 2 }),
  generic('blend19', 'Blend', [19, 19, 19]),
  generic('blend16', 'Blend', [16, 4, 8]),
  generic('soluble20', 'Soluble', [20, 20, 20], { soluble, ingredients: ['phosphate'] }),
  generic('biosolids', 'Biosolids', [6, 4, 0], { fe: 2.5, slowNPct: 4.8, cupsPerLb: 3 }),
  generic('bloodMeal', 'Blood meal', [12, 0, 0]),
  generic('boneMeal', 'Bone meal', [3, 15, 0]),
  generic('cornGluten', 'Corn gluten', [9, 0, 0]),
  generic('uan28', 'UAN', [28, 0, 0], { densityLbPerGal: 10.67 }),
  generic('uan32', 'UAN', [32, 0, 0], { densityLbPerGal: 11.06 }),
  generic('app', 'Ammonium polyphosphate', [10, 34, 0], { densityLbPerGal: 11.65, ingredients: ['phosphate'] }),
  generic('ats', 'Ammonium thiosulfate', [12, 0, 0], { s: 26, densityLbPerGal: 11.04, ingredients: ['sulfate'] }),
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
export const STRAIGHTS: Record<Target, Generic> = {
  n: genericWithId('urea')!,
  p: genericWithId('tsp')!,
  k: genericWithId('sop')!,
  lime: genericWithId('lime')!,
};

/** More than this is quicker to weigh than to scoop. */
const MOST_CUPS = 16;

/** For those with no scale. Brands differ twofold, so it is null for any product but a few built-ins. */
export function cupsOf(genericId: string | null, lb: number): number | null {
  const cups = lb * (genericWithId(genericId)?.cupsPerLb ?? 0);
  return cups >= 0.25 && cups <= MOST_CUPS ? cups : null;
}
