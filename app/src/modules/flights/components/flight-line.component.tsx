import {
  awaitsPassenger,
  isFinished,
  isRunning,
  type Booking,
} from '@landau/contract';
import type { ReactNode } from 'react';
import { isRefusal } from '../../../core/api/api-failure';
import { NavyLine } from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { flightCode } from '../../trips/flight-code';
import { flightSummary } from '../flight-text';
import { useFlight } from '../hooks/use-flight.hook';
import { pickupStanding } from '../pickup-standing';

function problemText(error: Error): string {
  if (isRefusal(error, 'flight_out_of_range')) return 'No live status yet';
  return isRefusal(error, 'flight_not_found', 'invalid')
    ? 'Flight not found'
    : 'Flight data unavailable';
}

function LiveLine({ trip, code }: { trip: Booking; code: string }): ReactNode {
  const format = useFormat();
  const { flight, error, unavailable } = useFlight(trip, {
    polling: isRunning(trip.status) && awaitsPassenger(trip.status),
  });
  if (!flight)
    return (
      <NavyLine
        icon="airplane"
        text={dotted(code, error && problemText(error))}
      />
    );
  const { tone = 'info' } = pickupStanding(flight, trip, format) ?? {};
  return (
    <NavyLine
      icon="airplane"
      stressed={tone !== 'info'}
      text={dotted(
        `${code} ${flightSummary(flight, trip, format)}`,
        unavailable && `as of ${format.moment(format.here(flight.fetchedAt))}`,
      )}
    />
  );
}

/** A finished trip's flight is looked up only when the driver opens it. */
export function FlightLine({ trip }: { trip: Booking }): ReactNode {
  const code = flightCode(trip);
  return (
    code && !isFinished(trip.status) && <LiveLine trip={trip} code={code} />
  );
}
