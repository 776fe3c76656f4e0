import React, { type ReactNode } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useGo } from '../useGo';
import { useNotifying } from './useNotifying';

export function NotificationsOff(): ReactNode {
  const go = useGo();
  const { asked, allowed } = useNotifying();
  return (
    asked &&
    !allowed && (
      <Notice tone="water" text="Notifications are off, so reminders show only in the app.">
        <Button kind="plain" label="Open Settings" onPress={() => go.navigate('Settings')} />
      </Notice>
    )
  );
}
