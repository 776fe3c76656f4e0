import React, { type ReactNode } from 'react';
import { useAppSelector } from '../../utils/store/hooks';
import { persistedPermission } from '../../utils/store/notifications/permission';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useNavigate } from '../useNavigate';

export function NotificationsOff(): ReactNode {
  const navigation = useNavigate();
  const { asked, allowed } = useAppSelector(persistedPermission.select);
  return (
    asked &&
    !allowed && (
      <Notice tone="water" text="Notifications are off, so reminders show only in the app.">
        <Button
          kind="plain"
          label="Open Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Notice>
    )
  );
}
