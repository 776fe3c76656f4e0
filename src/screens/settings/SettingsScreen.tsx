import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { OneOf } from '../../components/fields/Choices';
import { UNIT_OPTIONS } from '../../components/form/PlaceFields';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useAttempt } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import { useProfile } from '../../utils/store/records/profile';
import { useWrite } from '../../utils/store/records/write';
import { useSession } from '../../utils/store/session/selectors';
import { LeaveButtons } from './LeaveButtons';
import { NotificationsRow } from './NotificationsRow';
import { SyncRow } from './SyncRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigate();
  const attempt = useAttempt();
  const write = useWrite();
  const profile = useProfile();
  const session = useSession();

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
              attempt(() => write({ type: 'profile', data: { ...profile, units }, from: profile }))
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
        <LeaveButtons />
      </Section>
    </Screen>
  );
}
