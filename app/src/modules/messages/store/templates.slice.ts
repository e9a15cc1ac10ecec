import type { MessageTemplate } from '@landau/contract';
import { createSlice } from '@reduxjs/toolkit';
import { synced } from '../../../core/sync/sync.slice';

export const templatesSlice = createSlice({
  name: 'templates',
  initialState: [] as MessageTemplate[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(
      synced,
      (templates, { payload }) => payload.templates ?? templates,
    ),
});

export const selectTemplates = templatesSlice.selectSlice;
