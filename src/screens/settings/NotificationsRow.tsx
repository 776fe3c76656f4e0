import React, { type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNotifying } from '../../components/reminders/useNotifying';
import { useAttempt } from '../../components/Toast';

export function NotificationsRow(): ReactElement {
  const attempt = useAttempt();
  const { allowed, turnOn } = useNotifying();
  return allowed ? (
    <ListRow title="Notifications" icon="bell" detail="On, at 8 in the morning of the due day" />
  ) : (
    <ListRow
      title="Notifications"
      icon="bell-off"
      detail="Off. Tap to allow them."
      onPress={() => attempt(turnOn)}
    />
  );
}
