import { act, configure, render } from '@testing-library/react-native';
import React from 'react';
import { App } from '../App';
import { signedInStore } from './account';
import { system } from './mocks/system';

// The first screen to open has to be compiled.
configure({ asyncUtilTimeout: 20_000 });

const appLink = path => `lawncalculator://${path.slice(1)}`;

/** Mounts the app as a phone does, from a link or, with no path, from its icon. */
export async function launchApp(store, path?) {
  system.launchUrl = path ? appLink(path) : null;
  render(<App store={store} />);
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

/** Hands a link to the running app, or to the one that is about to mount. */
export function openLink(path) {
  system.launchUrl = appLink(path);
  act(() => system.openUrl(appLink(path)));
}

/** The whole app at a link, signed in to the fake backend. `replies` adds routes to it. */
export async function renderApp({ path = '/', replies = {}, ...account } = {}) {
  const { store, backend } = await signedInStore(account);
  Object.assign(backend.replies, replies);
  await launchApp(store, path);
  return { store, backend };
}
