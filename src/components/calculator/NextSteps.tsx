import React, { useMemo, type ReactElement, type ReactNode } from 'react';
import type { ProductDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import { logRowOf, type Applied } from '../../utils/drafts/toLog';
import { jobOf } from '../../utils/lawn/jobs';
import { libraryMatch } from '../../utils/lawn/log/applications';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { useStartLog } from '../log/useStartLog';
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

/** The same list from one keystroke to the next, so that what takes it isn't redrawn. */
function useSteadyList(items: string[]): string[] {
  const joined = items.join();
  return useMemo(() => (joined ? joined.split(',') : []), [joined]);
}

/** Joins a calculation to the weather and to the log. */
export function NextSteps({ applied, areaSqFt, zones, nLbPer1k, children }: Props): ReactElement {
  const startLog = useStartLog();
  const library = useRecords('product');
  const signedIn = useProfile() !== undefined;
  const jobs = applied.map(({ draft }) => jobOf(draft));
  const rows = applied.map(row => logRowOf(row.draft, row, library));
  const productIds = useSteadyList(
    rows.flatMap(({ productId, product }) => productId ?? libraryMatch(product, library)?.id ?? []),
  );
  const zoneIds = areaSqFt === null ? [] : zones.map(zone => zone.id);
  const hasLog = useProAccess() !== 'locked';
  const log = (): void => startLog({ zoneIds, areaSqFt, rows });
  return (
    <Stack>
      <Columns>
        {signedIn && (
          <Button kind="main" label="Log this" icon="clipboard-check-outline" onPress={log} />
        )}
        {children}
      </Columns>
      <SprayWindowLine jobs={jobs} />
      {hasLog && zoneIds.length > 0 && (
        <YearlyNitrogen zones={zones} nLbPer1k={nLbPer1k} productIds={productIds} />
      )}
    </Stack>
  );
}
