import {
  arrivalOf,
  bestTime,
  dayNumber,
  departureOf,
  isOutbound,
  minutesBetween,
  servedEnd,
  type FlightEnd,
} from '@landau/contract';
import type { ProvidedLeg } from './flight-provider.interface';

export interface Pickup {
  pickupAt: string;
  pickupUtcOffsetMin: number;
  /** The leg that the driver has been hearing about. */
  legId: string | null;
}

const USUAL_LEAD_MIN = 150;
const HANDICAP_MIN = 60;
const BEFORE_ARRIVAL_WEIGHT = 3;
const FITS_WITHIN_MIN = 120;

const plannedTime = (end: FlightEnd): string | null =>
  end.scheduled ?? bestTime(end);

/**
 * How far a pickup is from a leg. A through flight lands and leaves again within
 * the hour, so plain nearness would mix its legs up: people are met just after an
 * arrival, and collected hours before a departure.
 */
function gapMin(
  leg: ProvidedLeg,
  { pickupAt }: Pickup,
  timeOf: typeof bestTime,
): number {
  const at =
    timeOf(servedEnd(leg, pickupAt)) ??
    leg.diversionEndsAt ??
    leg.scheduledDeparture;
  if (!at) return Number.MAX_SAFE_INTEGER;
  const leadMin = minutesBetween(pickupAt, at);
  if (isOutbound(leg, pickupAt))
    return HANDICAP_MIN + Math.abs(leadMin - USUAL_LEAD_MIN);
  return leadMin > 0 ? leadMin * BEFORE_ARRIVAL_WEIGHT : -leadMin;
}

/** Most pickups are set by the timetable, and a few are moved to follow a delay. */
const distanceMin = (leg: ProvidedLeg, pickup: Pickup): number =>
  Math.min(
    gapMin(leg, pickup, plannedTime),
    gapMin(leg, pickup, bestTime) + HANDICAP_MIN,
  );

export const fitsPickup = (leg: ProvidedLeg, pickup: Pickup): boolean =>
  distanceMin(leg, pickup) <= FITS_WITHIN_MIN;

function isOnDay(end: FlightEnd, day: number, usualOffsetMin = 0): boolean {
  const at = plannedTime(end);
  const utcOffsetMin = end.airport?.utcOffsetMin ?? usualOffsetMin;
  return at !== null && dayNumber(Date.parse(at), utcOffsetMin) === day;
}

/** A leg that was filed again leaves a cancelled twin behind, which loses the tie. */
const lowest = (
  legs: ProvidedLeg[],
  rank: (leg: ProvidedLeg) => number,
): ProvidedLeg | undefined =>
  [...legs].sort(
    (one, other) =>
      rank(one) - rank(other) ||
      Number(one.status === 'cancelled') - Number(other.status === 'cancelled'),
  )[0];

/** The date is the local one of the arrival or of the departure: dispatchers type both. */
export function chooseLeg(
  legs: ProvidedLeg[],
  date: string,
  pickup: Pickup | null,
): ProvidedLeg | undefined {
  const day = dayNumber(Date.parse(date), 0);
  const onDay = (endOf: typeof arrivalOf): ProvidedLeg[] =>
    legs.filter(leg => isOnDay(endOf(leg), day, pickup?.pickupUtcOffsetMin));

  if (!pickup) {
    const first = (endOf: typeof arrivalOf): ProvidedLeg | undefined =>
      lowest(onDay(endOf), leg => Date.parse(plannedTime(endOf(leg)) ?? ''));
    return first(arrivalOf) ?? first(departureOf);
  }

  const distance = (leg: ProvidedLeg): number => distanceMin(leg, pickup);
  const fits = (leg: ProvidedLeg): boolean => fitsPickup(leg, pickup);
  const isPickupDay =
    dayNumber(Date.parse(pickup.pickupAt), pickup.pickupUtcOffsetMin) === day;
  const matches = [
    ...onDay(arrivalOf),
    ...onDay(departureOf),
    // A plane due at 23:50 is met at 00:20, and booked under the pickup's date.
    ...(isPickupDay ? legs.filter(fits) : []),
  ];
  const followed = matches.filter(leg => leg.id === pickup.legId && fits(leg));
  return lowest(followed, distance) ?? lowest(matches, distance);
}
