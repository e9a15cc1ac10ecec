import * as z from 'zod';
import { id, timestamp } from './primitives';

export const ALERT_TYPES = [
  'trip_offered',
  'trip_changed',
  'trip_withdrawn',
  'trip_cancelled',
  'flight_changed',
  'new_reservation',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

const alertTime = z.object({
  at: timestamp,
  utcOffsetMin: z.number(),
  zoneLabel: z.string(),
  withDay: z.boolean(),
});
export type AlertTime = z.infer<typeof alertTime>;

export const alert = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(ALERT_TYPES),
    tripId: z.string(),
    title: z.string(),
    body: z.string(),
    bodyParts: z
      .array(z.union([z.string(), alertTime]))
      .describe(
        'The body with its times apart, for the phone to write its own way',
      ),
    tone: z.enum(['info', 'good', 'caution', 'bad']),
    muted: z.boolean().describe("Switched off by the user's preferences"),
    read: z.boolean(),
    createdAt: timestamp,
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alert>;

export const MAX_ALERT_RECEIPTS = 500;
const alertIds = z.array(id).max(MAX_ALERT_RECEIPTS).default([]);

export const alertReceipts = z.object({
  shownIds: alertIds,
  readIds: alertIds,
});
export type AlertReceipts = z.output<typeof alertReceipts>;

/** What a driver must not miss. These are mailed when no device shows them. */
export const URGENT_ALERT_TYPES: readonly AlertType[] = [
  'trip_offered',
  'trip_changed',
  'trip_withdrawn',
  'trip_cancelled',
];
