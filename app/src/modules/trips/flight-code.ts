import { flightCodeText, readFlightCode, type Booking } from '@landau/contract';

/** Null unless the trip has both a flight number and a date. What is no flight code shows as typed. */
export function flightCode({
  flightCarrier,
  flightNumber,
  flightDate,
}: Booking): string | null {
  if (!flightNumber || !flightDate) return null;
  const code = readFlightCode(flightCarrier, flightNumber);
  return 'unreadable' in code
    ? `${flightCarrier ?? ''} ${flightNumber}`.trim()
    : flightCodeText(code);
}
