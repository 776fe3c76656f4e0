import React, { type ReactElement, type ReactNode } from 'react';
import { NextSteps } from '../../components/calculator/NextSteps';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import type { LiveMix } from '../../utils/store/calculator/mix';

interface Props {
  mix: LiveMix;
  amounts: MixAmounts;
  children: ReactNode;
}

export function MixNextSteps({ mix, amounts, children }: Props): ReactElement {
  const applied = amounts.portions.map(({ id, amount, per1k }) => ({
    draft: mix.draft.rows.find(row => row.id === id)!,
    amount,
    per1k,
  }));
  return (
    <NextSteps
      applied={applied}
      areaSqFt={amounts.areaSqFt}
      zones={mix.zones}
      nLbPer1k={mix.totals.nutrients.n}
    >
      {children}
    </NextSteps>
  );
}
