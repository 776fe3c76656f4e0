import { useMemo } from 'react';
import type { MixDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import type { Ground } from '../../utils/lawn/calculator/dose';
import { readMix, type Mix } from '../../utils/services/calculator/readMix';
import { keptMix, keptSprayer, useArea, useDraft, type Change } from '../../utils/store/calculator';
import { useAppSelector } from '../../utils/store/store';
import { storedOf } from '../../utils/units/entries';

export interface LiveMix extends Mix {
  draft: MixDraft;
  change: Change<MixDraft>;
  ground: Ground;
  zones: Zone[];
}

export function useMix(): LiveMix {
  const [draft, change] = useDraft(keptMix);
  const carrierGalPer1k = useAppSelector(state => storedOf(keptSprayer.select(state).carrier));
  const { sqFt: areaSqFt, zones } = useArea();
  return useMemo(() => {
    const ground = { areaSqFt, carrierGalPer1k };
    return { ...readMix(draft, ground), draft, change, ground, zones };
  }, [areaSqFt, carrierGalPer1k, change, draft, zones]);
}
