import type { DecimalMark } from '../../types/locale';
import { readNumber } from './readNumber';
import { spells } from './spellings';
import { fromStored, toStored, UNITS, type UnitId } from './units';

/** `per` is a rate that doesn't say per what, such as "2 oz". */
export type Unreadable = { kind: 'unreadable'; why: 'number' | 'range' | 'unit' | 'per' };

/** `number` is the figure without its unit, as text that `readNumber` takes. */
export type SignedReading = { kind: 'read'; number: string } | Unreadable;
export type QuantityReading = { kind: 'read'; number: string; unit: UnitId | null } | Unreadable;

interface Picker {
  units: readonly UnitId[];
  picked: UnitId | null;
}

const DIGITS = String.raw`\d０-９¼-¾⅐-⅞`;
const NUMBER_THEN_WORDS = new RegExp(String.raw`^(.*?[${DIGITS}])[\s-]*([^${DIGITS}\s.,/⁄-].*)$`);
const WORDS_THEN_NUMBER = new RegExp(`^([^${DIGITS}]+?)(?: and )?([${DIGITS}].*)$`);
const RANGE = new RegExp(
  String.raw`[${DIGITS}][^${DIGITS}]{0,12}(?:[-–—]|to|or)\s*\$?[.,]?[${DIGITS}]`,
  'i',
);

/** The smaller measures that can follow a whole one, as in "1 lb 4 oz". */
const REMAINDERS: Partial<Record<string, string[]>> = {
  lb: ['oz'],
  kg: ['g'],
  gal: ['qt', 'pt', 'fl oz'],
  qt: ['pt', 'fl oz'],
  pt: ['fl oz'],
  tbsp: ['tsp'],
  L: ['mL'],
  ft: ['in'],
};

const unreadable = (why: Unreadable['why']): Unreadable => ({ kind: 'unreadable', why });
const measureOf = (unit: UnitId): string => UNITS[unit].label.split('/')[0]!;
const basisOf = (unit: UnitId): string | undefined => UNITS[unit].label.split('/')[1];

interface Split {
  number: string;
  value: number;
  words: string;
}

function split(text: string, mark: DecimalMark): Split | null {
  const signLast = text.trim().replace(/^\$\s*(.*)/, '$1 $$');
  const [, number = '', words = ''] = NUMBER_THEN_WORDS.exec(signLast) ?? [];
  const reading = readNumber(number, mark);
  return reading.kind === 'number' ? { number, value: reading.value, words } : null;
}

function whyNot(text: string, parts: Split | null): Unreadable {
  return unreadable(RANGE.test(text) ? 'range' : parts ? 'unit' : 'number');
}

/** A rate's bare measure, such as "oz", keeps the picker's "per 1,000 sq ft". */
function unitNamed(words: string, { units, picked }: Picker): UnitId | undefined {
  const named = units.filter(
    unit =>
      spells(words, UNITS[unit].label) ||
      (picked && basisOf(unit) === basisOf(picked) && spells(words, measureOf(unit))),
  );
  return named.length === 1 ? named[0] : named.find(unit => unit === picked);
}

interface Sum {
  value: number;
  unit: UnitId | null;
}

/** "5k sq ft". Only an area has it, or "5 k" on the way to "5 kg" would be 5,000 lb. */
function inThousands({ value, words }: Split, picker: Picker): Sum | null {
  const rest = /^k\s*(.*)/i.exec(words)?.[1];
  if (rest === undefined || !picker.units.includes('sqft')) {
    return null;
  }
  const unit = rest === '' ? picker.picked : unitNamed(rest, picker);
  return unit === undefined ? null : { value: value * 1000, unit };
}

/** "1 lb 4 oz", but not "1 qt 32 fl oz", which says one amount twice. */
function withRemainder({ value, words }: Split, picker: Picker, mark: DecimalMark): Sum | null {
  const [, first = '', second = ''] = WORDS_THEN_NUMBER.exec(words) ?? [];
  const rest = /\s[.,]$/.test(first) ? null : split(second, mark);
  const small = rest && unitNamed(rest.words, picker);
  const unit = small && unitNamed(first, { ...picker, picked: small });
  if (!unit || !REMAINDERS[measureOf(unit)]?.includes(measureOf(small))) {
    return null;
  }
  const part = fromStored(toStored(rest.value, small), unit);
  const isOneAmount = basisOf(unit) === basisOf(small) && Number.isInteger(value) && part < 0.9999;
  return isOneAmount ? { value: value + part, unit } : null;
}

/** Reads a number with any unit that the picker offers. With none written, the picker's stands. */
export function readQuantity(text: string, picker: Picker, mark: DecimalMark): QuantityReading {
  if (readNumber(text, mark).kind !== 'invalid') {
    return { kind: 'read', number: text, unit: picker.picked };
  }
  const parts = split(text, mark);
  if (!parts) {
    return whyNot(text, parts);
  }
  const unit = unitNamed(parts.words, picker);
  if (unit) {
    return { kind: 'read', number: parts.number, unit };
  }
  const sum = inThousands(parts, picker) ?? withRemainder(parts, picker, mark);
  if (sum) {
    const number = String(Number(sum.value.toFixed(6))).replace('.', mark);
    return { kind: 'read', number, unit: sum.unit };
  }
  return picker.units.some(offered => spells(parts.words, measureOf(offered)))
    ? unreadable('per')
    : whyNot(text, parts);
}

/** Reads a number for a field with one fixed unit or sign, such as "$", "% of the bag" or "days". */
export function readSigned(text: string, sign: string, mark: DecimalMark): SignedReading {
  if (readNumber(text, mark).kind !== 'invalid') {
    return { kind: 'read', number: text };
  }
  const parts = split(text, mark);
  const labels = [sign, sign.split(/\/| (?:of|per|an?) /)[0]!];
  return parts && labels.some(label => spells(parts.words, label))
    ? { kind: 'read', number: parts.number }
    : whyNot(text, parts);
}
