import type { MixDraft, RowDraft } from '../../../types/calculatorDraft';
import { keyed } from '../../../types/keyed';
import { TARGETS } from '../../../types/nutrients';
import type { Row } from '../../lawn/mix/rows';
import type { Goal } from '../../lawn/mix/solve';
import { awaitsConfirming, usablePart } from '../../product/carryOver';
import { following, type Library } from '../../product/library';
import { materialOf, nameOf, rateOf } from '../../product/readProduct';
import { numberOf, storedOf } from '../../units/entries';

/** The solver never replaces a typed rate unasked, and never doses iron for the little N or K in it. */
export function isLocked(draft: RowDraft): boolean {
  const typedRate =
    draft.rate.typed !== '' && (!draft.productId || draft.overridden.includes('rate'));
  const iron =
    draft.ingredients?.includes('iron') ||
    (draft.form !== 'granular' && Boolean(numberOf(draft.fe)));
  return draft.locked ?? (typedRate || iron);
}

function readRow(draft: RowDraft): Row {
  const product = usablePart(draft);
  return {
    id: draft.id,
    name: nameOf(product),
    identity: product.productId ?? (product.name.trim().toLowerCase() || null),
    material: {
      ...materialOf(product),
      ...(draft.logged && { labelRate: rateOf(draft, draft.savedRate) }),
    },
    rate: rateOf(product, product.rate),
    confirmed: !awaitsConfirming(draft, draft.rate.typed === '' ? ['bag', 'covers'] : ['rate']),
    locked: isLocked(draft),
    formulation: product.formulation,
    ingredients: product.ingredients,
  };
}

/** Two rows with one name would be mixed up at the sprayer. */
function namedApart(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    if (row.name === '') {
      return { ...row, name: `Product ${index + 1}` };
    }
    const twinned = rows.some(other => other !== row && other.name === row.name);
    return twinned ? { ...row, name: `${row.name} (row ${index + 1})` } : row;
  });
}

/** At the rates that stand in their fields. */
export function readRows(draft: MixDraft): Row[] {
  return namedApart(draft.rows.map(readRow));
}

export function goalOf({ goal }: MixDraft): Goal {
  return keyed(TARGETS, target => storedOf(goal[target]));
}

export function isPlanningYear({ solving, goalFor }: MixDraft): boolean {
  return solving && goalFor === 'year';
}

export function mixFollowing(mix: MixDraft, library: Library): MixDraft {
  return { ...mix, rows: mix.rows.map(row => following(row, library)) };
}
