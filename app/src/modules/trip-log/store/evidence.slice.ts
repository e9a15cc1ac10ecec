import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Labels of trips that had gone when their work arrived, until the driver has read so. */
export const evidenceSlice = createSlice({
  name: 'evidence',
  initialState: [] as string[],
  reducers: {
    keptAsEvidence: (labels, { payload }: PayloadAction<string>) => [
      ...new Set([...labels, payload]),
    ],
    evidenceNoted: () => [],
  },
});

export const { keptAsEvidence, evidenceNoted } = evidenceSlice.actions;
