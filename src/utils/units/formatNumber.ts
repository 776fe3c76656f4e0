import type { Locale } from '../../types/locale';

export interface NumberOptions {
  /** Significant figures. Whole digits are never rounded away. */
  digits?: number;
  grouped?: boolean;
  /** For a figure that must never read as more than it is. */
  roundDown?: boolean;
}

function withMarks(fixed: string, grouped: boolean, locale: Locale): string {
  const [whole = '', fraction] = fixed.split('.');
  const groups = grouped ? whole.replace(/\B(?=(\d{3})+$)/g, locale.groupMark) : whole;
  return fraction ? `${groups}${locale.decimalMark}${fraction}` : groups;
}

/** toFixed turns to an exponent from 1e21, which a slip of the finger can reach. */
function toFixed(value: number, decimals: number): string {
  return Number.isFinite(value) && value >= 1e21
    ? BigInt(value).toString()
    : value.toFixed(decimals);
}

export function formatNumber(
  value: number,
  locale: Locale,
  { digits = 3, grouped = true, roundDown = false }: NumberOptions = {},
): string {
  const magnitude = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  const decimals = Math.min(12, Math.max(0, digits - 1 - magnitude));
  const scale = 10 ** decimals;
  // The nudge keeps floating-point noise from turning 0.29 into 0.289.
  const shown = roundDown ? Math.floor(value * scale + 1e-6) / scale : value;
  const fixed = toFixed(shown, decimals);
  return withMarks(decimals > 0 ? fixed.replace(/\.?0+$/, '') : fixed, grouped, locale);
}

export function formatFixed(value: number, locale: Locale, decimals: number): string {
  // Through Number, so that −0.2 prints as 0 and not as −0.
  return withMarks(toFixed(Number(value.toFixed(decimals)), decimals), true, locale);
}

/** The significant figures at which `value` reads differently from `limit`. */
export function digitsToDiffer(value: number, limit: number): number {
  let digits = 3;
  while (digits < 12 && value.toPrecision(digits) === limit.toPrecision(digits)) {
    digits += 1;
  }
  return digits;
}
