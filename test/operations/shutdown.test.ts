import { routes } from '@landau/contract';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { createFleet, type Driver, type Fleet } from '../support/fleet';
import type { ServerProcess } from '../support/server-process';
import { waitUntil } from '../support/wait-until';
import { useDeployment } from './support/deployment';

const deployment = useDeployment();
let server: ServerProcess, fleet: Fleet, driver: Driver;

beforeEach(async () => {
  server = await deployment.startServer();
  fleet = await createFleet({ db: deployment.db, url: server.url });
  driver = await fleet.addDriver();
});

/** Resolves when the server has received the headers. The caller sends the body with `request.end`. */
async function openRequest(method: string, path: string, token: string) {
  const headers = { Authorization: `Bearer ${token}`, Expect: '100-continue' };
  const request = httpRequest(server.url + path, { method, headers });
  const responseBody = once(request, 'response').then(([response]) =>
    json(response),
  );
  await once(request, 'continue');
  return { request, responseBody };
}

// Shorter than the polls' `wait`, so the test fails if they run to their timeout.
const LONG_POLL_TEST_TIMEOUT_MS = 14_000;

test(
  'SIGTERM answers open long polls without waiting for their timeout',
  async () => {
    const { cursor } = await driver.call(routes.sync, { query: {} });
    const sync = await openRequest(
      'GET',
      `/sync?wait=15&cursor=${cursor}`,
      driver.accessToken,
    );
    const events = await openRequest(
      'GET',
      '/platform/events?wait=15',
      fleet.apiKey,
    );
    sync.request.end();
    events.request.end();

    expect(await server.stop()).toBe(0);
    expect(await sync.responseBody).toMatchObject({ cursor, trips: [] });
    expect(await events.responseBody).toMatchObject({ items: [] });
  },
  LONG_POLL_TEST_TIMEOUT_MS,
);

test('SIGTERM closes the listener and completes an in-flight upload', async () => {
  const trip = await fleet.addTrip(driver, 'en_route');
  const upload = await openRequest('POST', '/positions', driver.accessToken);

  const exitCode = server.stop();
  await waitUntil(() =>
    expect(fetch(`${server.url}/health`)).rejects.toThrow(),
  );
  const position = {
    tripId: trip.id,
    lat: 41.9,
    lng: -87.6,
    recordedAt: new Date(),
  };
  upload.request.end(JSON.stringify({ positions: [position] }));

  expect(await upload.responseBody).toMatchObject({ stored: 1 });
  expect(await exitCode).toBe(0);
});

test('a shutdown logs no warning or error', async () => {
  await server.stop();
  const infoPrefix = '{"level":30';
  expect(server.logs.filter(line => !line.startsWith(infoPrefix))).toEqual([]);
});
