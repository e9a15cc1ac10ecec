import { routes, type TripStatus } from '@landau/contract';
import {
  changeFlight,
  setProviderMode,
} from '../../../../dev/services/flight-desk.routes';
import { FLIGHT_ACTIONS } from '../../../../dev/services/flight-plan';
import {
  recheckFlights,
  waitForFlightJobs,
} from '../../../../dev/services/flight-recheck';
import { workTrip } from '../../../../dev/sample/work-trip';
import {
  createFleet,
  type Driver,
  type Fleet,
  type TripFields,
} from '../../../../test/support/fleet';
import {
  createArrivalBooking,
  createDepartureBooking,
} from '../../../../test/support/flight-bookings';
import { useBackend } from '../../../../test/support/test-backend';
import { HOUR_MS, MINUTE_MS } from '../../core/time';

const backend = useBackend();
const {
  delay,
  delayLong,
  changeGate,
  changeTerminal,
  land,
  cancel,
  divert,
  restore,
} = FLIGHT_ACTIONS;
let fleet: Fleet;
let driver: Driver;

beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

async function createTrip(
  fields: TripFields,
  status: TripStatus = 'accepted',
  user = driver,
) {
  const trip = await fleet.addTrip(user, status, fields);
  await waitForFlightJobs(backend.db);
  return trip;
}

async function applyFlightChanges(
  trip: { id: string },
  ...changes: Parameters<typeof changeFlight>[2][]
) {
  for (const change of changes) {
    await changeFlight(backend, trip.id, change);
    await waitForFlightJobs(backend.db);
  }
}

const setDelay = (arrivesLateMin: number) => () => ({ arrivesLateMin });

async function listAlerts(user = driver) {
  const reply = await user.call(routes.sync, { query: {} });
  return reply.alerts.filter(({ type }) => type === 'flight_changed');
}

const listAlertTitles = async (user = driver) =>
  (await listAlerts(user)).map(({ title }) => title);

const listProviderCalls = (number: string) =>
  backend.flights.calls.filter(path => path === `/flights/DAL${number}`);

async function getNextPollTimeMs(trip: { id: string }) {
  const [job] = await backend.db.query(
    'SELECT run_at FROM graphile_worker.jobs WHERE key = $1',
    [`flight ${trip.id}`],
  );
  return job?.run_at.getTime();
}

test.each([
  {
    number: '201',
    change: delay,
    title: 'is 15 min late',
    body: /^Now due .*\d:\d\d [AP]M C[SD]T · Tanaka$/,
    kind: 'arrival_moved',
  },
  {
    number: '202',
    change: setDelay(-12),
    title: 'is 12 min early',
    body: /^Now due /,
    kind: 'arrival_moved',
  },
  {
    number: '203',
    change: changeGate,
    title: 'has a new gate',
    body: /^Terminal 1, gate B17 · Tanaka$/,
    kind: 'gate_changed',
  },
  {
    number: '204',
    change: changeTerminal,
    title: 'has a new terminal',
    body: /^Terminal 2, gate B14/,
    kind: 'terminal_changed',
  },
  {
    number: '205',
    change: land,
    title: 'has landed',
    body: /^Terminal 1, gate B14 · Tanaka$/,
    kind: 'landed',
  },
  {
    number: '206',
    change: cancel,
    title: 'is cancelled',
    body: /^Was due /,
    kind: 'cancelled',
  },
  {
    number: '207',
    change: divert,
    title: 'has diverted',
    body: /^To Milwaukee \(MKE\) · Tanaka$/,
    kind: 'diverted',
  },
])(
  'a flight that $title creates one alert and one event',
  async ({ number, change, title, body, kind }) => {
    const trip = await createTrip(createArrivalBooking(number));
    expect(await listAlerts()).toEqual([]);
    await applyFlightChanges(trip, change, () => ({}));
    expect(await listAlerts()).toMatchObject([
      {
        tripId: trip.id,
        title: `DL ${number} ${title}`,
        body: expect.stringMatching(body),
        muted: false,
      },
    ]);
    expect(await fleet.events('flight_changed')).toMatchObject([
      {
        tripId: trip.id,
        driverId: driver.id,
        data: { kind, flight: { number } },
      },
    ]);
  },
);

test('an estimate alerts only when it is 10 minutes from the last announced one', async () => {
  const trip = await createTrip(createArrivalBooking('210'));
  await applyFlightChanges(trip, ...[9, -9, 6].map(setDelay));
  expect(await listAlertTitles()).toEqual([]);
  await applyFlightChanges(trip, ...[10, 19, 1, 0].map(setDelay));
  expect(await listAlertTitles()).toEqual([
    'DL 210 is 10 min late',
    'DL 210 is back on time',
  ]);
});

test('a gate that is missing from one response creates no alert', async () => {
  await applyFlightChanges(
    await createTrip(createArrivalBooking('211')),
    () => ({ gate: '' }),
    () => ({ gate: 'B14' }),
  );
  expect(await listAlertTitles()).toEqual([]);
});

test('a reverted cancellation creates an alert', async () => {
  await applyFlightChanges(
    await createTrip(createArrivalBooking('212')),
    cancel,
    restore,
  );
  expect(await listAlertTitles()).toEqual([
    'DL 212 is cancelled',
    'DL 212 is going ahead',
  ]);
});

