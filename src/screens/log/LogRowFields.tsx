import React, { useEffect, useMemo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { warningWords } from '../../components/calculator/problemWords';
import { namedOptions } from '../../components/fields/options';
import { FormNumber, FormQuantity, FormSelect, FormText } from '../../components/form/FormFields';
import { Card, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import type { Product } from '../../types/records/product';
import { materialOfProduct } from '../../utils/lawn/productRecord';
import { amountUnits, hasUnitIn } from '../../utils/product/fieldUnits';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf } from '../../utils/units/entries';
import { WEIGHT_UNITS } from '../../utils/units/units';
import type { CheckedRow } from './logEntries';
import { labelOf, NEW_PRODUCT, type LogValues, type RowValues } from './logForm';

interface Props {
  index: number;
  row: RowValues;
  /** Numbers the labels in a mix. */
  numbered: boolean;
  products: ReadonlyMap<string, Product>;
  dose: CheckedRow | null;
}

export function LogRowFields({ index, row, numbered, products, dose }: Props): ReactElement {
  const format = useFormat();
  const { setValue } = useFormContext<LogValues>();
  const label = labelOf(row, products);
  const units = label ? amountUnits(label) : WEIGHT_UNITS;
  const number = numbered ? ` ${index + 1}` : '';
  const typed = row.calculated !== null;
  const options = useMemo(
    () => [
      ...(typed ? [{ value: NEW_PRODUCT, label: 'Save as a new product' }] : []),
      ...namedOptions(
        [...products.values()].filter(({ id, archived }) => !archived || id === row.productId),
      ),
    ],
    [products, row.productId, typed],
  );
  // Picking a liquid turns an empty "lb" into "fl oz". A typed amount keeps asking for its unit.
  const needsUnit = row.amount.typed === '' && !hasUnitIn(row.amount, units);
  useEffect(() => {
    if (needsUnit) {
      setValue(`rows.${index}.amount`, entryOf(null, units === WEIGHT_UNITS ? 'lb' : 'floz'));
    }
  }, [index, needsUnit, setValue, units]);

  const Group = numbered ? Card : Stack;
  return (
    <Group>
      <FormSelect name={`rows.${index}.productId`} label={`Product${number}`} options={options} />
      {row.productId === NEW_PRODUCT && (
        <>
          <FormText name={`rows.${index}.name`} label={`Name${number}`} />
          <FormNumber
            name={`rows.${index}.reapplyDays`}
            label={`Reapply${number} every`}
            suffix="days"
            hint="Leave it blank for no reminder."
          />
        </>
      )}
      <FormQuantity
        name={`rows.${index}.amount`}
        label={`Amount${number} used`}
        fractions
        units={units}
      />
      {dose?.aboveLabel && (
        <Notice {...warningWords(dose.aboveLabel, materialOfProduct(dose.label), format)} />
      )}
    </Group>
  );
}
