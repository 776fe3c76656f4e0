import React, { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { usualDensity } from '../../components/calculator/problemWords';
import { optionsOf } from '../../components/fields/options';
import { Fold } from '../../components/ui/Fold';
import {
  FormAnyOf,
  FormCheck,
  FormNumber,
  FormQuantity,
  FormSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditedNamed } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Columns } from '../../components/ui/Layout';
import {
  AFTERCARE_LABELS,
  CATEGORY_LABELS,
  formOf,
  FORMULATION_LABELS,
  INGREDIENT_LABELS,
  WAY_LABELS,
} from '../../components/product/productWords';
import { productSchema } from '../../types/records/product';
import type { ScreenProps } from '../../types/routes';
import { isPossibleDensity } from '../../utils/lawn/calculator/material';
import { isDry, isPesticide } from '../../utils/lawn/products';
import { amountUnits, perAreaUnits } from '../../utils/product/fieldUnits';
import { useFormat } from '../../utils/store/records/profile';
import { DENSITY_UNITS } from '../../utils/units/units';
import { recordOf, valuesOf } from './productForm';

export function ProductEditScreen({ route }: ScreenProps<'ProductEdit'>): ReactElement {
  const format = useFormat();
  const { id, record: product, screen } = useEditedNamed('product', route.params?.id);
  const schema = productSchema.refine(
    ({ densityLbPerGal }) => densityLbPerGal === null || isPossibleDensity(densityLbPerGal),
    {
      path: ['densityLbPerGal'],
      message: usualDensity(format),
    },
  );
  const form = useRecordForm(schema, valuesOf(product), values => recordOf(values, id));
  const [way, category] = useWatch({ control: form.control, name: ['way', 'category'] });
  const kind = formOf(way);
  return (
    <FormScreen title={product ? 'Edit product' : 'New product'} form={form} {...screen}>
      <FormText name="name" label="Name" />
      <FormSelect name="category" label="Category" options={optionsOf(CATEGORY_LABELS)} />
      {!isPesticide({ category }) && (
        <FormCheck name="pesticide" label="Contains weed, insect or disease control" />
      )}
      <FormSelect name="way" label="Form" options={optionsOf(WAY_LABELS)} />
      <Columns minWidth={80}>
        <FormNumber name="n" label="N" suffix="%" />
        <FormNumber name="p" label="P" suffix="%" />
        <FormNumber name="k" label="K" suffix="%" />
      </Columns>
      {!isDry(kind) && (
        <FormQuantity
          name="densityLbPerGal"
          label="Density"
          units={DENSITY_UNITS}
          hint="Needed for any nutrient figure. A label in w/v is 1 kg/L."
        />
      )}
      <FormQuantity
        name="defaultRatePer1k"
        label="Label rate"
        fractions
        units={perAreaUnits(kind)}
      />
      <FormNumber
        name="reapplyDays"
        label="Reapply every"
        suffix="days"
        hint="Leave it blank for no reminder."
      />
      <Columns minWidth={150}>
        <FormQuantity
          name="bagSize"
          label={isDry(kind) ? 'Bag size' : 'Bottle size'}
          units={amountUnits(kind)}
        />
        <FormNumber name="price" label="Price" suffix="$" />
      </Columns>
      <FormNumber name="slowNPct" label="Slow-release N" suffix="% of the product" />
      <FormText name="notes" label="Notes" multiline />
      <Fold title="Watering and mixing">
        <FormSelect
          name="aftercare"
          label="After applying"
          options={optionsOf({ usual: 'As usual for its kind', ...AFTERCARE_LABELS })}
        />
        {kind.form === 'liquid' && (
          <FormSelect
            name="formulation"
            label="Formulation"
            options={optionsOf(FORMULATION_LABELS)}
          />
        )}
        {kind.form === 'liquid' && (
          <FormAnyOf name="ingredients" label="It holds" options={optionsOf(INGREDIENT_LABELS)} />
        )}
      </Fold>
      {product && (
        <FormCheck
          name="archived"
          label="Archived"
          hint="Hidden from pickers, with no reminders."
        />
      )}
    </FormScreen>
  );
}
