import React, { type ReactNode } from 'react';
import { keptPermission } from '../../utils/store/notifying';
import { useAppSelector } from '../../utils/store/store';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useGo } from '../useGo';

export function NotificationsOff(): ReactNode {
  const go = useGo();
  const { asked, allowed } = useAppSelector(keptPermission.select);
  return (
    asked &&
    !allowed && (
      <Notice tone="water" text="Notifications are off, so reminders show only in the app.">
        <Button kind="plain" label="Open Settings" onPress={() => go.navigate('Settings')} />
      </Notice>
    )
  );
}
