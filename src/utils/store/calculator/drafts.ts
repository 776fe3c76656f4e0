import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import {
  areaDraftSchema,
  mixDraftSchema,
  modeSchema,
  singleDraftSchema,
  sprayerDraftSchema,
  type SingleDraft,
} from '../../../types/calculatorDraft';
import type { Form } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import { BLANK_MIX, blankSingle } from '../../drafts/blankDrafts';
import type { Given } from '../../lawn/calculator/problems';
import { zonesAreaSqFt } from '../../lawn/calculator/zoneShares';
import type { LinkedGround } from '../../product/linkValues';
import { entryOf, storedOf } from '../../units/entries';
import { useAppDispatch, useAppSelector } from '../hooks';
import { definePersisted, type Persisted } from '../persisted';
import { selectActiveZones } from '../records/productsAndZones';
import type { AppState, AppThunk } from '../store';

const persistedSingle = (form: Form): Persisted<SingleDraft> =>
  definePersisted(`calculator.${form}`, singleDraftSchema, blankSingle(form));

/** Each mode keeps its own product, since a bag's figures mean nothing for a bottle. */
export const persistedSingles: Record<Form, Persisted<SingleDraft>> = {
  granular: persistedSingle('granular'),
  liquid: persistedSingle('liquid'),
  readyToSpray: persistedSingle('readyToSpray'),
};
export const persistedMode = definePersisted('calculator.mode', modeSchema, 'granular');
export const persistedMix = definePersisted('calculator.mix', mixDraftSchema, BLANK_MIX);
export const persistedArea = definePersisted('calculator.area', areaDraftSchema, {
  typed: entryOf(null, 'sqft'),
  zoneIds: [],
});
export const persistedSprayer = definePersisted('calculator.sprayer', sprayerDraftSchema, {
  hoseEnd: false,
  carrier: entryOf(1, 'gal_1k'),
  tank: entryOf(null, 'gal'),
  calibratedGalPer1k: null,
});

/** The fields to change, or a function that works them out from the draft as it then is. */
type Patch<Draft> = Partial<Draft> | ((draft: Draft) => Partial<Draft>);
export type Edit<Draft> = (patch: Patch<Draft>) => void;

export function patched<Draft extends object>(draft: Draft, patch: Patch<Draft>): Draft {
  return { ...draft, ...(typeof patch === 'function' ? patch(draft) : patch) };
}

/** It stays the same between renders. */
export function useChange<Draft extends object>(persisted: Persisted<Draft>): Edit<Draft> {
  const dispatch = useAppDispatch();
  return useCallback(
    patch => dispatch(persisted.update(old => patched(old, patch))),
    [dispatch, persisted],
  );
}

export function useDraft<Draft extends object>(persisted: Persisted<Draft>): [Draft, Edit<Draft>] {
  return [useAppSelector(persisted.select), useChange(persisted)];
}

export interface Area {
  sqFt: Given;
  /** In the order in which they were picked. */
  zones: Zone[];
}

const selectPickedZones = createSelector(
  [selectActiveZones, (state: AppState) => persistedArea.select(state).zoneIds],
  (zones, ids) => ids.flatMap(id => zones.find(zone => zone.id === id) ?? []),
);

export const selectArea = createSelector(
  [persistedArea.select, selectPickedZones],
  ({ typed }, zones): Area => ({
    sqFt: zones.length > 0 ? zonesAreaSqFt(zones) : storedOf(typed),
    zones,
  }),
);

export function setPlace({ area, carrier, tank, hose }: LinkedGround): AppThunk<void> {
  return dispatch => {
    if (area !== undefined) {
      dispatch(persistedArea.update(() => ({ typed: entryOf(area, 'sqft'), zoneIds: [] })));
    }
    dispatch(
      persistedSprayer.update(sprayer => ({
        ...sprayer,
        hoseEnd: hose ?? (carrier === undefined && sprayer.hoseEnd),
        carrier: carrier === undefined ? sprayer.carrier : entryOf(carrier, 'gal_1k'),
        tank: tank === undefined ? sprayer.tank : entryOf(tank, 'gal'),
      })),
    );
  };
}
