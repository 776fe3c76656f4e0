import React, { type ReactElement, type ReactNode } from 'react';
import type { ProductDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import { logRowOf, type Applied } from '../../utils/drafts/toLog';
import { jobOf } from '../../utils/lawn/jobs';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { useStartLog } from '../log/useStartLog';
import { YearlyMaximum } from '../log/YearlyMaximum';
import { YearlyNitrogen } from '../log/YearlyNitrogen';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { SprayWindowLine } from '../weather/SprayWindowLine';

interface Props {
  applied: (Applied & { draft: ProductDraft })[];
  /** Null for a spot spray. */
  areaSqFt: number | null;
  zones: readonly Zone[];
  nLbPer1k: number;
  /** A button to stand beside "Log this". */
  children: ReactNode;
}

/** Joins a calculation to the weather and to the log. */
export function NextSteps({ applied, areaSqFt, zones, children }: Props): ReactElement {
  const startLog = useStartLog();
  const library = useRecords('product');
  const signedIn = useProfile() !== undefined;
  const jobs = applied.map(row => jobOf(row.draft));
  const rows = applied.map(row => logRowOf(row.draft, row, library));
  const zoneIds = areaSqFt === null ? [] : zones.map(zone => zone.id);
  const draft = { zoneIds, areaSqFt, rows };
  const log = (): void => startLog(draft);
  return (
    <Stack>
      <Columns>
        {signedIn && (
          <Button kind="main" label="Log this" icon="clipboard-check-outline" onPress={log} />
        )}
        {children}
      </Columns>
      <SprayWindowLine jobs={jobs} />
      <YearlyMaximum draft={draft} />
      <YearlyNitrogen draft={draft} />
    </Stack>
  );
}
