import { createSelector } from '@reduxjs/toolkit';
import type { MixDraft } from '../../../types/calculatorDraft';
import type { Zone } from '../../../types/records/zone';
import { readMix, type Mix } from '../../drafts/readMix';
import type { Ground } from '../../lawn/calculator/dose';
import { totalsOf, type Totals } from '../../lawn/mix/totals';
import { storedOf } from '../../units/entries';
import { useAppSelector } from '../hooks';
import { persistedMix, persistedSprayer, selectArea } from './drafts';

export interface LiveMix extends Mix {
  draft: MixDraft;
  ground: Ground;
  zones: Zone[];
  totals: Totals;
}

const selectCarrier = createSelector([persistedSprayer.select], ({ carrier }) => storedOf(carrier));

/** Rates don't depend on the area, so typing an area solves nothing again. */
const selectRates = createSelector([persistedMix.select, selectCarrier], readMix);

/** Worked out once for each change, however many parts of the screen show it. */
export const selectMix = createSelector(
  [persistedMix.select, selectRates, selectCarrier, selectArea],
  (draft, mix, carrierGalPer1k, { sqFt, zones }): LiveMix => {
    const ground = { areaSqFt: sqFt, carrierGalPer1k };
    return { ...mix, draft, ground, zones, totals: totalsOf(mix.rows, ground) };
  },
);

export function useMix(): LiveMix {
  return useAppSelector(selectMix);
}
