import {
  airportTime,
  flightCodeText,
  isDisrupted,
  servedEnd,
  type Booking,
  type Flight,
} from '@landau/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Chip, Column, Row, Text } from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { flightChip, flightHeadline } from '../flight-text';
import { FlightRoute } from './flight-route.component';

export function FlightCard({
  flight,
  trip,
}: {
  flight: Flight;
  trip: Booking;
}): ReactNode {
  const format = useFormat();
  const { scheduled, airport } = servedEnd(flight, trip.pickupAt);
  const { caption, time } = flightHeadline(flight, trip, format);
  return (
    <Card navy>
      <Column>
        <Row spread>
          <Text role="heading" type="heading" color="onNavy">
            {flightCodeText(flight)}
          </Text>
          <Chip {...flightChip(flight, trip, format)} />
        </Row>
        <Text type="secondary" color="onNavyMuted">
          {dotted(
            flight.carrierName,
            scheduled && format.date(airportTime(scheduled, airport, trip)),
            flight.operatedAs && `Operated as ${flight.operatedAs}`,
          )}
        </Text>
      </Column>
      <FlightRoute flight={flight} />
      <Column>
        <Text type="secondary" color="onNavyMuted">
          {caption}
        </Text>
        {time && (
          <Text
            type="display"
            color="onNavy"
            style={isDisrupted(flight.status) && styles.struck}
          >
            {time}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
