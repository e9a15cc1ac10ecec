import {
  passengerLabel,
  STAGE_NAMES,
  type Booking,
  type TripStatus,
  type ZonedTime,
} from '@landau/contract';
import type { UploadSubject } from '../../core/queue/queue.slice';
import type { ChipProps } from '../../shared/components';
import type { Format } from '../../shared/format/format';
import { counted, dotted } from '../../shared/format/words';

export const STATUS_CHIPS: Record<TripStatus, ChipProps> = {
  offered: { label: 'Offered', tone: 'caution' },
  accepted: { label: 'Accepted', tone: 'info' },
  declined: { label: 'Declined', tone: 'bad' },
  en_route: { label: STAGE_NAMES.en_route, tone: 'brass' },
  on_location: { label: STAGE_NAMES.on_location, tone: 'brass' },
  passenger_on_board: { label: 'On board', tone: 'brass' },
  completed: { label: 'Completed', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

/** At night the blue tint is the navy card's own colour, so it gives way there. */
export const onNavy = (chip: ChipProps): ChipProps =>
  chip.tone === 'info' ? { ...chip, tone: 'slate' } : chip;

/** Any time of a trip reads in the pickup's zone. By default, the pickup time itself. */
export const tripTime = (trip: Booking, at = trip.pickupAt): ZonedTime => ({
  at,
  utcOffsetMin: trip.pickupUtcOffsetMin,
  zoneLabel: trip.pickupZoneLabel,
});

export const tripTitle = (trip: Booking): string =>
  trip.reference ? `Trip ${trip.reference}` : 'Trip';

export const subjectOf = (trip: Booking): UploadSubject => ({
  tripId: trip.id,
  tripLabel: dotted(tripTitle(trip), passengerLabel(trip)),
});

export const driveText = (trip: Booking, format: Format): string =>
  dotted(
    format.distance(trip.distanceM),
    `about ${format.duration(trip.durationS)}`,
  );

export const stopsText = ({ stops }: Booking): string | null =>
  stops.length > 0 ? counted(stops.length, 'stop') : null;
