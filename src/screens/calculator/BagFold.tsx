import React, { type ReactElement } from 'react';
import { BagField, packageOf, PriceField } from '../../components/calculator/BagFields';
import { NumberField } from '../../components/fields/NumberField';
import { Fold } from '../../components/ui/Fold';
import { Columns } from '../../components/ui/Layout';
import type { SingleDraft } from '../../types/calculatorDraft';
import { asksForBag } from '../../utils/drafts/readSingle';
import type { Edit } from '../../utils/store/calculator/drafts';
import { CoversField } from './DoseFields';

export function BagFold({
  draft,
  change,
}: {
  draft: SingleDraft;
  change: Edit<SingleDraft>;
}): ReactElement {
  const title =
    packageOf(draft) === 'bag' ? 'Bag, price and slow release' : 'Bottle, price and slow release';
  return (
    <Fold title={title} summary="Optional. Adds what to buy and what it costs.">
      {!asksForBag(draft) && (
        <Columns minWidth={150}>
          <BagField draft={draft} change={change} />
          <CoversField draft={draft} change={change} blocker={null} />
        </Columns>
      )}
      <PriceField draft={draft} change={change} />
      <NumberField
        label="Slow-release N"
        suffix="% of the product"
        hint="As the label prints it: 15% in a 30-5-10 is half the N."
        value={draft.slowN}
        onChange={slowN => change({ slowN })}
      />
    </Fold>
  );
}
