import { forArea } from '../nutrients';
import type { Question } from './calculate';
import { fillsFor, type Fill } from './fills';
import { checkFitsInCarrier } from './guards';
import { jarsFor, topDialGalPer1k, type Dial } from './hoseEnd';
import { need, optional } from './problems';
import { isPerGallon } from './startingPoint';

export interface Spray {
  carrierGalPer1k: number;
  sprayGal: number;
  /** The product's lb or gal in each gallon sprayed. */
  perGal: number;
  /** Of the tank, or of a hose-end sprayer's jar. */
  fills: Fill[];
  /** Null for a tank sprayer. */
  hoseEnd: { dial: Dial; undiluted: boolean } | null;
}

export function sprayFor(question: Question, per1k: number, areaSqFt: number): Spray {
  const { material, start, hoseEnd } = question;
  const perGallon = isPerGallon(start);
  const given = need(question.carrierGalPer1k, 'carrier');
  // With a rate by area, more water changes no dose, so a hose-end takes what its dial needs.
  const carrierGalPer1k =
    hoseEnd && !perGallon ? Math.max(given, topDialGalPer1k(material, per1k)) : given;
  const sprayGal = forArea(carrierGalPer1k, areaSqFt);
  const mixed = { carrierGalPer1k, sprayGal, perGal: per1k / carrierGalPer1k };
  if (hoseEnd) {
    return { ...mixed, ...jarsFor(material, mixed, perGallon) };
  }
  checkFitsInCarrier(material.dry ? 0 : per1k, carrierGalPer1k);
  const fills = fillsFor(sprayGal, optional(question.tankGal, 'tank'), { keepStrength: perGallon });
  return { ...mixed, fills, hoseEnd: null };
}
