import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import type { PlaceKey } from '../../../core/screens';
import { Card, Text, TimelineStep } from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { placesOf } from '../places';

interface Props {
  trip: Booking;
  onNavigate?(target: PlaceKey): void;
}

export function ItineraryCard({ trip, onNavigate }: Props): ReactNode {
  return (
    <Card style={{ gap: 0 }}>
      {placesOf(trip).map(({ key, role, address, detail, icon }) => (
        <TimelineStep
          key={key}
          icon={icon}
          color="primary"
          isLast={key === 'dropoff'}
          tap={
            onNavigate && {
              label: `Directions to ${dotted(role, address, detail)}`,
              icon: 'navigate-outline',
              onPress: () => onNavigate(key),
            }
          }
        >
          <Text type="strong">{address}</Text>
          <Text type="secondary" color="muted">
            {dotted(role, detail)}
          </Text>
        </TimelineStep>
      ))}
    </Card>
  );
}
