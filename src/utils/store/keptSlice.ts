import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const keptSlice = createSlice({
  name: 'kept',
  initialState: {} as Record<string, unknown>,
  reducers: {
    set(kept, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      kept[payload.key] = payload.value;
    },
  },
});
