import { readFlightCode, type FlightCode } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { MINUTE_MS, type FlightPlan } from './flight-plan';
import { findAirline, ROUTES } from './flight-world';

/** The one number that no airline flies. */
const UNLISTED_NUMBER = '9999';

const MET_AFTER_MS = 25 * MINUTE_MS;
const COLLECTED_BEFORE_MS = 150 * MINUTE_MS;
const SHARED_WITHIN_MS = 20 * MINUTE_MS;

interface FlyingTrip {
  id: string;
  passengerName: string;
  pickupAt: Date;
  flightCarrier: string | null;
  flightNumber: string;
  flightDate: string;
  toAirport: boolean;
}

export interface BookedFlight {
  trip: FlyingTrip;
  plan: FlightPlan;
}

const identOf = ({ carrier, number }: FlightCode): string =>
  `${findAirline(carrier)?.icao ?? carrier}${number}`;

/** Invents a flight for each trip that names one. Once made, a flight no longer follows its pickup. */
export class FlightTimetable {
  private readonly bookings = new Map<string, FlightPlan>();
  private readonly published = new WeakSet<FlightPlan>();

  constructor(private readonly db: () => Promise<DataSource>) {}

  /** Every trip with its flight, or only the trips on one flight number. */
  async list(only?: FlightCode): Promise<BookedFlight[]> {
    const trips = await (
      await this.db()
    ).query<FlyingTrip[]>(
      `SELECT id, "passengerName", "pickupAt", "flightCarrier", "flightNumber", "flightDate"::text,
         "dropoffAddress" ILIKE '%airport%' AS "toAirport"
       FROM trips WHERE "flightNumber" IS NOT NULL AND "flightDate" IS NOT NULL
       ORDER BY "finishedAt" IS NOT NULL, "pickupAt", id`,
    );
    return trips.flatMap(trip => {
      const code = readFlightCode(trip.flightCarrier, trip.flightNumber);
      if ('unreadable' in code || code.number === UNLISTED_NUMBER) return [];
      if (only && identOf(only) !== identOf(code)) return [];
      const booking = [trip.id, identOf(code), trip.flightDate].join();
      const plan = this.bookings.get(booking) ?? this.planFor(trip, code);
      this.bookings.set(booking, plan);
      return { trip, plan };
    });
  }

  /** Those whose flight no earlier call of this has given. */
  async takeNew(): Promise<BookedFlight[]> {
    const fresh = (await this.list()).filter(
      ({ plan }) => !this.published.has(plan),
    );
    for (const { plan } of fresh) this.published.add(plan);
    return fresh;
  }

  clear(): void {
    this.bookings.clear();
  }

  private planFor(
    { pickupAt, toAirport }: FlyingTrip,
    code: FlightCode,
  ): FlightPlan {
    const atMidwayMs =
      pickupAt.getTime() + (toAirport ? COLLECTED_BEFORE_MS : -MET_AFTER_MS);
    const legs = [...new Set(this.bookings.values())].filter(
      plan => identOf(plan) === identOf(code),
    );
    const shared = legs.find(
      plan =>
        Math.abs(
          plan[toAirport ? 'departsAtMs' : 'arrivesAtMs'] - atMidwayMs,
        ) <= SHARED_WITHIN_MS,
    );
    if (shared) return shared;

    const [far, minutes] =
      ROUTES[(parseInt(code.number) + legs.length) % ROUTES.length] ??
      ROUTES[0];
    const departsAtMs = atMidwayMs - (toAirport ? 0 : minutes * MINUTE_MS);
    return {
      ...code,
      id: randomUUID(),
      origin: toAirport ? 'MDW' : far,
      destination: toAirport ? far : 'MDW',
      departsAtMs,
      arrivesAtMs: departsAtMs + minutes * MINUTE_MS,
      leavesLateMin: 0,
      arrivesLateMin: 0,
      terminal: '1',
      gate: 'B14',
      fate: 'flies',
    };
  }
}
