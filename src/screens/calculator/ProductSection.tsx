import React, { useCallback, type ReactElement } from 'react';
import { AnalysisFields } from '../../components/calculator/AnalysisFields';
import { ControlFields } from '../../components/calculator/ControlFields';
import { DensityFields } from '../../components/calculator/DensityFields';
import { errorUnder } from '../../components/calculator/problemWords';
import { ProductPicker } from '../../components/calculator/ProductPicker';
import { OneOf } from '../../components/fields/Choices';
import { optionsOf } from '../../components/fields/SelectField';
import { Section } from '../../components/Layout';
import type { ProductDraft, SingleDraft } from '../../types/calculatorDraft';
import type { Blocker } from '../../utils/lawn/calculator/problems';
import { singleWithDry, singleWithProduct } from '../../utils/services/calculator/editSingle';
import type { Change } from '../../utils/store/calculator';
import { useFormat } from '../../utils/store/profile';

interface Props {
  draft: SingleDraft;
  change: Change<SingleDraft>;
  blocker: Blocker | null;
}

const SOURCES = optionsOf({ concentrate: 'Concentrate', dry: 'Dry, to dissolve' });

export function ProductSection({ draft, change, blocker }: Props): ReactElement {
  const format = useFormat();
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
      {draft.form === 'liquid' && (
        <OneOf
          label="It comes as"
          options={SOURCES}
          value={draft.dry ? 'dry' : 'concentrate'}
          onChange={source => change(old => singleWithDry(old, source === 'dry'))}
        />
      )}
      <AnalysisFields
        draft={draft}
        change={change}
        error={errorUnder('analysis', blocker, format)}
      />
      <DensityFields draft={draft} change={change} error={errorUnder('density', blocker, format)} />
      <ControlFields draft={draft} change={change} />
    </Section>
  );
}
