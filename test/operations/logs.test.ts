import { allRoutes } from '@landau/contract/platform';
import { send } from '../../dev/api-caller';
import { createLogger } from '../../server/src/core/logger';
import { useBackend } from '../support/test-backend';
import { waitUntil } from '../support/wait-until';
import {
  createRequestFixtures,
  type RequestFixtures,
} from './support/valid-requests';

const logLines: string[] = [];
const backend = useBackend({
  logger: createLogger('info', { write: line => logLines.push(line) }),
});
let fixtures: RequestFixtures;
beforeAll(async () => {
  fixtures = await createRequestFixtures(backend);
});

async function sendRequest(
  routeName: string,
  request = fixtures.requests[routeName],
) {
  const route = allRoutes[routeName];
  const response = await send(
    backend.url,
    route,
    request,
    fixtures.bearerTokens[route.access],
  );
  const requestId = response.headers.get('X-Request-Id')!;
  const logEntry = await waitUntil(() =>
    JSON.parse(logLines.find(line => line.includes(requestId))!),
  );
  return { requestId, logEntry, responseText: await response.text() };
}

test('a request is logged with the id in its X-Request-Id header', async () => {
  const { requestId, logEntry } = await sendRequest('listTrips');
  expect(requestId).toHaveLength(36);
  expect(logEntry).toMatchObject({
    requestId,
    method: 'GET',
    path: '/trips',
    status: 200,
    ms: expect.any(Number),
  });
});

test('the cause of a 500 is logged and not returned', async () => {
  await backend.db.query(
    `ALTER TABLE trips ADD CONSTRAINT injected_fault CHECK (notes <> 'Fail')`,
  );
  const { params, body } = fixtures.requests.putTrip;
  const { logEntry, responseText } = await sendRequest('putTrip', {
    params,
    body: { ...body, notes: 'Fail' },
  });
  expect(logEntry).toMatchObject({
    status: 500,
    err: { message: expect.stringContaining('injected_fault') },
  });
  expect(responseText).not.toContain('injected_fault');
});

test('no route logs a secret or passenger data', async () => {
  const { driver, fleet, requests } = fixtures;
  for (const routeName of Object.keys(requests)) await sendRequest(routeName);
  const trip = requests.putTrip.body;
  const mailedCode = await waitUntil(
    () => /^\d{8}$/m.exec(backend.inbox.mails[0].text)![0],
  );
  const sensitiveValues = [
    driver.email,
    driver.password,
    driver.accessToken,
    driver.refreshToken,
    fleet.apiKey,
    backend.settings.TOKEN_SECRET,
    backend.settings.PAYMENT_KEY,
    requests.changePassword.body.newPassword,
    requests.saveDeviceToken.body.token,
    requests.previewRoute.query.lat,
    trip.passengerSurname,
    trip.passengerPhone,
    trip.pickupAddress,
    trip.pickupLat,
    trip.card.reference,
  ];

  const logText = logLines.join('');
  expect(logText).not.toMatch(new RegExp(`[" ]${mailedCode}[" ]`));
  expect(sensitiveValues.filter(value => logText.includes(value))).toEqual([]);
});
