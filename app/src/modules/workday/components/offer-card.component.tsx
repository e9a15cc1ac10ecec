import { passengerLabel } from '@landau/contract';
import { memo, type ReactNode } from 'react';
import {
  Card,
  Chip,
  Column,
  Row,
  Text,
  TimelineStep,
  Touchable,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useStack } from '../../../shared/hooks';
import { OfferActions } from '../../trips/components/offer-actions.component';
import { OverlapNotice } from '../../trips/components/overlap-notice.component';
import { flightCode } from '../../trips/flight-code';
import {
  driveText,
  STATUS_CHIPS,
  stopsText,
  tripTime,
} from '../../trips/trip-text';
import type { TripItemProps } from './trip-row.component';

export const OfferCard = memo(function OfferCard({
  trip,
  format,
}: TripItemProps): ReactNode {
  const { navigate } = useStack();
  const endsInAnotherCity =
    trip.dropoffCity !== null && trip.dropoffCity !== trip.pickupCity;
  return (
    <Card>
      <Touchable onPress={() => navigate('TripDetail', { tripId: trip.id })}>
        <Column gap="md">
          <Column>
            <Row spread>
              <Text type="heading">{format.dayAndTime(tripTime(trip))}</Text>
              <Chip {...STATUS_CHIPS[trip.status]} />
            </Row>
            <Text type="secondary" color="muted">
              {dotted(
                passengerLabel(trip),
                trip.vehicleLabel,
                flightCode(trip),
              )}
            </Text>
          </Column>
          <Column>
            <TimelineStep icon="radio-button-on" color="primary" isLast={false}>
              <Text type="strong">{trip.pickupCity ?? trip.pickupAddress}</Text>
              <Text type="secondary" color="muted">
                {trip.pickupCity ? trip.pickupAddress : 'Pickup'}
              </Text>
            </TimelineStep>
            <TimelineStep icon="location" color="primary" isLast>
              <Text type="strong">
                {endsInAnotherCity ? trip.dropoffCity : trip.dropoffAddress}
              </Text>
              <Text type="secondary" color="muted">
                {dotted(driveText(trip, format), stopsText(trip))}
              </Text>
            </TimelineStep>
          </Column>
        </Column>
      </Touchable>
      <OverlapNotice offer={trip} />
      <OfferActions trip={trip} />
    </Card>
  );
});
