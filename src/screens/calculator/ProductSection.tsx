import React, { type ReactElement } from 'react';
import type { FieldErrors } from '../../components/calculator/blockerWords';
import { OneOf } from '../../components/fields/Choices';
import { optionsOf } from '../../components/fields/options';
import { ControlFields } from '../../components/product/ControlFields';
import { ProductFields } from '../../components/product/ProductFields';
import { ProductPicker } from '../../components/product/ProductPicker';
import { Section } from '../../components/ui/Layout';
import type { Form } from '../../types/records/product';
import { startFieldsOf } from '../../utils/drafts/single/readSingle';
import { withForm } from '../../utils/product/editProduct';
import { shownSingles } from '../../utils/store/calculator/worksheets';
import { usePersisted } from '../../utils/store/persisted';
import { StartFields } from './StartFields';
import { useProductEdit } from './useProductEdit';

const SOURCES = optionsOf({ concentrate: 'Concentrate', dry: 'Dry, to dissolve' });

export function ProductSection({
  form,
  errors,
}: {
  form: Form;
  errors: FieldErrors;
}): ReactElement {
  const [draft, update] = usePersisted(shownSingles[form]);
  const edit = useProductEdit(form);
  return (
    <Section title="Product" action={<ProductPicker draft={draft} edit={edit} />}>
      {form === 'liquid' && (
        <OneOf
          label="It comes as"
          options={SOURCES}
          value={draft.dry ? 'dry' : 'concentrate'}
          onChange={source => edit(old => withForm(old, { form, dry: source === 'dry' }))}
        />
      )}
      <ProductFields
        draft={draft}
        edit={edit}
        errors={errors}
        asksCce={startFieldsOf(draft).includes('lime')}
      >
        <ControlFields draft={draft} edit={edit} />
        <StartFields draft={draft} edit={edit} errors={errors} update={update} />
      </ProductFields>
    </Section>
  );
}
