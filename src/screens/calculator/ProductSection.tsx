import React, { memo, useCallback } from 'react';
import { AnalysisFields } from '../../components/calculator/AnalysisFields';
import { ControlFields } from '../../components/calculator/ControlFields';
import { DensityFields } from '../../components/calculator/DensityFields';
import { ProductPicker } from '../../components/calculator/ProductPicker';
import { OneOf } from '../../components/fields/Choices';
import { optionsOf } from '../../components/fields/options';
import { Section } from '../../components/ui/Layout';
import type { ProductDraft, SingleDraft } from '../../types/calculatorDraft';
import { singleWithDry, singleWithProduct } from '../../utils/drafts/editSingle';
import type { Edit } from '../../utils/store/calculator/drafts';

interface Props {
  draft: SingleDraft;
  change: Edit<SingleDraft>;
  error?: string;
  densityError?: string;
}

const SOURCES = optionsOf({ concentrate: 'Concentrate', dry: 'Dry, to dissolve' });

const SourceField = memo(({ dry, change }: { dry: boolean; change: Edit<SingleDraft> }) => (
  <OneOf
    label="It comes as"
    options={SOURCES}
    value={dry ? 'dry' : 'concentrate'}
    onChange={source => change(old => singleWithDry(old, source === 'dry'))}
  />
));

export const ProductSection = memo(({ draft, change, error, densityError }: Props) => {
  const pick = useCallback(
    (product: ProductDraft) => change(old => singleWithProduct(old, product)),
    [change],
  );
  return (
    <Section
      title="Product"
      action={
        <ProductPicker
          form={draft.form}
          picked={draft.productId ?? draft.genericId}
          onPick={pick}
        />
      }
    >
      {draft.form === 'liquid' && <SourceField dry={draft.dry} change={change} />}
      <AnalysisFields draft={draft} change={change} error={error} />
      <DensityFields draft={draft} change={change} error={densityError} />
      <ControlFields draft={draft} change={change} />
    </Section>
  );
});
