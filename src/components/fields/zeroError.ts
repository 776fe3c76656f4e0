import type { Entry } from '../../types/entry';
import { storedOf } from '../../utils/units/entries';

/** The error of a measurement that no schema checks. */
export function zeroError(entry: Entry): string | undefined {
  return storedOf(entry) === 0 ? 'Enter a number above 0.' : undefined;
}
