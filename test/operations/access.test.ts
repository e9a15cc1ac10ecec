import { routes, type Route } from '@landau/contract';
import { allRoutes } from '@landau/contract/platform';
import { send } from '../../dev/api-caller';
import { createFleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import {
  createRequestFixtures,
  type RequestFixtures,
} from './support/valid-requests';

const backend = useBackend();
let owner: RequestFixtures;
beforeAll(async () => {
  owner = await createRequestFixtures(backend);
});

const ALL_ROUTES = Object.keys(allRoutes);
const DRIVER_ROUTES = ALL_ROUTES.filter(
  name => allRoutes[name].access === 'driver',
);
const PLATFORM_ROUTES = ALL_ROUTES.filter(
  name => allRoutes[name].access === 'platform',
);
const AUTHENTICATED_ROUTES = [...DRIVER_ROUTES, ...PLATFORM_ROUTES];

// These requests contain the owner's password, which is wrong for any other user.
const WRONG_PASSWORD_STATUSES = { updateMe: 400, changePassword: 400 };
const FULL_PERMISSIONS = { role: 'manager', canViewCharges: true } as const;

/** Sends the owner's request for each of `routeNames` with the token from `getToken`. */
async function sendRequests(
  routeNames: string[],
  getToken: (route: Route) => string | undefined,
) {
  const statuses = {};
  let responseText = '';
  for (const name of routeNames) {
    const route = allRoutes[name];
    const response = await send(
      backend.url,
      route,
      owner.requests[name],
      getToken(route),
    );
    expect(response.headers.get('Cache-Control')).toBe('no-store');
    statuses[name] = response.status;
    responseText += await response.text();
  }
  return { statuses, responseText };
}

const mapToStatus = (routeNames: string[], status: number) =>
  Object.fromEntries(routeNames.map(name => [name, status]));

function hasResourceId(routeName: string) {
  const { params, query } = owner.requests[routeName];
  return Boolean(params ?? query?.tripId);
}

const readOwnerRows = () =>
  backend.db.query(
    `SELECT to_jsonb(t) FROM trips t WHERE "companyId" = $1
     UNION SELECT to_jsonb(c) - 'lastEventId' FROM companies c WHERE id = $1
     UNION SELECT to_jsonb(u) - 'feedVersion' FROM users u WHERE id = $2
     UNION SELECT to_jsonb(p) FROM vehicle_positions p ORDER BY 1`,
    [owner.fleet.companyId, owner.driver.id],
  );

/** Asserts that `token` can neither read nor change the owner's resources. */
async function expectNoAccess(
  routeNames: string[],
  token: string,
  statusOverrides = {},
) {
  const rowsBefore = await readOwnerRows();
  const { statuses, responseText } = await sendRequests(
    routeNames,
    () => token,
  );
  expect(statuses).toEqual({
    ...mapToStatus(routeNames, 200),
    ...mapToStatus(routeNames.filter(hasResourceId), 404),
    ...statusOverrides,
  });
  for (const privateValue of ['Osei', owner.driver.id, owner.driver.email])
    expect(responseText).not.toContain(privateValue);
  expect(await readOwnerRows()).toEqual(rowsBefore);
}

test('the fixtures cover every route', () => {
  expect(Object.keys(owner.requests).sort()).toEqual([...ALL_ROUTES].sort());
});

test.each([
  ['no token', () => undefined],
  ['an invalid token', () => 'not.a.token'],
  ['a refresh token', () => owner.driver.refreshToken],
  [
    'a token for the other API',
    route =>
      owner.bearerTokens[route.access === 'driver' ? 'platform' : 'driver'],
  ],
])('every authenticated route returns 401 for %s', async (_, getToken) => {
  const { statuses } = await sendRequests(AUTHENTICATED_ROUTES, getToken);
  expect(statuses).toEqual(mapToStatus(AUTHENTICATED_ROUTES, 401));
});

test('every driver route returns 403 immediately after deactivation', async () => {
  const user = await owner.fleet.addDriver(FULL_PERMISSIONS);
  await user.call(routes.getMe, {});
  await user.change({ active: false });
  const { statuses, responseText } = await sendRequests(
    DRIVER_ROUTES,
    () => user.accessToken,
  );
  expect(statuses).toEqual(mapToStatus(DRIVER_ROUTES, 403));
  expect(
    responseText.match(/Account disabled, contact your dispatcher/g),
  ).toHaveLength(DRIVER_ROUTES.length);
});

test('another driver of the same company has no access', async () => {
  const { accessToken } = await owner.fleet.addDriver({ canViewCharges: true });
  await expectNoAccess(DRIVER_ROUTES, accessToken, {
    ...WRONG_PASSWORD_STATUSES,
    getReservation: 403,
  });
});

test("another company's manager has no access", async () => {
  const otherFleet = await createFleet(backend);
  const { accessToken } = await otherFleet.addDriver(FULL_PERMISSIONS);
  await expectNoAccess(DRIVER_ROUTES, accessToken, WRONG_PASSWORD_STATUSES);
});

test("another company's API key has no access", async () => {
  const otherFleet = await createFleet(backend);
  await expectNoAccess(PLATFORM_ROUTES, otherFleet.apiKey);
});

test('the same requests succeed for the owner', async () => {
  const { statuses } = await sendRequests(
    Object.keys(owner.requests),
    route => owner.bearerTokens[route.access],
  );
  // The fixture's reset code is well-formed but was never issued.
  expect(statuses).toEqual({
    ...mapToStatus(ALL_ROUTES, 200),
    confirmReset: 400,
  });
});
