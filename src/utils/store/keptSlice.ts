import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type KeptValues = Record<string, unknown>;

export const keptSlice = createSlice({
  name: 'kept',
  initialState: {} as KeptValues,
  reducers: {
    loaded: (_, { payload }: PayloadAction<KeptValues>) => payload,
    set(kept, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      kept[payload.key] = payload.value;
    },
  },
});
