import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Health {
  /** Judged by the sync's own calls, never by what the system reports. */
  offline: boolean;
  lastSyncAtMs: number | null;
  storageFailed: boolean;
  unsentPositions: number;
}

const initialState: Health = {
  offline: false,
  lastSyncAtMs: null,
  storageFailed: false,
  unsentPositions: 0,
};

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    syncSucceeded(health, { payload }: PayloadAction<number | null>) {
      health.offline = false;
      health.lastSyncAtMs = payload;
    },
    syncFailed(health) {
      health.offline = true;
    },
    storageFailureSet(health, { payload }: PayloadAction<boolean>) {
      health.storageFailed = payload;
    },
    positionsCounted(health, { payload }: PayloadAction<number>) {
      health.unsentPositions = payload;
    },
  },
  selectors: {
    selectOffline: health => health.offline,
    selectLastSyncAtMs: health => health.lastSyncAtMs,
    selectStorageFailed: health => health.storageFailed,
    selectUnsentPositions: health => health.unsentPositions,
  },
});

export const {
  syncSucceeded,
  syncFailed,
  storageFailureSet,
  positionsCounted,
} = healthSlice.actions;
export const {
  selectOffline,
  selectLastSyncAtMs,
  selectStorageFailed,
  selectUnsentPositions,
} = healthSlice.selectors;
