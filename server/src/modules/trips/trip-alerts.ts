import {
  isFinished,
  passengerLabel,
  type Alert,
  type AlertTime,
  dayNumber,
} from '@landau/contract';
import { isSame } from '../../core/equality';
import type { AlertDraft } from '../alerts/alerts.service';
import { currentDriverOf } from './trip-access';
import type { TripEntity } from './trip.entity';

/** Only the names go into an alert: the values may be addresses or phone numbers. */
const WATCHED_FIELDS: Record<string, (keyof TripEntity)[]> = {
  'pickup address': ['pickupAddress', 'pickupCity', 'pickupLat', 'pickupLng'],
  'drop-off address': [
    'dropoffAddress',
    'dropoffCity',
    'dropoffLat',
    'dropoffLng',
  ],
  stops: ['stops'],
  passenger: ['passengerName', 'passengerSurname', 'passengerCompany'],
  "passenger's phone": ['passengerPhone'],
  flight: ['flightCarrier', 'flightNumber', 'flightDate'],
  vehicle: ['vehicleLabel'],
  notes: ['notes'],
};

const HEADLINES = {
  trip_offered: { title: 'New trip offer', tone: 'info' },
  trip_withdrawn: { title: 'Trip withdrawn', tone: 'bad' },
  trip_cancelled: { title: 'Trip cancelled', tone: 'bad' },
  new_reservation: { title: 'New client reservation', tone: 'info' },
} as const;

type AlertText = Pick<Alert, 'type' | 'title' | 'tone' | 'bodyParts'>;

const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

const pickupTime = (trip: TripEntity, withDay: boolean): AlertTime => ({
  at: trip.pickupAt.toISOString(),
  utcOffsetMin: trip.pickupUtcOffsetMin,
  zoneLabel: trip.pickupZoneLabel,
  withDay,
});

const pickupDay = (trip: TripEntity): number =>
  dayNumber(trip.pickupAt.getTime(), trip.pickupUtcOffsetMin);

export const headline = (
  type: keyof typeof HEADLINES,
  trip: TripEntity,
): AlertText => ({
  type,
  ...HEADLINES[type],
  bodyParts: [
    pickupTime(trip, true),
    ` · ${trip.pickupCity ?? passengerLabel(trip)}`,
  ],
});

function describeChange(
  before: TripEntity,
  after: TripEntity,
): AlertText | null {
  const moved = !isSame(before.pickupAt, after.pickupAt);
  const edited = Object.entries(WATCHED_FIELDS)
    .filter(([, fields]) =>
      fields.some(field => !isSame(before[field], after[field])),
    )
    .map(([name]) => name);
  const [first, ...others] = moved ? ['pickup time', ...edited] : edited;
  if (!first) return null;

  const withDay = pickupDay(before) !== pickupDay(after);
  const when = moved
    ? [pickupTime(before, withDay), ' → ', pickupTime(after, withDay)]
    : [pickupTime(after, true)];
  const what = others.length > 0 ? [` · New ${edited.join(', ')}`] : [];
  return {
    type: 'trip_changed',
    tone: 'caution',
    title: others.length > 0 ? 'Trip changed' : `${capitalised(first)} changed`,
    bodyParts: [...when, ...what, ` · ${passengerLabel(after)}`],
  };
}

export function alertsFor(
  before: TripEntity | null,
  after: TripEntity,
): AlertDraft[] {
  const tell = (trip: TripEntity, text: AlertText | null): AlertDraft[] => {
    const userId = currentDriverOf(trip);
    // Only news of a mere offer can be muted.
    const preference =
      trip.status === 'offered' ? 'notifyTripOffers' : undefined;
    return userId && text
      ? [{ ...text, userId, tripId: trip.id, preference }]
      : [];
  };
  if (before?.assignment !== after.assignment) {
    return [
      ...(before ? tell(before, headline('trip_withdrawn', before)) : []),
      ...tell(after, headline('trip_offered', after)),
    ];
  }
  if (isFinished(before.status)) return [];
  const cancelled = after.status === 'cancelled';
  return tell(
    before,
    cancelled
      ? headline('trip_cancelled', after)
      : describeChange(before, after),
  );
}
