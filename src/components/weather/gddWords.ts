import { listOf, plural } from '../../utils/base/text';
import { GDD_BASE_F, type Gdd, type Pressure } from '../../utils/lawn/weather/gdd';
import type { Format } from '../../utils/units/format';

export const PRESSURES: Record<Pressure, { name: string; meaning: string }> = {
  crabgrass: {
    name: 'Crabgrass germination',
    meaning: 'Put pre-emergent down before this begins.',
  },
  dollarSpot: {
    name: 'Dollar spot season',
    meaning: 'The disease is possible from here on. Watch for small straw-colored patches.',
  },
  grubs: {
    name: 'Grub prevention',
    meaning: 'Adult beetles emerge. This is the time to prevent grubs, not to look for them.',
  },
};

/** A Celsius degree day is 1.8 Fahrenheit ones. */
export function degreeDays(fahrenheitDays: number, format: Format): string {
  return format.fixed(Math.floor(fahrenheitDays / (format.system === 'metric' ? 1.8 : 1)), 0);
}

export function gddTotal({ total, missingDays }: Gdd, format: Format): string {
  return `${missingDays > 0 ? 'At least ' : ''}${degreeDays(total, format)} GDD`;
}

export function gddBasis(format: Format): string {
  return `Growing degree days (GDD) add up the warmth above ${format.temperature(GDD_BASE_F)} since January 1`;
}

export function incompleteSentence({ missingDays }: Gdd): string {
  return `Incomplete: the weather service sent no temperatures for ${plural(missingDays, 'day')}.`;
}

export function stageSentence(gdd: Gdd, format: Format): string {
  if (gdd.missingDays > 0) {
    return incompleteSentence(gdd);
  }
  const nameOf = ({ pressure }: Gdd['stages'][number]): string =>
    PRESSURES[pressure].name.toLowerCase();
  const active = gdd.stages.filter(({ state }) => state === 'active');
  const next = gdd.stages.find(({ state }) => state === 'upcoming');
  return [
    ...(active.length > 0 ? [`Active: ${listOf(active.map(nameOf))}.`] : []),
    ...(next ? [`Next: ${nameOf(next)}, from ${degreeDays(next.from, format)}.`] : []),
  ].join(' ');
}
