import { createSelector } from '@reduxjs/toolkit';
import { descriptionOf, RECORD_TYPES } from '../../../types/records';
import type { Referable } from '../../../types/records/description';
import type { Product } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import { byName } from '../../base/search';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';
import { selectDeleted, selectRecords } from './selectors';

/** A deletion keeps its data, and one that another device's log still uses shows as archived. */
function inUse<Named extends Product | Zone>(
  live: readonly Named[],
  deleted: readonly Named[],
  used: ReadonlySet<string>,
): Named[] {
  const revived = deleted
    .filter(({ id }) => used.has(id))
    .map(record => ({ ...record, archived: true }));
  return [...live, ...revived].sort(byName);
}

/** The ids of that type that any record refers to. */
function usedIdsSelector(target: Referable): (state: AppState) => ReadonlySet<string> {
  const selectors = RECORD_TYPES.flatMap(type => {
    const idsIn = descriptionOf(type).refersTo?.[target];
    return idsIn
      ? createSelector([(state: AppState) => selectRecords(state, type)], records => [
          ...new Set(records.flatMap(record => idsIn(record) ?? [])),
        ])
      : [];
  });
  return createSelector(selectors, (...lists) => new Set(lists.flat()));
}

export const selectUsedProductIds = usedIdsSelector('product');
export const selectUsedZoneIds = usedIdsSelector('zone');

/** By name, archived ones included. */
export const selectProducts = createSelector(
  [
    (state: AppState) => selectRecords(state, 'product'),
    state => selectDeleted(state, 'product'),
    selectUsedProductIds,
  ],
  (live, deleted, used) => inUse(live, deleted, used),
);

export const selectZones = createSelector(
  [
    (state: AppState) => selectRecords(state, 'zone'),
    state => selectDeleted(state, 'zone'),
    selectUsedZoneIds,
  ],
  (live, deleted, used) => inUse(live, deleted, used),
);

export const selectProductsById = createSelector(
  [selectProducts],
  products => new Map(products.map(product => [product.id, product])),
);
export const selectZonesById = createSelector(
  [selectZones],
  zones => new Map(zones.map(zone => [zone.id, zone])),
);

export const selectActiveZones = createSelector(
  [(state: AppState) => selectRecords(state, 'zone')],
  zones => zones.filter(zone => !zone.archived).sort(byName),
);

/** The zones that can be picked, by name. */
export function useActiveZones(): readonly Zone[] {
  return useAppSelector(selectActiveZones);
}
