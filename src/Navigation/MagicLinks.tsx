import React, {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'react-redux';
import { useAttempt, useToast } from '../components/ui/Toast';
import { SignInLinkDialog, type UnspentLink } from '../Screens/SignInLinkDialog';
import { checkLink, linkTokenIn, redeemLink, revoke } from '../utils/api/auth';
import { openInApp } from '../utils/device/appLink';
import { forgetLink, onLink, openedLink } from '../utils/device/links';
import { useAppDispatch } from '../utils/store/hooks';
import { enter, start } from '../utils/store/session/account';
import { selectAccountId } from '../utils/store/session/selectors';
import type { AppState } from '../utils/store/store';

/** Starts the session and signs in from magic links. Its children wait for the opening link. */
export function MagicLinks({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const toast = useToast();
  const attempt = useAttempt();
  const [started, setStarted] = useState(false);
  const [asking, setAsking] = useState<UnspentLink>();

  const spend = async (link: UnspentLink, password?: string): Promise<void> => {
    const account = await redeemLink(link.token, password);
    const alreadyIn = selectAccountId(store.getState()) === account.userId;
    if (alreadyIn) {
      // Nobody holds this spare token, so it does no harm if it outlives a failed call.
      revoke(account.token).catch(() => {});
    } else {
      await dispatch(enter(account)).unwrap();
    }
    setAsking(undefined);
    if (link.needsPassword && password === undefined) {
      toast('Your address is confirmed. You can set a password in Settings.');
    } else if (link.needsPassword || alreadyIn) {
      toast('Your address is confirmed.');
    }
  };

  const check = async (token: string): Promise<void> => {
    const details = await checkLink(token);
    const session = store.getState().session.now;
    // Unasked, a stranger's link could send this user's next records to the stranger's account.
    const switchesAccount = session.status === 'signedIn' && session.email !== details.email;
    const link = { ...details, token, switchesAccount };
    if (openInApp || switchesAccount || link.needsPassword) {
      setAsking(link);
    } else {
      await spend(link);
    }
  };

  const follow = useEffectEvent(async (url?: string | null): Promise<void> => {
    const token = url && linkTokenIn(url);
    if (token) {
      forgetLink();
      await attempt(() => check(token));
    }
  });

  useEffect(() => {
    void dispatch(start())
      .then(async () => follow(await openedLink()))
      .finally(() => setStarted(true));
    return onLink(url => follow(url));
  }, [dispatch]);

  return (
    <>
      {started && children}
      {asking && (
        <SignInLinkDialog
          key={asking.token}
          link={asking}
          onAccept={password => spend(asking, password)}
          onDismiss={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
