import type { RowDraft } from '../../types/calculatorDraft';
import { nextId } from '../base/ids';
import { MAX_ROWS, type Row } from '../lawn/mix/rows';
import { hasUnitIn, rateUnits, strengthUnits, usualRateUnit } from '../product/fieldUnits';
import { rateOf } from '../product/readProduct';
import { entryOf, unitOf } from '../units/entries';

/** Writes worked-out rates into the rows' fields, each in its own unit where that can hold it. */
export function withRates(drafts: readonly RowDraft[], rows: readonly Row[]): RowDraft[] {
  return drafts.map(draft => {
    const rate = rows.find(row => row.id === draft.id)?.rate;
    const typed = rateOf(draft);
    if (!rate || (Object.is(rate.value, typed.value) && rate.per === typed.per)) {
      return draft;
    }
    const perSpray = hasUnitIn(draft.rate, strengthUnits(draft));
    const fits = hasUnitIn(draft.rate, rateUnits(draft)) && perSpray === (rate.per === 'spray');
    const entry = entryOf(rate.value, fits ? unitOf(draft.rate) : usualRateUnit(draft));
    return { ...draft, rate: fits ? { ...entry, system: draft.rate.system } : entry };
  });
}

/**
 * Puts a removed row back in its place, and keeps what was typed since. In a mix that is full again,
 * it displaces the row that was added in its stead.
 */
export function withRowBack(rows: readonly RowDraft[], row: RowDraft, index: number): RowDraft[] {
  const kept = rows.slice(0, MAX_ROWS - 1);
  const id = kept.some(other => other.id === row.id) ? nextId(kept) : row.id;
  return [...kept.slice(0, index), { ...row, id }, ...kept.slice(index)];
}
