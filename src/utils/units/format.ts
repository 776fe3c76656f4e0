import type { UnitSystem } from '../../types/records/profile';
import { formatFixed, formatNumber } from './formatNumber';
import { fromStored, KM_PER_MILE, UNITS, type UnitId } from './units';

/** Prints stored values in one unit system. */
export interface Format {
  system: UnitSystem;
  area(sqFt: number): string;
  /** "1,000 sq ft" or "m²": what nutrients are counted per. */
  nutrientBasis: string;
  /** Without the basis: "0.25 lb" or "1.22 g". */
  nutrient(lbPer1k: number, digits?: number): string;
  weight(lb: number): string;
  /** Of a product, in what it is measured out with: fl oz or mL up to a gallon or a litre. */
  volume(gal: number): string;
  /** Of a tank or its water: gal or L. */
  water(gal: number, digits?: number): string;
  /** Of rain or watering. */
  depth(inches: number): string;
  temperature(fahrenheit: number): string;
  wind(mph: number): string;
}

export function formatIn(stored: number, unit: UnitId, digits?: number): string {
  return `${formatNumber(fromStored(stored, unit), { digits })} ${UNITS[unit].label}`;
}

// A hair under 1, so that what would round to "16 oz" prints as "1 lb".
const isSmall = (stored: number, unit: UnitId): boolean => fromStored(stored, unit) < 0.9995;

const imperial: Format = {
  system: 'imperial',
  area: sqFt => formatIn(sqFt, 'sqft'),
  nutrientBasis: '1,000 sq ft',
  nutrient: (lbPer1k, digits) => formatIn(lbPer1k, 'lb', digits),
  weight(lb) {
    const grams = lb > 0 && fromStored(lb, 'oz') < 2 ? ` (${formatIn(lb, 'g')})` : '';
    return `${formatIn(lb, isSmall(lb, 'lb') ? 'oz' : 'lb')}${grams}`;
  },
  volume: gal => formatIn(gal, isSmall(gal, 'gal') ? 'floz' : 'gal'),
  water: (gal, digits) => formatIn(gal, 'gal', digits),
  depth: inches => `${formatNumber(Number(inches.toFixed(2)))} in`,
  temperature: fahrenheit => `${formatFixed(fahrenheit, 0)} °F`,
  wind: mph => `${formatFixed(mph, 0)} mph`,
};

const metric: Format = {
  system: 'metric',
  area: sqFt => formatIn(sqFt, 'm2'),
  nutrientBasis: 'm²',
  nutrient: (lbPer1k, digits) => `${formatNumber(fromStored(lbPer1k, 'g_m2'), { digits })} g`,
  weight: lb => formatIn(lb, isSmall(lb, 'kg') ? 'g' : 'kg'),
  volume: gal => formatIn(gal, isSmall(gal, 'L') ? 'mL' : 'L'),
  water: (gal, digits) => formatIn(gal, 'L', digits),
  depth: inches => `${formatNumber(Number(fromStored(inches, 'mm').toFixed(1)), { digits: 2 })} mm`,
  temperature: fahrenheit => `${formatFixed(((fahrenheit - 32) * 5) / 9, 0)} °C`,
  wind: mph => `${formatFixed(mph * KM_PER_MILE, 0)} km/h`,
};

export const FORMATS: Record<UnitSystem, Format> = { imperial, metric };
