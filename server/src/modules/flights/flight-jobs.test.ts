import { routes } from '@landau/contract';
import { waitForFlightJobs } from '../../../../dev/services/flight-recheck';
import { waitUntil } from '../../../../test/support/wait-until';
import { createFleet, type Fleet } from '../../../../test/support/fleet';
import { createArrivalBooking } from '../../../../test/support/flight-bookings';
import { useBackend } from '../../../../test/support/test-backend';
import { pruneWatches } from './flight-watcher';
import { pruneAnswers } from './provider-cache';

const backend = useBackend();

afterAll(() => jest.restoreAllMocks());

test("pruning deletes only expired cache entries and finished trips' watches", async () => {
  const { db } = backend;
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver();
  const open = await fleet.addTrip(
    driver,
    'accepted',
    createArrivalBooking('301'),
  );
  const finished = await fleet.addTrip(
    driver,
    'accepted',
    createArrivalBooking('302'),
  );
  await waitForFlightJobs(db);
  await fleet.cancel(finished.id);
  await db.query(
    `UPDATE flight_answers SET "askedAt" = now() - interval '15 days' WHERE key LIKE '% 302 %'`,
  );

  await Promise.all([pruneAnswers(db), pruneWatches(db)]);
  expect(await db.query('SELECT key FROM flight_answers ORDER BY key')).toEqual(
    [{ key: 'airline DL' }, { key: `flight DAL 301 ${open.flightDate}` }],
  );
  expect(await db.query('SELECT "tripId" FROM flight_watches')).toEqual([
    { tripId: open.id },
  ]);
});

describe('while provider requests hang', () => {
  const timeout = new AbortController();
  const jobKeys: string[] = [];
  let fleet: Fleet;

  beforeAll(async () => {
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    backend.flights.control.mode = 'slow';
    fleet = await createFleet(backend);
    const driver = await fleet.addDriver();
    for (let number = 310; number < 318; number++) {
      const trip = await fleet.addTrip(
        driver,
        'accepted',
        createArrivalBooking(String(number)),
      );
      jobKeys.push(`flight ${trip.id}`);
    }
  });
  afterAll(() => timeout.abort());

  test('mail jobs still run', async () => {
    const { email, call } = await fleet.addDriver();
    await call(routes.requestReset, { body: { email } });
    await waitUntil(() =>
      expect(backend.inbox.mails.map(mail => mail.to)).toContain(email),
    );
  });

  test('every trip has an unlocked job, which survives a crash', async () => {
    await waitUntil(async () => {
      const jobs = await backend.db.query(
        'SELECT FROM graphile_worker.jobs WHERE key = ANY($1) AND locked_at IS NULL',
        [jobKeys],
      );
      expect(jobs).toHaveLength(jobKeys.length);
    });
  });
});
