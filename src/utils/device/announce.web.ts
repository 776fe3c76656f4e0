import type * as Native from './announce';

// A browser reads an `aria-live` region itself.
export const announce: typeof Native.announce = () => {};
