import { routes } from '@landau/contract';
import { createFleet, type Driver, type Fleet } from '../support/fleet';
import type { ServerProcess } from '../support/server-process';
import { waitUntil } from '../support/wait-until';
import { startDatabaseProxy } from './support/database-proxy';
import { useDeployment } from './support/deployment';
import { waitForJobs } from './support/wait-for-jobs';

const UNAVAILABLE = { status: 503, code: 'unavailable' };

const deployment = useDeployment();
let proxy, server: ServerProcess, fleet: Fleet, driver: Driver;

beforeAll(async () => {
  proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
  fleet = await createFleet({ db: deployment.db, url: server.url });
  driver = await fleet.addDriver();
  await waitForJobs(deployment.db);
});
beforeEach(endOutage);
afterAll(() => proxy.stop());

const getHealthStatus = async () =>
  (await fetch(`${server.url}/health`)).status;

async function endOutage() {
  proxy.endOutage();
  await waitUntil(async () => expect(await getHealthStatus()).toBe(200));
}

/** Starts an outage while `operation` is blocked on a write to `table`. Returns its result or error. */
const interruptWrite = (table: string, operation: () => Promise<unknown>) =>
  deployment.db.transaction(async manager => {
    await manager.query(`LOCK ${table} IN SHARE MODE`);
    const result = operation().catch(error => error);
    await waitUntil(async () => {
      const blockedLocks = await manager.query(
        'SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted',
        [table],
      );
      expect(blockedLocks).toHaveLength(1);
    });
    proxy.startOutage();
    return result;
  });

test('/health returns 503 during an outage', async () => {
  proxy.startOutage();
  expect(await getHealthStatus()).toBe(503);
});

// The app signs the driver out on a 401.
test('authentication returns 503, not 401, during an outage', async () => {
  proxy.startOutage();
  await expect(driver.call(routes.sync, { query: {} })).rejects.toMatchObject(
    UNAVAILABLE,
  );
  await expect(
    driver.call(routes.refresh, { body: driver }),
  ).rejects.toMatchObject(UNAVAILABLE);
  await expect(
    driver.call(routes.signIn, { body: driver }),
  ).rejects.toMatchObject(UNAVAILABLE);
});

test('an interrupted write is rolled back', async () => {
  const trip = await fleet.addTrip(driver);
  expect(
    await interruptWrite('alerts', () => fleet.cancel(trip.id)),
  ).toMatchObject(UNAVAILABLE);
  await endOutage();
  expect((await fleet.record(trip.id)).status).toBe('offered');
});

test('a long poll receives alerts after an outage', async () => {
  const trip = await fleet.addTrip(driver);
  const { cursor } = await driver.call(routes.sync, { query: {} });
  proxy.startOutage();
  await endOutage();

  const longPoll = driver.call(routes.sync, { query: { cursor, wait: 15 } });
  await fleet.cancel(trip.id);
  expect((await longPoll).alerts).toMatchObject([{ type: 'trip_cancelled' }]);
});

test('an interrupted job runs again after the outage', async () => {
  await driver.call(routes.requestReset, { body: await fleet.addDriver() });
  await waitForJobs(deployment.db);
  const logLineCount = server.logs.length;

  await interruptWrite('mailed_codes', () =>
    driver.call(routes.requestReset, { body: driver }),
  );
  await waitUntil(() =>
    expect(server.logs.slice(logLineCount).join()).toContain(
      'Job runner restart failed',
    ),
  );
  await endOutage();
  await waitUntil(() =>
    expect(deployment.inbox.mails.at(-1)).toMatchObject({
      to: driver.email,
      subject: 'Your Landau reset code',
    }),
  );
});

test('SIGTERM during an outage exits with code 0', async () => {
  proxy.startOutage();
  expect(await server.stop()).toBe(0);
});
