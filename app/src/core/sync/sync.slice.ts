import type { SyncReply } from '@landau/contract';
import { createAction, createSlice } from '@reduxjs/toolkit';

/** Every slice that the sync feeds takes its share of this one action. */
export const synced = createAction<SyncReply>('sync/received');

export const cursorSlice = createSlice({
  name: 'cursor',
  initialState: '',
  reducers: {},
  selectors: { selectHasSynced: cursor => cursor !== '' },
  extraReducers: builder =>
    builder.addCase(synced, (_, { payload }) => payload.cursor),
});

export const { selectHasSynced } = cursorSlice.selectors;
