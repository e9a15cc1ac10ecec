import type { Booking } from '@landau/contract';

/** Null unless the trip has both a flight number and a date. */
export const flightCode = ({
  flightCarrier,
  flightNumber,
  flightDate,
}: Booking): string | null =>
  flightNumber && flightDate
    ? `${flightCarrier ?? ''} ${flightNumber}`.trim()
    : null;
