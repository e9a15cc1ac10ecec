import { routes } from '@landau/contract';
import express from 'express';
import { apiCaller } from '../../../../dev/api-caller';
import { setProviderMode } from '../../../../dev/services/flight-desk.routes';
import { serveOnLoopback } from '../../../../dev/services/loopback';
import { createAeroRecord } from '../../../../test/support/aeroapi-records';
import { waitUntil } from '../../../../test/support/wait-until';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { createArrivalBooking } from '../../../../test/support/flight-bookings';
import { useBackend } from '../../../../test/support/test-backend';
import { poolOf } from '../../core/database/database';
import { createLogger } from '../../core/logger';
import { DAY_MS, fromNow, MINUTE_MS } from '../../core/time';
import { startServer } from '../../server';
import { optionsFrom } from '../../server-options';

const backend = useBackend();
const startedServices: { stop(): Promise<void> }[] = [];
let fleet: Fleet;
let driver: Driver;

beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});
afterEach(() =>
  Promise.all(startedServices.splice(0).map(service => service.stop())),
);

const getDateInDays = (days: number) =>
  fromNow(days * DAY_MS)
    .toISOString()
    .slice(0, 10);
const getFlight = (query, call = driver.call) =>
  call(routes.getFlight, {
    query: { carrier: 'DL', date: getDateInDays(0), ...query },
  });
const listProviderCalls = (ident: string) =>
  backend.flights.calls.filter(path => path === `/flights/${ident}`);

async function createTrip(number: string, carrier = 'DL') {
  const trip = await fleet.addTrip(driver, 'offered', {
    ...createArrivalBooking(number),
    flightCarrier: carrier,
  });
  return {
    trip,
    query: { carrier, number, date: trip.flightDate, tripId: trip.id },
  };
}

/** Another server on the same database. */
async function startSecondServer(settings: object) {
  const server = await startServer(
    optionsFrom({ ...backend.settings, ...settings }, createLogger('error')),
  );
  startedServices.push(server);
  return {
    db: server.db,
    call: apiCaller(`http://127.0.0.1:${server.port}`, driver.accessToken),
  };
}

/** A provider that lists BA 117 today under any ident once `ready` settles. */
async function startProvider(ready?: Promise<void>) {
  const requestedIdents: string[] = [];
  const flight = createAeroRecord('LHR', 'JFK', '', '', {
    scheduled_out: `${getDateInDays(0)}T08:20:00Z`,
    scheduled_in: `${getDateInDays(0)}T16:05:00Z`,
    codeshares: ['AAL6130', 'VLG8'],
  });
  const service = await serveOnLoopback(
    express()
      .get('/operators/VY', (_, response) =>
        response.json({
          icao: 'FOS',
          iata: 'VY',
          name: 'Formosa',
          alternatives: [{ icao: 'VLG', iata: 'VY', name: 'Vueling' }],
        }),
      )
      .get('/flights/:ident', async ({ params }, response) => {
        requestedIdents.push(params.ident);
        await ready;
        response.json({ flights: [flight], links: null });
      }),
  );
  startedServices.push(service);
  return { requestedIdents, settings: { AEROAPI_URL: service.url } };
}

test('returns the times, gate, route, belt, delay and progress', async () => {
  const { trip, query } = await createTrip('100');
  const flight = await getFlight(query);
  expect(flight).toMatchObject({
    carrier: 'DL',
    number: '100',
    carrierName: 'Delta',
    operatedAs: null,
    estimatedArrival: flight.scheduledArrival,
    actualArrival: null,
    terminal: '1',
    gate: 'B14',
    status: 'active',
    origin: { code: 'LGA', city: 'New York' },
    destination: { code: 'MDW', utcOffsetMin: expect.any(Number) },
    baggageBelt: '5',
    delayMin: 0,
    stale: false,
  });
  expect(Date.parse(trip.pickupAt) - Date.parse(flight.scheduledArrival!)).toBe(
    25 * MINUTE_MS,
  );
  expect(flight.progressPercent).toBeGreaterThan(70);
});

test('every spelling finds the same flight, with one call', async () => {
  const { query } = await createTrip('117', 'BA');
  const flight = await getFlight({ ...query, carrier: 'ba', number: '0117' });
  expect(flight).toMatchObject({ carrier: 'BA', number: '117' });
  expect(await getFlight({ ...query, carrier: 'BAW' })).toEqual(flight);
  expect(await getFlight({ ...query, number: 'BA 117' })).toEqual(flight);
  expect(listProviderCalls('BAW117')).toHaveLength(1);
});

test.each(['B6', '9W', 'ZZ'])('%s is a carrier', async carrier => {
  const { query } = await createTrip('615', carrier);
  expect(await getFlight(query)).toMatchObject({ carrier, number: '615' });
});

test('a codeshare keeps the booked code, and names the one that it flies under', async () => {
  const { call } = await startSecondServer((await startProvider()).settings);
  expect(
    await getFlight({ carrier: 'AA', number: '6130' }, call),
  ).toMatchObject({
    carrier: 'AA',
    number: '6130',
    operatedAs: 'BA 117',
  });
});

test("an IATA code shared by two airlines resolves from the flight's idents", async () => {
  const provider = await startProvider();
  const { call } = await startSecondServer(provider.settings);
  expect(await getFlight({ carrier: 'VY', number: '8' }, call)).toMatchObject({
    carrier: 'VY',
    carrierName: 'Vueling',
  });
  expect(provider.requestedIdents).toEqual(['VY8']);
});

