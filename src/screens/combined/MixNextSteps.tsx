import React, { type ReactElement, type ReactNode } from 'react';
import { NextSteps } from '../../components/calculator/NextSteps';
import type { Batch } from '../../utils/lawn/mix/totals';
import type { LiveMix } from '../../utils/store/calculator/mix';

interface Props {
  mix: LiveMix;
  batch: Batch;
  children: ReactNode;
}

export function MixNextSteps({ mix, batch, children }: Props): ReactElement {
  const applied = batch.portions.map(({ id, amount, per1k }) => ({
    draft: mix.draft.rows.find(row => row.id === id)!,
    amount,
    per1k,
  }));
  return (
    <NextSteps
      applied={applied}
      areaSqFt={batch.areaSqFt}
      zones={mix.zones}
      nLbPer1k={mix.totals.nutrients.n}
    >
      {children}
    </NextSteps>
  );
}
