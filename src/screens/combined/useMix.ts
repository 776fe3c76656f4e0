import { createSelector } from '@reduxjs/toolkit';
import type { MixDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import type { Ground } from '../../utils/lawn/calculator/dose';
import { totalsOf, type Totals } from '../../utils/lawn/mix/totals';
import { readMix, type Mix } from '../../utils/services/calculator/readMix';
import { keptMix, keptSprayer, selectArea } from '../../utils/store/calculator';
import { useAppSelector } from '../../utils/store/store';
import { storedOf } from '../../utils/units/entries';

export interface LiveMix extends Mix {
  draft: MixDraft;
  ground: Ground;
  zones: Zone[];
  totals: Totals;
}

const selectCarrier = createSelector([keptSprayer.select], ({ carrier }) => storedOf(carrier));

/** Rates don't depend on the area, so typing an area solves nothing again. */
const selectRates = createSelector([keptMix.select, selectCarrier], readMix);

/** Worked out once for each change, however many parts of the screen show it. */
export const selectMix = createSelector(
  [keptMix.select, selectRates, selectCarrier, selectArea],
  (draft, mix, carrierGalPer1k, { sqFt, zones }): LiveMix => {
    const ground = { areaSqFt: sqFt, carrierGalPer1k };
    return { ...mix, draft, ground, zones, totals: totalsOf(mix.rows, ground) };
  },
);

export function useMix(): LiveMix {
  return useAppSelector(selectMix);
}
