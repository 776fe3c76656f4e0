import { measureWords, strengthWords } from '../../components/product/measureWords';
import { dotted, plural } from '../../utils/base/text';
import type { Answer } from '../../utils/lawn/calculator/calculate';
import { fillCount, inFill, type Fill } from '../../utils/lawn/calculator/fills';
import type { Dial } from '../../utils/lawn/calculator/hoseEnd';
import type { Spray } from '../../utils/lawn/calculator/spray';
import type { Format } from '../../utils/units/format';
import { formatStrength } from '../../utils/units/measures';
import { toStored } from '../../utils/units/units';

export interface Table {
  title: string;
  figures: { label: string; value: string }[];
}

function dialWords({ label, flOzPerGal }: Dial, format: Format): string {
  return format.system === 'metric'
    ? `${label} (${formatStrength(toStored(flOzPerGal, 'floz_gal'), false, format)})`
    : label;
}

/** One for each size of fill, and one for the whole job. */
export function sprayTables(
  { amount, areaSqFt, material }: Answer,
  spray: Spray,
  format: Format,
): Table[] {
  const { fills, hoseEnd } = spray;
  const vessel = hoseEnd ? 'jar' : 'fill';
  const product = (part: number): Table['figures'][number] => ({
    label: material.dry ? 'Product, by weight' : 'Product',
    value: measureWords(part, material, format),
  });
  const level = ({ gal }: Fill): Table['figures'][number] =>
    hoseEnd?.undiluted
      ? { label: 'Water in the jar', value: 'none' }
      : { label: 'Fill with water to', value: (hoseEnd ? format.volume : format.water)(gal) };
  const titleOf = ({ count }: Fill, index: number): string => {
    if (fills.length === 1) {
      return count > 1 ? `Each of ${plural(count, vessel)}` : `One ${vessel}`;
    }
    return index > 0
      ? 'The last fill'
      : count > 1
        ? `Each of the first ${format.number(count)} fills`
        : 'The first fill';
  };
  return [
    ...fills.map((fill, index) => ({
      title: titleOf(fill, index),
      figures: [
        product(inFill(fill, amount)),
        level(fill),
        { label: 'Covers', value: format.area(inFill(fill, areaSqFt)) },
      ],
    })),
    {
      title: `In all, on ${format.area(areaSqFt)}`,
      figures: [
        ...(fillCount(fills) > 1 ? [product(amount)] : []),
        { label: 'Spray', value: format.water(spray.sprayGal) },
        { label: 'Strength', value: strengthWords(spray.perGal, material, format) },
        ...(hoseEnd ? [{ label: 'Dial', value: dialWords(hoseEnd.dial, format) }] : []),
      ],
    },
  ];
}

/** As a line of shared text. */
export function tableText({ title, figures }: Table): string {
  return `${title}: ${dotted(figures.map(({ label, value }) => `${label.toLowerCase()} ${value}`))}`;
}
