import { fireEvent, screen } from '@testing-library/react-native';
import { PROFILE, signedInStore } from '../../../test/account';
import { keychain } from '../../../test/mocks/keychain';
import { zone } from '../../../test/records';
import { launchApp } from '../../../test/renderApp';
import { signOut } from '../store/session/account';
import { readSecret, writeSecret } from './keychain';

test('each secret has an entry of its own, and the sign-in keeps the name it was released with', async () => {
  await writeSecret('one');
  await writeSecret('two', 'signedOut');
  await writeSecret(null, 'signedOut');
  expect([await readSecret(), await readSecret('signedOut')]).toEqual(['one', null]);
  expect([...keychain.entries.keys()]).toEqual(['com.lawncalculator.session']);
});

describe('when the keychain fails', () => {
  afterEach(() => {
    keychain.failing = false;
  });

  test('at the start, nobody is signed out, and trying again opens the records', async () => {
    const { store } = await signedInStore({ records: [zone('front')] });
    keychain.failing = true;
    await launchApp(store, '/zones');
    await screen.findByText(/secure storage couldn’t open your sign-in/);
    keychain.failing = false;
    fireEvent.press(screen.getByText('Try again'));
    expect(await screen.findByText('Front')).toBeOnTheScreen();
  });

  test('during a sign-in, the form says so', async () => {
    const { store, backend } = await signedInStore();
    await store.dispatch(signOut());
    const email = 'owner@example.com';
    backend.replies['/auth/signin'] = () => ({
      token: 'new',
      userId: PROFILE.id,
      email,
      profile: PROFILE,
    });
    await launchApp(store);
    fireEvent.changeText(await screen.findByLabelText(/^E-?mail$/), email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long enough password');
    keychain.failing = true;
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    expect(await screen.findByText(/secure storage couldn’t update/)).toBeOnTheScreen();
  });
});
