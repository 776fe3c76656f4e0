import React, { type ReactNode } from 'react';
import { NextSteps } from '../../components/calculator/NextSteps';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import { selectMixLog, useMix } from '../../utils/store/calculator/mix';
import { useAppSelector } from '../../utils/store/hooks';

interface Props {
  amounts: MixAmounts;
  children: ReactNode;
}

export function MixNextSteps({ amounts, children }: Props): ReactNode {
  const { area } = useMix();
  const log = useAppSelector(selectMixLog);
  return (
    log && (
      <NextSteps draft={log} doses={amounts.portions} zones={area.zones}>
        {children}
      </NextSteps>
    )
  );
}
