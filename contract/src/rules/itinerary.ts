import type { Booking } from '../schemas/trip';
import type { Point } from './geo';

type Itinerary = Pick<
  Booking,
  'pickupLat' | 'pickupLng' | 'dropoffLat' | 'dropoffLng' | 'stops'
>;

/** A surname is never guessed from the full name. */
export const passengerLabel = (
  trip: Pick<Booking, 'passengerName' | 'passengerSurname'>,
): string => trip.passengerSurname ?? trip.passengerName;

export const pickupPoint = (trip: Itinerary): Point => ({
  lat: trip.pickupLat,
  lng: trip.pickupLng,
});

export const dropoffPoint = (trip: Itinerary): Point => ({
  lat: trip.dropoffLat,
  lng: trip.dropoffLng,
});

export const waypointsOf = (trip: Itinerary): Point[] => [
  pickupPoint(trip),
  ...trip.stops.map(({ lat, lng }) => ({ lat, lng })),
  dropoffPoint(trip),
];

export const nextTarget = (status: Booking['status']): 'pickup' | 'dropoff' =>
  status === 'passenger_on_board' || status === 'completed'
    ? 'dropoff'
    : 'pickup';
