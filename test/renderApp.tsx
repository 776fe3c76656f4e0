import { act, render } from '@testing-library/react-native';
import React from 'react';
import { Linking } from 'react-native';
import { App } from '../App';
import { onLink } from '../src/utils/device/links';
import { signedInStore } from './account';

/** As if the phone had handed the app this link. */
export function openLink(path) {
  const stop = onLink(() => {});
  Linking.addEventListener.mock.calls.at(-1)[1]({ url: `lawncalculator://${path.slice(1)}` });
  stop();
}

/** The whole app at a link, signed in to the fake backend. `replies` adds routes to it. */
export async function renderApp({ path = '/', replies = {}, ...account } = {}) {
  const { store, backend } = await signedInStore(account);
  Object.assign(backend.replies, replies);
  openLink(path);
  render(<App store={store} />);
  await act(() => new Promise(resolve => setImmediate(resolve)));
  return { store, backend };
}
