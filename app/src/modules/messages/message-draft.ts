import {
  fillPlaceholders,
  messageBody,
  placeholdersIn,
  type Booking,
  type PlaceholderValues,
} from '@landau/contract';
import * as z from 'zod';

// Every other placeholder comes from a field that a trip or a user must have.
export const FILL_IN_ETA = 'Replace {eta} with the minutes until you arrive';

export const placeholderValues = (
  trip: Booking,
  driverName: string,
  driveS: number | undefined,
): PlaceholderValues => ({
  eta:
    driveS === undefined
      ? undefined
      : String(Math.max(1, Math.round(driveS / 60))),
  pickupPlace: trip.pickupAddress,
  passengerName: trip.passengerName,
  driverName,
  vehicle: trip.vehicleLabel,
});

export const asksForEta = (body: string): boolean =>
  placeholdersIn(body).includes('eta');

/** Fills once more, as the ETA may have arrived after the driver began to edit. */
export const messageDraft = (values: PlaceholderValues) =>
  z.object({
    body: z
      .string()
      .transform(body => fillPlaceholders(body, values))
      .pipe(messageBody.refine(body => !asksForEta(body), FILL_IN_ETA)),
  });
