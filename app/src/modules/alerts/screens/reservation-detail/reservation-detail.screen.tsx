import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../core/screens';
import {
  Card,
  EmptyState,
  NavyLine,
  Screen,
  Skeleton,
  Text,
} from '../../../../shared/components';
import { failureText } from '../../../../shared/format/failure-text';
import { dotted } from '../../../../shared/format/words';
import { FactsCard } from '../../../trips/components/facts-card.component';
import { ItineraryCard } from '../../../trips/components/itinerary-card.component';
import { PassengerCard } from '../../../trips/components/passenger-card.component';
import { PickupHeading } from '../../../trips/components/pickup-heading.component';
import {
  reservationChip,
  useReservation,
} from './reservation-detail.view-model';

export function ReservationDetailScreen({
  route,
}: ScreenProps<'ReservationDetail'>): ReactNode {
  const {
    data: reservation,
    error,
    isFetching,
    refetch,
  } = useReservation(route.params.tripId);
  if (!reservation) {
    return (
      <Screen title="Reservation">
        {isFetching ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title="Could not open this reservation"
            text={failureText(error)}
            action={{ label: 'Try again', onPress: refetch }}
          />
        )}
      </Screen>
    );
  }
  const { bookedBy, reference, driverName } = reservation;
  return (
    <Screen title="Reservation">
      <Card navy>
        <PickupHeading trip={reservation} chip={reservationChip(reservation)} />
        <NavyLine
          icon="calendar-outline"
          text={dotted(
            bookedBy === 'client'
              ? 'Booked by the client'
              : 'Booked by dispatch',
            reference,
          )}
        />
        {driverName && <NavyLine icon="person-outline" text={driverName} />}
      </Card>
      <PassengerCard trip={reservation} />
      <ItineraryCard trip={reservation} />
      <FactsCard trip={reservation} />
      <Text type="secondary" color="muted" centered>
        Read-only. Dispatch assigns and changes reservations.
      </Text>
    </Screen>
  );
}
