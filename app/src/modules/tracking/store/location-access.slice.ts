import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess } from '../../../core/devices';

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState: null as LocationAccess | null,
  reducers: {
    locationAccessRead: (_, { payload }: PayloadAction<LocationAccess>) =>
      payload,
  },
});

export const { locationAccessRead } = locationAccessSlice.actions;
