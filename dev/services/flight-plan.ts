import type { FlightCode } from '@landau/contract';
import type { AirportCode } from './flight-world';

export const MINUTE_MS = 60_000;
const TAXI_OUT_MS = 12 * MINUTE_MS;
const TAXI_IN_MS = 6 * MINUTE_MS;

/** An invented flight. Left alone, it flies to its timetable. */
export interface FlightPlan extends FlightCode {
  id: string;
  origin: AirportCode;
  destination: AirportCode;
  departsAtMs: number;
  arrivesAtMs: number;
  leavesLateMin: number;
  arrivesLateMin: number;
  /** At Midway. */
  terminal: string;
  gate: string;
  fate: 'flies' | 'cancelled' | 'diverted';
}

export type Milestones = Record<'out' | 'off' | 'on' | 'in', number>;

const milestones = (outMs: number, inMs: number): Milestones => ({
  out: outMs,
  off: outMs + TAXI_OUT_MS,
  on: inMs - TAXI_IN_MS,
  in: inMs,
});

export const scheduledTimes = (plan: FlightPlan): Milestones =>
  milestones(plan.departsAtMs, plan.arrivesAtMs);

export const expectedTimes = (plan: FlightPlan): Milestones =>
  milestones(
    plan.departsAtMs + plan.leavesLateMin * MINUTE_MS,
    plan.arrivesAtMs + plan.arrivesLateMin * MINUTE_MS,
  );

export function phaseOf(plan: FlightPlan): string {
  if (plan.fate !== 'flies') return plan.fate;
  const times = expectedTimes(plan);
  if (times.in <= Date.now()) return 'at the gate';
  if (times.on <= Date.now()) return 'landed';
  return times.out <= Date.now() ? 'on its way' : 'scheduled';
}

function shifted(plan: FlightPlan, minutes: number): Partial<FlightPlan> {
  const hasLeft = expectedTimes(plan).out <= Date.now();
  return {
    leavesLateMin: plan.leavesLateMin + (hasLeft && minutes > 0 ? 0 : minutes),
    arrivesLateMin: plan.arrivesLateMin + minutes,
  };
}

const stepped = (label: string, step: number): string =>
  label.replace(/\d+/, digits => String(Number(digits) + step));

/** What the desk can do to a flight. */
export const FLIGHT_ACTIONS = {
  delay: plan => shifted(plan, 15),
  delayLong: plan => shifted(plan, 60),
  changeGate: ({ gate }) => ({ gate: stepped(gate, 3) }),
  changeTerminal: ({ terminal }) => ({ terminal: stepped(terminal, 1) }),
  land: plan => ({
    ...shifted(
      plan,
      Math.floor((Date.now() - expectedTimes(plan).on) / MINUTE_MS),
    ),
    fate: 'flies',
  }),
  divert: () => ({ fate: 'diverted' }),
  cancel: () => ({ fate: 'cancelled' }),
  restore: () => ({ fate: 'flies', leavesLateMin: 0, arrivesLateMin: 0 }),
} satisfies Record<string, (plan: FlightPlan) => Partial<FlightPlan>>;
export type FlightAction = keyof typeof FLIGHT_ACTIONS;
