import {
  arrivalOf,
  bestTime,
  dayNumber,
  type Airport,
  type FlightLeg,
} from '@landau/contract';
import { HOUR_MS } from '../../core/time';
import { readZone } from '../../core/time-zones';
import type { AeroAirport, AeroRecord } from './aeroapi-replies';
import type { ProvidedLeg } from './flight-provider.interface';

const CARRIES_ON_WITHIN_MS = 22 * HOUR_MS;

/** What a flight that is not coming must not seem to promise. */
const NO_ARRIVAL = {
  estimatedArrival: null,
  actualArrival: null,
  landedAt: null,
  terminal: null,
  gate: null,
  baggageBelt: null,
  progressPercent: null,
};

function zoneOf(
  timeZone: string | null,
  at: string | null,
): Pick<Airport, 'utcOffsetMin' | 'zoneLabel'> {
  try {
    const zone = readZone(timeZone ?? '', new Date(at ?? Date.now()));
    return { utcOffsetMin: zone.utcOffsetMin, zoneLabel: zone.zoneLabel };
  } catch {
    return { utcOffsetMin: null, zoneLabel: null };
  }
}

function airportOf(
  airport: AeroAirport | null,
  at: string | null,
): Airport | null {
  const code = airport?.code_iata ?? airport?.code;
  if (!airport || !code) return null;
  const { name, city, timezone } = airport;
  return { code, name, city, ...zoneOf(timezone, at) };
}

function statusOf(record: AeroRecord): FlightLeg['status'] {
  if (record.diverted) return 'diverted';
  if (record.actual_on ?? record.actual_in) return 'landed';
  // The flag means "no longer tracked", which after take-off is no cancellation.
  if (record.cancelled) return record.actual_off ? 'unknown' : 'cancelled';
  if (record.actual_off ?? record.actual_out) return 'active';
  const planned =
    record.scheduled_out ?? record.scheduled_off ?? record.scheduled_in;
  return planned ? 'scheduled' : 'unknown';
}

/** Times at the gate, or on the runway for an airport that reports none. */
function timesOf(
  record: AeroRecord,
  gate: 'out' | 'in',
  runway: 'off' | 'on',
): Record<'scheduled' | 'estimated' | 'actual' | 'best', string | null> {
  const reportsGate =
    record[`scheduled_${gate}`] ?? record[`estimated_${gate}`];
  const scheduled =
    record[`scheduled_${gate}`] ?? record[`scheduled_${runway}`];
  const estimated =
    record[`estimated_${gate}`] ?? record[`estimated_${runway}`];
  const actual =
    record[`actual_${gate}`] ??
    (reportsGate ? null : record[`actual_${runway}`]);
  return {
    scheduled,
    estimated,
    actual,
    best: actual ?? estimated ?? scheduled,
  };
}

function legOf(record: AeroRecord): ProvidedLeg {
  const departure = timesOf(record, 'out', 'off');
  const arrival = timesOf(record, 'in', 'on');
  const origin = airportOf(record.origin, departure.best);
  const destination = airportOf(
    record.destination,
    arrival.best ?? departure.best,
  );
  const day =
    departure.scheduled &&
    dayNumber(Date.parse(departure.scheduled), origin?.utcOffsetMin ?? 0);
  const status = statusOf(record);
  const { operator_icao: icao, operator_iata: iata, flight_number } = record;
  return {
    id: [record.ident, origin?.code, destination?.code, day].join(' '),
    operator: flight_number ? { icao, iata, number: flight_number } : null,
    idents: [record.ident, ...record.codeshares],
    status,
    origin,
    destination,
    divertedTo: null,
    scheduledDeparture: departure.scheduled,
    estimatedDeparture: departure.estimated,
    actualDeparture: departure.actual,
    departureTerminal: record.terminal_origin,
    departureGate: record.gate_origin,
    tookOffAt: record.actual_off,
    progressPercent: record.progress_percent,
    landedAt: record.actual_on,
    scheduledArrival: arrival.scheduled,
    estimatedArrival: arrival.estimated,
    actualArrival: arrival.actual,
    terminal: record.terminal_destination,
    gate: record.gate_destination,
    baggageBelt: record.baggage_claim,
    ...(status === 'diverted' && NO_ARRIVAL),
    ...(status === 'cancelled' && { ...NO_ARRIVAL, estimatedDeparture: null }),
  };
}

const departureMs = (leg: ProvidedLeg): number =>
  Date.parse(leg.scheduledDeparture ?? '');

/** Flies a diverted plane's passengers on. Tomorrow's flight does not count. */
function carriesOn(leg: ProvidedLeg, diverted: ProvidedLeg): boolean {
  const laterByMs = departureMs(leg) - departureMs(diverted);
  return (
    diverted.divertedTo !== null &&
    leg.origin?.code === diverted.divertedTo.code &&
    leg.destination?.code === diverted.destination?.code &&
    laterByMs > 0 &&
    laterByMs < CARRIES_ON_WITHIN_MS
  );
}

/** To the passenger it is still the flight that they booked, only late. */
const resumed = (booked: ProvidedLeg, onward: ProvidedLeg): ProvidedLeg => ({
  ...onward,
  id: booked.id,
  scheduledDeparture: booked.scheduledDeparture,
  scheduledArrival: booked.scheduledArrival ?? onward.scheduledArrival,
  ...(onward.status !== 'cancelled' && {
    estimatedArrival: onward.estimatedArrival ?? onward.scheduledArrival,
  }),
});

/** A diversion is the booked leg, flagged, and a record that reads as a normal arrival elsewhere. */
function joinDiversion(sameFlight: ProvidedLeg[]): ProvidedLeg | undefined {
  const booked = sameFlight.filter(leg => leg.status === 'diverted').at(-1);
  const flown = sameFlight.find(leg => leg.status !== 'diverted');
  if (!booked || !flown) return booked ?? flown;
  if (flown.destination?.code === booked.destination?.code)
    return resumed(booked, flown);
  return {
    ...booked,
    divertedTo: flown.destination,
    diversionEndsAt: bestTime(arrivalOf(flown)),
    actualDeparture: booked.actualDeparture ?? flown.actualDeparture,
    tookOffAt: booked.tookOffAt ?? flown.tookOffAt,
  };
}

/** One leg for each flight that a passenger could have booked. */
export function legsOf(records: AeroRecord[]): ProvidedLeg[] {
  const flightIds = new Set(records.map(record => record.fa_flight_id));
  const legs = [...flightIds].flatMap(
    id =>
      joinDiversion(
        records.filter(record => record.fa_flight_id === id).map(legOf),
      ) ?? [],
  );
  return legs
    .filter(leg => !legs.some(other => carriesOn(leg, other)))
    .map(leg => {
      const onward = legs.find(other => carriesOn(other, leg));
      return onward ? resumed(leg, onward) : leg;
    });
}
