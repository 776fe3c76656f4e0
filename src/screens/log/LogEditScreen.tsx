import React, { type ReactElement } from 'react';
import { useReopen } from '../../components/calculator/useReopen';
import { useOpened } from '../../components/form/useOpened';
import { useRemove } from '../../components/form/useRemove';
import { Button } from '../../components/ui/Button';
import { NotFound } from '../../components/ui/NotFound';
import type { ScreenProps } from '../../types/routes';
import { valuesOfLog } from '../../utils/drafts/log/logValues';
import { mixOf } from '../../utils/lawn/log/history';
import { useRecord } from '../../utils/store/records/selectors';
import { LogFormScreen } from './LogFormScreen';
import { useLogContext } from './useLogContext';

const TITLE = 'Edit entry';

export function LogEditScreen({ route }: ScreenProps<'LogEdit'>): ReactElement {
  const remove = useRemove();
  const reopen = useReopen();
  const context = useLogContext();
  const log = useOpened(useRecord('application', route.params.id));
  if (!log) {
    return <NotFound title={TITLE} />;
  }
  const start = valuesOfLog(log, context);
  const shown = start.rows.map(({ saved }) => ({ type: 'application' as const, data: saved! }));
  const askToDelete = (): Promise<boolean> =>
    shown.length > 1
      ? remove(
          'this mix',
          `All ${shown.length} of its products are deleted from this zone’s log. To delete only one, leave it out and save.`,
          ...shown,
        )
      : remove(
          'this entry',
          'Its reminder is worked out again from the entry before it.',
          ...shown,
        );
  return (
    <LogFormScreen title={TITLE} start={start} onDelete={askToDelete}>
      <Button
        kind="plain"
        icon="calculator-variant-outline"
        label={log.mixId ? 'Open this mix in the calculator' : 'Open in the calculator'}
        onPress={() => reopen(mixOf(log, context.logs))}
      />
    </LogFormScreen>
  );
}
