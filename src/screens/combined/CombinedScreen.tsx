import React, { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AreaField } from '../../components/calculator/AreaField';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenLink } from '../../components/calculator/OpenLink';
import { errorUnder } from '../../components/calculator/problemWords';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/routes';
import { isInTank } from '../../utils/lawn/mix/totals';
import { BLANK_MIX } from '../../utils/services/calculator/blankDrafts';
import { keptMix, keptMode } from '../../utils/store/calculator';
import { useSetKept } from '../../utils/store/kept';
import { openMixLink } from '../../utils/store/openInCalculator';
import { useFormat } from '../../utils/store/profile';
import { Breakdown } from './Breakdown';
import { GoalFields } from './GoalFields';
import { Rows } from './Rows';
import { TotalsPanel } from './TotalsPanel';
import { useMix } from './useMix';

export function CombinedScreen({ route }: ScreenProps<'Combined'>): ReactElement {
  const format = useFormat();
  const mix = useMix();
  const { batch } = mix.totals;
  const blocker = batch.kind === 'blocked' ? batch.blocker : null;
  // A link opens this mode too, and the next start should return to it.
  const setMode = useSetKept(keptMode);
  useEffect(() => setMode('combined'), [setMode]);
  return (
    <Screen
      title="Calculator"
      actions={<StartOver kept={keptMix} blank={BLANK_MIX} />}
      pinned={<TotalsPanel mix={mix} />}
      panel={<ModeSwitch mode="combined" />}
    >
      <OpenLink params={route.params} open={openMixLink} />
      <AreaField error={errorUnder('area', blocker, format)} />
      <Rows mix={mix} />
      <GoalFields mix={mix} />
      {mix.rows.some(isInTank) && (
        <SprayerFields job="mix" carrierError={errorUnder('carrier', blocker, format)} />
      )}
      <Breakdown mix={useDeferredValue(mix)} />
    </Screen>
  );
}
