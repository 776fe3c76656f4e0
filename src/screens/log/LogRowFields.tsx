import React, { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { namedOptions } from '../../components/fields/options';
import {
  FormCheck,
  FormNumber,
  FormQuantity,
  FormSelect,
  FormText,
} from '../../components/form/FormFields';
import { Card, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import type { Product } from '../../types/records/product';
import {
  blankAmount,
  NEW_PRODUCT,
  type LogRowValues,
  type LogValues,
} from '../../utils/drafts/log/logValues';
import type { ProductWarning } from '../../utils/drafts/log/logWarnings';
import { unitsOfRow } from '../../utils/drafts/log/readLog';
import { lookalikes } from '../../utils/lawn/log/identity';
import { useFormat } from '../../utils/store/records/profile';
import { productWarningWords } from './logFormWords';

interface Props {
  index: number;
  row: LogRowValues;
  /** In a mix the labels are numbered, and a row can be left out. */
  inMix: boolean;
  products: ReadonlyMap<string, Product>;
  warnings: readonly ProductWarning[];
}

function whichProductHint(
  { productId, calculated }: LogRowValues,
  library: readonly Product[],
): string | undefined {
  const alike = productId === null && calculated ? lookalikes(calculated.product, library) : [];
  return alike.length > 0
    ? `This looks like ${alike[0]!.name}, but many products share an N-P-K. Pick the one you used, or save it as a new product.`
    : undefined;
}

export function LogRowFields({ index, row, inMix, products, warnings }: Props): ReactElement {
  const format = useFormat();
  const { setValue } = useFormContext<LogValues>();
  const path = `rows.${index}` as const;
  const number = inMix ? ` ${index + 1}` : '';
  const library = [...products.values()];
  const options = [
    ...(row.calculated ? [{ value: NEW_PRODUCT, label: 'Save as a new product' }] : []),
    ...namedOptions(library.filter(({ id, archived }) => !archived || id === row.productId)),
  ];

  // Picking a liquid turns an empty "lb" into "fl oz". A typed amount keeps asking for its unit.
  const units = unitsOfRow(row, products);
  const needsUnit = row.amount.typed === '' && !units.some(unit => unit === row.amount.unit);
  const weighed = units.includes('lb');
  useEffect(() => {
    if (needsUnit) {
      setValue(`${path}.amount`, blankAmount(weighed));
    }
  }, [needsUnit, path, setValue, weighed]);

  const Group = inMix ? Card : Stack;
  return (
    <Group>
      <FormSelect
        name={`${path}.productId`}
        label={`Product${number}`}
        options={options}
        hint={whichProductHint(row, library)}
      />
      {!row.leftOut && row.productId === NEW_PRODUCT && (
        <>
          <FormText name={`${path}.name`} label={`Name${number}`} />
          <FormNumber
            name={`${path}.reapplyDays`}
            label={`Reapply${number} every`}
            suffix="days"
            hint="Leave it blank for no reminder."
          />
        </>
      )}
      {!row.leftOut && (
        <FormQuantity
          name={`${path}.amount`}
          label={`Amount${number} used`}
          fractions
          units={units}
        />
      )}
      {warnings.map((warning, at) => (
        <Notice key={at} {...productWarningWords(warning, format)} />
      ))}
      {inMix && <FormCheck name={`${path}.leftOut`} label={`Leave out product${number}`} />}
    </Group>
  );
}
