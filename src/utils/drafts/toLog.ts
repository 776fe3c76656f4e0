import type { MixDraft, SingleDraft } from '../../types/calculatorDraft';
import type { LogDraft } from '../../types/logDraft';
import type { ProductDraft } from '../../types/productDraft';
import type { Zone } from '../../types/records/zone';
import type { Answer, SpotAnswer } from '../lawn/calculator/calculate';
import { recordedAmount } from '../lawn/log/amounts';
import type { Row } from '../lawn/mix/rows';
import type { MixAmounts } from '../lawn/mix/totals';
import { isDry } from '../lawn/products';
import { usablePart } from '../product/carryOver';
import { productToRecord } from '../product/convert';
import { measureOf } from '../product/readProduct';
import { productInUse } from './single/readSingle';

interface Applied {
  /** Says where the product stands: its mode, or its row's id. */
  key: string;
  draft: ProductDraft;
  /** lb of a product that is weighed, or else gal. */
  amount: number;
}

function logRowOf({ key, draft, amount }: Applied): LogDraft['rows'][number] {
  return {
    key,
    productId: draft.productId,
    ...recordedAmount(amount, isDry(measureOf(draft))),
    product: { ...productToRecord(draft), reapplyDays: null, notes: '', archived: false },
  };
}

export function singleToLog(
  draft: SingleDraft,
  answer: Answer | SpotAnswer,
  zones: readonly Zone[],
): LogDraft {
  const spot = answer.kind === 'spot';
  return {
    zoneIds: spot ? [] : zones.map(zone => zone.id),
    areaSqFt: spot ? null : answer.areaSqFt,
    rows: [logRowOf({ key: draft.form, draft: productInUse(draft), amount: answer.amount })],
  };
}

export function mixToLog(
  draft: MixDraft,
  { portions, areaSqFt }: MixAmounts,
  leftOut: readonly Row[],
  zones: readonly Zone[],
): LogDraft {
  return {
    zoneIds: zones.map(zone => zone.id),
    areaSqFt,
    rows: portions.map(({ id, amount }) => {
      const row = usablePart(draft.rows.find(other => other.id === id)!);
      // What was logged once must never be saved as the label's rate.
      const logged = row.logged && {
        product: logRowOf({ key: id, draft: { ...row, rate: row.savedRate }, amount }).product,
      };
      return { ...logRowOf({ key: id, draft: row, amount }), ...logged };
    }),
    leftOut: leftOut.map(row => row.name),
  };
}
