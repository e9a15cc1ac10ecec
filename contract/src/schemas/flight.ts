import * as z from 'zod';
import { calendarDate, id, optional, text, timestamp } from './primitives';

export const FLIGHT_STATUSES = [
  'scheduled',
  'active',
  'landed',
  'cancelled',
  'diverted',
  'unknown',
] as const;

export const flightQuery = z.object({
  carrier: optional(text(10)),
  number: text(16),
  date: calendarDate,
  tripId: optional(id),
});
export type FlightQuery = z.output<typeof flightQuery>;

const label = z.string().nullable();
const time = timestamp.nullable();

const airport = z.object({
  code: z.string(),
  name: label,
  city: label,
  utcOffsetMin: z.number().nullable().describe('While the plane is there'),
  zoneLabel: label,
});
export type Airport = z.infer<typeof airport>;

/** One take-off and one landing. Departures and arrivals are times at the gate. */
const flightLeg = z.object({
  scheduledArrival: time,
  estimatedArrival: time,
  actualArrival: time,
  terminal: label,
  gate: label,
  status: z.enum(FLIGHT_STATUSES),
  baggageBelt: label,
  origin: airport.nullable(),
  destination: airport.nullable().describe('As booked, also when diverted'),
  divertedTo: airport.nullable(),
  scheduledDeparture: time,
  estimatedDeparture: time,
  actualDeparture: time,
  departureTerminal: label,
  departureGate: label,
  tookOffAt: time,
  landedAt: time.describe('On the runway, some minutes before the gate'),
  progressPercent: z.number().nullable(),
});
export type FlightLeg = z.infer<typeof flightLeg>;

export const flight = z
  .object({
    carrier: z.string(),
    number: z.string(),
    ...flightLeg.shape,
    carrierName: label,
    operatedAs: label.describe("A codeshare's code with the airline flying it"),
    delayMin: z.number().nullable().describe('Below zero when arriving early'),
    fetchedAt: timestamp,
    stale: z.boolean().describe('The last good result, after a failed refresh'),
  })
  .meta({ id: 'Flight' });
export type Flight = z.infer<typeof flight>;
