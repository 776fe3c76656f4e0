import React, { type ReactElement } from 'react';
import { QuantityField } from '../../components/fields/QuantityField';
import { SelectField } from '../../components/fields/SelectField';
import {
  CceField,
  RateField,
  type ProductFieldsProps,
} from '../../components/product/figureFields';
import { packageOf } from '../../components/product/measureWords';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import type { SingleDraft, Start } from '../../types/calculatorDraft';
import { withTarget } from '../../utils/drafts/single/editSingle';
import {
  productInUse,
  startFieldsOf,
  startOf,
  startsFor,
} from '../../utils/drafts/single/readSingle';
import { isPesticide } from '../../utils/lawn/products';
import { amountUnits, hasUnitIn, TARGET_UNITS } from '../../utils/product/fieldUnits';
import { measureOf } from '../../utils/product/readProduct';
import { numberOf } from '../../utils/units/entries';

interface Props extends ProductFieldsProps {
  draft: SingleDraft;
  update(change: (draft: SingleDraft) => SingleDraft): void;
}

const startLabels = (bag: string): Record<Start, string> => ({
  n: 'A nitrogen (N) target',
  p: 'A phosphate (P₂O₅) target',
  k: 'A potash (K₂O) target',
  lime: 'A soil test’s lime',
  rate: 'The label’s rate',
  covers: `What this ${bag} covers`,
  amount: 'An amount that I used',
  spot: 'A spot spray (no area)',
});

function AmountFields({ draft, update, errors }: Props): ReactElement {
  const units = amountUnits(measureOf(productInUse(draft)));
  return (
    <>
      <QuantityField
        label="Amount used"
        fractions
        units={units}
        value={draft.amount}
        onChange={amount => update(old => ({ ...old, amount }))}
        error={errors.amount}
      />
      {draft.bag.typed !== '' && hasUnitIn(draft.bag, units) && (
        <Button
          kind="plain"
          label={`I used the whole ${packageOf(draft)}`}
          onPress={() => update(old => ({ ...old, amount: old.bag }))}
        />
      )}
    </>
  );
}

function StartField({
  field,
  ...props
}: Props & { field: Exclude<Start, 'covers'> }): ReactElement {
  const { draft, edit, errors, update } = props;
  // The field stays while the bag's rate is in use, so that a figure can still be typed over that.
  const standingBy = startOf(draft) === 'covers';
  const hint = standingBy ? `Optional. Blank uses the ${packageOf(draft)}’s own rate.` : undefined;
  if (field === 'amount') {
    return <AmountFields {...props} />;
  }
  if (field === 'rate' || field === 'spot') {
    return (
      <RateField
        draft={draft}
        edit={edit}
        errors={errors}
        perGallon={field === 'spot'}
        hint={hint}
      />
    );
  }
  const target = draft.targets[field];
  return (
    <>
      <QuantityField
        label={field === 'lime' ? 'Lime needed' : `Target ${NUTRIENT_NAMES[field]}`}
        fractions
        units={TARGET_UNITS}
        value={standingBy ? { ...target, typed: '' } : target}
        onChange={entry => update(old => withTarget(old, field, entry))}
        hint={hint}
        error={errors.target}
      />
      {field === 'lime' && (
        <CceField
          draft={draft}
          edit={change => update(old => ({ ...change(old), start: 'lime' }))}
          errors={errors}
        />
      )}
    </>
  );
}

/** What the user starts from, and its figure. */
export function StartFields(props: Props): ReactElement {
  const { draft, update } = props;
  const start = startOf(draft);
  const labels = startLabels(packageOf(draft));
  const noNitrogen = start === 'rate' && numberOf(draft.n) === 0 && !isPesticide(draft);
  return (
    <>
      <SelectField
        label="Start from"
        hint={noNitrogen ? 'With no nitrogen, enter the rate directly.' : undefined}
        options={startsFor(draft).map(value => ({ value, label: labels[value] }))}
        value={start}
        onChange={picked => update(old => ({ ...old, start: picked }))}
      />
      {startFieldsOf(draft).map(field => (
        <StartField key={field} field={field} {...props} />
      ))}
    </>
  );
}
