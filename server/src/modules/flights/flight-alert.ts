import {
  airportText,
  airportTime,
  bestTime,
  dayNumber,
  flightCodeText,
  gateText,
  isOutbound,
  passengerLabel,
  punctuality,
  servedEnd,
  type Alert,
  type AlertTime,
  type Flight,
} from '@landau/contract';
import type { TripEntity } from '../trips/trip.entity';
import type { FlightChange } from './flight-news';

type Headline = [words: string, tone: Alert['tone']];

function delayHeadline(lateMin: number | null): Headline {
  if (lateMin === null) return ['has a new arrival time', 'caution'];
  const verdict = punctuality(lateMin);
  if (verdict === 'on time') return ['is back on time', 'good'];
  const minutes = Math.abs(lateMin) % 60;
  const hours = (Math.abs(lateMin) - minutes) / 60;
  const words = [
    'is',
    hours && `${hours} h`,
    minutes && `${minutes} min`,
    verdict,
  ];
  return [words.filter(Boolean).join(' '), 'caution'];
}

/** One alert for all that changed, under the weightiest change's headline. */
export function describeNews(
  [lead, ...others]: [FlightChange, ...FlightChange[]],
  flight: Flight,
  trip: TripEntity,
): Pick<Alert, 'title' | 'tone' | 'bodyParts'> {
  const pickupAt = trip.pickupAt.toISOString();
  const end = servedEnd(flight, pickupAt);
  const has = (...changes: FlightChange[]): boolean =>
    [lead, ...others].some(change => changes.includes(change));

  function timed(words: string, at: string | null): (string | AlertTime)[] {
    if (!at) return [];
    const time = airportTime(at, end.airport, trip);
    const withDay =
      dayNumber(Date.parse(at), time.utcOffsetMin) !==
      dayNumber(Date.now(), time.utcOffsetMin);
    const verb = isOutbound(flight, pickupAt) ? 'leaving' : 'due';
    return [`${words} ${verb} `, { ...time, withDay }, ' · '];
  }

  const headlines: Record<FlightChange, Headline> = {
    cancelled: ['is cancelled', 'bad'],
    diverted: ['has diverted', 'bad'],
    landed: ['has landed', 'good'],
    resumed: ['is going ahead', 'caution'],
    arrival_moved: delayHeadline(flight.delayMin),
    terminal_changed: ['has a new terminal', 'caution'],
    gate_changed: ['has a new gate', 'info'],
  };
  const [words, tone] = headlines[lead];
  const place = flight.divertedTo
    ? `To ${airportText(flight.divertedTo)}`
    : has('landed', 'terminal_changed', 'gate_changed') && gateText(end);
  return {
    title: `${flightCodeText(flight)} ${words}`,
    tone,
    bodyParts: [
      ...(has('cancelled') ? timed('Was', end.scheduled) : []),
      ...(has('arrival_moved', 'resumed') && !has('landed')
        ? timed('Now', bestTime(end))
        : []),
      ...(place ? [`${place} · `] : []),
      passengerLabel(trip),
    ],
  };
}
