import {
  airportText,
  airportTime,
  bestTime,
  gateText,
  isDisrupted,
  isOutbound,
  minutesLate,
  punctuality,
  servedEnd,
  type Booking,
  type Flight,
} from '@landau/contract';
import type { ChipProps } from '../../shared/components';
import type { Format } from '../../shared/format/format';
import { dotted } from '../../shared/format/words';

function delayChip(
  flight: Flight,
  trip: Booking,
  format: Format,
): ChipProps | null {
  const lateMin = minutesLate(servedEnd(flight, trip.pickupAt));
  if (lateMin === null) return null;
  const verdict = punctuality(lateMin);
  return verdict === 'on time'
    ? { label: 'On time', tone: 'good' }
    : {
        label: `${format.duration(Math.abs(lateMin) * 60)} ${verdict}`,
        tone: 'caution',
      };
}

const STATUS_CHIPS: Record<Flight['status'], ChipProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  active: { label: 'On its way', tone: 'info' },
  landed: { label: 'Landed', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
  diverted: { label: 'Diverted', tone: 'bad' },
  unknown: { label: 'Status unknown', tone: 'caution' },
};

const isExpected = ({ status }: Flight): boolean =>
  status === 'scheduled' || status === 'active';

export const flightChip = (
  flight: Flight,
  trip: Booking,
  format: Format,
): ChipProps =>
  (isExpected(flight) && delayChip(flight, trip, format)) ||
  STATUS_CHIPS[flight.status];

export const diversionText = ({ divertedTo }: Flight): string =>
  divertedTo ? `diverted to ${airportText(divertedTo)}` : 'diverted';

function phaseText(flight: Flight): string {
  if (flight.status === 'landed') return 'Taxiing';
  if (flight.status === 'scheduled') return 'Not departed';
  return flight.tookOffAt ? 'In the air' : 'Left the gate';
}

/** The one time that matters to the driver, and the words over it. */
export function flightHeadline(
  flight: Flight,
  trip: Booking,
  format: Format,
): { caption: string; time: string | null } {
  const end = servedEnd(flight, trip.pickupAt);
  const outbound = isOutbound(flight, trip.pickupAt);
  const at = bestTime(end);
  if (!at) return { caption: 'No arrival time given', time: null };
  const zoned = airportTime(at, end.airport, trip);
  const day = format.day(zoned);
  const headline = (...words: (string | false)[]) => ({
    caption: dotted(...words, day !== 'Today' && day),
    time: format.time(zoned),
  });

  if (end.actual) return headline(outbound ? 'Departed' : 'Arrived');
  if (isDisrupted(flight.status))
    return headline(outbound ? 'Was leaving' : 'Was due');
  if (flight.status === 'unknown') return headline('Last expected');
  const secondsLeft = (Date.parse(at) - format.nowMs) / 1000;
  const countdown = secondsLeft > 0 && `in ${format.duration(secondsLeft)}`;
  return outbound
    ? headline(countdown ? `Departs ${countdown}` : 'Due to depart')
    : headline(
        phaseText(flight),
        countdown ? `at the gate ${countdown}` : 'due at the gate',
      );
}

/** What follows the flight's code in a one-line summary. */
export function flightSummary(
  flight: Flight,
  trip: Booking,
  format: Format,
): string {
  if (flight.status === 'cancelled') return 'is cancelled';
  if (flight.status === 'diverted') return diversionText(flight);
  const end = servedEnd(flight, trip.pickupAt);
  const outbound = isOutbound(flight, trip.pickupAt);
  const at = (!outbound && flight.landedAt) || bestTime(end);
  if (!at || flight.status === 'unknown') return 'status unknown';
  const time = format.time(airportTime(at, end.airport, trip));
  if (flight.status === 'landed' && !outbound)
    return dotted(
      `landed ${time}`,
      end.gate ? `Gate ${end.gate}` : gateText(end),
    );
  const leaves = end.actual ? 'departed' : 'departs';
  return dotted(
    `${outbound ? leaves : 'due'} ${time}`,
    delayChip(flight, trip, format)?.label,
  );
}
