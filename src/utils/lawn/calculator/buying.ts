import { wholeNeeded } from '../../base/numbers';
import { perThousand } from '../nutrients';
import type { Material } from './material';
import { ifGiven } from './problems';

export interface Buying {
  /** With its fraction. */
  bagsUsed: number;
  bagsToBuy: number;
  leftOver: number;
  bagCoversSqFt: number;
  cost: { application: number; per1k: number; purchase: number; perLbN: number | null } | null;
}

export function pricePerUnit({ bag, price }: Material): number | null {
  const size = ifGiven(bag);
  return size !== null && price !== null && price >= 0 ? price / size : null;
}

interface Use {
  amount: number;
  areaSqFt: number;
  nLbPer1k: number;
}

/** Null without a bag size. */
export function buyingFor(material: Material, { amount, areaSqFt, nLbPer1k }: Use): Buying | null {
  const bag = ifGiven(material.bag);
  if (bag === null) {
    return null;
  }
  const bagsUsed = amount / bag;
  const bagsToBuy = wholeNeeded(bagsUsed);
  const leftOver = bagsToBuy * bag - amount;
  const unitPrice = pricePerUnit(material);
  const per1k = perThousand(amount * (unitPrice ?? 0), areaSqFt);
  return {
    bagsUsed,
    bagsToBuy,
    leftOver: leftOver > bag * 1e-9 ? leftOver : 0,
    bagCoversSqFt: areaSqFt / bagsUsed,
    cost:
      unitPrice === null
        ? null
        : {
            application: amount * unitPrice,
            per1k,
            purchase: bagsToBuy * bag * unitPrice,
            perLbN: nLbPer1k > 0 ? per1k / nLbPer1k : null,
          },
  };
}
