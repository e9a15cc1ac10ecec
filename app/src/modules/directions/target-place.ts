import { nextTarget, type Booking } from '@landau/contract';
import type { PlaceKey } from '../../core/screens';
import { placesOf, type Place } from '../trips/places';

/** The place asked for. With none, or a stop that dispatch has since removed, the trip's next target. */
export function targetPlace(trip: Booking, asked?: PlaceKey): Place {
  return (
    placesOf(trip).find(({ key }) => key === asked) ??
    targetPlace(trip, nextTarget(trip.status))
  );
}
