import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { App } from '../../App';
import { proUntil } from '../../test/account';
import { fakeBackend } from '../../test/fakeBackend';
import { ONE_OF_EACH } from '../../test/records';
import { openLink, renderApp } from '../../test/renderApp';
import { SCREENS } from '../../test/screens';
import { weatherWith } from '../../test/weather';
import { signOut } from '../utils/store/session/account';
import { createStore } from '../utils/store/store';
import { STACKED_ROUTES, TAB_ROUTES } from './routes';

const replies = { '/weather': () => weatherWith({ now: Date.now() }) };
const see = text => screen.findAllByText(text, { exact: false }, { timeout: 30_000 });

test('the list of screens holds every route', () => {
  const paths = SCREENS.map(([link]) => link.split('?')[0]);
  const missing = [...TAB_ROUTES, ...STACKED_ROUTES].filter(
    ({ path }) => !paths.some(one => new RegExp(`^/${path.replace(/:\w+/g, '\\w+')}$`).test(one)),
  );
  expect(missing).toEqual([]);
});

test.each(SCREENS)('%s renders', async (path, text) => {
  await renderApp({ path, pro: true, records: ONE_OF_EACH, replies });
  expect(await see(text)).not.toHaveLength(0);
});

test.each([
  '/product?id=food',
  '/history/first',
  '/log',
  '/soil-ph/reading',
  '/trees/edit?id=maple',
  '/tree/maple/care',
])('after a lapse, %s opens read-only', async path => {
  await renderApp({ path, records: [...ONE_OF_EACH, proUntil('2020-01-01T00:00:00Z')] });
  await see('Pro has ended');
  expect([screen.queryByText('Save'), screen.queryByLabelText('Delete')]).toEqual([null, null]);
});

test('a link waits through Sign in and Onboarding', async () => {
  Object.assign(fakeBackend().replies, {
    '/auth/signup': () => ({ token: 't', userId: 'new', email: 'new@example.com', profile: null }),
    '/places/11772': () => ({ zip: '11772', lat: 40, lon: -73, city: 'Patchogue', state: 'NY' }),
  });
  const store = createStore();
  openLink('/calculator?area=5000&n=24&by=n&value=1');
  render(<App store={store} />);
  await see('Create an account');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'new@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long enough password');
  fireEvent.press(screen.getByText('Create an account'));
  await see('Your first zone');
  fireEvent.changeText(screen.getByLabelText('ZIP code'), '11772');
  fireEvent.press(screen.getByText('Imperial (lb, sq ft)'));
  fireEvent.changeText(screen.getByLabelText('Area'), '5,000');
  fireEvent.press(screen.getByText('Start'));
  expect(await see('Spread 20.8 lb')).toHaveLength(1);
  screen.unmount();
  await store.dispatch(signOut());
});
