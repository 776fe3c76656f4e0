import { FL_OZ_PER_GAL } from '../../units/units';
import { exceeds } from '../../base/numbers';
import { fillsFor, type Fill } from './fills';
import { solubilityOf } from './guards';
import type { Material } from './material';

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

export type HoseEnd =
  { kind: 'dial'; dial: Dial; jars: Fill[] } | { kind: 'tooStrong'; leastCarrierGalPer1k: number };

interface Spray {
  /** The product's lb or gal in each gallon sprayed. */
  perGal: number;
  sprayGal: number;
  carrierGalPer1k: number;
}

/** The product goes in the jar, topped up to dial × gallons, and is sprayed until the jar is empty. */
export function hoseEndFor(
  material: Material,
  { perGal, sprayGal, carrierGalPer1k }: Spray,
): HoseEnd {
  // A powder is kept to half of saturation, since a jar is only shaken.
  const leastDial = FL_OZ_PER_GAL * (material.dry ? perGal / (solubilityOf(material) / 2) : perGal);
  const strongEnough = DIALS.filter(({ flOzPerGal }) => !exceeds(leastDial, flOzPerGal));
  const dial =
    strongEnough.find(({ flOzPerGal }) => flOzPerGal * sprayGal >= LEAST_IN_JAR_FL_OZ) ??
    strongEnough.at(-1);
  if (!dial) {
    return {
      kind: 'tooStrong',
      leastCarrierGalPer1k: (carrierGalPer1k * leastDial) / TOP_DIAL_FL_OZ,
    };
  }
  const jars = fillsFor((dial.flOzPerGal * sprayGal) / FL_OZ_PER_GAL, JAR_FL_OZ / FL_OZ_PER_GAL);
  return { kind: 'dial', dial, jars };
}
