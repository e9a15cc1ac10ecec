import { optional, text } from '@landau/contract';
import * as z from 'zod';

// One odd detail must not cost the whole flight.
const label = optional(text(200)).catch(null);
const time = optional(z.iso.datetime()).catch(null);

const airport = z.object({
  code: label,
  code_iata: label,
  name: label,
  city: label,
  timezone: label,
});
export type AeroAirport = z.output<typeof airport>;

const record = z.object({
  ident: text(200),
  fa_flight_id: z.string(),
  operator_icao: label,
  operator_iata: label,
  flight_number: label,
  codeshares: z.array(text(200)).catch([]),
  diverted: z.boolean(),
  cancelled: z.boolean(),
  origin: optional(airport),
  destination: optional(airport),
  progress_percent: z.number().min(0).max(100).nullable().catch(null),
  baggage_claim: label,
  gate_origin: label,
  gate_destination: label,
  terminal_origin: label,
  terminal_destination: label,
  scheduled_out: time,
  estimated_out: time,
  actual_out: time,
  scheduled_off: time,
  estimated_off: time,
  actual_off: time,
  scheduled_on: time,
  estimated_on: time,
  actual_on: time,
  scheduled_in: time,
  estimated_in: time,
  actual_in: time,
});
export type AeroRecord = z.output<typeof record>;

export const flightsPage = z.object({
  flights: z.array(record),
  links: optional(z.object({ next: optional(z.string()) })),
});

const operator = z.object({
  icao: label,
  iata: label,
  name: text(200),
  shortname: label,
});

export const operatorReply = operator.extend({
  alternatives: z.array(operator).catch([]),
});
