import { pickupPoint } from '@landau/contract';
import type { TripInput } from '@landau/contract/platform';
import { invalidField } from '../../core/http/api-error';
import { readZone, timeZoneAt, type Zone } from '../../core/time-zones';
import type { FareEntity } from '../charges/charges.entity';
import type { TripEntity } from '../trips/trip.entity';

export type BookingDetails = Pick<
  TripEntity,
  | Exclude<keyof TripInput & keyof TripEntity, 'driverId'>
  | 'pickupUtcOffsetMin'
  | 'pickupZoneLabel'
>;

function pickupZone(timeZone: string, pickupAt: Date): Zone {
  try {
    return readZone(timeZone, pickupAt);
  } catch {
    throw invalidField(
      'pickupTimeZone',
      'Must be a zone name like America/Chicago',
    );
  }
}

/** Splits what the platform sent into the trip's columns and its fare. */
export function readBooking(
  tripId: string,
  { driverId: _, chargeItems, prepaidMinor, card, ...sent }: TripInput,
): { details: BookingDetails; fare: FareEntity } {
  const itinerary = { ...sent, stops: sent.stops ?? [] };
  const pickupAt = new Date(sent.pickupAt);
  const zone = pickupZone(
    sent.pickupTimeZone ?? timeZoneAt(pickupPoint(itinerary)),
    pickupAt,
  );
  return {
    details: {
      ...itinerary,
      pickupAt,
      pickupTimeZone: zone.timeZone,
      pickupUtcOffsetMin: zone.utcOffsetMin,
      pickupZoneLabel: zone.zoneLabel,
    },
    fare: {
      tripId,
      chargeItems: chargeItems ?? [],
      prepaidMinor: prepaidMinor ?? 0,
      card,
    },
  };
}
