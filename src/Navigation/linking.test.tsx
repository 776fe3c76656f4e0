import { act, screen } from '@testing-library/react-native';
import { PROFILE, signedInStore } from '../../test/account';
import { launchApp, openLink, renderApp } from '../../test/renderApp';
import { signOut } from '../utils/store/session/account';

// 1 lb of nitrogen per 1,000 sq ft, from a product that is 25% nitrogen.
const calculation = area => `/calculator?area=${area}&n=25&p=0&k=0&by=n&value=1`;
const MAGIC_LINK = '/sign-in#token=abc-123';

const seeHome = () => screen.findByRole(/tab|button/, { name: /^Home/, selected: true });

/** Returns the tokens that the app goes on to redeem. */
function acceptMagicLinks(backend) {
  const redeemed = [];
  const email = 'owner@example.com';
  backend.replies['/auth/magic-link/check'] = () => ({ email, needsPassword: false });
  backend.replies['/auth/magic-link/verify'] = ({ data }) => {
    redeemed.push(JSON.parse(data).token);
    return { token: 'new', userId: PROFILE.id, email, profile: PROFILE };
  };
  return redeemed;
}

test('a link opens on a cold start, and another while the app is running', async () => {
  await renderApp({ path: calculation(5000) });
  await screen.findByText('Spread 20 lb');
  openLink(calculation(3000));
  expect(await screen.findByText('Spread 12 lb')).toBeOnTheScreen();
});

// Android keeps JavaScript running, and so the store, when it destroys an Activity.
test('a new Activity opens its own link, and never the last one’s', async () => {
  const { store } = await renderApp({ path: calculation(5000) });
  await screen.findByText('Spread 20 lb');

  screen.unmount();
  await launchApp(store, calculation(3000));
  await screen.findByText('Spread 12 lb');

  screen.unmount();
  await launchApp(store);
  expect(await seeHome()).toBeOnTheScreen();
});

test('a magic link signs in on a cold start, and is spent once', async () => {
  const { store, backend } = await signedInStore();
  await store.dispatch(signOut());
  const redeemed = acceptMagicLinks(backend);
  await launchApp(store, MAGIC_LINK);
  await seeHome();
  expect(redeemed).toEqual(['abc-123']);
});

test('a magic link signs in while the app is running, and replays no earlier link', async () => {
  const { store, backend } = await renderApp({ path: calculation(5000) });
  await screen.findByText('Spread 20 lb');
  openLink(calculation(3000));
  await screen.findByText('Spread 12 lb');
  await act(() => store.dispatch(signOut()));

  const redeemed = acceptMagicLinks(backend);
  openLink(MAGIC_LINK);
  await seeHome();
  expect(redeemed).toEqual(['abc-123']);
});
