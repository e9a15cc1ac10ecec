import { flightCodeText } from '@landau/contract';
import { Router } from 'express';
import type { Backend } from './backend';
import {
  expectedTimes,
  FLIGHT_ACTIONS,
  phaseOf,
  type FlightAction,
  type FlightPlan,
} from './flight-plan';
import { recheckFlights } from './flight-recheck';
import type { ProviderMode } from './flight-service';

export interface ListedFlight extends FlightPlan {
  tripId: string;
  passengerName: string;
  code: string;
  phase: string;
  dueAt: string;
}

export interface FlightsState {
  mode: ProviderMode;
  flights: ListedFlight[];
}

type FlightBackend = Pick<Backend, 'db' | 'flights'>;

/** Changes a trip's flight at the provider, and has the server look at it now. */
export async function changeFlight(
  { db, flights }: FlightBackend,
  tripId: string,
  change: (plan: FlightPlan) => Partial<FlightPlan>,
): Promise<void> {
  const bookings = await flights.timetable.list();
  const plan = bookings.find(({ trip }) => trip.id === tripId)?.plan;
  if (!plan) throw new Error('That trip has no flight');
  Object.assign(plan, change(plan));
  await recheckFlights(
    db,
    bookings.filter(booking => booking.plan === plan),
  );
}

/** With a number, for that flight alone. */
export async function setProviderMode(
  { db, flights }: FlightBackend,
  mode: ProviderMode,
  number?: string,
): Promise<void> {
  if (number) flights.control.byNumber[number] = mode;
  else flights.control.mode = mode;
  const bookings = await flights.timetable.list();
  await recheckFlights(
    db,
    bookings.filter(({ plan }) => !number || plan.number === number),
  );
}

/** A flight invented just now is missing from what the server has cached for its number. */
export async function publishNewFlights({
  db,
  flights,
}: FlightBackend): Promise<void> {
  await recheckFlights(db, await flights.timetable.takeNew());
}

export const flightDeskRoutes = (backend: FlightBackend): Router =>
  Router()
    .get('/', async (_, response) => {
      const bookings = await backend.flights.timetable.list();
      const state: FlightsState = {
        mode: backend.flights.control.mode,
        flights: bookings.map(({ trip, plan }) => ({
          ...plan,
          tripId: trip.id,
          passengerName: trip.passengerName,
          code: flightCodeText(plan),
          phase: phaseOf(plan),
          dueAt: new Date(expectedTimes(plan).in).toISOString(),
        })),
      };
      response.json(state);
    })
    .post('/change', async (request, response) => {
      const { tripId, action } = request.body as {
        tripId: string;
        action: FlightAction;
      };
      await changeFlight(backend, tripId, FLIGHT_ACTIONS[action]);
      response.json({});
    })
    .post('/provider', async (request, response) => {
      const { mode, number } = request.body as {
        mode: ProviderMode;
        number?: string;
      };
      await setProviderMode(backend, mode, number);
      response.json({});
    });
