import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * The ids of the trips that were running at the last `en_route` tap, most recently
 * started first. `recordedAt` cannot give this order after the phone's clock changes.
 */
export const startsSlice = createSlice({
  name: 'starts',
  initialState: [] as string[],
  reducers: {
    startOrderChanged: (_, { payload }: PayloadAction<string[]>) => payload,
  },
});

export const { startOrderChanged } = startsSlice.actions;
