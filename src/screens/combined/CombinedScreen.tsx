import React, { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AreaField } from '../../components/calculator/AreaField';
import { errorsOf } from '../../components/calculator/blockerWords';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenedNotice } from '../../components/calculator/OpenedNotice';
import { OpenLink } from '../../components/calculator/OpenLink';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { CompareBags } from '../../components/compare/CompareBags';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/routes';
import { isMixLink, mixFromLink } from '../../utils/drafts/mix/mixLink';
import { isPlanningYear } from '../../utils/drafts/mix/readRows';
import { isInTank } from '../../utils/lawn/mix/totals';
import { persistedMode } from '../../utils/store/calculator/drafts';
import { selectMix, selectRates, useMix } from '../../utils/store/calculator/mix';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { Breakdown } from './Breakdown';
import { GoalFields } from './GoalFields';
import { Rows } from './Rows';
import { SavedMixes } from './SavedMixes';
import { ShownYearDetails, ShownYearSummary } from './ShownYear';
import { TotalsPanel } from './TotalsPanel';

function Fields(): ReactElement {
  const format = useFormat();
  const blocker = useAppSelector(state => {
    const { amounts } = selectMix(state).totals;
    return amounts.kind === 'blocked' ? amounts.blocker : null;
  }, shallowEqual);
  const errors = errorsOf(blocker, format);
  const hasTank = useAppSelector(state => selectRates(state).rows.some(isInTank));
  const solving = useAppSelector(state => shownMix.select(state).solving);
  return (
    <>
      <AreaField mode="combined" error={errors.area} />
      {/* The key folds the rows, so that their amounts stand just above the goals. */}
      <Rows key={String(solving)} />
      <GoalFields />
      {hasTank && <SprayerFields mode="combined" kind="tank" errors={errors} />}
    </>
  );
}

/** What holds for one feed and for a year alike. */
function Shelf(): ReactElement {
  const { rows, area } = useMix();
  return (
    <View>
      <CompareBags products={rows} areaSqFt={area.sqFt} />
      <SavedMixes />
    </View>
  );
}

function Combined(): ReactElement {
  // A plain /combined opens this mode too, and the next start should return to it.
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(persistedMode.update(() => 'combined')), [dispatch]);
  const forYear = useAppSelector(state => isPlanningYear(shownMix.select(state)));
  return (
    <Screen
      title="Calculator"
      actions={<StartOver mode="combined" />}
      pinned={forYear ? <ShownYearSummary /> : <TotalsPanel />}
      panel={<ModeSwitch mode="combined" />}
    >
      <OpenedNotice mode="combined" />
      <Fields />
      {forYear ? <ShownYearDetails /> : <Breakdown />}
      <Shelf />
    </Screen>
  );
}

export function CombinedScreen({ route: { params } }: ScreenProps<'Combined'>): ReactElement {
  return (
    <OpenLink link={params && isMixLink(params) ? params : null} read={mixFromLink}>
      <Combined />
    </OpenLink>
  );
}
