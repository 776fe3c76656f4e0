import React, { memo, useEffect, type ReactElement } from 'react';
import { AreaField } from '../../components/calculator/AreaField';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenLink } from '../../components/calculator/OpenLink';
import { errorUnder } from '../../components/calculator/problemWords';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/routes';
import { BLANK_MIX } from '../../utils/drafts/blankDrafts';
import type { Field } from '../../utils/lawn/calculator/problems';
import { isInTank } from '../../utils/lawn/mix/totals';
import { persistedMix, persistedMode } from '../../utils/store/calculator/drafts';
import { selectMix } from '../../utils/store/calculator/mix';
import { openMixLink } from '../../utils/store/calculator/openMixLink';
import { useAppSelector } from '../../utils/store/hooks';
import { useSetPersisted } from '../../utils/store/persisted';
import { useFormat } from '../../utils/store/records/profile';
import { Breakdown } from './Breakdown';
import { GoalFields } from './GoalFields';
import { Rows } from './Rows';
import { TotalsPanel } from './TotalsPanel';

function useErrorUnder(field: Field): string | undefined {
  const format = useFormat();
  return useAppSelector(state => {
    const { amounts } = selectMix(state).totals;
    return errorUnder(field, amounts.kind === 'blocked' ? amounts.blocker : null, format);
  });
}

const Combined = memo(() => {
  const hasTank = useAppSelector(state => selectMix(state).rows.some(isInTank));
  const solving = useAppSelector(state => persistedMix.select(state).solving);
  const [areaError, carrierError] = [useErrorUnder('area'), useErrorUnder('carrier')];
  // A link opens this mode too, and the next start should return to it.
  const setMode = useSetPersisted(persistedMode);
  useEffect(() => setMode('combined'), [setMode]);
  return (
    <Screen
      title="Calculator"
      actions={<StartOver persisted={persistedMix} blank={BLANK_MIX} />}
      pinned={<TotalsPanel />}
      panel={<ModeSwitch mode="combined" />}
    >
      <AreaField error={areaError} />
      {/* The key folds the rows, so that their amounts stand just above the goals. */}
      <Rows key={String(solving)} />
      <GoalFields />
      {hasTank && <SprayerFields job="mix" carrierError={carrierError} />}
      <Breakdown />
    </Screen>
  );
});

export function CombinedScreen({ route }: ScreenProps<'Combined'>): ReactElement {
  return (
    <OpenLink params={route.params} open={openMixLink}>
      <Combined />
    </OpenLink>
  );
}
