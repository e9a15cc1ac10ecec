import * as z from 'zod';
import { STAGES } from '../rules/trip-status';
import { imageBase64 } from './image';
import {
  amountMinor,
  between,
  choice,
  exactlyNamed,
  id,
  instant,
  latitude,
  longitude,
  optional,
  text,
  timestamp,
  whole,
} from './primitives';

const SIGNERS = ['passenger', 'driver'] as const;

export const PROBLEM_KINDS = [
  'no_show',
  'running_late',
  'vehicle_trouble',
] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

/** Sent with queued work, so that it cannot move a later offer of the same trip. */
const assignment = whole(0, 1_000_000)
  .optional()
  .describe("The trip's `assignment` when the driver did this");

const placeInput = { lat: optional(latitude), lng: optional(longitude) };
const place = { lat: z.number().nullable(), lng: z.number().nullable() };

const isWholePlace = (at: { lat: number | null; lng: number | null }) =>
  (at.lat === null) === (at.lng === null);
const HALF_A_PLACE = {
  path: ['lng'],
  error: 'Give both lat and lng, or neither',
};

export const signerName = text(120, 'Enter the name of the person signing');
export const signingReason = text(200, 'Say why the passenger did not sign');

const signatureInput = z
  .object(
    {
      id,
      signerName,
      imageBase64,
      signedBy: choice(SIGNERS).default('passenger'),
      reason: optional(signingReason),
    },
    { error: 'Must be a signature' },
  )
  .refine(signed => signed.signedBy === 'passenger' || signed.reason !== null, {
    path: ['reason'],
    error: 'Say why the passenger did not sign',
  });
export type SignatureInput = z.output<typeof signatureInput>;

export const logEntryInput = z
  .object({
    id,
    stage: choice(STAGES),
    recordedAt: instant,
    ...placeInput,
    accuracyM: optional(between(0, 40_000_000)),
    offline: z.boolean().default(false),
    lowAccuracy: z.boolean().default(false),
    signature: optional(exactlyNamed(signatureInput)),
    assignment,
  })
  .refine(isWholePlace, HALF_A_PLACE)
  .refine(entry => entry.stage !== 'dropped_off' || entry.signature !== null, {
    path: ['signature'],
    error: 'A signature is needed to complete the trip',
  })
  .refine(entry => entry.stage === 'dropped_off' || entry.signature === null, {
    path: ['signature'],
    error: 'Only the drop-off takes a signature',
  });
export type LogEntryInput = z.output<typeof logEntryInput>;

export const logEntry = z
  .object({
    id: z.string(),
    tripId: z.string(),
    driverId: z.string(),
    stage: z.enum(STAGES),
    recordedAt: timestamp.describe("By the phone's clock"),
    receivedAt: timestamp.describe("By the server's clock"),
    ...place,
    accuracyM: z.number().nullable(),
    offline: z.boolean(),
    lowAccuracy: z.boolean(),
    assignment: z.number(),
    evidenceOnly: z
      .boolean()
      .describe('Arrived after the trip was cancelled or reassigned'),
  })
  .meta({ id: 'TripLogEntry' });
export type LogEntry = z.infer<typeof logEntry>;

export const signature = z
  .object({
    id: z.string(),
    tripId: z.string(),
    driverId: z.string(),
    signerName: z.string(),
    signedBy: z.enum(SIGNERS),
    reason: z.string().nullable(),
    signedAt: timestamp,
    ...place,
    imagePath: z.string().describe('A PNG, fetched with the same bearer'),
  })
  .meta({ id: 'Signature' });
export type Signature = z.infer<typeof signature>;

export const MAX_WAIT_MINUTES = 1440;

export const extrasInput = z.object({
  waitMinutes: whole(0, MAX_WAIT_MINUTES),
  tollsMinor: amountMinor,
  parkingMinor: amountMinor,
  note: optional(text(1000)),
});
export type ExtrasInput = z.output<typeof extrasInput>;

export const extras = z
  .object({
    waitMinutes: z.number(),
    tollsMinor: z.number(),
    parkingMinor: z.number(),
    note: z.string().nullable(),
  })
  .meta({ id: 'TripExtras' });
export type Extras = z.infer<typeof extras>;

export const problemDetails = z.object({
  kind: choice(PROBLEM_KINDS),
  note: optional(text(500)),
});
export type ProblemDetails = z.output<typeof problemDetails>;

export const problemInput = problemDetails
  .extend({ id, reportedAt: instant, ...placeInput })
  .refine(isWholePlace, HALF_A_PLACE);
export type ProblemInput = z.output<typeof problemInput>;

export const problem = z
  .object({
    id: z.string(),
    driverId: z.string(),
    kind: z.enum(PROBLEM_KINDS),
    note: z.string().nullable(),
    reportedAt: timestamp,
    ...place,
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problem>;
