import * as z from 'zod';
import {
  between,
  id,
  instant,
  latitude,
  longitude,
  timestamp,
} from './primitives';

export const MAX_POSITIONS_PER_BATCH = 5000;

const orNull = <Schema extends z.ZodType>(schema: Schema) =>
  z.union([schema.nullable(), z.unknown().transform(() => null)]);

export const positionInput = z.object({
  tripId: id,
  lat: latitude,
  lng: longitude,
  // Receivers write an unknown speed or heading as -1. The place still counts.
  speedMps: orNull(between(0, 1000)).optional(),
  heading: orNull(between(0, 360)).optional(),
  recordedAt: instant,
});
export type PositionInput = z.output<typeof positionInput>;

/** A bad row reads as null, so that it cannot hold up the rest. */
export const positionBatch = z.object({
  positions: z
    .array(orNull(positionInput))
    .max(
      MAX_POSITIONS_PER_BATCH,
      `Send at most ${MAX_POSITIONS_PER_BATCH} at a time`,
    ),
});

export const positionReceipt = z.object({
  stored: z.number(),
  duplicates: z.number().describe('Already stored for this driver and time'),
  skipped: z
    .number()
    .describe('Invalid, or for a trip the driver never accepted'),
});
export type PositionReceipt = z.infer<typeof positionReceipt>;

export const vehiclePosition = z
  .object({
    id: z.string(),
    driverId: z.string(),
    tripId: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    speedMps: z.number().nullable(),
    heading: z.number().nullable(),
    recordedAt: timestamp,
  })
  .meta({ id: 'VehiclePosition' });
export type VehiclePosition = z.infer<typeof vehiclePosition>;
