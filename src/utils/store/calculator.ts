import { useCallback, useMemo } from 'react';
import * as z from 'zod';
import {
  areaDraftSchema,
  mixDraftSchema,
  modeSchema,
  shapeDraftSchema,
  singleDraftSchema,
  sprayerDraftSchema,
  type SingleDraft,
} from '../../types/calculatorDraft';
import type { Form } from '../../types/records/product';
import type { Zone } from '../../types/records/zone';
import type { Given } from '../lawn/calculator/problems';
import { zonesAreaSqFt } from '../lawn/calculator/zoneShares';
import { BLANK_MIX, blankShape, blankSingle } from '../services/calculator/blankDrafts';
import type { Place } from '../services/calculator/linkValues';
import { entryOf, storedOf } from '../units/entries';
import { defineKept, useKept, type Kept } from './kept';
import { useAppSelector, type AppThunk } from './store';
import { useActiveZones } from './zones';

const keptSingle = (form: Form): Kept<SingleDraft> =>
  defineKept(`calculator.${form}`, singleDraftSchema, blankSingle(form));

/** Each mode keeps its own product, since a bag's figures mean nothing for a bottle. */
export const keptSingles: Record<Form, Kept<SingleDraft>> = {
  granular: keptSingle('granular'),
  liquid: keptSingle('liquid'),
  readyToSpray: keptSingle('readyToSpray'),
};
export const keptMode = defineKept('calculator.mode', modeSchema, 'granular');
export const keptMix = defineKept('calculator.mix', mixDraftSchema, BLANK_MIX);
export const keptShapes = defineKept('calculator.shapes', z.array(shapeDraftSchema), [
  blankShape('1'),
]);
export const keptArea = defineKept('calculator.area', areaDraftSchema, {
  typed: entryOf(null, 'sqft'),
  zoneIds: [],
});
export const keptSprayer = defineKept('calculator.sprayer', sprayerDraftSchema, {
  hoseEnd: false,
  carrier: entryOf(1, 'gal_1k'),
  tank: entryOf(null, 'gal'),
  calibratedGalPer1k: null,
});

/** The fields to change, or a function that works them out from the draft as it then is. */
type Patch<Draft> = Partial<Draft> | ((draft: Draft) => Partial<Draft>);
export type Change<Draft> = (patch: Patch<Draft>) => void;

export function patched<Draft extends object>(draft: Draft, patch: Patch<Draft>): Draft {
  return { ...draft, ...(typeof patch === 'function' ? patch(draft) : patch) };
}

/** A draft, and a function to change it that stays the same between renders. */
export function useDraft<Draft extends object>(kept: Kept<Draft>): [Draft, Change<Draft>] {
  const [draft, update] = useKept(kept);
  return [draft, useCallback(patch => update(old => patched(old, patch)), [update])];
}

export interface Area {
  sqFt: Given;
  /** In the order in which they were picked. */
  zones: Zone[];
}

export function useArea(): Area {
  const { typed, zoneIds } = useAppSelector(keptArea.select);
  const all = useActiveZones();
  const zones = useMemo(
    () => zoneIds.flatMap(id => all.find(zone => zone.id === id) ?? []),
    [all, zoneIds],
  );
  return { sqFt: zones.length > 0 ? zonesAreaSqFt(zones) : storedOf(typed), zones };
}

export function setPlace({ area, carrier, tank, hose }: Place): AppThunk<void> {
  return dispatch => {
    if (area !== undefined) {
      dispatch(keptArea.update(() => ({ typed: entryOf(area, 'sqft'), zoneIds: [] })));
    }
    dispatch(
      keptSprayer.update(sprayer => ({
        ...sprayer,
        hoseEnd: hose ?? (carrier === undefined && sprayer.hoseEnd),
        carrier: carrier === undefined ? sprayer.carrier : entryOf(carrier, 'gal_1k'),
        tank: tank === undefined ? sprayer.tank : entryOf(tank, 'gal'),
      })),
    );
  };
}
