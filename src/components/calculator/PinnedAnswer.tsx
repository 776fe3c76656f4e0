import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasNutrients } from '../../utils/lawn/nutrients';
import { LiveRegion } from '../ui/LiveRegion';
import { worstFirst, type Worded } from './Notices';
import { NutrientGauges, type Delivered } from './NutrientGauges';
import { WarningFlag } from './WarningFlag';

interface Props {
  /** The instruction, and one line under it. */
  children: ReactNode;
  delivered: Delivered | null;
  notices: readonly Worded[];
}

/** All of an answer that stays in view. It is kept small, so that the fields have room. */
export function PinnedAnswer({ children, delivered, notices }: Props): ReactElement {
  const warnings = worstFirst(notices).filter(({ tone }) => tone !== 'water');
  return (
    <View testID="result">
      {children}
      {delivered && hasNutrients(delivered.total) && <NutrientGauges {...delivered} />}
      <LiveRegion text={warnings[0]?.flag ?? 'No warnings'}>
        {warnings.length > 0 && <WarningFlag notices={warnings} />}
      </LiveRegion>
    </View>
  );
}
