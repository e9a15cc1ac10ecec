import type { Alert, AlertReceipts, SyncReply } from '@landau/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { synced } from '../../../core/sync/sync.slice';

const KEPT_ALERTS = 200;

interface AlertsState {
  /** Oldest first. */
  list: Alert[];
  /** False until the first sync, whose alerts are old news. */
  primed: boolean;
  toShowIds: string[];
  /** What the server has yet to be told. */
  receipts: AlertReceipts;
}

const initialState: AlertsState = {
  list: [],
  primed: false,
  toShowIds: [],
  receipts: { shownIds: [], readIds: [] },
};

const without = (ids: string[], gone: string[]): string[] =>
  ids.filter(id => !gone.includes(id));

/** The one way in, whether by sync or by push, so that each alert shows once. */
function receive(state: AlertsState, alerts: Alert[], isNews: boolean): void {
  if (alerts.length === 0) return;
  for (const alert of alerts) {
    if (state.list.some(({ id }) => id === alert.id)) continue;
    state.list.push(alert);
    if (isNews && !alert.read) state.toShowIds.push(alert.id);
  }
  state.list.sort(
    (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
  );
  const dropped = state.list.splice(0, state.list.length - KEPT_ALERTS);
  state.toShowIds = without(
    state.toShowIds,
    dropped.map(({ id }) => id),
  );
}

function retire(state: AlertsState, ids: string[]): void {
  for (const alert of state.list) alert.read ||= ids.includes(alert.id);
  state.toShowIds = without(state.toShowIds, ids);
}

/** An offer that no longer stands is no news. Nobody saw it, so no receipt is sent. */
function retireOffers(
  state: AlertsState,
  { reset, trips, removedTripIds }: SyncReply,
): void {
  const outdated = state.list.filter(({ type, read, tripId }) => {
    if (type !== 'trip_offered' || read) return false;
    const trip = trips.find(({ id }) => id === tripId);
    return trip
      ? trip.status !== 'offered'
      : reset || removedTripIds.includes(tripId);
  });
  if (outdated.length > 0)
    retire(
      state,
      outdated.map(({ id }) => id),
    );
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertPushed: (state, { payload }: PayloadAction<Alert>) =>
      receive(state, [payload], true),
    alertShown(state, { payload }: PayloadAction<string>) {
      state.toShowIds = without(state.toShowIds, [payload]);
      state.receipts.shownIds.push(payload);
    },
    /** Counted in a summary. That is not shown, so the server still mails them. */
    alertsSummarised(state, { payload }: PayloadAction<string[]>) {
      state.toShowIds = without(state.toShowIds, payload);
    },
    alertsRead(state, { payload }: PayloadAction<string[]>) {
      retire(state, payload);
      state.receipts.readIds.push(...payload);
    },
    receiptsSent({ receipts }, { payload }: PayloadAction<AlertReceipts>) {
      receipts.shownIds = without(receipts.shownIds, payload.shownIds);
      receipts.readIds = without(receipts.readIds, payload.readIds);
    },
  },
  extraReducers: builder =>
    builder.addCase(synced, (state, { payload }) => {
      receive(state, payload.alerts, state.primed);
      state.primed = true;
      retireOffers(state, payload);
    }),
  selectors: {
    selectAlerts: state => state.list,
    selectToShowIds: state => state.toShowIds,
    selectReceipts: state => state.receipts,
  },
});

export const {
  alertPushed,
  alertShown,
  alertsSummarised,
  alertsRead,

  receiptsSent,
} = alertsSlice.actions;
export const { selectAlerts, selectReceipts } = alertsSlice.selectors;

export const selectUnread = createSelector([selectAlerts], alerts =>
  alerts.filter(alert => !alert.read),
);

export const selectToShow = createSelector(
  [selectAlerts, alertsSlice.selectors.selectToShowIds],
  (alerts, ids) => alerts.filter(alert => ids.includes(alert.id)),
);
