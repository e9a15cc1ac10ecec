import {
  dropoffPoint,
  pickupPoint,
  type Booking,
  type Point,
} from '@landau/contract';
import type { PlaceKey } from '../../core/screens';

export interface Place extends Point {
  key: PlaceKey;
  role: string;
  address: string;
  detail: string | null;
  icon: 'radio-button-on' | 'ellipse-outline' | 'location';
}

/** The pickup, each stop and the drop-off, in driving order. */
export const placesOf = (trip: Booking): Place[] => [
  {
    key: 'pickup',
    role: 'Pickup',
    address: trip.pickupAddress,
    detail: trip.pickupCity,
    icon: 'radio-button-on',
    ...pickupPoint(trip),
  },
  ...trip.stops.map(({ note, ...stop }, index): Place => ({
    key: index,
    role: `Stop ${index + 1}`,
    detail: note,
    icon: 'ellipse-outline',
    ...stop,
  })),
  {
    key: 'dropoff',
    role: 'Drop-off',
    address: trip.dropoffAddress,
    detail: trip.dropoffCity,
    icon: 'location',
    ...dropoffPoint(trip),
  },
];
