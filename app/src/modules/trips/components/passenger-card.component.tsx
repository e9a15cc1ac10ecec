import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  RoundButton,
  Row,
  Text,
} from '../../../shared/components';
import { usePhone } from '../../account/use-phone.hook';

export function PassengerCard({ trip }: { trip: Booking }): ReactNode {
  const { display, dial } = usePhone(trip.passengerPhone);
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text type="lead">{trip.passengerName}</Text>
          <Row wrap style={{ columnGap: 0, rowGap: 0 }}>
            {trip.passengerCompany && (
              <Text
                type="secondary"
                color="muted"
              >{`${trip.passengerCompany} · `}</Text>
            )}
            <Text type="secondary" color="muted">
              {display}
            </Text>
          </Row>
        </Column>
        <RoundButton tinted icon="call" label="Call passenger" onPress={dial} />
      </Row>
    </Card>
  );
}
