import React, { useEffect, type ReactNode } from 'react';
import { Button } from '../components/ui/Button';
import { useConfirm } from '../components/ui/Confirm';
import { Section } from '../components/ui/Layout';
import { ListRow } from '../components/ui/ListRow';
import { useAttempt } from '../components/ui/Toast';
import { useNow } from '../utils/device/useNow';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import {
  findStoredAccounts,
  removeFromDevice,
  revokeSignedOut,
} from '../utils/store/session/signedOut';

/** The signed-out accounts whose records are still on this device. */
export function SignInStoredAccounts(): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const accounts = useAppSelector(state => state.session.storedAccounts);
  useEffect(() => void dispatch(findStoredAccounts()), [dispatch]);

  // The server may come back, or an account be deleted, while this screen waits.
  const now = useNow();
  useEffect(() => void dispatch(revokeSignedOut()), [dispatch, now]);

  const askToRemove = async (userId: string): Promise<void> => {
    const sure = await confirm({
      title: 'Remove from this device?',
      text: 'Its photos, and any changes that haven’t reached the server, will be lost. The rest comes back when you sign in.',
      confirm: 'Remove',
      destructive: true,
    });
    if (sure && (await attempt(() => dispatch(removeFromDevice(userId)).unwrap()))) {
      // With the records gone, this forgets the token and the address too.
      await dispatch(revokeSignedOut());
    }
  };

  return (
    accounts.length > 0 && (
      <Section title="Records on this device">
        {accounts.map(({ userId, email }) => (
          <ListRow key={userId} icon="account" title={email ?? 'An earlier account'}>
            <Button
              kind="plain"
              label="Remove from this device"
              accessibilityLabel={email && `Remove from this device: ${email}`}
              onPress={() => askToRemove(userId)}
            />
          </ListRow>
        ))}
      </Section>
    )
  );
}
