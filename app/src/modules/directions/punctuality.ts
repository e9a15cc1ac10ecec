import type { Booking, TripStatus } from '@landau/contract';
import type { Format } from '../../shared/format/format';
import type { Tone } from '../../shared/theme/tokens';
import { tripTime } from '../trips/trip-text';

const NOT_THERE_YET: TripStatus[] = ['offered', 'accepted', 'en_route'];
const TIGHT_MIN = 5;
const NO_HURRY_MIN = 180;

/** How an arrival stands against the pickup time. Null once the driver has been there. */
export function punctuality(
  trip: Booking,
  { arriveAtMs, durationS }: { arriveAtMs: number; durationS: number },
  format: Format,
): { label: string; tone: Tone } | null {
  if (!NOT_THERE_YET.includes(trip.status)) return null;
  const pickupAtMs = Date.parse(trip.pickupAt);
  const spareMin = Math.round((pickupAtMs - arriveAtMs) / 60_000);
  const gap = format.duration(Math.abs(spareMin) * 60);

  if (spareMin < 0) return { label: `${gap} late`, tone: 'bad' };
  if (spareMin === 0) return { label: 'Just in time', tone: 'caution' };
  if (spareMin <= NO_HURRY_MIN)
    return {
      label: `${gap} early`,
      tone: spareMin < TIGHT_MIN ? 'caution' : 'good',
    };
  const leaveAt = new Date(pickupAtMs - durationS * 1000).toISOString();
  return {
    label: `Leave by ${format.time(tripTime(trip, leaveAt))}`,
    tone: 'info',
  };
}
