import React, { useState, type ReactElement } from 'react';
import type { Typed } from '../../types/entry';
import { NPK, type MajorNutrient } from '../../types/nutrients';
import { MAX_NAME_LENGTH } from '../../types/records/product';
import { withFigure, withGrade, type ProductEdit } from '../../utils/product/editProduct';
import { readAnalysis, readPartialGrade, type GradeCandidate } from '../../utils/units/analysis';
import { numberOf } from '../../utils/units/entries';
import { NumberField } from '../fields/NumberField';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { ProductFieldsProps } from './figureFields';
import { NUTRIENT_LABELS } from './nutrientWords';

/** A pasted name brings its grade, and whatever else it says is the product's name. */
function withCandidate({ name, ...grade }: GradeCandidate): ProductEdit {
  return draft =>
    /\p{L}{4}/u.test(name)
      ? withFigure(withGrade(draft, grade), 'name', name.slice(0, MAX_NAME_LENGTH))
      : withGrade(draft, grade);
}

interface PercentProps extends Pick<ProductFieldsProps, 'edit'> {
  nutrient: MajorNutrient;
  value: Typed;
}

function PercentField({ nutrient, value, edit }: PercentProps): ReactElement {
  // A whole grade stays as it is typed until the field is left, or 10-10-1 would take its 0 as N.
  const [whole, setWhole] = useState<{ text: string; mine: string } | null>(null);
  const type = (typed: Typed): void => {
    const text = typeof typed === 'string' && Number.isNaN(numberOf(typed)) ? typed : '';
    const { candidates } = readAnalysis(text);
    const begun = nutrient === 'n' ? readPartialGrade(text) : null;
    const found = candidates.length === 1 ? candidates[0] : begun && { ...begun, name: '' };
    setWhole(found ? { text, mine: found[nutrient] } : null);
    edit(found ? withCandidate(found) : draft => withGrade(draft, { [nutrient]: typed }));
  };
  return (
    <NumberField
      label={NUTRIENT_LABELS[nutrient]}
      suffix="%"
      keys={nutrient === 'n' ? 'grade' : undefined}
      value={value}
      shown={whole?.mine === value ? whole.text : undefined}
      onChange={type}
      onBlur={() => setWhole(null)}
    />
  );
}

export function GradeFields({ draft, edit, errors }: ProductFieldsProps): ReactElement {
  const { candidates } = readAnalysis(
    NPK.map(nutrient => draft[nutrient]).find((typed): typed is string =>
      Number.isNaN(numberOf(typed)),
    ) ?? '',
  );
  const error =
    candidates.length > 1
      ? 'That holds more than one grade. Which is this product’s?'
      : errors.analysis;
  return (
    <Stack gap="xs">
      <Columns minWidth={80}>
        <PercentField nutrient="n" value={draft.n} edit={edit} />
        <PercentField nutrient="p" value={draft.p} edit={edit} />
        <PercentField nutrient="k" value={draft.k} edit={edit} />
      </Columns>
      <Text variant="small" tone={error ? 'danger' : 'muted'}>
        {error ??
          'The label’s three numbers, such as 24-0-6: nitrogen, phosphate (P₂O₅) and potash (K₂O).'}
      </Text>
      {candidates.length > 1 && (
        <Columns>
          {candidates.map(candidate => {
            const grade = NPK.map(nutrient => candidate[nutrient]).join('-');
            return (
              <Button key={grade} label={grade} onPress={() => edit(withCandidate(candidate))} />
            );
          })}
        </Columns>
      )}
    </Stack>
  );
}
