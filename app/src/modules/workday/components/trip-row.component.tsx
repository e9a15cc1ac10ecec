import { passengerLabel } from '@landau/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  Column,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import type { Format } from '../../../shared/format/format';
import { dotted } from '../../../shared/format/words';
import { useStack } from '../../../shared/hooks';
import { SPACE } from '../../../shared/theme';
import type { TripView } from '../../trips/store/trip-view';
import { STATUS_CHIPS, stopsText, tripTime } from '../../trips/trip-text';

export interface TripItemProps {
  trip: TripView;
  format: Format;
}

export const TripRow = memo(function TripRow({
  trip,
  format,
}: TripItemProps): ReactNode {
  const { navigate } = useStack();
  const [digits, ...suffixes] = format.time(tripTime(trip)).split(' ');
  return (
    <Touchable onPress={() => navigate('TripDetail', { tripId: trip.id })}>
      <Card style={styles.card}>
        <Column style={styles.time}>
          <Text type="heading">{digits}</Text>
          {suffixes.length > 0 && (
            <Text type="secondary" color="muted">
              {suffixes.join(' ')}
            </Text>
          )}
        </Column>
        <Row fill spread style={styles.summary}>
          <Column style={styles.names}>
            <Text type="strong">{passengerLabel(trip)}</Text>
            <Text type="secondary" color="muted">
              {dotted(trip.pickupCity ?? trip.pickupAddress, stopsText(trip))}
            </Text>
          </Column>
          <Chip {...STATUS_CHIPS[trip.status]} />
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  time: { minWidth: 66 },
  summary: { rowGap: SPACE.xs },
  names: { flexShrink: 1 },
});
