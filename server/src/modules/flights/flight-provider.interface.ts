import type { FlightCode, FlightLeg } from '@landau/contract';
import { DAY_MS, MINUTE_MS } from '../../core/time';

export interface Airline {
  icao: string | null;
  iata: string | null;
  name: string;
}

export interface ProvidedLeg extends FlightLeg {
  /** Stays the same when the leg is retimed, or cancelled and filed again. */
  id: string;
  /** Its code with the airline that flies it. */
  operator: (Omit<Airline, 'name'> & { number: string }) | null;
  /** Every ICAO ident that it is sold under. */
  idents: string[];
  /** Arrival time at `divertedTo`. A diverted leg's own arrival times can all be null. */
  diversionEndsAt?: string | null;
}

export interface TimeSpan {
  fromMs: number;
  untilMs: number;
}

/** Each call is billed, and rejects with a `ProviderFailure`. */
export interface FlightProvider {
  /** Airlines can share an IATA code. */
  airlines(carrier: string): Promise<Airline[]>;
  legs(code: FlightCode, departing: TimeSpan): Promise<ProvidedLeg[]>;
}

export const FAILURE_MESSAGES = {
  flights_not_set_up: 'Flight status is not set up. Ask your dispatcher',
  flight_provider_down: 'The flight data service is down. Try again shortly',
  flight_provider_slow:
    'The flight data service is taking too long. Try again shortly',
  flight_provider_busy: 'The flight data service is busy. Try again shortly',
};
export type FailureCode = keyof typeof FAILURE_MESSAGES;

/** Its message is for the operator's log. */
export class ProviderFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}

export const PROVIDER_TIMEOUT_MS = 5000;

// A little inside the provider's limits, in case our clocks differ.
export const SEES_BACK_MS = 10 * DAY_MS - 5 * MINUTE_MS;
export const SEES_AHEAD_MS = 2 * DAY_MS - 5 * MINUTE_MS;
