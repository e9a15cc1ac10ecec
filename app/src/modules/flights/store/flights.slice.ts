import { createSlice } from '@reduxjs/toolkit';

export const flightsSlice = createSlice({
  name: 'flights',
  initialState: {},
  reducers: {},
});
