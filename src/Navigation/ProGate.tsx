import React, { type ReactElement, type ReactNode } from 'react';
import { LapsedContext } from '../components/ReadOnly';
import { useProAccess } from '../utils/store/billing/proAccess';
import { onDemand } from './onDemand';

const Paywall = onDemand(
  'Pro',
  async () => (await import('../Screens/PaywallScreen')).PaywallScreen,
);

/** The Paywall stands in the locked screen's place, so a purchase leads straight on to it. */
export function ProGate({ children }: { children: ReactNode }): ReactElement {
  const access = useProAccess();
  return access === 'locked' ? (
    <Paywall />
  ) : (
    <LapsedContext value={access === 'readOnly'}>{children}</LapsedContext>
  );
}
