import * as z from 'zod';
import { TRIP_STATUSES } from '../rules/trip-status';
import { messageLog } from './message';
import { optional, text, timestamp } from './primitives';
import { extras, logEntry, problem, signature } from './trip-log';

export const BOOKERS = ['client', 'dispatcher'] as const;

const stop = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  note: z.string().nullable(),
});
export type Stop = z.infer<typeof stop>;

/** What was booked and where it stands. It never holds a fare or card digits. */
export const booking = z.object({
  id: z.string(),
  companyId: z.string(),
  driverId: z.string().nullable(),
  status: z.enum(TRIP_STATUSES),
  reference: z.string().nullable(),
  bookedBy: z.enum(BOOKERS),
  passengerName: z.string(),
  passengerSurname: z.string().nullable(),
  passengerCompany: z.string().nullable(),
  passengerCompanyLogoUrl: z.string().nullable(),
  passengerPhone: z.string(),
  pickupAddress: z.string(),
  pickupCity: z.string().nullable(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  dropoffAddress: z.string(),
  dropoffCity: z.string().nullable(),
  dropoffLat: z.number(),
  dropoffLng: z.number(),
  stops: z.array(stop),
  pickupAt: timestamp,
  pickupTimeZone: z.string(),
  pickupUtcOffsetMin: z.number(),
  pickupZoneLabel: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  flightCarrier: z.string().nullable(),
  flightNumber: z.string().nullable(),
  flightDate: z.string().nullable(),
  vehicleLabel: z.string(),
  notes: z.string().nullable(),
  declineReason: z.string().nullable(),
  acceptedAt: timestamp.nullable(),
  finishedAt: timestamp
    .nullable()
    .describe('When it was completed or cancelled'),
  updatedAt: timestamp.describe('Later with every change'),
  assignment: z.number().describe('Rises each time the trip starts over'),
});
export type Booking = z.infer<typeof booking>;

/** A booking with the work that its present driver has done on it. */
export const trip = booking
  .extend({
    logEntries: z.array(logEntry),
    signature: signature.nullable(),
    extras: extras.nullable(),
    messages: z.array(messageLog),
    problems: z.array(problem),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof trip>;

export const reservation = booking
  .extend({ driverName: z.string().nullable() })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservation>;

export const MAX_DECLINE_REASON = 200;

export const declineInput = z.object({
  reason: optional(text(MAX_DECLINE_REASON)),
});

/** The answer to every queued write. */
export const uploadReceipt = z.object({
  evidenceOnly: z
    .boolean()
    .describe('Kept, but the trip was cancelled or reassigned first'),
  trip: trip.nullable().describe("Null when it is no longer the caller's"),
});
export type UploadReceipt = z.infer<typeof uploadReceipt>;
