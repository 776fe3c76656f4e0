import React, { type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useOpened } from '../../components/form/useOpened';
import { useRemove } from '../../components/form/useRemove';
import { NotFound } from '../../components/NotFound';
import { useReopen } from '../../components/useReopen';
import type { ScreenProps } from '../../types/routes';
import { selectZonesById } from '../../utils/store/named';
import { useRecord, useRecords } from '../../utils/store/records';
import { useAppSelector } from '../../utils/store/store';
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
