import { RECORD_TYPES, type RecordChange } from '../../../types/records';
import { useAppSelector } from '../hooks';
import { selectProducts, selectZones } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';

/** A deleted product or zone that a log still uses counts as archived, as the screens show it. */
export function selectEveryRecord(state: AppState): RecordChange[] {
  const shown = { product: selectProducts(state), zone: selectZones(state) };
  return RECORD_TYPES.flatMap(type => {
    const records =
      type === 'product' || type === 'zone' ? shown[type] : selectRecords(state, type);
    return records.map(data => ({ type, data }) as RecordChange);
  });
}

export function useCanUndoRestore(): boolean {
  return useAppSelector(state => state.records.canUndoRestore);
}
