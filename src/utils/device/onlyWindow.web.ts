import { newId } from '../base/ids';
import type * as Native from './onlyWindow';

// The newest tab wins, since links open in new tabs. Web Locks would need https.
const KEY = 'lawn.window';
const mine = newId();
const isMine = (): boolean => localStorage.getItem(KEY) === mine;

export const claimWindow: typeof Native.claimWindow = onLost => {
  localStorage.setItem(KEY, mine);
  // A page kept for the Back button hears no storage events while it is away.
  window.onstorage = window.onpageshow = () => isMine() || onLost();
  // Or the browser may clear unsent records and photos when the disk runs low.
  void navigator.storage?.persist();
};

export const assertOnlyWindow: typeof Native.assertOnlyWindow = () => {
  if (!isMine()) {
    throw new Error('The app is open in another tab.');
  }
};
