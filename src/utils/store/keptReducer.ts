import { createAction, type UnknownAction } from '@reduxjs/toolkit';

type KeptValues = Record<string, unknown>;

export const keptLoaded = createAction<KeptValues>('kept/loaded');
export const keptChanged = createAction<KeptValues>('kept/changed');

// Not a slice: Immer would walk and freeze a whole draft on each keystroke.
export function keptReducer(kept: KeptValues = {}, action: UnknownAction): KeptValues {
  if (keptLoaded.match(action)) {
    return action.payload;
  }
  return keptChanged.match(action) ? { ...kept, ...action.payload } : kept;
}
