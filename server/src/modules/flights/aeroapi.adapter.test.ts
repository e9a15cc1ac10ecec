import express, { type Request, type Response } from 'express';
import {
  serveOnLoopback,
  type LocalService,
} from '../../../../dev/services/loopback';
import {
  createAeroRecord,
  toMarchTimestamp,
} from '../../../../test/support/aeroapi-records';
import { aeroApi } from './aeroapi.adapter';

let service: LocalService;
let requests: Request[];
let handleRequest: (response: Response, request: Request) => unknown;

beforeAll(async () => {
  service = await serveOnLoopback(
    express().use((request, response) => {
      requests.push(request);
      handleRequest(response, request);
    }),
  );
});
beforeEach(() => void (requests = []));
afterEach(() => jest.restoreAllMocks());
afterAll(() => service.stop());

const createProvider = () => aeroApi(`${service.url}/aeroapi`, 'the-key');
const fetchLegs = () =>
  createProvider().legs(
    { carrier: 'BAW', number: '117' },
    {
      fromMs: Date.parse(toMarchTimestamp('02T14:00')),
      untilMs: Date.parse(toMarchTimestamp('05T12:00')) + 250,
    },
  );

describe('a diversion split over two pages', () => {
  const flown = createAeroRecord('LHR', 'BOS', '04T08:20', '04T15:40');
  const booked = createAeroRecord('LHR', 'JFK', '04T08:20', '04T16:05', {
    diverted: true,
    cancelled: true,
  });

  beforeEach(() => {
    handleRequest = (response, { query }) =>
      response.json(
        query.cursor
          ? { flights: [booked], links: null }
          : {
              flights: [flown],
              links: { next: '/flights/BAW117?cursor=f9f2' },
            },
      );
  });

  test('is joined into one leg', async () => {
    expect(await fetchLegs()).toMatchObject([
      { status: 'diverted', divertedTo: { code: 'BOS' } },
    ]);
  });

  test('is requested with the documented query and header', async () => {
    await fetchLegs();
    const url =
      '/aeroapi/flights/BAW117?ident_type=designator&start=2027-03-02T14:00:00Z&end=2027-03-05T12:00:00Z';
    expect(
      requests.map(request => [
        decodeURIComponent(request.url),
        request.get('x-apikey'),
      ]),
    ).toEqual([
      [url, 'the-key'],
      [`${url}&cursor=f9f2`, 'the-key'],
    ]);
  });
});

test('pagination stops after 5 pages', async () => {
  handleRequest = response =>
    response.json({ flights: [], links: { next: '/flights/BAW117?cursor=1' } });
  expect(await fetchLegs()).toEqual([]);
  expect(requests).toHaveLength(5);
});

test.each<[string, string, typeof handleRequest]>([
  ['a 401', 'flights_not_set_up', response => response.sendStatus(401)],
  ['a 429', 'flight_provider_busy', response => response.sendStatus(429)],
  ['a 502', 'flight_provider_down', response => response.sendStatus(502)],
  ['an HTML body', 'flight_provider_down', response => response.send('<html>')],
  [
    'an invalid JSON body',
    'flight_provider_down',
    response => response.json({}),
  ],
  [
    'a redirect',
    'flight_provider_down',
    response => response.redirect('/elsewhere'),
  ],
  [
    'a connection reset',
    'flight_provider_down',
    response => response.destroy(),
  ],
])('%s is %s', async (_, code, sendFailure) => {
  handleRequest = sendFailure;
  await expect(fetchLegs()).rejects.toMatchObject({ code });
  expect(requests).toHaveLength(1);
});

test('a timeout is flight_provider_slow', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  handleRequest = () => timeout.abort();
  await expect(fetchLegs()).rejects.toMatchObject({
    code: 'flight_provider_slow',
  });
});

test('airlines returns every operator with the code, under its short name', async () => {
  const cargo = { icao: 'GEC', iata: 'LH', name: 'Lufthansa Cargo' };
  handleRequest = (response, { path }) =>
    path === '/aeroapi/operators/LH'
      ? response.json({
          icao: 'DLH',
          iata: 'LH',
          name: 'Deutsche Lufthansa AG',
          shortname: 'Lufthansa',
          alternatives: [{ ...cargo, shortname: null }],
        })
      : response.sendStatus(404);
  expect(await createProvider().airlines('LH')).toEqual([
    { icao: 'DLH', iata: 'LH', name: 'Lufthansa' },
    cargo,
  ]);
  expect(await createProvider().airlines('ZZ')).toEqual([]);
});
