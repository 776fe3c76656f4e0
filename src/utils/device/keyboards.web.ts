import type * as Native from './keyboards';

// A page can't ask for a number pad with a dash or a slash.
export const KEYBOARDS: typeof Native.KEYBOARDS = {
  decimal: 'decimal-pad',
  fraction: 'default',
  grade: 'default',
};
