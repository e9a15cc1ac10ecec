import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../dev/api-caller';
import { migrations } from '../../server/src/core/database/migrations';
import {
  booking,
  createFleet,
  type Driver,
  type Fleet,
} from '../support/fleet';
import type { ServerProcess } from '../support/server-process';
import { useDeployment } from './support/deployment';

const deployment = useDeployment();
let servers: ServerProcess[];
let fleet: Fleet;

beforeAll(async () => {
  servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});
beforeEach(async () => {
  fleet = await createFleet({ db: deployment.db, url: servers[0].url });
});

/** An API client that alternates between the two servers. */
function createRoundRobinClient(token: string) {
  let requestCount = 0;
  return (route, input) =>
    apiCaller(servers[requestCount++ % 2].url, token)(route, input);
}

const runConcurrently = (count: number, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

test('two servers started together on an empty database apply each migration once', async () => {
  for (const { url } of servers)
    expect((await fetch(`${url}/health`)).status).toBe(200);
  expect(await deployment.db.query('SELECT FROM migrations')).toHaveLength(
    migrations.length,
  );
});

test('a write on one server answers a long poll on the other', async () => {
  const driver = await fleet.addDriver();
  const callOtherServer = apiCaller(servers[1].url, driver.accessToken);
  const { cursor } = await callOtherServer(routes.sync, { query: {} });

  const longPoll = callOtherServer(routes.sync, {
    query: { cursor, wait: 15 },
  });
  // A short poll that starts later and has returned shows that `longPoll` is waiting.
  await callOtherServer(routes.sync, { query: { cursor, wait: 0.05 } });
  const trip = await fleet.addTrip(driver);
  expect((await longPoll).alerts).toMatchObject([{ tripId: trip.id }]);
}, 14_000);

describe('concurrent writers on both servers', () => {
  const USER_COUNT = 4;
  const WRITER_COUNT = 8;
  const TRIPS_PER_WRITER = 3;
  const TRIP_COUNT = WRITER_COUNT * TRIPS_PER_WRITER;
  const ALERTS_PER_TRIP = USER_COUNT + 5;
  const ALERT_COUNT = TRIP_COUNT * ALERTS_PER_TRIP;

  // Managers who also drive, so that one write locks several users.
  async function addManager() {
    const user = await fleet.addDriver({ role: 'manager' });
    await user.call(routes.updateMe, { body: { notifyNewReservations: true } });
    return user;
  }

  /** Books, accepts, reassigns, edits and cancels one trip. Returns the expected alerts in order. */
  async function runTripLifecycle(
    users: Driver[],
    firstDriver: Driver,
    secondDriver: Driver,
  ) {
    const callPlatform = createRoundRobinClient(fleet.apiKey);
    const params = { id: randomUUID() };
    const body = booking({ bookedBy: 'client', driverId: secondDriver.id });
    await callPlatform(platformRoutes.putTrip, {
      params,
      body: { ...body, driverId: firstDriver.id },
    });
    await firstDriver.call(routes.acceptTrip, { params });
    await callPlatform(platformRoutes.putTrip, { params, body });
    await callPlatform(platformRoutes.putTrip, {
      params,
      body: { ...body, notes: 'Two cases' },
    });
    await callPlatform(platformRoutes.cancelTrip, { params });

    return [
      { userId: firstDriver.id, type: 'trip_offered' },
      ...users.map(user => ({ userId: user.id, type: 'new_reservation' })),
      { userId: firstDriver.id, type: 'trip_withdrawn' },
      { userId: secondDriver.id, type: 'trip_offered' },
      { userId: secondDriver.id, type: 'trip_changed' },
      { userId: secondDriver.id, type: 'trip_cancelled' },
    ].map(alert => ({ ...alert, tripId: params.id }));
  }

  async function runWriter(users: Driver[], writerIndex: number) {
    // Half of the writers reassign in the opposite direction, which exposes lock-order bugs.
    const offset = writerIndex < USER_COUNT ? 1 : USER_COUNT - 1;
    const firstDriver = users[writerIndex % USER_COUNT];
    const secondDriver = users[(writerIndex + offset) % USER_COUNT];
    const expectedAlerts = [];
    for (let count = 0; count < TRIPS_PER_WRITER; count++)
      expectedAlerts.push(
        ...(await runTripLifecycle(users, firstDriver, secondDriver)),
      );
    return expectedAlerts;
  }

  async function collectAlerts(user: Driver) {
    const callApi = createRoundRobinClient(user.accessToken);
    const received = [];
    let cursor;
    while (received.length < ALERT_COUNT / USER_COUNT) {
      const response = await callApi(routes.sync, {
        query: { cursor, wait: 15 },
      });
      cursor = response.cursor;
      if (response.alerts.length === 0) continue;
      for (const { tripId, type } of response.alerts)
        received.push({ userId: user.id, tripId, type });
      await user.call(routes.confirmAlerts, {
        body: { shownIds: response.alerts.map(alert => alert.id) },
      });
      // Updating the unique email column must not deadlock with the trip writes.
      await user.change({ email: `${received.length}-${user.id}@example.com` });
    }
    return received;
  }

  async function collectEvents(expectedCount: number) {
    const callPlatform = createRoundRobinClient(fleet.apiKey);
    const events = [];
    while (events.length < expectedCount) {
      const query = { cursor: events.at(-1)?.id, wait: 15 };
      events.push(
        ...(await callPlatform(platformRoutes.listEvents, { query })).items,
      );
    }
    return events;
  }

  // The sort is stable, so the alerts for one user and trip keep their order.
  const sortByUserAndTrip = alerts =>
    alerts.toSorted(
      (left, right) =>
        left.userId.localeCompare(right.userId) ||
        left.tripId.localeCompare(right.tripId),
    );

  test('deliver every alert and event once, in order', async () => {
    const users: Driver[] = await runConcurrently(USER_COUNT, addManager);
    const [receivedAlerts, receivedEvents, expectedAlerts] = await Promise.all([
      Promise.all(users.map(collectAlerts)),
      collectEvents(TRIP_COUNT + ALERT_COUNT),
      runConcurrently(WRITER_COUNT, index => runWriter(users, index)),
    ]);
    expect(sortByUserAndTrip(receivedAlerts.flat())).toEqual(
      sortByUserAndTrip(expectedAlerts.flat()),
    );
    expect(receivedEvents).toEqual(await fleet.events());
  });
});

test('an alert is delivered after the server that stored it is killed', async () => {
  const driver = await fleet.addDriver();
  const { cursor } = await driver.call(routes.sync, { query: {} });
  const trip = await fleet.addTrip(driver);
  servers[0].child.kill('SIGKILL');
  await servers[0].stop();

  const callOtherServer = apiCaller(servers[1].url, driver.accessToken);
  const { alerts } = await callOtherServer(routes.sync, { query: { cursor } });
  expect(alerts).toMatchObject([{ tripId: trip.id }]);
});
