import {
  isRunning,
  TAB_STATUSES,
  type Stage,
  type TripTab,
} from '@landau/contract';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectQueue } from '../../../core/queue/queue.slice';
import { startsSlice } from './starts.slice';
import { layQueueOver, type EntryView, type TripView } from './trip-view';
import { tripsSlice } from './trips.slice';

export const entryFor = (trip: TripView, stage: Stage): EntryView | undefined =>
  trip.logEntries.find(entry => entry.stage === stage);

const selectSortedTrips = createSelector([tripsSlice.selectSlice], trips =>
  Object.values(trips).sort(
    (left, right) => Date.parse(left.pickupAt) - Date.parse(right.pickupAt),
  ),
);

/** Soonest pickup first. */
export const selectTripViews = createSelector(
  [selectSortedTrips, selectQueue],
  (trips, queue) =>
    trips.map(trip =>
      layQueueOver(
        trip,
        queue.filter(item => item.tripId === trip.id),
      ),
    ),
);

export const selectTrip =
  (tripId: string) =>
  (state: Parameters<typeof selectTripViews>[0]): TripView | undefined =>
    selectTripViews(state).find(trip => trip.id === tripId);

const inTab = (trips: TripView[], tab: TripTab): TripView[] =>
  trips.filter(trip => TAB_STATUSES[tab].includes(trip.status));

/** Returns the previous array when no trip in it changed, so that its subscribers are not notified. */
export const STABLE_ARRAY_OPTIONS = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export const selectOffers = createSelector(
  [selectTripViews],
  trips => inTab(trips, 'offered'),
  STABLE_ARRAY_OPTIONS,
);

export const selectUpcoming = createSelector(
  [selectTripViews],
  trips => inTab(trips, 'upcoming'),
  STABLE_ARRAY_OPTIONS,
);

export const selectPast = createSelector(
  [selectTripViews],
  trips => inTab(trips, 'past').reverse(),
  STABLE_ARRAY_OPTIONS,
);

const getStartTimeMs = (trip: TripView): number =>
  Date.parse(entryFor(trip, 'en_route')?.recordedAt ?? trip.updatedAt);

/** Most recently started first. */
export const selectRunningTrips = createSelector(
  [selectUpcoming, startsSlice.selectSlice],
  (trips, startOrder) => {
    const running = trips.filter(trip => isRunning(trip.status));
    const isOrderKnown = running.every(trip => startOrder.includes(trip.id));
    const getSortKey = (trip: TripView): number =>
      isOrderKnown ? startOrder.indexOf(trip.id) : -getStartTimeMs(trip);
    return running.sort((left, right) => getSortKey(left) - getSortKey(right));
  },
);

/** The running trip that started last. */
export const selectCurrentTrip = createSelector([selectRunningTrips], trips =>
  trips.at(0),
);

export type TripsState = Parameters<typeof selectCurrentTrip>[0];
