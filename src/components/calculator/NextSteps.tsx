import React, { type ReactElement, type ReactNode } from 'react';
import type { LogDraft } from '../../types/logDraft';
import type { Zone } from '../../types/records/zone';
import { jobOf } from '../../utils/lawn/jobs';
import type { Dose } from '../../utils/lawn/limits';
import { useProfile } from '../../utils/store/records/profile';
import { LocalRuleLine } from '../localRules/LocalRuleLine';
import { useStartLog } from '../log/useStartLog';
import { YearlyNitrogen } from '../log/YearlyNitrogen';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { SprayWindowLine } from '../weather/SprayWindowLine';

interface Props {
  draft: LogDraft;
  doses: readonly Dose[];
  zones: readonly Zone[];
  /** A button to stand beside "Log this". */
  children: ReactNode;
}

/** Joins a calculation to the local rules, the weather and the log. */
export function NextSteps({ draft, doses, zones, children }: Props): ReactElement {
  const startLog = useStartLog();
  const signedIn = useProfile() !== undefined;
  const jobs = draft.rows.map(({ product }) => jobOf(product));
  return (
    <Stack>
      <LocalRuleLine
        applied={doses.flatMap(({ material, nutrients }) =>
          nutrients ? { material, nutrients } : [],
        )}
        zones={zones}
      />
      <Columns>
        {signedIn && (
          <Button
            kind="main"
            label="Log this"
            icon="clipboard-check-outline"
            onPress={() => startLog(draft)}
          />
        )}
        {children}
      </Columns>
      <SprayWindowLine jobs={jobs} />
      <YearlyNitrogen draft={draft} />
    </Stack>
  );
}
