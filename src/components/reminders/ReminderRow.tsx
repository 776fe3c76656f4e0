import React, { memo } from 'react';
import { View } from 'react-native';
import type { Day } from '../../types/records/fields';
import { jobOf } from '../../utils/lawn/jobs';
import { dismissalOf, stateOf, type Due } from '../../utils/lawn/log/reminders';
import { useWrite } from '../../utils/store/records/write';
import { IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAttempt, useToast } from '../ui/Toast';
import { useNavigate } from '../useNavigate';
import { SprayWindowLine } from '../weather/SprayWindowLine';
import { dueTitle, dueWhen } from './reminderWords';

const LOOKS = {
  scheduled: { icon: 'calendar-clock', tone: 'muted' },
  due: { icon: 'bell-ring', tone: 'caution' },
  overdue: { icon: 'bell-alert', tone: 'danger' },
} as const;

/** A tap logs the job. */
export const ReminderRow = memo(({ due, today }: { due: Due; today: Day }) => {
  const navigation = useNavigate();
  const write = useWrite();
  const attempt = useAttempt();
  const toast = useToast();
  const state = stateOf(due, today);
  const title = dueTitle(due);
  const save = (deleted: boolean): Promise<boolean> =>
    attempt(() => write({ type: 'reminder', data: dismissalOf(due), deleted }));
  const dismiss = async (): Promise<void> => {
    if (await save(false)) {
      toast('Dismissed.', { label: 'Undo', onPress: () => save(true) });
    }
  };
  const log = (): void =>
    due.targetType === 'tree'
      ? navigation.navigate('CareEdit', { treeId: due.tree.id, type: due.care })
      : navigation.navigate('LogApplication', { productId: due.product.id, zoneId: due.zone.id });
  return (
    <View>
      <ListRow
        title={title}
        icon={LOOKS[state].icon}
        onPress={log}
        trailing={<IconButton icon="close" label={`Dismiss ${title}`} onPress={dismiss} />}
      >
        <Text variant="small" tone={LOOKS[state].tone}>
          {dueWhen(due, today)}
        </Text>
      </ListRow>
      {state !== 'scheduled' && due.targetType === 'application' && (
        <SprayWindowLine jobs={[jobOf(due.product)]} />
      )}
    </View>
  );
});
