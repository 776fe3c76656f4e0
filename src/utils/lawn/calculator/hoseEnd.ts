import { exceeds } from '../../base/numbers';
import { FL_OZ_PER_GAL } from '../../units/units';
import { evenFills } from './fills';
import { solubilityOf } from './guards';
import type { Material } from './material';
import { block } from './problems';
import type { Spray } from './spray';

export interface Dial {
  /** As printed on the sprayer. */
  label: string;
  /** Drawn from the jar for each gallon sprayed. */
  flOzPerGal: number;
}

const DIALS: readonly Dial[] = (
  [
    ['1 tsp', 1 / 6],
    ['1½ tsp', 1 / 4],
    ['2 tsp', 1 / 3],
    ['1 tbsp', 1 / 2],
    ['4 tsp', 2 / 3],
    ['1 fl oz', 1],
    ['1½ fl oz', 1.5],
    ['2 fl oz', 2],
    ['2½ fl oz', 2.5],
    ['3 fl oz', 3],
    ['4 fl oz', 4],
    ['5⅓ fl oz', 16 / 3],
    ['6 fl oz', 6],
    ['8 fl oz', 8],
  ] as const
).map(([label, flOzPerGal]) => ({ label, flOzPerGal }));

const TOP_DIAL_FL_OZ = 8;
const JAR_FL_OZ = 32;
/** Less than this barely covers the pickup tube. */
const LEAST_IN_JAR_FL_OZ = 8;

/** Where the user gives no figure. Less is hard to lay evenly from a hose. */
export const LEAST_HOSE_GAL_PER_1K = 1;

/** What a product takes up in the jar. A powder is kept to half of saturation, since a jar is only shaken. */
function jarFlOz(material: Material, amount: number): number {
  return FL_OZ_PER_GAL * (material.dry ? amount / (solubilityOf(material) / 2) : amount);
}

/** The water in which the top setting draws this much product. */
export function topDialGalPer1k(material: Material, per1k: number): number {
  return jarFlOz(material, per1k) / TOP_DIAL_FL_OZ;
}

/** The product goes in the jar, topped up to dial × gallons, and is sprayed until the jar is empty. */
export function jarsFor(
  material: Material,
  { perGal, sprayGal }: Pick<Spray, 'perGal' | 'sprayGal'>,
  labelIsPerGallon: boolean,
): Pick<Spray, 'fills' | 'hoseEnd'> {
  const leastDial = jarFlOz(material, perGal);
  const strongEnough = DIALS.filter(({ flOzPerGal }) => !exceeds(leastDial, flOzPerGal));
  const dialIsLabel = labelIsPerGallon && !material.dry && !material.spooned;
  // Spoons don't say how much a powder needs to dissolve, so it gets the most water.
  const dial = material.spooned
    ? strongEnough.at(-1)
    : (strongEnough.find(
        ({ flOzPerGal }) => dialIsLabel || flOzPerGal * sprayGal >= LEAST_IN_JAR_FL_OZ,
      ) ?? strongEnough.at(-1));
  if (!dial) {
    return block({ kind: 'pastTopDial', field: 'rate' });
  }
  return {
    fills: evenFills((dial.flOzPerGal * sprayGal) / FL_OZ_PER_GAL, JAR_FL_OZ / FL_OZ_PER_GAL),
    hoseEnd: {
      dial,
      undiluted: !material.dry && !material.spooned && !exceeds(dial.flOzPerGal, leastDial),
    },
  };
}
