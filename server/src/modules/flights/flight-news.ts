import {
  bestTime,
  isDisrupted,
  isOutbound,
  minutesBetween,
  servedEnd,
  type FlightLeg,
} from '@landau/contract';

const NEWSWORTHY_MIN = 10;

/** Weightiest first. */
const CHANGES = [
  'cancelled',
  'diverted',
  'landed',
  'resumed',
  'arrival_moved',
  'terminal_changed',
  'gate_changed',
] as const;
export type FlightChange = (typeof CHANGES)[number];

/** What the driver takes to be true. */
export interface Announced {
  status: FlightLeg['status'];
  dueAt: string | null;
  terminal: string | null;
  gate: string | null;
}

/** Compares with what was last announced, not last seen: a creeping delay is news and a wobble is not. */
export function findNews(
  announced: Announced | null,
  leg: FlightLeg,
  pickupAt: string,
): { changes: FlightChange[]; announced: Announced } {
  const end = servedEnd(leg, pickupAt);
  const { terminal, gate } = end;
  const { status } = leg;
  // Until told otherwise, a driver goes by the timetable.
  const last = announced ?? {
    status: 'scheduled',
    dueAt: end.scheduled,
    terminal,
    gate,
  };
  const dueAt = bestTime(end);
  const movedMin = dueAt && last.dueAt ? minutesBetween(last.dueAt, dueAt) : 0;
  const inbound = !isOutbound(leg, pickupAt);
  const isFlying = !isDisrupted(status) && status !== 'unknown';
  const became = (news: typeof status): boolean =>
    status === news && last.status !== news;

  const happened: Record<FlightChange, boolean> = {
    cancelled: became('cancelled'),
    diverted: inbound && became('diverted'),
    landed: inbound && became('landed'),
    resumed: isFlying && isDisrupted(last.status),
    arrival_moved:
      inbound &&
      isFlying &&
      !end.actual &&
      Math.abs(movedMin) >= NEWSWORTHY_MIN,
    terminal_changed: terminal !== null && terminal !== last.terminal,
    gate_changed: inbound && gate !== null && gate !== last.gate,
  };
  const tellsTime = happened.arrival_moved || happened.resumed;
  return {
    changes: CHANGES.filter(change => happened[change]),
    // What the provider drops for a while is not news when it comes back.
    announced: {
      status: status === 'unknown' ? last.status : status,
      dueAt: tellsTime ? dueAt : (last.dueAt ?? dueAt),
      terminal: terminal ?? last.terminal,
      gate: gate ?? last.gate,
    },
  };
}
