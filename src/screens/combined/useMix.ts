import { createSelector } from '@reduxjs/toolkit';
import type { MixDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import type { Ground } from '../../utils/lawn/calculator/dose';
import { readMix, type Mix } from '../../utils/services/calculator/readMix';
import { keptMix, keptSprayer, selectArea } from '../../utils/store/calculator';
import { useAppSelector } from '../../utils/store/store';
import { storedOf } from '../../utils/units/entries';

export interface LiveMix extends Mix {
  draft: MixDraft;
  ground: Ground;
  zones: Zone[];
}

/** Worked out once for each change, however many parts of the screen show it. */
export const selectMix = createSelector(
  [keptMix.select, keptSprayer.select, selectArea],
  (draft, sprayer, { sqFt, zones }): LiveMix => {
    const ground = { areaSqFt: sqFt, carrierGalPer1k: storedOf(sprayer.carrier) };
    return { ...readMix(draft, ground), draft, ground, zones };
  },
);

export function useMix(): LiveMix {
  return useAppSelector(selectMix);
}
