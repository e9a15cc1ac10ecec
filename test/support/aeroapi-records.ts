import { legsOf } from '../../server/src/modules/flights/aeroapi-legs';
import { flightsPage } from '../../server/src/modules/flights/aeroapi-replies';

const TIME_ZONES = {
  LHR: 'Europe/London',
  JFK: 'America/New_York',
  BOS: 'America/New_York',
  MDW: 'America/Chicago',
  DEN: 'America/Denver',
  LAX: 'America/Los_Angeles',
  SYD: 'Australia/Sydney',
};

const createAirport = (code: keyof typeof TIME_ZONES) => ({
  code,
  code_iata: code,
  timezone: TIME_ZONES[code],
});

/** A record in AeroAPI's shape. `departureTime` and `arrivalTime` have the form `04T14:05` (March 2027, UTC). */
export const createAeroRecord = (
  originCode,
  destinationCode,
  departureTime: string,
  arrivalTime: string,
  fields = {},
) => ({
  ident: 'BAW117',
  fa_flight_id: `BAW117-${originCode}-${departureTime}`,
  operator_icao: 'BAW',
  operator_iata: 'BA',
  flight_number: '117',
  codeshares: null,
  diverted: false,
  cancelled: false,
  origin: createAirport(originCode),
  destination: createAirport(destinationCode),
  scheduled_out: toMarchTimestamp(departureTime),
  scheduled_in: toMarchTimestamp(arrivalTime),
  estimated_in: toMarchTimestamp(arrivalTime),
  terminal_destination: '8',
  gate_destination: '14',
  ...fields,
});

export const toMarchTimestamp = (time: string) => `2027-03-${time}:00Z`;

export const parseLegs = (...flights: object[]) =>
  legsOf(flightsPage.parse({ flights, links: null }).flights);
