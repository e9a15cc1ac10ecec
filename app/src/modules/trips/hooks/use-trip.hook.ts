import { useSelector } from 'react-redux';
import type { TripView } from '../store/trip-view';
import { selectTrip } from '../store/trips.selector';

export const useTrip = (tripId: string): TripView | undefined =>
  useSelector(selectTrip(tripId));
