import { fireEvent, screen } from '@testing-library/react-native';
import { PROFILE } from '../../test/account';
import { renderApp } from '../../test/renderApp';

/** Opens a link for that account on a phone signed in as owner@example.com. */
async function openLinkFor({ email, userId, needsPassword }) {
  const spent = [];
  const { store } = await renderApp({
    path: '/sign-in#token=abc',
    replies: {
      '/auth/magic-link/check': () => ({ email, needsPassword }),
      '/auth/magic-link/verify': ({ data }) => {
        spent.push(JSON.parse(data));
        return { token: 'new', userId, email, profile: { ...PROFILE, id: userId } };
      },
    },
  });
  return { spent, session: () => store.getState().session.now };
}

test('the phone that signed up confirms its address with no question', async () => {
  const { spent } = await openLinkFor({
    email: 'owner@example.com',
    userId: PROFILE.id,
    needsPassword: false,
  });
  await screen.findByText('Your address is confirmed.');
  expect(spent).toEqual([{ token: 'abc' }]);
});

test('another account’s link is not spent until the user agrees, and takes the password', async () => {
  const { spent, session } = await openLinkFor({
    email: 'other@example.com',
    userId: 'user-2',
    needsPassword: true,
  });
  await screen.findByText('Switch accounts?');
  expect([spent, screen.queryByText('Open in the app')]).toEqual([[], null]);

  fireEvent.changeText(screen.getByLabelText('The password you signed up with'), 'my password');
  fireEvent.press(screen.getByText('Switch'));
  await screen.findByText('Your address is confirmed.');
  expect(spent).toEqual([{ token: 'abc', password: 'my password' }]);
  expect(session().userId).toBe('user-2');
});
