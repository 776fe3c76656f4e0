import { Platform, type KeyboardTypeOptions } from 'react-native';

/** What a number field asks for: `12.5`, `1 1/2` or `24-0-6`. */
export type Keys = 'decimal' | 'fraction' | 'grade';

// An iPhone's decimal pad has no dash, space or slash. Android opens its letters for
// numbers-and-punctuation, and its phone pad is the only number pad that has a slash.
export const KEYBOARDS: Record<Keys, KeyboardTypeOptions> =
  Platform.OS === 'ios'
    ? {
        decimal: 'decimal-pad',
        fraction: 'numbers-and-punctuation',
        grade: 'numbers-and-punctuation',
      }
    : { decimal: 'decimal-pad', fraction: 'phone-pad', grade: 'numeric' };
