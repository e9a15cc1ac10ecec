import {
  bestTime,
  isDisrupted,
  isFinished,
  isOutbound,
  minutesBetween,
  servedEnd,
  type Booking,
  type Flight,
} from '@landau/contract';
import type { Format } from '../../shared/format/format';
import { tripTime } from '../trips/trip-text';
import { diversionText } from './flight-text';

export interface PickupStanding {
  text: string;
  /** Anything but `info` is a warning. */
  tone: 'info' | 'caution' | 'bad';
}

/** How the pickup stands against the flight. Null once there is no pickup left to plan. */
export function pickupStanding(
  flight: Flight,
  trip: Booking,
  format: Format,
): PickupStanding | null {
  if (isFinished(trip.status) || trip.status === 'passenger_on_board')
    return null;
  const pickupTime = format.time(tripTime(trip));
  if (isDisrupted(flight.status)) {
    const fate =
      flight.status === 'cancelled' ? 'cancelled' : diversionText(flight);
    return {
      tone: 'bad',
      text: `The flight was ${fate}. Ask dispatch about the ${pickupTime} pickup.`,
    };
  }
  const at = bestTime(servedEnd(flight, trip.pickupAt));
  if (!at) return null;
  const afterMin = minutesBetween(at, trip.pickupAt);
  const gap = format.duration(Math.abs(afterMin) * 60);
  const outbound = isOutbound(flight, trip.pickupAt);
  if (afterMin < 0 && !outbound) {
    const arrives = flight.actualArrival ? 'arrived' : 'now arrives';
    return {
      tone: 'caution',
      text: `Pickup is at ${pickupTime}, but the plane ${arrives} ${gap} later`,
    };
  }
  const relation =
    afterMin === 0 ? 'right at' : `${gap} ${afterMin > 0 ? 'after' : 'before'}`;
  return {
    tone: 'info',
    text: `Pickup at ${pickupTime} is ${relation} ${outbound ? 'departure' : 'arrival'}`,
  };
}
