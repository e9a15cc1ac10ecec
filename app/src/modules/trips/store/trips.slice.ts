import { isFinished, type SyncReply, type Trip } from '@landau/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { synced } from '../../../core/sync/sync.slice';

export type TripsById = Record<string, Trip>;

const CACHED_PAST_TRIPS = 200;

function take(trips: TripsById, arrivals: Trip[]): void {
  for (const trip of arrivals) {
    // A slow reply must not undo a newer one.
    if (trip.updatedAt > (trips[trip.id]?.updatedAt ?? ''))
      trips[trip.id] = trip;
  }
}

const keeping = (trips: TripsById, keep: (trip: Trip) => boolean): TripsById =>
  Object.fromEntries(Object.entries(trips).filter(([, trip]) => keep(trip)));

/** Trips as the server last told them. Screens read them through `selectTripViews`. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {} as TripsById,
  reducers: {
    tripsReceived: (trips, { payload }: PayloadAction<Trip[]>) =>
      take(trips, payload),
    /** Spares a later offer of the same trip. */
    assignmentEnded: (
      trips,
      { payload }: PayloadAction<Pick<Trip, 'id' | 'assignment'>>,
    ) =>
      keeping(
        trips,
        ({ id, assignment }) =>
          id !== payload.id || assignment !== payload.assignment,
      ),
  },
  extraReducers: builder =>
    builder.addCase(synced, (trips, { payload }) => {
      const kept = keeping(
        original(trips) ?? trips,
        trip => !isGone(trip, payload),
      );
      take(kept, payload.trips);
      return kept;
    }),
});

export const { tripsReceived, assignmentEnded } = tripsSlice.actions;

/** A snapshot lists every open trip, but only the latest of the finished ones. */
export const isGone = (trip: Trip, reply: SyncReply): boolean =>
  reply.reset
    ? !isFinished(trip.status) && !reply.trips.some(({ id }) => id === trip.id)
    : reply.removedTripIds.includes(trip.id);

/** Paging far back through Past must not outgrow the one key that holds the cache. */
export function trimForCache(trips: TripsById): TripsById {
  const finishTimes = Object.values(trips).flatMap(
    trip => trip.finishedAt ?? [],
  );
  const oldestKept = finishTimes.sort().at(-CACHED_PAST_TRIPS) ?? '';
  return keeping(trips, trip => (trip.finishedAt ?? oldestKept) >= oldestKept);
}
