import { getNumberFormatSettings, usesMetricSystem } from 'react-native-localize';
import type { Locale } from '../../types/locale';
import type { UnitSystem } from '../../types/records/profile';

const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();

/** The library has a browser build of its own, so this module needs no twin. */
export const locale: Locale & { units: UnitSystem } = {
  decimalMark: decimalSeparator === ',' ? ',' : '.',
  groupMark: groupingSeparator,
  units: usesMetricSystem() ? 'metric' : 'imperial',
};
