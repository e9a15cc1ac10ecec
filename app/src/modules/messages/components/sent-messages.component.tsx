import type { ReactNode } from 'react';
import type { TripView } from '../../trips/store/trip-view';

export function SentMessages(_: { trip: TripView }): ReactNode {
  return null;
}
