import { isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';
import { fullName, phoneNumber } from './account';
import { chargeItem, payment } from './charge';
import { MAX_STOPS } from './directions';
import {
  amountMinor,
  calendarDate,
  choice,
  id,
  instant,
  latitude,
  longitude,
  MAX_AMOUNT_MINOR,
  optional,
  text,
  timestamp,
  webAddress,
  whole,
} from './primitives';
import { BOOKERS, trip } from './trip';
import { signature } from './trip-log';

export const companyInput = z.object({
  name: text(120),
  logoUrl: optional(webAddress),
  dispatchPhone: optional(phoneNumber),
  country: optional(
    text(10)
      .toUpperCase()
      .refine(
        (code): boolean => isSupportedCountry(code),
        'Must be a two-letter country code, like US',
      ),
  ),
});
export type CompanyInput = z.output<typeof companyInput>;

const address = text(300);

export const tripInput = z.object({
  driverId: optional(id),
  reference: optional(text(40)),
  bookedBy: choice(BOOKERS).default('dispatcher'),
  passengerName: fullName,
  passengerSurname: optional(fullName),
  passengerCompany: optional(text(120)),
  passengerCompanyLogoUrl: optional(webAddress),
  passengerPhone: phoneNumber,
  pickupAddress: address,
  pickupCity: optional(text(120)),
  pickupLat: latitude,
  pickupLng: longitude,
  dropoffAddress: address,
  dropoffCity: optional(text(120)),
  dropoffLat: latitude,
  dropoffLng: longitude,
  stops: z
    .array(
      z.object({
        address,
        lat: latitude,
        lng: longitude,
        note: optional(text(200)),
      }),
    )
    .max(MAX_STOPS)
    .nullish(),
  pickupAt: instant,
  // An abbreviation would be misread: BST as Bangladesh, EST as having no summer time.
  pickupTimeZone: optional(
    text(64).regex(/\/|^UTC$/, 'Must be a zone name like America/Chicago'),
  ),
  flightCarrier: optional(text(10)),
  flightNumber: optional(text(16)),
  flightDate: optional(calendarDate),
  vehicleLabel: text(120),
  notes: optional(text(2000)),
  chargeItems: z
    .array(
      z.object({
        label: text(120),
        amountMinor: whole(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR).describe(
          'Below zero for a discount',
        ),
      }),
    )
    .max(50)
    .nullish(),
  prepaidMinor: optional(amountMinor),
  card: optional(
    z.object({
      reference: text(200),
      last4: text(10).regex(/^\d{4}$/, 'Must be four digits'),
    }),
  ),
});
export type TripInput = z.output<typeof tripInput>;

/** Everything on a trip, from every driver who held it. */
export const tripRecord = trip
  .extend({
    evidenceSignatures: z
      .array(signature)
      .describe('Arrived after the trip was cancelled or reassigned'),
    chargeItems: z.array(chargeItem),
    prepaidMinor: z.number(),
    card: z.object({ reference: z.string(), last4: z.string() }).nullable(),
    payments: z.array(payment),
  })
  .meta({ id: 'TripRecord' });
export type TripRecord = z.infer<typeof tripRecord>;

export const EVENT_TYPES = [
  'trip_accepted',
  'trip_declined',
  'stage_logged',
  'evidence_kept',
  'extras_saved',
  'problem_reported',
  'message_opened',
  'payment_pending',
  'payment_succeeded',
  'payment_failed',
  'alert_shown',
  'alert_unconfirmed',
  'flight_changed',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const platformEvent = z
  .object({
    id: z.string(),
    type: z.enum(EVENT_TYPES),
    tripId: z.string(),
    driverId: z.string(),
    data: z.record(z.string(), z.unknown()),
    createdAt: timestamp,
  })
  .meta({ id: 'Event' });
export type PlatformEvent = z.infer<typeof platformEvent>;
