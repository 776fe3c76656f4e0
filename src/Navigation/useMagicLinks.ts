import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useConfirm } from '../components/ui/Confirm';
import { useAttempt } from '../components/ui/Toast';
import { linkTokenIn, redeemLink, revoke } from '../utils/api/auth';
import { forgetLink, onLink, openedLink } from '../utils/device/links';
import { useAppDispatch } from '../utils/store/hooks';
import { enter, start } from '../utils/store/session/account';
import { selectAccountId } from '../utils/store/session/selectors';
import type { AppState } from '../utils/store/store';

/** Starts the app, and signs in from magic links. True while one is being checked at the start. */
export function useStartAndMagicLinks(): boolean {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [checking, setChecking] = useState(true);

  useEffect(() => {
    const follow = async (url: string | null | undefined): Promise<void> => {
      const token = url && linkTokenIn(url);
      if (!token) {
        return;
      }
      forgetLink();
      await attempt(async () => {
        const account = await redeemLink(token);
        const current = selectAccountId(store.getState());
        // Or a stranger's link could quietly send this user's records to the stranger's account.
        const question = {
          title: 'Switch accounts?',
          text: `This link signs in as ${account.email}.`,
          confirm: 'Switch',
        };
        if (current === null || (current !== account.userId && (await confirm(question)))) {
          await dispatch(enter(account));
        } else {
          revoke(account.token);
        }
      });
    };
    void dispatch(start())
      .then(openedLink)
      .then(follow)
      .finally(() => setChecking(false));
    return onLink(follow);
  }, [attempt, confirm, dispatch, store]);

  return checking;
}
