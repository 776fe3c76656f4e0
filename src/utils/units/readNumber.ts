import type { DecimalMark } from '../../types/locale';

export type Reading =
  | { kind: 'blank' }
  | { kind: 'invalid' }
  /** `ambiguous` marks text such as `1,250`, which the locale had to decide. */
  | { kind: 'number'; value: number; ambiguous?: boolean };

const MAX_LENGTH = 24;
/** Not "2/1000", which people write for 2 per 1,000 sq ft. */
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d{1,3})$/;
const AMBIGUOUS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function tidy(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&') // Or 1½ would unfold into 11/2.
    .replace(/[²³¹⁰-₟]/g, '?') // A pasted "m²" is no digit.
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,/-]) ?/g, '$1')
    .trim();
}

function decimal(whole = '', fraction = ''): Reading {
  return { kind: 'number', value: Number(`0${whole.replace(/\D/g, '')}.${fraction}`) };
}

/** The one reader of typed numbers. What it can't read for certain is invalid, never a guess. */
export function readNumber(typed: string, decimalMark: DecimalMark): Reading {
  const text = tidy(typed);
  if (/^[.,]?$/.test(text)) {
    return { kind: 'blank' };
  }
  if (text.length > MAX_LENGTH) {
    return { kind: 'invalid' };
  }
  const [, whole, top, bottom] = FRACTION.exec(text) ?? [];
  const part = Number(top) / Number(bottom);
  // "1-3/2" is a range, and no way to write 2½.
  if (whole ? part < 1 : Number.isFinite(part)) {
    return { kind: 'number', value: Number(whole ?? 0) + part };
  }
  const ambiguous = AMBIGUOUS.exec(text);
  if (ambiguous) {
    const [, before, mark, after] = ambiguous;
    const value = Number(`${before}${mark === decimalMark ? '.' : ''}${after}`);
    return { kind: 'number', value, ambiguous: true };
  }
  const plain = PLAIN.exec(text);
  if (plain) {
    return decimal(plain[1], plain[2]);
  }
  const grouped = GROUPED.exec(text);
  return grouped ? decimal(grouped[1], grouped[3]) : { kind: 'invalid' };
}
