import type { SpreaderSetting } from '../../../types/records/spreaderSetting';
import { dialChange, type DialChange } from './calibrate';

/** Which product is in the hopper: one from the library, a built-in, or one typed by name. */
export type SpreadProduct = Pick<SpreaderSetting, 'productId' | 'genericId' | 'name' | 'grade'>;

export interface KnownSetting {
  saved: SpreaderSetting;
  /** Which way the dial has to go from it for the rate now wanted. */
  turn: DialChange['turn'];
}

export interface KnownSettings {
  /** This product's setting for this rate. */
  match: SpreaderSetting | null;
  /** This product's other settings, nearest rate first. */
  others: KnownSetting[];
  /** For a product with no name: named ones of its grade, which only the user can tell it from. */
  sameGrade: KnownSetting[];
}

const nameKey = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

function isIdentified({ productId, genericId, name }: SpreadProduct): boolean {
  return productId !== null || genericId !== null || nameKey(name) !== '';
}

/** Granules of one grade differ in size and weight, so a grade alone never makes a match. */
function isSameProduct(one: SpreadProduct, other: SpreadProduct): boolean {
  if (one.productId && other.productId) {
    return one.productId === other.productId;
  }
  if (one.genericId && other.genericId) {
    return one.genericId === other.genericId;
  }
  return nameKey(one.name) === nameKey(other.name) && one.grade === other.grade;
}

/** A dial's numbers aren't in proportion to what comes out, so no setting is worked out from another. */
export function knownSettings(
  all: readonly SpreaderSetting[],
  product: SpreadProduct,
  lbPer1k: number,
): KnownSettings {
  const nearestFirst = [...all]
    .reverse()
    .map(saved => ({ saved, ...dialChange(lbPer1k, saved.lbPer1k) }))
    .sort((a, b) => a.share - b.share);
  const own = nearestFirst.filter(({ saved }) => isSameProduct(saved, product));
  const match = own[0]?.turn === 'leave' ? own[0].saved : null;
  return {
    match,
    others: own.filter(({ saved }) => saved !== match),
    sameGrade: isIdentified(product)
      ? []
      : nearestFirst.filter(({ saved }) => saved.grade === product.grade),
  };
}
