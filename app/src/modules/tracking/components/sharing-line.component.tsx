import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { selectOffline } from '../../../core/health.slice';
import { NavyLine } from '../../../shared/components';
import { selectCurrentTrip } from '../../trips/store/trips.selector';
import { mayLocate } from '../location-problems';
import { locationAccessSlice } from '../store/location-access.slice';

export function SharingLine({ tripId }: { tripId: string }): ReactNode {
  const access = useSelector(locationAccessSlice.selectSlice);
  const offline = useSelector(selectOffline);
  const isTracked = useSelector(selectCurrentTrip)?.id === tripId;
  if (!isTracked || !access) return null;
  if (!mayLocate(access) || !access.servicesOn) {
    return (
      <NavyLine
        icon="alert-circle-outline"
        stressed
        text="Not sharing location"
      />
    );
  }
  return (
    <NavyLine
      icon="radio-outline"
      text={
        offline
          ? 'Recording location to send later'
          : 'Sharing location with dispatch'
      }
    />
  );
}
