import type { Booking, Flight } from '@landau/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { synced } from '../../../core/sync/sync.slice';
import { flightCode } from '../../trips/flight-code';

const KEPT_FLIGHTS = 50;

interface FlightsState {
  /** The latest result for each booking, most recently received last. */
  results: { booking: string; flight: Flight }[];
  lastAlertId: string | null;
}

const initialState: FlightsState = { results: [], lastAlertId: null };

/** A trip that is moved to another flight never shows the old one's result. */
const bookingOf = (trip: Booking): string =>
  [trip.id, flightCode(trip), trip.flightDate].join();

export const flightsSlice = createSlice({
  name: 'flights',
  initialState,
  reducers: {
    flightReceived(
      state,
      {
        payload: { trip, flight },
      }: PayloadAction<{ trip: Booking; flight: Flight }>,
    ) {
      const booking = bookingOf(trip);
      const known = state.results.find(result => result.booking === booking);
      // A slow reply must not undo a newer one.
      if (known && known.flight.fetchedAt > flight.fetchedAt) return;
      state.results = [
        ...state.results.filter(result => result !== known),
        { booking, flight },
      ].slice(-KEPT_FLIGHTS);
    },
  },
  // The sync brings muted alerts too.
  extraReducers: builder =>
    builder.addCase(synced, (state, { payload }) => {
      for (const { id, type } of payload.alerts) {
        if (type === 'flight_changed') state.lastAlertId = id;
      }
    }),
  selectors: {
    selectLastFlightAlertId: state => state.lastAlertId,
  },
});

export const { flightReceived } = flightsSlice.actions;
export const { selectLastFlightAlertId } = flightsSlice.selectors;

export function selectFlight(
  trip: Booking,
): (state: { flights: FlightsState }) => Flight | undefined {
  const booking = bookingOf(trip);
  return ({ flights }) =>
    flights.results.find(result => result.booking === booking)?.flight;
}
