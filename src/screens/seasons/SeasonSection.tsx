import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { deliveredLine } from '../../components/log/logWords';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Confirm';
import { Columns, Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useAttempt } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import type { Application } from '../../types/records/application';
import type { Day } from '../../types/records/fields';
import { plural } from '../../utils/base/text';
import { shareTextFile } from '../../utils/device/shareFile';
import { hasBegun } from '../../utils/lawn/log/closeSeason';
import { namesIn } from '../../utils/lawn/log/seasonNames';
import { seasonTotals, type SeasonTotals } from '../../utils/lawn/log/seasonTotals';
import type { SeasonLogs } from '../../utils/lawn/seasons';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { closeSeason } from '../../utils/store/log/closeSeason';
import { selectCurrentNames } from '../../utils/store/log/seasons';
import { useFormat } from '../../utils/store/records/profile';
import { seasonCsv } from './seasonCsv';

function Totals({ totals, year }: { totals: SeasonTotals; year: number }): ReactElement {
  const format = useFormat();
  const { logs, products, carriedOver, zones } = totals;
  return (
    <>
      <Text>
        {logs === 0 ? 'No logs.' : `${plural(logs, 'log')} of ${plural(products, 'product')}.`}
      </Text>
      {carriedOver > 0 && (
        <Text tone="muted">{`That includes ${plural(carriedOver, 'log')} dated before ${year}.`}</Text>
      )}
      {zones.map(({ id, name, lbPer1k, unknown }) => (
        <View key={id}>
          <Text variant="strong">{name}</Text>
          <Text>
            {deliveredLine(lbPer1k, format) ||
              (unknown > 0 ? 'No known nutrients' : 'No nutrients')}
          </Text>
          {unknown > 0 && (
            <Text
              variant="small"
              tone="muted"
            >{`Not counted: ${plural(unknown, 'log')} with unknown nutrients.`}</Text>
          )}
        </View>
      ))}
    </>
  );
}

export function SeasonSection({ season, today }: { season: SeasonLogs; today: Day }): ReactElement {
  const navigation = useNavigate();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { system } = useFormat();
  const canWrite = useProAccess() === 'full';
  const names = namesIn(season, useAppSelector(selectCurrentNames));
  const { id, year, logs, closed } = season;

  const exportCsv = (own: readonly Application[]): Promise<unknown> =>
    shareTextFile(`lawn-season-${year}.csv`, 'text/csv', seasonCsv(own, names, system));
  const close = async (): Promise<void> => {
    const question = {
      title: `Close ${year}?`,
      text: `Its ${plural(logs.length, 'log')} can’t be changed afterward. You get a CSV of them, and your zones and products carry over.`,
      confirm: 'Close the season',
      destructive: true,
    };
    if (await confirm(question)) {
      // Saved first: the CSV can always be exported again.
      await exportCsv(await dispatch(closeSeason(year)));
    }
  };

  return (
    <Section title={`${year}, ${closed ? 'closed' : 'active'}`}>
      <Totals totals={seasonTotals(season, names)} year={year} />
      {logs.length > 0 && (
        <Columns>
          <Button
            label="View logs"
            accessibilityLabel={`View logs of ${year}`}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Log', params: { season: id } }, { pop: true })
            }
          />
          <Button
            label="Export CSV"
            accessibilityLabel={`Export CSV of ${year}`}
            onPress={() => attempt(() => exportCsv(logs))}
          />
        </Columns>
      )}
      {!hasBegun(year, today) && <Text tone="muted">A year can be closed once it has begun.</Text>}
      {!closed && (
        <Button
          icon="lock"
          label={`Close ${year} and export`}
          disabled={!canWrite || !hasBegun(year, today)}
          onPress={() => attempt(close)}
        />
      )}
    </Section>
  );
}
