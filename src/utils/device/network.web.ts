import type * as Native from './network';

export const onReconnect: typeof Native.onReconnect = listener => {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
};
