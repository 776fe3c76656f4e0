import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { OneOf } from '../../components/fields/Choices';
import { UNIT_OPTIONS } from '../../components/form/PlaceFields';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Confirm';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useAttempt } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import { plural } from '../../utils/base/text';
import { forgetLink } from '../../utils/device/links';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useProfile } from '../../utils/store/records/profile';
import { selectUnsentCount } from '../../utils/store/records/sync';
import { useWrite } from '../../utils/store/records/write';
import { deleteAccount, signOut } from '../../utils/store/session/account';
import { useSession } from '../../utils/store/session/selectors';
import type { AppThunk } from '../../utils/store/store';
import { NotificationsRow } from './NotificationsRow';
import { SyncRow } from './SyncRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigate();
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
            onPress={() => navigation.navigate('ZipEdit')}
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
            onPress={() => navigation.navigate('Paywall')}
          />
          <ListRow
            title="Set a password"
            detail="Add one, or replace the one you have"
            icon="key"
            onPress={() => navigation.navigate('PasswordEdit')}
          />
        </View>
        <Button label="Sign out" onPress={askToSignOut} />
        <Button kind="danger" label="Delete account" onPress={askToDelete} />
      </Section>
    </Screen>
  );
}
