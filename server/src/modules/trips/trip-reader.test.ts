import { routes, TRIP_STATUSES } from '@landau/contract';
import { inMinutes } from '../../../../dev/sample/bookings';
import { createFleet, type Fleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet;
beforeAll(async () => void (fleet = await createFleet(backend)));

const MONEY = /amountMinor|prepaid|last4|card-/i;
const list = (driver, tab, cursor?) =>
  driver.call(routes.listTrips, { query: { tab, cursor } });

test('each status has its tab: open trips soonest first, past ones latest first', async () => {
  const driver = await fleet.addDriver();
  await fleet.addTrip(await fleet.addDriver());
  await Promise.all(
    TRIP_STATUSES.map((status, hour) =>
      fleet.addTrip(driver, status, {
        pickupAt: inMinutes(hour * 60).toISOString(),
      }),
    ),
  );
  const statuses = async tab =>
    (await list(driver, tab, '')).items.map(trip => trip.status);
  expect(await statuses('offered')).toEqual(['offered']);
  expect(await statuses('upcoming')).toEqual([
    'accepted',
    'en_route',
    'on_location',
    'passenger_on_board',
  ]);
  expect(await statuses('past')).toEqual(['cancelled', 'completed']);
});

test.each([
  ['offered', 'offered'],
  ['past', 'cancelled'],
] as const)(
  'paging through %s loses no trip of those that share a pickup time',
  async (tab, status) => {
    const driver = await fleet.addDriver();
    const trips = await Promise.all(
      Array.from({ length: 32 }, () =>
        fleet.addTrip(driver, status, {
          pickupAt: '2027-03-04T14:00:00.123456Z',
        }),
      ),
    );
    const first = await list(driver, tab);
    const second = await list(driver, tab, first.nextCursor);
    expect([first.items.length, second.nextCursor]).toEqual([30, null]);
    const ids = items => items.map(trip => trip.id).sort();
    expect(ids([...first.items, ...second.items])).toEqual(ids(trips));
    await expect(list(driver, tab, 'garbled')).rejects.toHaveProperty(
      'fields.cursor',
    );
  },
);

test("a driver's trip carries no fare or card", async () => {
  const driver = await fleet.addDriver();
  const record = await fleet.addTrip(driver, 'accepted');
  expect(JSON.stringify(record)).toMatch(MONEY);
  const seen = await Promise.all([
    driver.call(routes.getTrip, { params: record }),
    driver.call(routes.sync, { query: {} }),
    list(driver, 'upcoming'),
  ]);
  expect(JSON.stringify(seen)).not.toMatch(MONEY);
});

test("a manager opens any of the company's reservations, but not as a trip", async () => {
  const manager = await fleet.addDriver({ role: 'manager' });
  const unassigned = await fleet.addTrip(null);
  const assigned = await fleet.addTrip(await fleet.addDriver());
  const open = params => manager.call(routes.getReservation, { params });
  expect((await open(unassigned)).driverName).toBeNull();
  expect((await open(assigned)).driverName).toBe('Daniel Okafor');
  expect(JSON.stringify(await open(assigned))).not.toMatch(MONEY);
  await expect(
    manager.call(routes.acceptTrip, { params: unassigned }),
  ).rejects.toMatchObject({ status: 404 });

  await manager.change({ role: 'driver' });
  await expect(open(assigned)).rejects.toMatchObject({ status: 403 });
});
