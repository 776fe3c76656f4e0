import { formatFor } from '../src/utils/units/format';

const US = { decimalMark: '.', groupMark: ',' };

export const FORMATS = { imperial: formatFor('imperial', US), metric: formatFor('metric', US) };
