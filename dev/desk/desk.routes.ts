import express, { type Express } from 'express';
import { PEOPLE } from '../sample/people';
import {
  openSampleCompany,
  resetSampleCompany,
} from '../sample/sample-company';
import type { Backend } from '../services/backend';
import {
  flightDeskRoutes,
  publishNewFlights,
} from '../services/flight-desk.routes';
import { waitForFlightJobs } from '../services/flight-recheck';
import { hurryJobs } from '../services/hurry-jobs';
import type { DeskState, ListedTrip } from './desk-state';

/** The desk's own back end. Trips themselves change only through the platform API. */
export async function deskRoutes(
  backend: Backend,
  pagesUrl: string,
): Promise<Express> {
  let apiKey = openSampleCompany(backend, pagesUrl);
  await apiKey;
  await publishNewFlights(backend);

  async function startAfresh(): Promise<string> {
    await waitForFlightJobs(backend.db);
    // Delete trips before clearing the timetable, which regenerates flights for existing trips.
    await backend.db.query('TRUNCATE trips, flight_answers CASCADE');
    backend.flights.timetable.clear();
    return resetSampleCompany(backend, pagesUrl);
  }

  return express()
    .use(express.json())
    .use('/flights', flightDeskRoutes(backend))
    .get('/state', async (_, response) => {
      const state: DeskState = {
        apiKey: await apiKey,
        trips: await backend.db.query<ListedTrip[]>(
          `SELECT t.id, reference, "driverId", status, "passengerName", "pickupAt", t."updatedAt"
           FROM trips t JOIN users u USING ("companyId") WHERE u.id = $1
           ORDER BY "finishedAt" IS NOT NULL, abs(extract(epoch FROM "pickupAt" - now())), t.id`,
          [PEOPLE.driver.id],
        ),
        mails: backend.inbox.mails,
        paymentMode: backend.payments.control.mode,
      };
      await publishNewFlights(backend);
      response.json(state);
    })
    .post('/reset', async (_, response) => {
      await (apiKey = apiKey.then(startAfresh));
      response.json({});
    })
    .post('/payments', async (request, response) => {
      Object.assign(backend.payments.control, request.body);
      await hurryJobs(backend.db, 'settle_payment');
      response.json({});
    });
}
