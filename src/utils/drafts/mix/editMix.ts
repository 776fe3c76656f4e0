import type { MixDraft, RowDraft } from '../../../types/calculatorDraft';
import { keyed } from '../../../types/keyed';
import { TARGETS } from '../../../types/nutrients';
import type { ProductDraft } from '../../../types/productDraft';
import { nextId } from '../../base/ids';
import type { Rate } from '../../lawn/calculator/startingPoint';
import { MAX_ROWS, type Row } from '../../lawn/mix/rows';
import { blankProduct } from '../../product/convert';
import { withFigure, type ProductEdit } from '../../product/editProduct';
import { rateEntry } from '../../product/fieldUnits';
import { rateOf } from '../../product/readProduct';
import { entryOf, unitOf } from '../../units/entries';
import { isLocked } from './readRows';

export function rowOf(product: ProductDraft, id: string): RowDraft {
  return { ...product, id, locked: null, logged: false };
}

export const BLANK_MIX: MixDraft = {
  rows: [rowOf(blankProduct({ form: 'granular' }), '1')],
  solving: false,
  goal: keyed(TARGETS, () => entryOf(null, 'lb_1k')),
  goalFor: 'feed',
  grass: null,
};

export function hasRoom({ rows }: MixDraft): boolean {
  return rows.length < MAX_ROWS;
}

/** A full mix stays as it is: no row ever makes way for another. */
export function withRowAt(mix: MixDraft, row: RowDraft, index: number): MixDraft {
  const { rows } = mix;
  const id = rows.some(other => other.id === row.id) ? nextId(rows) : row.id;
  return hasRoom(mix)
    ? { ...mix, rows: [...rows.slice(0, index), { ...row, id }, ...rows.slice(index)] }
    : mix;
}

export function withProductAdded(mix: MixDraft, product: ProductDraft): MixDraft {
  return withRowAt(mix, rowOf(product, nextId(mix.rows)), mix.rows.length);
}

export function withoutRow(mix: MixDraft, id: string): MixDraft {
  return { ...mix, rows: mix.rows.filter(row => row.id !== id) };
}

export function withRow(mix: MixDraft, id: string, edit: (row: RowDraft) => RowDraft): MixDraft {
  return { ...mix, rows: mix.rows.map(row => (row.id === id ? edit(row) : row)) };
}

/** A new rate is neither the one that was logged nor one that the solver was given leave to change. */
export function withRowProductEdit(row: RowDraft, edit: ProductEdit): RowDraft {
  const next = edit(row);
  const same =
    next.rate === row.rate && next.productId === row.productId && next.genericId === row.genericId;
  return same ? next : { ...next, locked: null, logged: false };
}

/** Writes a worked-out rate into the row's field, in the unit that is there if that can hold it. */
function withRate(draft: RowDraft, { value, per }: Rate): RowDraft {
  const typed = rateOf(draft, draft.rate);
  if (value === null || (Object.is(value, typed.value) && per === typed.per)) {
    return draft;
  }
  const rate =
    per === typed.per
      ? { ...entryOf(value, unitOf(draft.rate)), system: draft.rate.system }
      : rateEntry(draft, value);
  return { ...withFigure(draft, 'rate', rate), locked: isLocked(draft), logged: false };
}

/** Takes these rates as the user's own, and turns the solver off. */
export function withRates(mix: MixDraft, rows: readonly Row[]): MixDraft {
  return rows.reduce<MixDraft>(
    (next, { id, rate }) => withRow(next, id, row => withRate(row, rate)),
    {
      ...mix,
      solving: false,
    },
  );
}

/** A row is locked at the rate that the user typed, or else at the one that the solver gave it. */
export function withLock(draft: RowDraft, locked: boolean, solved: Rate): RowDraft {
  const typed = draft.rate.typed !== '' && typeof draft.rate.typed !== 'number';
  return { ...(locked && !typed ? withRate(draft, solved) : draft), locked };
}
