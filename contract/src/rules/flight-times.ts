import type { Airport, Flight, FlightLeg } from '../schemas/flight';
import type { Booking } from '../schemas/trip';
import type { ZonedTime } from './wall-clock';

/** A flight's arrival or its departure. */
export interface FlightEnd {
  airport: Airport | null;
  scheduled: string | null;
  estimated: string | null;
  actual: string | null;
  terminal: string | null;
  gate: string | null;
}

export const arrivalOf = (leg: FlightLeg): FlightEnd => ({
  airport: leg.destination,
  scheduled: leg.scheduledArrival,
  estimated: leg.estimatedArrival,
  actual: leg.actualArrival,
  terminal: leg.terminal,
  gate: leg.gate,
});

export const departureOf = (leg: FlightLeg): FlightEnd => ({
  airport: leg.origin,
  scheduled: leg.scheduledDeparture,
  estimated: leg.estimatedDeparture,
  actual: leg.actualDeparture,
  terminal: leg.departureTerminal,
  gate: leg.departureGate,
});

export const bestTime = (end: FlightEnd): string | null =>
  end.actual ?? end.estimated ?? end.scheduled;

export const minutesBetween = (from: string, to: string): number =>
  Math.trunc((Date.parse(to) - Date.parse(from)) / 60_000);

/** An arrival pickup is booked at most this long before the scheduled arrival. */
const MAX_ARRIVAL_PICKUP_LEAD_MIN = 45;

/**
 * True if `leg` departs after `pickupAt`. A delayed departure counts only if
 * `pickupAt` is too early to be a pickup for the scheduled arrival.
 */
export function isOutbound(leg: FlightLeg, pickupAt: string): boolean {
  const getMinutesAfterPickup = (time: string | null): number =>
    time ? minutesBetween(pickupAt, time) : 0;
  const isDelayedDeparture =
    getMinutesAfterPickup(bestTime(departureOf(leg))) > 0 &&
    getMinutesAfterPickup(leg.scheduledArrival) > MAX_ARRIVAL_PICKUP_LEAD_MIN;
  return (
    getMinutesAfterPickup(leg.scheduledDeparture) > 0 || isDelayedDeparture
  );
}

/** The end of the flight that the car goes to. */
export const servedEnd = (leg: FlightLeg, pickupAt: string): FlightEnd =>
  isOutbound(leg, pickupAt) ? departureOf(leg) : arrivalOf(leg);

/** Below zero when early. */
export function minutesLate(end: FlightEnd): number | null {
  const expected = end.actual ?? end.estimated;
  return end.scheduled && expected
    ? minutesBetween(end.scheduled, expected)
    : null;
}

const ON_TIME_WITHIN_MIN = 5;

export function punctuality(lateMin: number): 'late' | 'early' | 'on time' {
  if (Math.abs(lateMin) < ON_TIME_WITHIN_MIN) return 'on time';
  return lateMin > 0 ? 'late' : 'early';
}

/** It is not coming to where it was due. */
export const isDisrupted = (status: Flight['status']): boolean =>
  status === 'cancelled' || status === 'diverted';

/** An airport whose zone the provider leaves out reads in the pickup's. */
export const airportTime = (
  at: string,
  airport: Airport | null,
  trip: Pick<Booking, 'pickupUtcOffsetMin' | 'pickupZoneLabel'>,
): ZonedTime => ({
  at,
  utcOffsetMin: airport?.utcOffsetMin ?? trip.pickupUtcOffsetMin,
  zoneLabel: airport?.zoneLabel ?? trip.pickupZoneLabel,
});

export function gateText({
  terminal,
  gate,
}: Pick<FlightEnd, 'terminal' | 'gate'>): string | null {
  if (!terminal) return gate && `Gate ${gate}`;
  return gate ? `Terminal ${terminal}, gate ${gate}` : `Terminal ${terminal}`;
}

export const airportText = ({ city, code }: Airport): string =>
  city ? `${city} (${code})` : code;
