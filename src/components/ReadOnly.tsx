import React, { createContext, useContext, type ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { useGo } from './useGo';

/** True inside a Pro screen after a lapse. */
export const LapsedContext = createContext(false);

export function LapsedNotice(): ReactNode {
  const go = useGo();
  return (
    useContext(LapsedContext) && (
      <Notice
        tone="caution"
        text="Pro has ended. Your records are safe and read-only, and you can still export a backup."
      >
        <Button kind="plain" label="Renew Pro" onPress={() => go.navigate('Paywall')} />
      </Notice>
    )
  );
}
