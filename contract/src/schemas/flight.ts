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

export const flight = z
  .object({
    carrier: z.string(),
    number: z.string(),
    scheduledArrival: timestamp.nullable(),
    estimatedArrival: timestamp.nullable(),
    actualArrival: timestamp.nullable(),
    terminal: z.string().nullable(),
    gate: z.string().nullable(),
    status: z.enum(FLIGHT_STATUSES),
    fetchedAt: timestamp,
    stale: z.boolean().describe('The last good result, after a failed refresh'),
  })
  .meta({ id: 'Flight' });
export type Flight = z.infer<typeof flight>;
