import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import type { Watering } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import {
  planWatering,
  type LawnRecords,
  type WateringPlan,
} from '../../lawn/watering/planWatering';
import { useAppDispatch, useAppSelector } from '../hooks';
import { definePersisted } from '../persisted';
import { selectActiveZones, selectProducts } from '../records/productsAndZones';
import { selectProfile } from '../records/profile';
import { selectRecord, selectRecords } from '../records/selectors';
import { writeRecords } from '../records/write';
import type { AppState, AppThunk } from '../store';
export const selectLawnRecords = createSelector(
  [
    selectProfile,
    selectActiveZones,
    (state: AppState) => selectRecords(state, 'calibration'),
    state => selectRecords(state, 'watering'),
    state => selectRecords(state, 'application'),
    selectProducts,
  ],
  (profile, zones, calibrations, waterings, applications, products): LawnRecords => ({
    profile: profile ?? {},
    zones,
    calibrations,
    waterings,
    applications,
    products,
  }),
);

/** The water-ins that this device has told the user to leave to the rain. */
export const leftToRain = definePersisted('leftToRain', z.array(z.string()), [], { cache: true });

function noteLeftToRain({ zones }: WateringPlan): AppThunk<void> {
  return (dispatch, getState) => {
    const noted = leftToRain.select(getState());
    const keys = zones
      .flatMap(zone => zone.waterIns)
      .filter(({ key, met }) => met?.by === 'rain' || noted.includes(key))
      .map(({ key }) => key);
    const next = [...new Set(keys)];
    if (!shallowEqual(next, noted)) {
      dispatch(leftToRain.update(() => next));
    }
  };
}

export function useWateringPlan(weather: Weather, now: number): WateringPlan {
  const dispatch = useAppDispatch();
  const plan = planWatering(weather, now, useAppSelector(selectLawnRecords));
  useEffect(() => dispatch(noteLeftToRain(plan)), [dispatch, plan]);
  return plan;
}

export interface EntryEdit {
  add?: readonly Watering[];
  remove?: readonly Watering[];
}

/** Resolves to the edit that undoes this one, which brings back any entry that it replaced. */
export function editEntries({ add = [], remove = [] }: EntryEdit): AppThunk<Promise<EntryEdit>> {
  return async (dispatch, getState) => {
    const held = ({ id }: Watering): Watering | undefined =>
      selectRecord(getState(), 'watering', id);
    const undo = {
      add: [...add, ...remove].flatMap(entry => held(entry) ?? []),
      remove: add.filter(entry => !held(entry)),
    };
    await dispatch(
      writeRecords([
        ...remove.map(data => ({ type: 'watering' as const, data, deleted: true })),
        ...add.map(data => ({ type: 'watering' as const, data })),
      ]),
    );
    return undo;
  };
}
