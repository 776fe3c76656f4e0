import { unparse } from 'papaparse';
import { CATEGORY_LABELS } from '../../components/product/productWords';
import type { Application } from '../../types/records/application';
import type { Product } from '../../types/records/product';
import type { UnitSystem } from '../../types/records/profile';
import type { Zone } from '../../types/records/zone';
import { newestFirst } from '../../utils/base/lists';
import { isWeight, storedAmount } from '../../utils/lawn/log/amounts';
import { fromStored, UNITS, type UnitId } from '../../utils/units/units';

const UNITS_BY_SYSTEM = {
  imperial: { area: 'sqft', nutrient: 'lb_1k', weight: 'lb', volume: 'floz' },
  metric: { area: 'm2', nutrient: 'g_m2', weight: 'kg', volume: 'mL' },
} as const;

/** Excel reads a file as UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\ufeff';
// The library's own pattern misses a formula that runs over several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const figure = (stored: number, unit: UnitId): number =>
  Number(fromStored(stored, unit).toPrecision(6));
/** A spreadsheet would turn a product named 10-10-10 into a date. */
const productName = (name: string): string => name.replace(/^[\d.]+-[\d.]+-[\d.]+$/, 'NPK $&');

export function seasonCsv(
  logs: readonly Application[],
  products: ReadonlyMap<string, Product>,
  zones: ReadonlyMap<string, Zone>,
  system: UnitSystem,
): string {
  const units = UNITS_BY_SYSTEM[system];
  const nutrients = ['N', 'P2O5', 'K2O'].map(name => `${name} (${UNITS[units.nutrient].label})`);
  const header = [
    'Date',
    'Product',
    'Category',
    'Zone',
    `Area (${UNITS[units.area].label})`,
    'Amount',
    'Amount unit',
    ...nutrients,
    'Notes',
  ];
  const rows = newestFirst(logs)
    .reverse()
    .map(log => {
      const product = products.get(log.productId);
      const unit = isWeight(log.amountUnit) ? units.weight : units.volume;
      return [
        log.date,
        productName(product?.name ?? 'Unknown'),
        product ? CATEGORY_LABELS[product.category] : '',
        zones.get(log.zoneId)?.name ?? 'Unknown',
        log.areaSqFt === undefined ? '' : figure(log.areaSqFt, units.area),
        figure(storedAmount(log), unit),
        UNITS[unit].label,
        ...[log.nDelivered, log.pDelivered, log.kDelivered].map(lbPer1k =>
          figure(lbPer1k, units.nutrient),
        ),
        log.notes,
      ];
    });
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA });
}
