import { getNumberFormatSettings, usesMetricSystem } from 'react-native-localize';
import type { UnitSystem } from '../../types/records/profile';
import type { DecimalMark } from '../units/readNumber';

const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();

/** The library has a browser build of its own, so this module needs no twin. */
export const locale: { decimalMark: DecimalMark; groupMark: string; units: UnitSystem } = {
  decimalMark: decimalSeparator === ',' ? ',' : '.',
  groupMark: groupingSeparator,
  units: usesMetricSystem() ? 'metric' : 'imperial',
};
