import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Confirm';
import { useAttempt } from '../../components/ui/Toast';
import { plural } from '../../utils/base/text';
import { forgetLink } from '../../utils/device/links';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectUnsentCount } from '../../utils/store/records/sync';
import { deleteAccount, signOut } from '../../utils/store/session/account';

/** The three ways to leave an account, from the mildest to the last. */
export function LeaveButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const unsent = useAppSelector(selectUnsentCount);
  const notSent = `${plural(unsent, 'change has', 'changes have')} not reached the server`;

  // The next person to sign in starts at Home, not here.
  const leave = (leaving: { unwrap(): Promise<unknown> }): Promise<boolean> =>
    attempt(() => leaving.unwrap().then(forgetLink));

  const askToSignOut = async (): Promise<void> => {
    const sure =
      unsent === 0 ||
      (await confirm({
        title: 'Sign out with unsent changes?',
        text: `${notSent}. ${unsent === 1 ? 'It stays' : 'They stay'} on this device alone until you sign in here again.`,
        confirm: 'Sign out',
        destructive: true,
      }));
    if (sure) {
      await leave(dispatch(signOut()));
    }
  };
  const askToRemove = async (): Promise<void> => {
    const alsoLost = unsent > 0 ? ` ${notSent}, and will be lost too.` : '';
    const sure = await confirm({
      title: 'Remove from this device?',
      text: `Photos are kept only here, so any that aren’t in a backup will be lost.${alsoLost} The rest comes back when you sign in.`,
      confirm: 'Remove',
      destructive: true,
    });
    if (sure) {
      await leave(dispatch(signOut({ removeRecords: true })));
    }
  };
  const askToDelete = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Delete your account?',
      text: 'Every record is removed from the server, and from this device with its photos. Another device removes its copy when the app next reaches the server there. This can’t be undone.',
      confirm: 'Delete everything',
      destructive: true,
    });
    if (sure) {
      await leave(dispatch(deleteAccount()));
    }
  };

  return (
    <>
      <Button label="Sign out" onPress={askToSignOut} />
      <Button label="Sign out and remove from this device" onPress={askToRemove} />
      <Button kind="danger" label="Delete account" onPress={askToDelete} />
    </>
  );
}
