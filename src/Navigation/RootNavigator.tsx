import React, { type ReactElement, type ReactNode } from 'react';
import { Notifier } from '../components/reminders/Notifier';
import { Button } from '../components/ui/Button';
import { ErrorScreen } from '../components/ui/ErrorBoundary';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { selectProfile } from '../utils/store/records/profile';
import { signOut, start } from '../utils/store/session/account';
import { useSession } from '../utils/store/session/selectors';
import { GuestTabs } from './GuestTabs';
import { GUEST_LINKING, LINKING } from './linking';
import { MagicLinks } from './MagicLinks';
import { Navigator } from './Navigator';
import { onDemand } from './onDemand';
import { GUEST_ROUTES, STACKED_ROUTES } from './routes';
import { Tabs } from './Tabs';

const SignIn = onDemand(
  'Lawn Calculator',
  async () => (await import('../Screens/SignInScreen')).SignInScreen,
);
const Onboarding = onDemand(
  'Set up your lawn',
  async () => (await import('../Screens/OnboardingScreen')).OnboardingScreen,
);

const SIGN_IN = [{ name: 'SignIn', title: 'Sign in', component: SignIn }];
const ONBOARDING = [{ name: 'Onboarding', title: 'Set up your lawn', component: Onboarding }];
const APP = [{ name: 'Tabs', title: 'Lawn Calculator', component: Tabs }, ...STACKED_ROUTES];
const GUEST = [{ name: 'Tabs', title: 'Calculator', component: GuestTabs }, ...GUEST_ROUTES];

function SignedIn(): ReactElement {
  // Only the server's word makes an account new, or a second device could overwrite the real profile.
  const needsOnboarding = useAppSelector(state => state.records.isNew && !selectProfile(state));
  return needsOnboarding ? (
    <Navigator key="onboarding" screens={ONBOARDING} />
  ) : (
    <>
      <Navigator screens={APP} linking={LINKING} />
      <Notifier />
    </>
  );
}

/** Sign in, Onboarding on the first run, and then Home or the link that was opened. */
function Gate(): ReactNode {
  const dispatch = useAppDispatch();
  const session = useSession();

  const restart = (): void => void dispatch(start());
  switch (session.status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <Navigator key="signIn" screens={SIGN_IN} />;
    case 'guest':
      return <Navigator key="guest" screens={GUEST} linking={GUEST_LINKING} />;
    case 'signedIn':
      return <SignedIn />;
    case 'elsewhere':
      return (
        <ErrorScreen
          title="Open in another tab"
          text="The app runs in one tab at a time, so that nothing is overwritten."
          action="Use it here"
          onPress={restart}
        />
      );
    case 'unreadable':
      return (
        <ErrorScreen
          title="Your records can’t be read"
          text={`Nothing has been changed. ${session.reason}`}
          action="Try again"
          onPress={restart}
        >
          <Button label="Sign out" onPress={() => dispatch(signOut())} />
        </ErrorScreen>
      );
  }
}

export function RootNavigator(): ReactElement {
  return (
    <MagicLinks>
      <Gate />
    </MagicLinks>
  );
}
