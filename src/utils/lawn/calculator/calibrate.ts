import { profileSchema } from '../../../types/records/profile';
import { forArea, perThousand } from '../nutrients';
import { ifGiven, type Given } from './problems';

/** A weighed strip is no more exact than this, so a smaller error isn't worth a new setting. */
const CLOSE_ENOUGH = 0.05;

/** The water that a test patch took, as a carrier rate. Null until both are known. */
export function sprayerGalPer1k(usedGal: Given, patchSqFt: Given): number | null {
  const [gal, sqFt] = [ifGiven(usedGal), ifGiven(patchSqFt)];
  return gal && sqFt && perThousand(gal, sqFt);
}

/** From a low-volume nozzle to a hose. */
export function isUsualCarrier(galPer1k: number): boolean {
  return galPer1k >= 0.1 && galPer1k <= 10;
}

export function isPossibleCarrier(galPer1k: number): boolean {
  return profileSchema.shape.sprayerGalPer1k.safeParse(galPer1k).success;
}

interface StripTest {
  widthFt: Given;
  lengthFt: Given;
  caughtLb: Given;
  wantedLbPer1k: Given;
}

export interface DialChange {
  turn: 'open' | 'close' | 'leave';
  /** How much more, or less, has to come out. */
  share: number;
}

export interface SpreaderAdvice {
  stripSqFt: number | null;
  /** What the strip takes at the wanted rate. */
  wantedLb: number | null;
  actualLbPer1k: number | null;
  change: DialChange | null;
}

export function dialChange(wanted: number, actual: number): DialChange {
  const share = Math.abs(wanted / actual - 1);
  return { turn: share <= CLOSE_ENOUGH ? 'leave' : wanted > actual ? 'open' : 'close', share };
}

/** Each figure is null until the test gives enough for it. */
export function spreaderAdvice(test: StripTest): SpreaderAdvice {
  const [width, length] = [ifGiven(test.widthFt), ifGiven(test.lengthFt)];
  const [caught, wanted] = [ifGiven(test.caughtLb), ifGiven(test.wantedLbPer1k)];
  const stripSqFt = width && length && width * length;
  const actualLbPer1k = stripSqFt && caught && perThousand(caught, stripSqFt);
  return {
    stripSqFt,
    wantedLb: stripSqFt && wanted && forArea(wanted, stripSqFt),
    actualLbPer1k,
    change: wanted && actualLbPer1k ? dialChange(wanted, actualLbPer1k) : null,
  };
}
