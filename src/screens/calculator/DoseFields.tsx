import React, { memo, type ReactElement, type ReactNode } from 'react';
import { BagField, packageOf } from '../../components/calculator/BagFields';
import { errorUnder } from '../../components/calculator/problemWords';
import { RateField } from '../../components/calculator/RateField';
import { QuantityField } from '../../components/fields/QuantityField';
import { SelectField } from '../../components/fields/SelectField';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Columns, Stack } from '../../components/ui/Layout';
import type { SingleDraft, Start } from '../../types/calculatorDraft';
import { asksForBag, startOf, startsFor } from '../../utils/drafts/readSingle';
import type { Blocker } from '../../utils/lawn/calculator/problems';
import { isPesticide } from '../../utils/lawn/products';
import { amountUnits, strengthUnits, TARGET_UNITS } from '../../utils/product/fieldUnits';
import type { Edit } from '../../utils/store/calculator/drafts';
import { useFormat } from '../../utils/store/records/profile';
import { numberOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';

interface Props {
  draft: SingleDraft;
  change: Edit<SingleDraft>;
  blocker: Blocker | null;
}

interface StartProps {
  start: Start;
  /** Joined by commas, so that it compares equal between keystrokes. */
  offered: string;
  bag: string;
  hint?: string;
  change: Edit<SingleDraft>;
}

const StartField = memo(({ start, offered, bag, hint, change }: StartProps) => {
  const labels: Record<Start, string> = {
    n: 'A nitrogen (N) target',
    p: 'A phosphate (P₂O₅) target',
    k: 'A potash (K₂O) target',
    rate: 'The label’s rate',
    covers: `What this ${bag} covers`,
    amount: 'An amount that I used',
    spot: 'A spot spray (no area)',
  };
  const options = (offered.split(',') as Start[]).map(value => ({ value, label: labels[value] }));
  return (
    <SelectField
      label="Start from"
      hint={hint}
      options={options}
      value={start}
      onChange={picked => change({ start: picked })}
    />
  );
});

export function CoversField({ draft, change, blocker }: Props): ReactElement {
  return (
    <QuantityField
      label="It covers"
      units={AREA_UNITS}
      value={draft.covers}
      onChange={covers => change({ covers })}
      error={errorUnder('covers', blocker, useFormat())}
    />
  );
}

function StartingValue(props: Props & { start: Start }): ReactNode {
  const { start, draft, change, blocker } = props;
  const format = useFormat();
  const rateError = errorUnder('rate', blocker, format);
  switch (start) {
    case 'rate':
      return <RateField draft={draft} change={change} error={rateError} />;
    case 'spot':
      return (
        <QuantityField
          label="Label rate"
          fractions
          units={strengthUnits(draft)}
          value={draft.rate}
          onChange={rate => change({ rate })}
          error={rateError}
        />
      );
    case 'covers':
      return (
        asksForBag(draft) && (
          <Columns minWidth={150}>
            <BagField draft={draft} change={change} error={errorUnder('bag', blocker, format)} />
            <CoversField {...props} />
          </Columns>
        )
      );
    case 'amount':
      return (
        <>
          <QuantityField
            label="Amount used"
            fractions
            units={amountUnits(draft)}
            value={draft.amount}
            onChange={amount => change({ amount })}
            error={errorUnder('amount', blocker, format)}
          />
          {draft.bag.typed !== '' && (
            <Button
              kind="plain"
              label={`I used the whole ${packageOf(draft)}`}
              onPress={() => change({ amount: draft.bag })}
            />
          )}
          {isPesticide(draft) && <RateField draft={draft} change={change} />}
        </>
      );
    default:
      return (
        <QuantityField
          label={`Target ${NUTRIENT_NAMES[start]}`}
          fractions
          units={TARGET_UNITS}
          value={draft.target}
          onChange={target => change({ target })}
          error={errorUnder('target', blocker, format)}
        />
      );
  }
}

export function DoseFields(props: Props): ReactElement {
  const { draft, change } = props;
  const start = startOf(draft);
  const noNitrogen = start === 'rate' && numberOf(draft.n) === 0 && !isPesticide(draft);
  return (
    <Stack>
      <StartField
        start={start}
        offered={startsFor(draft).join()}
        bag={packageOf(draft)}
        hint={
          noNitrogen
            ? 'With no nitrogen, enter the rate directly.'
            : start === 'covers' && !asksForBag(draft)
              ? `From the ${packageOf(draft)}’s size and coverage, below.`
              : undefined
        }
        change={change}
      />
      <StartingValue {...props} start={start} />
    </Stack>
  );
}
