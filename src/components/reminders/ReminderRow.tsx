import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Day } from '../../types/records/fields';
import { jobOf } from '../../utils/lawn/jobs';
import { dismissalsOf, productsDue, stateOf, type Due } from '../../utils/lawn/log/reminders';
import { useWrite } from '../../utils/store/records/write';
import { useReopen } from '../calculator/useReopen';
import { IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAttempt, useToast } from '../ui/Toast';
import { useNavigate } from '../useNavigate';
import { SprayWindowLine } from '../weather/SprayWindowLine';
import { dueTitleOn, dueWhen, waitingLines } from './reminderWords';

const LOOKS = {
  scheduled: { icon: 'calendar-clock', tone: 'muted' },
  due: { icon: 'bell-ring', tone: 'caution' },
  overdue: { icon: 'bell-alert', tone: 'danger' },
} as const;

/** A tap logs the job, or opens a mix to be made again. */
export function ReminderRow({ due, today }: { due: Due; today: Day }): ReactElement {
  const navigation = useNavigate();
  const reopen = useReopen();
  const write = useWrite();
  const attempt = useAttempt();
  const toast = useToast();
  const state = stateOf(due, today);
  const title = dueTitleOn(due, today);

  const saveDismissals = (deleted: boolean): Promise<boolean> =>
    attempt(() =>
      write(
        ...dismissalsOf(due, today).map(data => ({ type: 'reminder' as const, data, deleted })),
      ),
    );
  const dismiss = async (): Promise<void> => {
    if (await saveDismissals(false)) {
      toast('Dismissed.', { label: 'Undo', onPress: () => saveDismissals(true) });
    }
  };
  const open = (): void => {
    if (due.targetType === 'tree') {
      navigation.navigate('CareEdit', { treeId: due.tree.id, type: due.care });
    } else if (due.logs.length > 1) {
      reopen(due.logs);
    } else {
      const { productId, zoneId } = due.logs[0]!;
      navigation.navigate('LogApplication', { productId, zoneId });
    }
  };

  return (
    <View>
      <ListRow
        title={title}
        icon={LOOKS[state].icon}
        onPress={open}
        trailing={<IconButton icon="close" label={`Dismiss ${title}`} onPress={dismiss} />}
      >
        <Text variant="small" tone={LOOKS[state].tone}>
          {dueWhen(due, today)}
        </Text>
        {waitingLines(due, today).map(line => (
          <Text key={line} variant="small" tone="muted">
            {line}
          </Text>
        ))}
      </ListRow>
      {state !== 'scheduled' && due.targetType === 'application' && (
        <SprayWindowLine jobs={productsDue(due, today).map(jobOf)} />
      )}
    </View>
  );
}
