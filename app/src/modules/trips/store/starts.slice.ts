import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const REMEMBERED_STARTS = 50;

/** Trip ids, the last one started first. The entries' own times can lie when a clock jumps. */
export const startsSlice = createSlice({
  name: 'starts',
  initialState: [] as string[],
  reducers: {
    tripStarted: (ids, { payload }: PayloadAction<string>) =>
      [payload, ...ids].slice(0, REMEMBERED_STARTS),
  },
});

export const { tripStarted } = startsSlice.actions;
