import { unparse } from 'papaparse';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import { CATEGORY_LABELS } from '../../components/product/productWords';
import { MINOR_NUTRIENTS, NPK, type Nutrient } from '../../types/nutrients';
import { deliveredField, type Application } from '../../types/records/application';
import type { UnitSystem } from '../../types/records/profile';
import { newestFirst } from '../../utils/base/lists';
import { isWeight, storedAmount } from '../../utils/lawn/log/amounts';
import type { Names } from '../../utils/lawn/log/seasonNames';
import { fromStored, UNITS, type UnitId } from '../../utils/units/units';

const UNITS_BY_SYSTEM = {
  imperial: { area: 'sqft', nutrient: 'lb_1k', weight: 'lb', volume: 'floz' },
  metric: { area: 'm2', nutrient: 'g_m2', weight: 'kg', volume: 'mL' },
} as const;

/** Excel reads a file as UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\ufeff';
// The library's own pattern misses a formula that runs over several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

type Column = [title: string, cellOf: (log: Application) => string | number];

const figure = (stored: number | undefined, unit: UnitId): number | '' =>
  stored === undefined ? '' : Number(fromStored(stored, unit).toPrecision(6));
/** A spreadsheet would turn a product named 10-10-10 into a date. */
const notADate = (name: string): string => name.replace(/^[\d.]+-[\d.]+-[\d.]+$/, 'NPK $&');

export function seasonCsv(
  logs: readonly Application[],
  { products, zones }: Names,
  system: UnitSystem,
): string {
  const units = UNITS_BY_SYSTEM[system];
  const amountUnit = (log: Application): UnitId =>
    isWeight(log.amountUnit) ? units.weight : units.volume;
  const nutrientColumn = (nutrient: Nutrient): Column => [
    // With plain digits for the subscripts.
    `${NUTRIENT_NAMES[nutrient].normalize('NFKD')} (${UNITS[units.nutrient].label})`,
    log => {
      const lbPer1k = log[deliveredField(nutrient)];
      return lbPer1k === null ? 'unknown' : figure(lbPer1k, units.nutrient);
    },
  ];
  const given = MINOR_NUTRIENTS.filter(nutrient =>
    logs.some(log => log[deliveredField(nutrient)] !== undefined),
  );
  const columns: Column[] = [
    ['Date', log => log.date],
    ['Product', log => notADate(products.get(log.productId)?.name ?? 'Unknown')],
    ['Category', log => CATEGORY_LABELS[products.get(log.productId)?.category ?? 'other']],
    ['Zone', log => zones.get(log.zoneId)?.name ?? 'Unknown'],
    [`Area (${UNITS[units.area].label})`, log => figure(log.areaSqFt, units.area)],
    ['Amount', log => figure(storedAmount(log), amountUnit(log))],
    ['Amount unit', log => UNITS[amountUnit(log)].label],
    ...NPK.map(nutrientColumn),
    ['Notes', log => log.notes],
    // Last, so that the other columns are in the same places in every file.
    ...given.map(nutrientColumn),
  ];
  const header = columns.map(([title]) => title);
  const rows = newestFirst(logs)
    .reverse()
    .map(log => columns.map(([, cellOf]) => cellOf(log)));
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA });
}
