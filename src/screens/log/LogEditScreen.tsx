import React, { type ReactElement } from 'react';
import { useReopen } from '../../components/calculator/useReopen';
import { useOpened } from '../../components/form/useOpened';
import { useRemove } from '../../components/form/useRemove';
import { Button } from '../../components/ui/Button';
import { NotFound } from '../../components/ui/NotFound';
import type { ScreenProps } from '../../types/routes';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZonesById } from '../../utils/store/records/productsAndZones';
import { useRecord, useRecords } from '../../utils/store/records/selectors';
import { valuesOfLog } from './logForm';
import { LogFormScreen } from './LogFormScreen';

export function LogEditScreen({ route }: ScreenProps<'LogEdit'>): ReactElement {
  const remove = useRemove();
  const reopen = useReopen();
  const logs = useRecords('application');
  const zones = useAppSelector(selectZonesById);
  const log = useOpened(useRecord('application', route.params.id));
  if (!log) {
    return <NotFound title="Edit entry" />;
  }
  return (
    <LogFormScreen
      title="Edit entry"
      start={valuesOfLog(log, zones.get(log.zoneId))}
      editing={log}
      onDelete={() =>
        remove('this entry', 'Its reminder is worked out again from the entry before it.', {
          type: 'application',
          data: log,
        })
      }
    >
      <Button
        kind="plain"
        icon="calculator-variant-outline"
        label={log.mixId ? 'Open this mix in the calculator' : 'Open in the calculator'}
        onPress={() => reopen(log.mixId ? logs.filter(other => other.mixId === log.mixId) : [log])}
      />
    </LogFormScreen>
  );
}