test('a miss is cached', async () => {
  for (let attempt = 0; attempt < 3; attempt++)
    await expect(getFlight({ number: '9999' })).rejects.toMatchObject({
      status: 404,
      code: 'flight_not_found',
    });
  expect(listProviderCalls('DAL9999')).toHaveLength(1);
});

test.each([
  [
    { date: getDateInDays(9) },
    {
      code: 'flight_out_of_range',
      message: expect.stringContaining('two days'),
    },
  ],
  [
    { date: getDateInDays(-14) },
    {
      code: 'flight_out_of_range',
      message: expect.stringContaining('ten days'),
    },
  ],
  [
    { carrier: 'Delta' },
    { status: 400, fields: { carrier: expect.any(String) } },
  ],
  [
    { number: '../operators' },
    { status: 400, fields: { number: expect.any(String) } },
  ],
])('%j is rejected without a provider call', async (query, expectedError) => {
  const callCountBefore = backend.flights.calls.length;
  await expect(getFlight({ number: '101', ...query })).rejects.toMatchObject(
    expectedError,
  );
  expect(backend.flights.calls).toHaveLength(callCountBefore);
});

test("a date just past the provider's range is flight_out_of_range", async () => {
  await expect(
    getFlight({ number: '102', date: getDateInDays(3) }),
  ).rejects.toMatchObject({ code: 'flight_out_of_range' });
});

test("a trip whose leg is out of range does not get the previous day's leg", async () => {
  const dayBefore = await fleet.addTrip(
    driver,
    'offered',
    createArrivalBooking('111', 36 * 60),
  );
  const trip = await fleet.addTrip(driver, 'offered', {
    ...createArrivalBooking('111', 60 * 60),
    flightDate: dayBefore.flightDate,
  });
  await expect(
    getFlight({ number: '111', date: trip.flightDate, tripId: trip.id }),
  ).rejects.toMatchObject({ code: 'flight_out_of_range' });
});

test("another driver's tripId is not_found", async () => {
  const { query } = await createTrip('103');
  const other = await fleet.addDriver();
  await expect(getFlight(query, other.call)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an empty AEROAPI_KEY gives flights_not_set_up', async () => {
  const { call } = await startSecondServer({ AEROAPI_KEY: '' });
  await expect(getFlight({ number: '104' }, call)).rejects.toMatchObject({
    status: 503,
    code: 'flights_not_set_up',
  });
});

test.each([
  ['down', '105', 'flight_provider_down'],
  ['busy', '106', 'flight_provider_busy'],
] as const)(
  'the failure of a %s provider is cached',
  async (mode, number, code) => {
    const { query } = await createTrip(number);
    await setProviderMode(backend, mode, number);
    await expect(getFlight(query)).rejects.toMatchObject({ status: 503, code });
    await expect(getFlight(query)).rejects.toMatchObject({ code });
    expect(listProviderCalls(`DAL${number}`)).toHaveLength(1);
  },
);

test.each([
  ['down', '112'],
  ['busy', '113'],
] as const)(
  'a %s provider gives the last result with stale=true',
  async (mode, number) => {
    const { query } = await createTrip(number);
    const freshResult = await getFlight(query);
    expect(freshResult.stale).toBe(false);
    await setProviderMode(backend, mode, number);
    expect(await getFlight(query)).toEqual({ ...freshResult, stale: true });
  },
);

test('100 concurrent lookups on two servers share one provider call without holding connections', async () => {
  let releaseResponse!: () => void;
  const provider = await startProvider(
    new Promise(resolve => (releaseResponse = resolve)),
  );
  const servers = [
    await startSecondServer(provider.settings),
    await startSecondServer(provider.settings),
  ];
  const lookups = Array.from({ length: 100 }, (_, index) =>
    getFlight({ carrier: 'UA', number: '107' }, servers[index % 2]!.call),
  );
  await waitUntil(() => {
    expect(provider.requestedIdents).toHaveLength(1);
    for (const pool of servers.map(({ db }) => poolOf(db)))
      expect(pool.idleCount).toBe(pool.totalCount);
  });
  releaseResponse();
  const flights = await Promise.all(lookups);
  expect(new Set(flights.map(flight => flight.fetchedAt)).size).toBe(1);
  expect(provider.requestedIdents).toHaveLength(1);
});

test('an expired cache lease is taken over by the next lookup', async () => {
  const { query } = await createTrip('108');
  await backend.db.query(
    `INSERT INTO flight_answers (key, "turnUntil") VALUES ($1, now())`,
    [`flight DAL 108 ${query.date}`],
  );
  expect(await getFlight(query)).toMatchObject({ stale: false });
});

test('provider calls are limited to 40 an hour for each user', async () => {
  const { query } = await createTrip('109');
  const callCountBefore = backend.flights.calls.length;
  await getFlight(query);
  await Promise.allSettled(
    Array.from({ length: 60 }, (_, index) =>
      getFlight({ number: String(5000 + index) }),
    ),
  );
  expect(backend.flights.calls).toHaveLength(callCountBefore + 40);

  await expect(getFlight({ number: '110' })).rejects.toMatchObject({
    status: 429,
  });
  expect(await getFlight(query)).toMatchObject({ stale: false });
  const other = await fleet.addDriver();
  await expect(getFlight({ number: '110' }, other.call)).rejects.toMatchObject({
    code: 'flight_not_found',
  });
});
