import type { Mode } from '../../../types/calculatorDraft';
import type { Application } from '../../../types/records/application';
import { exceeds, sum } from '../../base/numbers';
import { storedAmount } from '../../lawn/log/amounts';
import { MAX_ROWS } from '../../lawn/mix/rows';
import { perThousand } from '../../lawn/nutrients';
import { isPesticide } from '../../lawn/products';
import { BLANK_MIX, blankSingle, rowOf } from '../../drafts/blankDrafts';
import { fromLibrary } from '../../product/editProduct';
import { usualAmountUnit, usualRateUnit } from '../../product/fieldUnits';
import { entryOf } from '../../units/entries';
import { persistedArea, persistedMix, persistedSingles } from './drafts';
import { selectDeleted, selectRecords } from '../records/selectors';
import type { AppThunk } from '../store';

/** Puts one logged entry, or the entries of a mix, back in the fields. Returns the mode that holds them. */
export function openApplications(logs: readonly Application[]): AppThunk<Mode> {
  return (dispatch, getState) => {
    const zones = selectRecords(getState(), 'zone').filter(zone => !zone.archived);
    const zoneSqFt = (id: string): number => zones.find(zone => zone.id === id)?.areaSqFt ?? NaN;
    const treated = new Map(logs.map(log => [log.zoneId, log.areaSqFt ?? zoneSqFt(log.zoneId)]));
    const areaSqFt = sum([...treated.values()]) || null;
    // The zones stand for the area only while they are still the size that was treated.
    const unchanged = [...treated].every(([id, sqFt]) => Math.abs(zoneSqFt(id) / sqFt - 1) < 1e-6);
    dispatch(
      persistedArea.update(() => ({
        typed: entryOf(areaSqFt, 'sqft'),
        zoneIds: unchanged ? [...treated.keys()] : [],
      })),
    );

    const products = [
      ...selectRecords(getState(), 'product'),
      ...selectDeleted(getState(), 'product'),
    ];
    const used = products.flatMap(product => {
      const amount = sum(logs.filter(log => log.productId === product.id).map(storedAmount));
      const rate = entryOf(areaSqFt && perThousand(amount, areaSqFt), usualRateUnit(product));
      return exceeds(amount, 0) ? { draft: fromLibrary(product), amount, rate } : [];
    });
    if (used.length !== 1) {
      const rows = used
        .slice(0, MAX_ROWS)
        .map(({ draft, rate }, index) => rowOf({ ...draft, rate }, String(index + 1)));
      dispatch(persistedMix.update(() => ({ ...BLANK_MIX, rows })));
      return 'combined';
    }
    const { draft, amount, rate } = used[0]!;
    // What was logged of a pesticide is an amount to check against its label, not a new label rate.
    const dose = isPesticide(draft)
      ? { start: 'amount' as const, amount: entryOf(amount, usualAmountUnit(draft)) }
      : { start: 'rate' as const, rate };
    dispatch(
      persistedSingles[draft.form].update(() => ({
        ...blankSingle(draft.form, draft.dry),
        ...draft,
        ...dose,
      })),
    );
    return draft.form;
  };
}