test('two trips on one flight share each call, every 2 minutes near arrival', async () => {
  const other = await fleet.addDriver();
  const fields = createArrivalBooking('213', 45);
  const [first, second] = [
    await createTrip(fields),
    await createTrip(fields, 'accepted', other),
  ];
  await applyFlightChanges(first, changeGate);
  expect(listProviderCalls('213')).toHaveLength(2);
  expect(await listAlertTitles(other)).toEqual(['DL 213 has a new gate']);

  const [{ data }] = await fleet.events('flight_changed');
  const dueAtMs = Date.parse(data.flight.fetchedAt) + 2 * MINUTE_MS;
  expect([
    await getNextPollTimeMs(first),
    await getNextPollTimeMs(second),
  ]).toEqual([dueAtMs, dueAtMs]);
});

test('polling starts only for an accepted trip, 36 hours before its pickup', async () => {
  const offer = await createTrip(createArrivalBooking('214'), 'offered');
  const later = await createTrip(createArrivalBooking('214', 7 * 24 * 60));
  expect(listProviderCalls('214')).toEqual([]);
  expect(await getNextPollTimeMs(offer)).toBeUndefined();
  expect(await getNextPollTimeMs(later)).toBe(
    Date.parse(later.pickupAt) - 36 * HOUR_MS,
  );
});

test.each([
  [
    'the passenger boards',
    '215',
    trip => workTrip(driver.call, trip, 'passenger_on_board'),
  ],
  ['the trip is cancelled', '216', trip => fleet.cancel(trip.id)],
  [
    'the flight is taken off the trip',
    '217',
    trip => fleet.changeTrip(trip.id, { flightDate: null }),
  ],
])('the watch ends when %s', async (_, number, endWatch) => {
  const trip = await createTrip(createArrivalBooking(number));
  const bookings = await backend.flights.timetable.list({
    carrier: 'DL',
    number,
  });
  await endWatch(trip);
  await recheckFlights(backend.db, bookings);
  await waitForFlightJobs(backend.db);
  expect(listProviderCalls(number)).toHaveLength(1);
  expect(await getNextPollTimeMs(trip)).toBeUndefined();
});

test('the watch ends when the plane is at its gate', async () => {
  const trip = await createTrip(createArrivalBooking('218', 10));
  expect(await listAlertTitles()).toEqual(['DL 218 has landed']);
  expect(await getNextPollTimeMs(trip)).toBeUndefined();
});

test('after a reassignment, alerts go only to the new driver', async () => {
  const trip = await createTrip(createArrivalBooking('219'));
  await applyFlightChanges(trip, delay);
  const other = await fleet.addDriver();
  await fleet.changeTrip(trip.id, { driverId: other.id });
  await other.call(routes.acceptTrip, { params: { id: trip.id } });
  await waitForFlightJobs(backend.db);
  await applyFlightChanges(trip, delayLong);
  expect(await listAlertTitles(other)).toEqual([
    'DL 219 is 15 min late',
    'DL 219 is 1 h 15 min late',
  ]);
  expect(await listAlertTitles()).toEqual(['DL 219 is 15 min late']);
});

test('moving the pickup does not repeat an alert', async () => {
  const trip = await createTrip(createArrivalBooking('220'));
  await applyFlightChanges(trip, delayLong);
  const { pickupAt } = createArrivalBooking('220', 120);
  await fleet.changeTrip(trip.id, { pickupAt });
  await waitForFlightJobs(backend.db);
  expect(await listAlertTitles()).toEqual(['DL 220 is 1 h late']);
});

test("a trip's new flight is not compared with its previous flight", async () => {
  const trip = await createTrip(createArrivalBooking('225'));
  await applyFlightChanges(trip, delayLong);
  await fleet.changeTrip(trip.id, createArrivalBooking('221', 120));
  await waitForFlightJobs(backend.db);
  await applyFlightChanges(trip, changeGate);
  expect(await listAlertTitles()).toEqual([
    'DL 225 is 1 h late',
    'DL 221 has a new gate',
  ]);
});

test('a change during a provider outage alerts after the outage', async () => {
  const trip = await createTrip(createArrivalBooking('222', 20 * 60));
  await setProviderMode(backend, 'down', '222');
  await applyFlightChanges(trip, delay);
  expect(await listAlertTitles()).toEqual([]);
  expect(await getNextPollTimeMs(trip)).toBeLessThanOrEqual(
    Date.now() + 10 * MINUTE_MS,
  );
  await setProviderMode(backend, 'up', '222');
  await waitForFlightJobs(backend.db);
  expect(await listAlertTitles()).toEqual(['DL 222 is 15 min late']);
});

test('notifyFlightUpdates=false mutes the alert and keeps the event', async () => {
  await driver.call(routes.updateMe, { body: { notifyFlightUpdates: false } });
  await applyFlightChanges(
    await createTrip(createArrivalBooking('223')),
    delay,
  );
  expect(await listAlerts()).toMatchObject([{ muted: true }]);
  expect(await fleet.events('flight_changed')).toHaveLength(1);
});

test('an outbound flight alerts only for a terminal change or a cancellation', async () => {
  await applyFlightChanges(
    await createTrip(createDepartureBooking('224')),
    delayLong,
    changeGate,
    changeTerminal,
    cancel,
  );
  expect(await listAlertTitles()).toEqual([
    'DL 224 has a new terminal',
    'DL 224 is cancelled',
  ]);
});
