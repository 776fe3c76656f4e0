import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { OneOf } from '../../components/fields/Choices';
import { UNIT_OPTIONS } from '../../components/form/PlaceFields';
import { Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAttempt } from '../../components/Toast';
import { useGo } from '../../components/useGo';
import { forgetLink } from '../../utils/device/links';
import { deleteAccount, signOut } from '../../utils/store/account';
import { useProfile } from '../../utils/store/profile';
import { selectUnsentCount, useSession } from '../../utils/store/session';
import { useAppDispatch, useAppSelector, type AppThunk } from '../../utils/store/store';
import { useWrite } from '../../utils/store/write';
import { plural } from '../../utils/units/words';
import { NotificationsRow } from './NotificationsRow';
import { SyncRow } from './SyncRow';

export function SettingsScreen(): ReactElement {
  const go = useGo();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const write = useWrite();
  const profile = useProfile();
  const session = useSession();
  const unsent = useAppSelector(selectUnsentCount);

  // The next person to sign in starts at Home, not here.
  const leaveBy = (job: AppThunk<Promise<void>>): Promise<boolean> =>
    attempt(() => dispatch(job).then(forgetLink));
  const askToSignOut = async (): Promise<void> => {
    const text = `${plural(unsent, 'change has', 'changes have')} not reached the server. ${unsent === 1 ? 'It stays' : 'They stay'} on this device alone until you sign in here again.`;
    if (
      unsent === 0 ||
      (await confirm({
        title: 'Sign out with unsent changes?',
        text,
        confirm: 'Sign out',
        destructive: true,
      }))
    ) {
      await leaveBy(signOut());
    }
  };
  const askToDelete = async (): Promise<void> => {
    const text =
      'Every record is removed from the server and from your devices, with your photos. This can’t be undone.';
    if (
      await confirm({
        title: 'Delete your account?',
        text,
        confirm: 'Delete everything',
        destructive: true,
      })
    ) {
      await leaveBy(deleteAccount());
    }
  };

  return (
    <Screen title="Settings">
      {profile && (
        <Section title="Your lawn">
          <ListRow
            title="ZIP code"
            detail={profile.zip}
            icon="map-marker"
            onPress={() => go.navigate('ZipEdit')}
          />
          <OneOf
            label="Units"
            options={UNIT_OPTIONS}
            value={profile.units}
            onChange={units =>
              attempt(() => write({ type: 'profile', data: { ...profile, units } }))
            }
          />
        </Section>
      )}
      <Section title="Account">
        <View>
          {session.status === 'signedIn' && (
            <ListRow title="Signed in as" detail={session.email} icon="account" />
          )}
          <SyncRow />
          <NotificationsRow />
          <ListRow
            title="Pro"
            detail="Plans, trial and restore"
            icon="star"
            onPress={() => go.navigate('Paywall')}
          />
          <ListRow
            title="Set a password"
            detail="Add one, or replace the one you have"
            icon="key"
            onPress={() => go.navigate('PasswordEdit')}
          />
        </View>
        <Button label="Sign out" onPress={askToSignOut} />
        <Button kind="danger" label="Delete account" onPress={askToDelete} />
      </Section>
    </Screen>
  );
}
