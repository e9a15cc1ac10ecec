import { metresBetween, routes } from '@landau/contract';
import { GARAGE, PLACES } from '../../../../dev/sample/places';
import { serveOnLoopback } from '../../../../dev/services/loopback';
import { createFleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';
import { DirectionsService } from './directions.service';
import { osrmRouter } from './osrm.adapter';

const { mcCormick, willis, fulton, drake } = PLACES;
const backend = useBackend();
let fleet, driver;

beforeAll(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const preview = (trip, query = {}, caller = driver) =>
  caller.call(routes.previewRoute, {
    params: trip,
    query: { ...GARAGE, ...query },
  });

test.each([
  ['offered', {}, 'pickup', mcCormick],
  ['on_location', {}, 'pickup', mcCormick],
  ['on_location', { target: 'dropoff' }, 'dropoff', drake],
  ['passenger_on_board', {}, 'dropoff', drake],
  ['passenger_on_board', { stop: 1 }, 'stop', fulton],
])(
  'a trip that is %s, asked %j, leads to the %s',
  async (status, query, target, place) => {
    const trip = await fleet.addTrip(driver, status, {
      stops: [willis, fulton],
    });
    const route = await preview(trip, query);
    expect(route).toMatchObject({ target, estimated: false });
    expect(metresBetween(route.path[0], GARAGE)).toBeLessThan(200);
    expect(metresBetween(route.path.at(-1), place)).toBeLessThan(200);
  },
);

test('a car at the target has no way left to go', async () => {
  const { lat, lng } = mcCormick;
  expect(
    await preview(await fleet.addTrip(driver), { lat, lng }),
  ).toMatchObject({ distanceM: 0, durationS: 0, estimated: false });
});

test('a car off the road map gets an estimate', async () => {
  const milwaukee = { lat: 43.0389, lng: -87.9065 };
  const route = await preview(await fleet.addTrip(driver), milwaukee);
  expect(route.estimated).toBe(true);
  expect(route.distanceM / 1000).toBeCloseTo(174, 0);
  expect(route.durationS / 60).toBeCloseTo(143, 0);
});

test.each([
  [{ stop: 0 }, 'stop'],
  [{ lat: 91 }, 'lat'],
  [{ lng: '' }, 'lng'],
  [{ target: 'home' }, 'target'],
])('%j is refused by name', async (query, field) => {
  await expect(
    preview(await fleet.addTrip(driver), query),
  ).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test("someone else's trip gives no route", async () => {
  await expect(
    preview(await fleet.addTrip(driver), {}, await fleet.addDriver()),
  ).rejects.toMatchObject({ status: 404 });
});

test('every sample place is reached by road, at a city pace', async () => {
  for (const place of Object.values(PLACES)) {
    const { distanceM, durationS } = await osrmRouter(backend.roads.url).route([
      GARAGE,
      place,
    ]);
    expect(distanceM / metresBetween(GARAGE, place)).toBeGreaterThan(1.1);
    expect(distanceM / metresBetween(GARAGE, place)).toBeLessThan(1.8);
    expect(distanceM / durationS).toBeGreaterThan(5);
    expect(distanceM / durationS).toBeLessThan(14);
  }
});

describe('with no answer by road', () => {
  const waypoints = [GARAGE, { lat: drake.lat, lng: drake.lng }];

  test('a server with no router estimates', async () => {
    expect(
      await new DirectionsService(null, {}).measure(waypoints),
    ).toMatchObject({ estimated: true, path: waypoints });
  });

  test.each([
    [
      'finds no route',
      0,
      reply => reply.writeHead(400).end('{"code":"NoRoute"}'),
    ],
    ['fails', 1, reply => reply.writeHead(502).end('<h1>Bad Gateway</h1>')],
    ['lists no routes', 1, reply => reply.end('{"code":"Ok","routes":[]}')],
    ['stalls mid-reply', 1, reply => reply.write('{')],
  ])('a router that %s leaves an estimate', async (_, warnings, answer) => {
    const router = await serveOnLoopback((_, reply) => answer(reply));
    const logger = { warn: jest.fn() };
    const drive = await new DirectionsService(osrmRouter(router.url), logger)
      .measure(waypoints)
      .finally(router.stop);
    expect(drive).toMatchObject({ estimated: true, path: waypoints });
    expect(logger.warn).toHaveBeenCalledTimes(warnings);
  });
});
