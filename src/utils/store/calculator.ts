import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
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
import { defineKept, type Kept } from './kept';
import { useAppDispatch, useAppSelector, type AppState, type AppThunk } from './store';
import { selectActiveZones } from './zones';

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

/** It stays the same between renders. */
export function useChange<Draft extends object>(kept: Kept<Draft>): Change<Draft> {
  const dispatch = useAppDispatch();
  return useCallback(patch => dispatch(kept.update(old => patched(old, patch))), [dispatch, kept]);
}

export function useDraft<Draft extends object>(kept: Kept<Draft>): [Draft, Change<Draft>] {
  return [useAppSelector(kept.select), useChange(kept)];
}

export interface Area {
  sqFt: Given;
  /** In the order in which they were picked. */
  zones: Zone[];
}

const selectPickedZones = createSelector(
  [selectActiveZones, (state: AppState) => keptArea.select(state).zoneIds],
  (zones, ids) => ids.flatMap(id => zones.find(zone => zone.id === id) ?? []),
);

export const selectArea = createSelector(
  [keptArea.select, selectPickedZones],
  ({ typed }, zones): Area => ({
    sqFt: zones.length > 0 ? zonesAreaSqFt(zones) : storedOf(typed),
    zones,
  }),
);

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
