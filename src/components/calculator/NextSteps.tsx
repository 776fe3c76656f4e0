import React, { type ReactElement, type ReactNode } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import type { LogDraft } from '../../types/logDraft';
import type { Zone } from '../../types/records/zone';
import { jobOf } from '../../utils/lawn/jobs';
import type { Dose } from '../../utils/lawn/limits';
import { useAppSelector } from '../../utils/store/hooks';
import { persistedLogDraft } from '../../utils/store/log/logDraft';
import { useSetPersisted } from '../../utils/store/persisted';
import { useProfile } from '../../utils/store/records/profile';
import type { AppState } from '../../utils/store/store';
import { LocalRuleLine } from '../localRules/LocalRuleLine';
import { YearlyNitrogen } from '../log/YearlyNitrogen';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { useNavigate } from '../useNavigate';
import { SprayWindowLine } from '../weather/SprayWindowLine';

interface Source {
  selectLog(state: AppState): LogDraft | null;
}

function LogButton({ selectLog }: Source): ReactElement {
  const store = useStore<AppState>();
  const setLogDraft = useSetPersisted(persistedLogDraft);
  const navigation = useNavigate();
  const startLog = (): void => {
    setLogDraft(selectLog(store.getState()));
    navigation.navigate('LogApplication', { from: 'calculator' });
  };
  return <Button kind="main" label="Log this" icon="clipboard-check-outline" onPress={startLog} />;
}

function BestTime({ selectLog }: Source): ReactElement {
  const jobs = useAppSelector(
    state => selectLog(state)?.rows.map(({ product }) => jobOf(product)) ?? [],
    shallowEqual,
  );
  return <SprayWindowLine jobs={jobs} />;
}

interface Props extends Source {
  doses: readonly Dose[];
  zones: readonly Zone[];
  /** A button to stand beside "Log this". */
  children: ReactNode;
}

/** Joins a calculation to the local rules, the weather and the log. */
export function NextSteps({ selectLog, doses, zones, children }: Props): ReactElement {
  const signedIn = useProfile() !== undefined;
  const draft = useAppSelector(selectLog);
  return (
    <Stack>
      <LocalRuleLine
        applied={doses.flatMap(({ material, nutrients }) =>
          nutrients ? { material, nutrients } : [],
        )}
        zones={zones}
      />
      <Columns>
        {signedIn && <LogButton selectLog={selectLog} />}
        {children}
      </Columns>
      <BestTime selectLog={selectLog} />
      {draft && <YearlyNitrogen draft={draft} />}
    </Stack>
  );
}
