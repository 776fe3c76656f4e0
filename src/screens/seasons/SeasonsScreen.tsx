import React, { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Confirm';
import { Columns, Figure, Section } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAttempt } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import type { Application } from '../../types/records/application';
import { snapshotSchema, type Snapshot } from '../../types/records/season';
import { plural } from '../../utils/base/text';
import { shareFile } from '../../utils/device/shareFile';
import { useToday } from '../../utils/device/useNow';
import { closing, hasBegun, partedAtClose, snapshotOf } from '../../utils/lawn/log/closeSeason';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectActiveSeasonYear, selectClosedSeasons } from '../../utils/store/log/seasons';
import { selectProductsById, selectZonesById } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { writeRecords } from '../../utils/store/records/write';
import { seasonCsv } from './seasonCsv';

function Totals({ snapshot: { logs, zones, products } }: { snapshot: Snapshot }): ReactElement {
  const format = useFormat();
  return (
    <>
      <Text>
        {logs === 0
          ? 'No logs.'
          : `${plural(logs, 'log')} of ${plural(products.length, 'product')}.\nN · P₂O₅ · K₂O per ${format.nutrientBasis}:`}
      </Text>
      {zones.map(({ name, n, p, k }, index) => (
        <Figure
          key={index}
          label={name}
          value={[n, p, k].map(lbPer1k => format.nutrient(lbPer1k)).join(' · ')}
        />
      ))}
    </>
  );
}

export function SeasonsScreen(): ReactElement {
  const navigation = useNavigate();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const today = useToday();
  const { system } = useFormat();
  const logs = useRecords('application');
  const products = useAppSelector(selectProductsById);
  const zones = useAppSelector(selectZonesById);
  const year = useAppSelector(selectActiveSeasonYear);
  const closed = useAppSelector(selectClosedSeasons);
  const canClose = useProAccess() === 'full' && hasBegun(year, today);
  const { staying, moving } = useMemo(() => partedAtClose(year, logs), [logs, year]);
  const snapshot = useMemo(() => snapshotOf(staying, zones, products), [products, staying, zones]);

  const exportCsv = (of: number, own: readonly Application[]): Promise<void> =>
    shareFile(`lawn-season-${of}.csv`, 'text/csv', seasonCsv(own, products, zones, system));
  const close = async (): Promise<void> => {
    const later =
      moving.length > 0
        ? ` ${plural(moving.length, 'later log moves', 'later logs move')} on to it.`
        : '';
    const text = `Its ${plural(staying.length, 'log')} can’t be changed afterwards. You get a CSV of them, and ${year + 1} starts with your zones and products.${later}`;
    if (
      await confirm({
        title: `Close ${year}?`,
        text,
        confirm: 'Close the season',
        destructive: true,
      })
    ) {
      // Saved first: the CSV can always be exported again.
      await dispatch(writeRecords(closing(year, snapshot, moving, new Date().toISOString())));
      await exportCsv(year, staying);
    }
  };

  return (
    <Screen title="Seasons">
      <Section title={`${year}, active`}>
        <Totals snapshot={snapshot} />
        {moving.length > 0 && (
          <Text tone="muted">{`${plural(moving.length, 'more log is', 'more logs are')} dated after ${year}, and will move to the next season.`}</Text>
        )}
        {!hasBegun(year, today) && (
          <Text tone="muted">A year can be closed once it has begun.</Text>
        )}
        <Button
          kind="main"
          label={`Close ${year} and export`}
          disabled={!canClose}
          onPress={() => attempt(close)}
        />
      </Section>
      {closed.map(season => {
        const frozen = snapshotSchema.safeParse(season.snapshotJson).data;
        return (
          <Section key={season.id} title={`${season.year}, closed`}>
            {frozen && <Totals snapshot={frozen} />}
            <Columns>
              <Button
                label="View logs"
                accessibilityLabel={`View logs of ${season.year}`}
                onPress={() =>
                  navigation.navigate(
                    'Tabs',
                    { screen: 'Log', params: { season: season.id } },
                    { pop: true },
                  )
                }
              />
              <Button
                label="Export CSV"
                accessibilityLabel={`Export CSV of ${season.year}`}
                onPress={() =>
                  attempt(() =>
                    exportCsv(
                      season.year,
                      logs.filter(log => log.seasonId === season.id),
                    ),
                  )
                }
              />
            </Columns>
          </Section>
        );
      })}
    </Screen>
  );
}
