import type * as Native from './links';

// The address bar is where a link waits.

export const openedLink: typeof Native.openedLink = async () => window.location.href;

export const forgetLink: typeof Native.forgetLink = () =>
  window.history.replaceState(null, '', '/');

export const onLink: typeof Native.onLink = listener => {
  const heard = ({ newURL }: HashChangeEvent): void => listener(newURL);
  window.addEventListener('hashchange', heard);
  return () => window.removeEventListener('hashchange', heard);
};

/** React Navigation follows the address bar by itself. */
export const EACH_LINK_ONCE: typeof Native.EACH_LINK_ONCE = {};
