import {
  airportTime,
  minutesLate,
  punctuality,
  type Booking,
  type FlightEnd,
} from '@landau/contract';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';

interface Props {
  end: FlightEnd;
  trip: Booking;
  /** Stands in for the actual time until there is one. */
  pending: string;
}

export function FlightTimes({ end, trip, pending }: Props): ReactNode {
  const format = useFormat();
  const isOff = punctuality(minutesLate(end) ?? 0) !== 'on time';
  const shown = (at: string | null, stressed = false): ReactNode =>
    at && (
      <Text type="strong" color={stressed ? 'caution' : 'ink'}>
        {format.moment(airportTime(at, end.airport, trip))}
      </Text>
    );
  return (
    <ListCard>
      <ListRow label="Scheduled" value={shown(end.scheduled) ?? 'Not given'} />
      <ListRow
        label="Estimated"
        value={shown(end.estimated, isOff && !end.actual) ?? 'No estimate'}
      />
      <ListRow label="Actual" value={shown(end.actual, isOff) ?? pending} />
    </ListCard>
  );
}
