import {
  bestTime,
  isDisrupted,
  servedEnd,
  type FlightLeg,
} from '@landau/contract';
import { HOUR_MS, MINUTE_MS } from '../../core/time';

export const WATCH_LEAD_MS = 36 * HOUR_MS;
export const QUICKEST_PACE_MS = 2 * MINUTE_MS;
export const PATIENT_PACE_MS = 10 * MINUTE_MS;

const OVERDUE_AFTER_MS = 30 * MINUTE_MS;
const GIVES_UP_AFTER_MS = 8 * HOUR_MS;

const PACES = [
  { untilLeftMs: 12 * HOUR_MS, everyMs: 6 * HOUR_MS },
  { untilLeftMs: 4 * HOUR_MS, everyMs: 2 * HOUR_MS },
  { untilLeftMs: 90 * MINUTE_MS, everyMs: 30 * MINUTE_MS },
  { untilLeftMs: 40 * MINUTE_MS, everyMs: PATIENT_PACE_MS },
];

/** With no leg known, the pickup is the best guess at when the plane is due. */
const dueAtMs = (leg: FlightLeg | null, pickupAt: string): number =>
  Date.parse((leg && bestTime(servedEnd(leg, pickupAt))) ?? pickupAt);

/** How long after one look at a flight the next is due. */
export function pauseMs(
  leg: FlightLeg | null,
  pickupAt: string,
  lookedAtMs: number,
): number {
  const leftMs = dueAtMs(leg, pickupAt) - lookedAtMs;
  const pace = PACES.find(({ untilLeftMs }) => leftMs > untilLeftMs);
  const isNotImminent =
    leftMs < -OVERDUE_AFTER_MS || (leg !== null && isDisrupted(leg.status));
  return Math.max(
    // A slow pace never sleeps into the next one's time.
    pace ? Math.min(pace.everyMs, leftMs - pace.untilLeftMs) : 0,
    isNotImminent ? PATIENT_PACE_MS : QUICKEST_PACE_MS,
  );
}

/** Nothing is left to tell, or the trip was forgotten in an open status. */
export function isPastWatching(
  leg: FlightLeg | null,
  pickupAt: string,
  nowMs: number,
): boolean {
  if (leg && servedEnd(leg, pickupAt).actual) return true;
  // Some airports never report the gate.
  if (leg?.landedAt) return nowMs - dueAtMs(leg, pickupAt) > OVERDUE_AFTER_MS;
  const lastMs = Math.max(dueAtMs(leg, pickupAt), Date.parse(pickupAt));
  return nowMs - lastMs > GIVES_UP_AFTER_MS;
}
