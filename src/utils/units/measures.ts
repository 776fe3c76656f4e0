import type { Form } from '../../types/records/product';
import type { Format } from './format';
import { asFraction } from './fractions';
import { fromStored, toStored, type UnitId } from './units';

/** A spoon is named only when it is this close, so that rounding never changes a dose. */
const SPOON_TOLERANCE = 0.025;
const BAG_TOLERANCE = 0.07;
const WHOLE_BAG_TOLERANCE = 0.005;
/** A lighter dry rate reads better in ounces. */
export const OUNCES_UNDER_LB_PER_1K = 0.5;

function inSpoons(gal: number): string | null {
  const tbsp = fromStored(gal, 'tbsp');
  const close = { tolerance: SPOON_TOLERANCE };
  const tablespoons = tbsp > 0.9 && asFraction(tbsp, 'tbsp', close);
  const teaspoons = tbsp < 2 && asFraction(fromStored(gal, 'tsp'), 'tsp', close);
  return tablespoons ? `${tablespoons} tbsp` : teaspoons ? `${teaspoons} tsp` : null;
}

/** An amount of product in units that can be measured out: lb when dry, gal when not. */
export function formatMeasure(amount: number, dry: boolean, format: Format): string {
  const flOz = fromStored(amount, 'floz');
  if (dry || format.system === 'metric' || amount === 0 || flOz >= 2) {
    return dry ? format.weight(amount) : format.volume(amount);
  }
  return `${inSpoons(amount) ?? format.inUnit(amount, 'floz')} (${format.inUnit(amount, 'mL')})`;
}

/** For those with no scale: "about ⅔ of the bag". A pesticide's share takes `roundDown`. */
export function formatBagShare(
  bags: number,
  bag: 'bag' | 'bottle',
  format: Format,
  { roundDown = false } = {},
): string {
  if (asFraction(bags, 'bag', { tolerance: WHOLE_BAG_TOLERANCE, roundDown }) === '1') {
    return `the whole ${bag}`;
  }
  const nearest = asFraction(bags, 'bag', { tolerance: BAG_TOLERANCE, roundDown });
  const fraction = nearest === '1' ? null : nearest;
  if (bags < 1) {
    return fraction
      ? `about ${fraction} of the ${bag}`
      : `${format.number(bags * 100, { digits: 2, roundDown })}% of the ${bag}`;
  }
  return `about ${fraction ?? format.number(bags, { roundDown })} ${bag}s`;
}

export interface Measured {
  dry: boolean;
  form: Form;
}

/** The unit in which a rate per area reads best. Metric counts spreading per m², and tanks per 100 m². */
export function rateUnitFor(per1k: number, { dry, form }: Measured, format: Format): UnitId {
  if (format.system === 'metric') {
    return !dry ? 'mL_100m2' : form === 'granular' ? 'g_m2' : 'g_100m2';
  }
  return !dry ? 'floz_1k' : per1k < OUNCES_UNDER_LB_PER_1K ? 'oz_1k' : 'lb_1k';
}

/** "4.17 lb per 1,000 sq ft". */
export function formatPer(stored: number, unit: UnitId, format: Format, digits?: number): string {
  return format
    .inUnit(stored, unit, digits)
    .replace(/\/gal$/, '/gallon')
    .replace(/\/L$/, '/liter')
    .replace('/', ' per ');
}

export function formatRate(
  per1k: number,
  product: Measured,
  format: Format,
  digits?: number,
): string {
  return formatPer(per1k, rateUnitFor(per1k, product, format), format, digits);
}

/** "16 fl oz per gallon". */
export function formatStrength(
  perGal: number,
  dry: boolean,
  format: Format,
  digits?: number,
): string {
  const units: [UnitId, UnitId] =
    format.system === 'metric' ? ['g_L', 'mL_L'] : ['oz_gal', 'floz_gal'];
  return formatPer(perGal, units[dry ? 0 : 1], format, digits);
}

export function formatCarrier(galPer1k: number, format: Format): string {
  return formatPer(galPer1k, format.system === 'metric' ? 'L_100m2' : 'gal_1k', format);
}

/** What an application costs for each area and each weight of nitrogen. */
export function formatUnitCosts(
  cost: { per1k: number; perLbN: number | null },
  format: Format,
): { label: string; value: string }[] {
  const metric = format.system === 'metric';
  const [area, thousands] = metric ? ['100 m²', toStored(100, 'm2') / 1000] : ['1,000 sq ft', 1];
  const weight = metric ? 'kg' : 'lb';
  return [
    { label: `Per ${area}`, value: format.money(cost.per1k * thousands) },
    ...(cost.perLbN === null
      ? []
      : [{ label: `Per ${weight} of N`, value: format.money(cost.perLbN * toStored(1, weight)) }]),
  ];
}

export function formatDensity(lbPerGal: number, format: Format): string {
  return format.inUnit(lbPerGal, format.system === 'metric' ? 'kg_L' : 'lb_gal', 4);
}
