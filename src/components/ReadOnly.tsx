import React, { createContext, useContext, type ReactNode } from 'react';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';
import { useNavigate } from './useNavigate';

/** True inside a Pro screen after a lapse. */
export const LapsedContext = createContext(false);

export function LapsedNotice(): ReactNode {
  const navigation = useNavigate();
  return (
    useContext(LapsedContext) && (
      <Notice
        tone="caution"
        text="Pro has ended. Your records are safe and read-only, and you can still export a backup."
      >
        <Button kind="plain" label="Renew Pro" onPress={() => navigation.navigate('Paywall')} />
      </Notice>
    )
  );
}
