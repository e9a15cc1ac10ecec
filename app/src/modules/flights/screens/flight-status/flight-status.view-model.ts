import {
  airportTime,
  isDisrupted,
  type Booking,
  type Flight,
} from '@landau/contract';
import { isRefusal } from '../../../../core/api/api-failure';
import { failureText } from '../../../../shared/format/failure-text';
import type { Format } from '../../../../shared/format/format';
import { flightCode } from '../../../trips/flight-code';

export const UNAVAILABLE = 'Flight data unavailable';

/** The server's advice on a bad code is meant for whoever typed it. */
export const whyUnavailable = (error: Error, trip: Booking): string =>
  isRefusal(error, 'invalid')
    ? `“${flightCode(trip)}” is not an airline code and flight number. Check the flight with dispatch`
    : failureText(error);

export function pendingArrivalText(
  flight: Flight,
  trip: Booking,
  format: Format,
): string {
  if (isDisrupted(flight.status)) return 'Not arriving';
  if (!flight.landedAt) return 'Not arrived yet';
  const landed = airportTime(flight.landedAt, flight.destination, trip);
  return `Landed ${format.time(landed)}, taxiing`;
}
