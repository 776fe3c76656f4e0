import React, { type ReactElement } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { useAttempt } from '../../components/ui/Toast';
import { openSystemSettings } from '../../utils/device/notifications';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { askToBeNotified, persistedPermission } from '../../utils/store/notifications/permission';

export function NotificationsRow(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const turnOn = async (): Promise<unknown> =>
    (await dispatch(askToBeNotified())) || openSystemSettings();
  return useAppSelector(persistedPermission.select).allowed ? (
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
