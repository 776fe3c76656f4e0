import React, { type ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { CheckField } from '../../components/fields/CheckField';
import { optionsOf } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { FormCheck, FormNumber, FormSelect, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditedNamed } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { NameField, RateField } from '../../components/product/figureFields';
import { ProductFields } from '../../components/product/ProductFields';
import { AFTERCARE_LABELS, CATEGORY_LABELS } from '../../components/product/productWords';
import { WayField } from '../../components/product/WayField';
import type { ScreenProps } from '../../types/routes';
import { isPesticide } from '../../utils/lawn/products';
import { withBlank } from '../../utils/product/carryOver';
import { withControl, type ProductEdit } from '../../utils/product/editProduct';
import { useFormat } from '../../utils/store/records/profile';
import { readAnalysis } from '../../utils/units/analysis';
import { labelErrors, recordOf, schemaFor, valuesOf, type ProductValues } from './productForm';

const CATEGORIES = optionsOf(CATEGORY_LABELS);
const AFTERCARES = optionsOf({ usual: 'As usual for its kind', ...AFTERCARE_LABELS });

function LabelFields(): ReactElement {
  const format = useFormat();
  const { getValues } = useFormContext<ProductValues>();
  const { isSubmitted } = useFormState();
  const { value: draft, onChange } = useController<ProductValues, 'label'>({ name: 'label' }).field;
  const edit = (change: ProductEdit): void => onChange(change(getValues('label')));
  const errors = isSubmitted ? labelErrors(draft, format) : {};
  const { category } = draft;
  return (
    <>
      <NameField draft={draft} edit={edit} error={errors.name} />
      <SelectField
        label="Category"
        options={CATEGORIES}
        value={category}
        onChange={picked =>
          edit(old =>
            withControl(old, { category: picked, pesticide: old.pesticide }, format.system),
          )
        }
      />
      {!isPesticide({ category }) && (
        <CheckField
          label="Contains weed, insect or disease control"
          hint={
            !draft.pesticide && readAnalysis(draft.name).control
              ? 'Its name sounds as if it does.'
              : undefined
          }
          value={draft.pesticide}
          onChange={pesticide =>
            edit(old => withControl(old, { category, pesticide }, format.system))
          }
        />
      )}
      <WayField draft={draft} edit={edit} />
      <ProductFields unfolded draft={draft} edit={edit} errors={errors}>
        <RateField
          label="Label rate"
          draft={withBlank(draft, ['savedRate'])}
          edit={edit}
          errors={errors}
        />
        <FormNumber
          name="reapplyDays"
          label="Reapply every"
          suffix="days"
          hint="Leave it blank for no reminder."
        />
      </ProductFields>
    </>
  );
}

export function ProductEditScreen({ route }: ScreenProps<'ProductEdit'>): ReactElement {
  const format = useFormat();
  const { id, record: product, screen } = useEditedNamed('product', route.params?.id);
  const form = useRecordForm(schemaFor(format), valuesOf(product), values => recordOf(values, id));
  return (
    <FormScreen title={product ? 'Edit product' : 'New product'} form={form} {...screen}>
      <LabelFields />
      <FormSelect name="aftercare" label="After applying" options={AFTERCARES} />
      <FormText name="notes" label="Notes" multiline />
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
