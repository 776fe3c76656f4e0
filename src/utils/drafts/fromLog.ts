import type { AreaDraft, SingleDraft, Worksheet } from '../../types/calculatorDraft';
import type { Application } from '../../types/records/application';
import type { Zone } from '../../types/records/zone';
import { groupBy } from '../base/lists';
import { sum } from '../base/numbers';
import { isWeight, storedAmount } from '../lawn/log/amounts';
import { MAX_ROWS } from '../lawn/mix/rows';
import { perThousand } from '../lawn/nutrients';
import { isDry, isPesticide } from '../lawn/products';
import { productFromLibrary } from '../product/convert';
import { withFigure } from '../product/editProduct';
import { measuredAs, rateEntry, usualAmountUnit } from '../product/fieldUnits';
import { blankRate } from '../product/labelRate';
import type { Library } from '../product/library';
import { entryOf } from '../units/entries';
import { pickedArea, typedArea } from './area';
import { BLANK_MIX, rowOf } from './mix/editMix';
import { singleOf } from './single/editSingle';

function areaOfLogs(
  logs: readonly Application[],
  zones: readonly Zone[],
): { area: AreaDraft; sqFt: number | null } {
  const zoneSqFt = (id: string): number => zones.find(zone => zone.id === id)?.areaSqFt ?? NaN;
  const treated = new Map(logs.map(log => [log.zoneId, log.areaSqFt ?? zoneSqFt(log.zoneId)]));
  const sqFt = sum([...treated.values()]) || null;
  // The zones stand for the area only while they are still the size that was treated.
  const unchanged = [...treated].every(([id, then]) => Math.abs(zoneSqFt(id) / then - 1) < 1e-6);
  return {
    sqFt,
    area: unchanged ? pickedArea([...treated.keys()]) : typedArea(entryOf(sqFt, 'sqft')),
  };
}

/** One logged entry, or the entries of a mix, back in the calculator's fields. */
export function worksheetOfLogs(
  logs: readonly Application[],
  library: Library,
  zones: readonly Zone[],
): Omit<Worksheet, 'sprayer'> {
  const { area, sqFt } = areaOfLogs(logs, zones);
  const used = [...groupBy(logs, log => log.productId)].flatMap(([productId, entries]) => {
    const saved = library.get(productId)?.product;
    if (!saved) {
      return [];
    }
    const product = productFromLibrary(saved);
    const weighed = isWeight(entries[0]!.amountUnit);
    const spooned = product.form === 'liquid' && product.dry && !weighed;
    // Pounds that were logged before the product became a liquid are no amount of it.
    const amount = spooned || weighed === isDry(product) ? sum(entries.map(storedAmount)) : null;
    const rate =
      amount && sqFt
        ? rateEntry(product, perThousand(amount, sqFt), { spooned })
        : blankRate(product);
    return {
      product,
      rate,
      amount: entryOf(amount, usualAmountUnit(measuredAs(product, spooned))),
    };
  });

  const [only] = used;
  if (!only || used.length > 1) {
    const rows = used.slice(0, MAX_ROWS).map(({ product, rate }, index) => ({
      ...rowOf(withFigure(product, 'rate', rate), String(index + 1)),
      logged: true,
      steps: [],
    }));
    return { area, draft: { ...BLANK_MIX, rows } };
  }
  // What was logged of a pesticide is an amount to check against its label, not a new label rate.
  const draft: SingleDraft = isPesticide(only.product)
    ? { ...singleOf(only.product), start: 'amount', amount: only.amount }
    : { ...singleOf(withFigure(only.product, 'rate', only.rate)), start: 'rate', steps: [] };
  return { area, draft };
}
