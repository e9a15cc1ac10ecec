import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';
import { flightCode } from '../flight-code';
import { driveText } from '../trip-text';

export function FactsCard({ trip }: { trip: Booking }): ReactNode {
  const flight = flightCode(trip);
  return (
    <ListCard>
      <ListRow icon="car-sport-outline" label={trip.vehicleLabel} />
      {trip.notes && (
        <ListRow icon="document-text-outline" label={trip.notes} />
      )}
      {flight && <ListRow icon="airplane-outline" label={flight} />}
      <ListRow
        icon="speedometer-outline"
        label={driveText(trip, useFormat())}
      />
    </ListCard>
  );
}
