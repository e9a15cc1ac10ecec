import { MAX_WAIT_MINUTES } from '@landau/contract';
import type { TripView } from '../trips/store/trip-view';
import { entryFor } from '../trips/store/trips.selector';

/** Waiting counts from the pickup time, or from arrival if the driver came late. */
export function waitStart(
  trip: TripView,
): { atMs: number; from: 'pickup time' | 'arrival' } | null {
  const arrival = entryFor(trip, 'on_location');
  if (!arrival) return null;
  const [arrivedAtMs, pickupAtMs] = [
    Date.parse(arrival.recordedAt),
    Date.parse(trip.pickupAt),
  ];
  return arrivedAtMs > pickupAtMs
    ? { atMs: arrivedAtMs, from: 'arrival' }
    : { atMs: pickupAtMs, from: 'pickup time' };
}

export function suggestWait(
  trip: TripView,
): { minutes: number; basis: string } | null {
  const start = waitStart(trip);
  const boardedAt = entryFor(trip, 'passenger_on_board')?.recordedAt;
  const endedAt = boardedAt ?? trip.finishedAt;
  if (!start || !endedAt) return null;
  const minutes = Math.floor((Date.parse(endedAt) - start.atMs) / 60_000);
  if (minutes < 1 || minutes > MAX_WAIT_MINUTES) return null;
  return {
    minutes,
    basis: `from ${start.from} to ${boardedAt ? 'boarding' : 'cancellation'}`,
  };
}
