import React, { type ReactElement } from 'react';
import { MINOR_NUTRIENTS } from '../../types/nutrients';
import type { Formulation, Ingredient } from '../../types/records/product';
import { figureEdit } from '../../utils/product/editProduct';
import { perAreaUnits } from '../../utils/product/fieldUnits';
import { measureOf } from '../../utils/product/readProduct';
import { AnyOf } from '../fields/Choices';
import { NumberField } from '../fields/NumberField';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { SelectField } from '../fields/SelectField';
import { Columns } from '../ui/Layout';
import type { ProductFieldsProps } from './figureFields';
import { NUTRIENT_LABELS } from './nutrientWords';
import { FORMULATION_LABELS, INGREDIENT_LABELS } from './productWords';

const FORMULATIONS = optionsOf(FORMULATION_LABELS);
const INGREDIENTS = optionsOf({ ...INGREDIENT_LABELS, none: 'None of these' });

/** "None of these" is an answer. No choice at all means that the user hasn't said. */
function IngredientsField({
  value,
  onChange,
}: {
  value: Ingredient[] | null;
  onChange(value: Ingredient[] | null): void;
}): ReactElement {
  const saidNone = value?.length === 0;
  const choose = (chosen: (Ingredient | 'none')[]): void => {
    const held = chosen.filter(one => one !== 'none');
    onChange(chosen.includes('none') && !saidNone ? [] : held.length > 0 ? held : null);
  };
  return (
    <AnyOf
      label="It holds"
      options={INGREDIENTS}
      value={saidNone ? ['none'] : (value ?? [])}
      onChange={choose}
    />
  );
}

/** The figures that most doses can do without. */
export function MoreFields({ draft, edit, errors }: ProductFieldsProps): ReactElement {
  return (
    <>
      <NumberField
        label="Price"
        suffix="$"
        value={draft.price}
        onChange={value => edit(figureEdit('price', value))}
        error={errors.price}
      />
      <NumberField
        label="Slow-release N"
        suffix="%"
        hint="As the label prints it: 15% in a 30-5-10 is half the N."
        value={draft.slowN}
        onChange={value => edit(figureEdit('slowN', value))}
        error={errors.slowN}
      />
      <Columns minWidth={110}>
        {MINOR_NUTRIENTS.map(nutrient => (
          <NumberField
            key={nutrient}
            label={NUTRIENT_LABELS[nutrient]}
            suffix="%"
            value={draft[nutrient]}
            onChange={value => edit(figureEdit(nutrient, value))}
          />
        ))}
      </Columns>
      <QuantityField
        label="Most in a year"
        hint="If the label sets a yearly maximum."
        units={perAreaUnits(measureOf(draft))}
        value={draft.yearlyMax}
        onChange={value => edit(figureEdit('yearlyMax', value))}
        error={errors.yearlyMax}
      />
      {draft.form === 'liquid' && (
        <>
          <SelectField<Formulation>
            label="Formulation"
            hint="Sets its place in a mix’s order."
            options={FORMULATIONS}
            value={draft.formulation}
            onChange={value => edit(figureEdit('formulation', value))}
          />
          <IngredientsField
            value={draft.ingredients}
            onChange={value => edit(figureEdit('ingredients', value))}
          />
        </>
      )}
    </>
  );
}
