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
export const rate = (value, per = 'area') => ({ by: 'rate', value, per });

export function ask(material, dose, rest = {}) {
  return calculate({
    material,
    dose,
    label: null,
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
    locked: false,
    formulation: null,
    ingredients: [],
    ...rest,
  }));
}
