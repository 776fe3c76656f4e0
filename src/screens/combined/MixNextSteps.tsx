import React, { type ReactElement, type ReactNode } from 'react';
import { NextSteps } from '../../components/calculator/NextSteps';
import { mixToLog } from '../../utils/drafts/toLog';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import { useMix } from '../../utils/store/calculator/mix';

export function MixNextSteps({
  amounts,
  children,
}: {
  amounts: MixAmounts;
  children: ReactNode;
}): ReactElement {
  const { draft, totals, area } = useMix();
  return (
    <NextSteps
      draft={mixToLog(draft, amounts, totals.incomplete, area.zones)}
      doses={amounts.portions}
      zones={area.zones}
    >
      {children}
    </NextSteps>
  );
}
