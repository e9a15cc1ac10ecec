import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { eventually } from '../../../../test/support/eventually';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';
import { recordEvent } from './events.service';

const backend = useBackend();
let fleet: Fleet, driver: Driver;
beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const list = (cursor?, wait?) =>
  fleet.platform(platformRoutes.listEvents, { query: { cursor, wait } });
const record = (manager, tripId, data = {}) =>
  recordEvent(
    manager,
    { id: driver.id, companyId: fleet.companyId },
    { type: 'problem_reported', tripId, data },
  );

test("a trip's events come in order, and only to its own company", async () => {
  const trip = await fleet.addTrip(driver, 'on_location');
  const about = { tripId: trip.id, driverId: driver.id };
  expect((await list('', '')).items).toMatchObject([
    { ...about, type: 'trip_accepted' },
    { ...about, type: 'stage_logged', data: { stage: 'en_route' } },
    { ...about, type: 'stage_logged', data: { stage: 'on_location' } },
  ]);
  expect(await (await createFleet(backend)).events()).toEqual([]);
});

test('the cursor stays put with no news, and a waiting call gets the next event', async () => {
  await fleet.addTrip(driver, 'accepted');
  const { nextCursor } = await list();
  const startedAt = performance.now();
  const waiting = list(nextCursor, 30);
  expect(await list(nextCursor, 0.05)).toEqual({ items: [], nextCursor });
  await fleet.addTrip(driver, 'declined');
  expect((await waiting).items).toMatchObject([{ type: 'trip_declined' }]);
  expect(performance.now() - startedAt).toBeLessThan(15_000);
});

test('a backlog comes in pages with no gap or repeat', async () => {
  const { id } = await fleet.addTrip(driver);
  const numbers = Array.from({ length: 510 }, (_, number) => number);
  await backend.db.transaction(async manager => {
    for (const number of numbers) await record(manager, id, { number });
  });
  const first = await list();
  const second = await list(first.nextCursor);
  expect(first.items).toHaveLength(500);
  expect(
    [...first.items, ...second.items].map(event => event.data.number),
  ).toEqual(numbers);
});

test('an event that commits after a later one began is not skipped', async () => {
  const trip = await fleet.addTrip(driver);
  let later;
  const meanwhile = await backend.db.transaction(async manager => {
    await record(manager, trip.id);
    let done = false;
    later = driver
      .call(routes.acceptTrip, { params: trip })
      .then(() => (done = true));
    await eventually(async () => {
      const blocked = await backend.db.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      expect(done || blocked.length > 0).toBe(true);
    });
    return list();
  });
  await later;
  const after = await list(meanwhile.nextCursor);
  expect([...meanwhile.items, ...after.items].map(event => event.type)).toEqual(
    ['problem_reported', 'trip_accepted'],
  );
});

test('a garbled cursor is refused, not read as the start', async () => {
  await expect(list('abc')).rejects.toHaveProperty('fields.cursor');
});
