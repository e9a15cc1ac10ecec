import type { Booking } from '@landau/contract';

function span(trip: Booking): { from: number; to: number } {
  const from = Date.parse(trip.pickupAt);
  return { from, to: from + trip.durationS * 1000 };
}

export function findOverlap<Held extends Booking>(
  offer: Booking,
  accepted: Held[],
): Held | undefined {
  const wanted = span(offer);
  return accepted.find(trip => {
    const taken = span(trip);
    return (
      trip.id !== offer.id && wanted.from <= taken.to && taken.from <= wanted.to
    );
  });
}
