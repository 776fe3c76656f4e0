import type * as Native from './appLink';

export const openInApp: typeof Native.openInApp = path =>
  window.location.assign(`lawncalculator://${path}`);
