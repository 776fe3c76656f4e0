import type { Locale } from '../../types/locale';
import type { UnitSystem } from '../../types/records/profile';
import { formatFixed, formatNumber, type NumberOptions } from './formatNumber';
import { asFraction } from './fractions';
import { fromStored, KM_PER_MILE, UNITS, type UnitId } from './units';

interface NumberFormat {
  locale: Locale;
  number(value: number, options?: NumberOptions): string;
  fixed(value: number, decimals: number): string;
  money(dollars: number): string;
  inUnit(stored: number, unit: UnitId, digits?: number): string;
}

/** Prints stored values in one unit system and one locale. */
export interface Format extends NumberFormat {
  system: UnitSystem;
  area(sqFt: number): string;
  /** "1,000 sq ft" or "m²": what nutrients are counted per. */
  nutrientBasis: string;
  /** Without the basis: "0.25 lb" or "1.22 g". */
  nutrient(lbPer1k: number, digits?: number): string;
  weight(lb: number): string;
  /** Of a product, in what it is measured out with: fl oz or mL up to a gallon or a liter. */
  volume(gal: number): string;
  /** Of a tank or its water: gal or L. */
  water(gal: number, digits?: number): string;
  /** Of rain or watering, in a table or beside a label: "0.5 in". */
  depth(inches: number): string;
  /** The same in a sentence, where "0.5 in this morning" would misread: "½ inch". */
  depthInWords(inches: number): string;
  temperature(fahrenheit: number): string;
  wind(mph: number): string;
}

function numberFormat(locale: Locale): NumberFormat {
  return {
    locale,
    number: (value, options) => formatNumber(value, locale, options),
    fixed: (value, decimals) => formatFixed(value, locale, decimals),
    money: dollars => `$${formatFixed(dollars, locale, 2)}`,
    inUnit: (stored, unit, digits) =>
      `${formatNumber(fromStored(stored, unit), locale, { digits })} ${UNITS[unit].label}`,
  };
}

// A hair under 1, so that what would round to "16 oz" prints as "1 lb".
const isSmall = (stored: number, unit: UnitId): boolean => fromStored(stored, unit) < 0.9995;

const imperial = ({ number, fixed, inUnit }: NumberFormat): Omit<Format, keyof NumberFormat> => ({
  system: 'imperial',
  area: sqFt => inUnit(sqFt, 'sqft'),
  nutrientBasis: '1,000 sq ft',
  nutrient: (lbPer1k, digits) => inUnit(lbPer1k, 'lb', digits),
  weight(lb) {
    const grams = lb > 0 && fromStored(lb, 'oz') < 2 ? ` (${inUnit(lb, 'g')})` : '';
    return `${inUnit(lb, isSmall(lb, 'lb') ? 'oz' : 'lb')}${grams}`;
  },
  volume: gal => inUnit(gal, isSmall(gal, 'gal') ? 'floz' : 'gal'),
  water: (gal, digits) => inUnit(gal, 'gal', digits),
  depth: inches => `${number(Number(inches.toFixed(2)))} in`,
  depthInWords(inches) {
    const hundredths = Number(inches.toFixed(2));
    const figure = asFraction(hundredths, 'inch', { tolerance: 0 }) ?? number(hundredths);
    return `${figure} ${hundredths > 0 && hundredths <= 1 ? 'inch' : 'inches'}`;
  },
  temperature: fahrenheit => `${fixed(fahrenheit, 0)} °F`,
  wind: mph => `${fixed(mph, 0)} mph`,
});

function millimeters(inches: number, number: NumberFormat['number']): string {
  const mm = fromStored(inches, 'mm');
  return `${number(Number(mm.toFixed(Math.abs(mm) < 10 ? 1 : 0)))} mm`;
}

const metric = ({ number, fixed, inUnit }: NumberFormat): Omit<Format, keyof NumberFormat> => ({
  system: 'metric',
  area: sqFt => inUnit(sqFt, 'm2'),
  nutrientBasis: 'm²',
  nutrient: (lbPer1k, digits) => `${number(fromStored(lbPer1k, 'g_m2'), { digits })} g`,
  weight: lb => inUnit(lb, isSmall(lb, 'kg') ? 'g' : 'kg'),
  volume: gal => inUnit(gal, isSmall(gal, 'L') ? 'mL' : 'L'),
  water: (gal, digits) => inUnit(gal, 'L', digits),
  depth: inches => millimeters(inches, number),
  depthInWords: inches => millimeters(inches, number),
  temperature: fahrenheit => `${fixed(((fahrenheit - 32) * 5) / 9, 0)} °C`,
  wind: mph => `${fixed(mph * KM_PER_MILE, 0)} km/h`,
});

export function formatFor(system: UnitSystem, locale: Locale): Format {
  const numbers = numberFormat(locale);
  return { ...numbers, ...{ imperial, metric }[system](numbers) };
}
