import type { Entry } from '../../types/entry';
import type { Product } from '../../types/records/product';
import { isDry } from '../lawn/products';
import { entryOf } from '../units/entries';
import { OUNCES_UNDER_LB_PER_1K } from '../units/measures';
import { VOLUME_UNITS, WEIGHT_UNITS, type UnitId } from '../units/units';

type Measure = Pick<Product, 'form' | 'dry'>;
type Units = readonly UnitId[];

export const TARGET_UNITS: Units = ['lb_1k', 'lb_acre', 'g_m2', 'kg_ha'];
export const CARRIER_UNITS: Units = ['gal_1k', 'gal_acre', 'L_100m2', 'L_ha'];
export const TANK_UNITS: Units = ['gal', 'floz', 'L', 'mL'];

// prettier-ignore
export const DRY_PER_AREA: Units = ['lb_1k', 'oz_1k', 'g_1k', 'lb_acre', 'oz_acre', 'g_m2', 'g_100m2', 'kg_100m2', 'kg_ha'];
// prettier-ignore
const LIQUID_PER_AREA: Units = [
  'floz_1k', 'tbsp_1k', 'tsp_1k', 'gal_1k', 'mL_1k', 'floz_acre', 'pt_acre', 'qt_acre', 'gal_acre',
  'mL_100m2', 'mL_m2', 'L_100m2', 'L_ha',
];
const DRY_PER_GALLON: Units = ['oz_gal', 'lb_gal', 'g_gal', 'g_L'];
const LIQUID_PER_GALLON: Units = ['floz_gal', 'tbsp_gal', 'tsp_gal', 'mL_gal', 'mL_L', 'pct'];
const SPOONS: Units = ['tbsp_gal', 'tsp_gal', 'tbsp_1k', 'tsp_1k'];
const PER_GALLON = [...DRY_PER_GALLON, ...LIQUID_PER_GALLON];
const DRY_IN_TANK = [...DRY_PER_AREA, ...DRY_PER_GALLON, ...SPOONS];
const LIQUID_IN_TANK = [...LIQUID_PER_AREA, ...LIQUID_PER_GALLON];

export function hasUnitIn(entry: Entry, units: Units): boolean {
  return units.some(unit => unit === entry.unit);
}

export function amountUnits(product: Measure): Units {
  return isDry(product) ? WEIGHT_UNITS : VOLUME_UNITS;
}

export function perAreaUnits(product: Measure): Units {
  return isDry(product) ? DRY_PER_AREA : LIQUID_PER_AREA;
}

export function rateUnits(product: Measure): Units {
  if (product.form === 'liquid') {
    return product.dry ? DRY_IN_TANK : LIQUID_IN_TANK;
  }
  return perAreaUnits(product);
}

export function perGallonUnits(product: Measure): Units {
  return rateUnits(product).filter(unit => PER_GALLON.includes(unit));
}

export function isSpooned(product: Measure, rate: Entry): boolean {
  return (
    product.form === 'liquid' && isDry(product) && rate.typed !== '' && hasUnitIn(rate, SPOONS)
  );
}

/** A powder whose rate is in spoons is measured as a liquid is. */
export function measuredAs(product: Measure, spooned: boolean): Measure {
  return { form: product.form, dry: product.dry && !spooned };
}

/** The unit that a label would print this amount in. */
export function readableAmountUnit(product: Measure, stored: number | null): UnitId {
  const small = stored !== null && stored < 1;
  return isDry(product) ? (small ? 'oz' : 'lb') : small || stored === null ? 'floz' : 'gal';
}

export function usualAmountUnit(product: Measure): UnitId {
  return isDry(product) ? 'lb' : 'floz';
}

/** The unit that a rate starts in. A powder's is one that metric users see per 100 m². */
export function usualRateUnit(product: Measure): UnitId {
  return !isDry(product) ? 'floz_1k' : product.form === 'liquid' ? 'oz_1k' : 'lb_1k';
}

/** A rate that was worked out or stored, in the unit that a label would print it in. */
export function rateEntry(
  product: Measure,
  stored: number,
  { perGallon = false, spooned = false } = {},
): Entry {
  if (spooned) {
    return entryOf(stored, perGallon ? 'tbsp_gal' : 'tbsp_1k');
  }
  if (perGallon) {
    return entryOf(stored, isDry(product) ? 'oz_gal' : 'floz_gal');
  }
  return entryOf(
    stored,
    isDry(product) && stored < OUNCES_UNDER_LB_PER_1K ? 'oz_1k' : usualRateUnit(product),
  );
}
