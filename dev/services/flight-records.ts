import {
  expectedTimes,
  phaseOf,
  scheduledTimes,
  type FlightPlan,
  type Milestones,
} from './flight-plan';
import { AIRPORTS, findAirline, type AirportCode } from './flight-world';

export type FlightRecord = Record<string, unknown>;

function airportRecord(code: AirportCode): object {
  const { icao, ...details } = AIRPORTS[code];
  return {
    code: icao,
    code_icao: icao,
    code_iata: code,
    ...details,
    airport_info_url: `/airports/${icao}`,
  };
}

const timeFields = (
  kind: string,
  times: Milestones,
  untilMs = Infinity,
): FlightRecord =>
  Object.fromEntries(
    Object.entries(times).map(([milestone, atMs]) => [
      `${kind}_${milestone}`,
      atMs <= untilMs ? `${new Date(atMs).toISOString().slice(0, 19)}Z` : null,
    ]),
  );

function recordOf(plan: FlightPlan, nowMs: number): FlightRecord {
  const { carrier, number, origin, destination } = plan;
  const { icao = carrier, iata = carrier } = findAirline(carrier) ?? {};
  const times = expectedTimes(plan);
  const flown = (nowMs - times.off) / (times.on - times.off);
  const standAt = (code: AirportCode) =>
    code === 'MDW' ? plan : { terminal: null, gate: 'C4' };
  return {
    ident: `${icao}${number}`,
    ident_icao: `${icao}${number}`,
    ident_iata: `${iata}${number}`,
    fa_flight_id: plan.id,
    operator: icao,
    operator_icao: icao,
    operator_iata: iata,
    flight_number: number,
    codeshares: [],
    codeshares_iata: [],
    blocked: false,
    position_only: false,
    type: 'Airline',
    status: phaseOf(plan),
    diverted: plan.fate === 'diverted',
    cancelled: plan.fate !== 'flies',
    origin: airportRecord(origin),
    destination: airportRecord(destination),
    departure_delay: plan.leavesLateMin * 60,
    arrival_delay: plan.arrivesLateMin * 60,
    progress_percent: Math.round(100 * Math.min(1, Math.max(0, flown))),
    terminal_origin: standAt(origin).terminal,
    gate_origin: standAt(origin).gate,
    terminal_destination: standAt(destination).terminal,
    gate_destination: standAt(destination).gate,
    baggage_claim: flown > 0 ? String(1 + (parseInt(number) % 8)) : null,
    ...timeFields('scheduled', scheduledTimes(plan)),
    ...timeFields('estimated', times),
    ...timeFields('actual', times, nowMs),
  };
}

/** A flight as AeroAPI would list it now: one record, or two under one id for a diversion. */
export function recordsOf(plan: FlightPlan): FlightRecord[] {
  if (plan.fate === 'flies') return [recordOf(plan, Date.now())];
  const abandoned = recordOf(plan, 0);
  if (plan.fate === 'cancelled') return [abandoned];
  return [
    recordOf({ ...plan, fate: 'flies', destination: 'MKE' }, Date.now()),
    abandoned,
  ];
}
