import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isRefusal } from '../../../core/api/api-failure';
import { EmptyState, Screen, Skeleton } from '../../../shared/components';
import { failureText } from '../../../shared/format/failure-text';
import { useService, useStack } from '../../../shared/hooks';
import { useTrip } from '../hooks/use-trip.hook';
import { TripHistory } from '../services/trip-history.service';
import type { TripView } from '../store/trip-view';

function MissingTrip({ tripId }: { tripId: string }): ReactNode {
  const history = useService(TripHistory);
  const { popToTop } = useStack();
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['missing-trip', tripId],
    queryFn: () => history.load(tripId).then(() => null),
    gcTime: 0,
  });
  if (isFetching) return <Skeleton />;
  return isRefusal(error, 'not_found') ? (
    <EmptyState
      icon="swap-horizontal"
      title="This trip is no longer yours"
      text="It was reassigned or withdrawn. Anything that you logged on it still goes to dispatch."
      action={{ label: 'Back to trips', onPress: popToTop }}
    />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Could not open this trip"
      text={failureText(error)}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}

interface Props {
  tripId: string;
  children(trip: TripView): ReactNode;
}

/** Draws a screen with its trip, or explains why the trip is not there. */
export function WithTrip({ tripId, children }: Props): ReactNode {
  const trip = useTrip(tripId);
  if (trip) return children(trip);
  return (
    <Screen title="Trip">
      <MissingTrip tripId={tripId} />
    </Screen>
  );
}
