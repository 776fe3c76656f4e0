import { questionOf } from '../src/utils/drafts/single/readSingle';
import { FIRST_SPRAYER } from '../src/utils/drafts/sprayer';
import { calculate } from '../src/utils/lawn/calculator/calculate';

export function dry(n, p = 0, k = 0, { fe = null, s = null, ...rest } = {}) {
  return {
    form: 'granular',
    dry: true,
    spooned: false,
    analysis: { n, p, k, fe, s },
    ccePct: null,
    coversSqFt: null,
    labelRate: rate(null),
    yearlyMaxPer1k: null,
    slowNPct: null,
    densityLbPerGal: null,
    pesticide: false,
    bag: null,
    price: null,
    solubilityLbPerGal: null,
    ...rest,
  };
}

export const powder = (n, p, k, rest = {}) => dry(n, p, k, { form: 'liquid', ...rest });
export const liquid = (n, p, k, densityLbPerGal, rest = {}) =>
  powder(n, p, k, { dry: false, densityLbPerGal, ...rest });

export const target = (lbPer1k, nutrient = 'n') => ({ by: 'target', nutrient, lbPer1k });
export const COVERS = { by: 'covers' };
export const rate = (value, per = 'area') => ({ by: 'rate', value, per });

export function ask(material, start, rest = {}) {
  return calculate({
    material,
    start,
    areaSqFt: 1000,
    carrierGalPer1k: 1,
    tankGal: null,
    hoseEnd: false,
    ...rest,
  });
}

export function rowsOf(...rows) {
  return rows.map(([material, dose = rate(null), rest], index) => ({
    id: String(index + 1),
    name: `row ${index + 1}`,
    material,
    rate: dose,
    identity: null,
    confirmed: true,
    locked: false,
    formulation: null,
    ingredients: [],
    ...rest,
  }));
}

/** A field as the user left it. */
export const entry = (typed, unit, system = 'imperial') => ({ typed, unit, system });

export function answerTo(draft, areaSqFt, sprayer = {}) {
  return calculate(questionOf(draft, areaSqFt, { ...FIRST_SPRAYER, ...sprayer }));
}
