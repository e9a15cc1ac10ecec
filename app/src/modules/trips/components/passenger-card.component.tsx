import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  RoundButton,
  Row,
  Text,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { usePhone } from '../../account/use-phone.hook';

export function PassengerCard({ trip }: { trip: Booking }): ReactNode {
  const { display, dial } = usePhone(trip.passengerPhone);
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text type="lead">{trip.passengerName}</Text>
          <Text type="secondary" color="muted">
            {dotted(trip.passengerCompany, display)}
          </Text>
        </Column>
        <RoundButton tinted icon="call" label="Call passenger" onPress={dial} />
      </Row>
    </Card>
  );
}
