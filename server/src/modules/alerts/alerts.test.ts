import { routes } from '@landau/contract';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';
import { lockTrip } from '../trips/trip-access';
import { changeTrip } from '../trips/trip-change';

const backend = useBackend();
let fleet: Fleet, driver: Driver;
beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const AT_EIGHT = { pickupAt: '2027-03-04T14:00:00Z' };
const alertsOf = async who =>
  (await who.call(routes.sync, { query: {} })).alerts;
const typesOf = async who => (await alertsOf(who)).map(alert => alert.type);
const prefer = (who, body) => who.call(routes.updateMe, { body });

test("an offer gives the pickup's local time and city", async () => {
  const trip = await fleet.addTrip(driver, 'offered', AT_EIGHT);
  expect(await alertsOf(driver)).toMatchObject([
    {
      type: 'trip_offered',
      tripId: trip.id,
      title: 'New trip offer',
      body: 'Thu, Mar 4, 8:00 AM CST · Chicago',
    },
  ]);
});

test.each([
  [
    { pickupAt: '2027-03-04T14:30:00Z' },
    'Pickup time changed',
    '8:00 AM CST → 8:30 AM CST · Osei',
  ],
  [
    { pickupAt: '2027-03-15T13:00:00Z' },
    'Pickup time changed',
    'Thu, Mar 4, 8:00 AM CST → Mon, Mar 15, 8:00 AM CDT · Osei',
  ],
  [
    { pickupAddress: '12 Secret Lane' },
    'Pickup address changed',
    'Thu, Mar 4, 8:00 AM CST · Osei',
  ],
  [
    {
      dropoffAddress: '12 Secret Lane',
      passengerPhone: '312 555 0199',
      notes: 'Owes $40',
    },
    'Trip changed',
    "Thu, Mar 4, 8:00 AM CST · New drop-off address, passenger's phone, notes · Osei",
  ],
])(
  'a change to %j says what changed, and no address, number or amount',
  async (changes, title, body) => {
    const trip = await fleet.addTrip(driver, 'accepted', AT_EIGHT);
    await fleet.changeTrip(trip.id, changes);
    expect((await alertsOf(driver)).slice(1)).toMatchObject([
      { type: 'trip_changed', title, body },
    ]);
  },
);

test('with no city given, the street address does not stand in for it', async () => {
  await fleet.addTrip(driver, 'offered', { ...AT_EIGHT, pickupCity: null });
  expect(await alertsOf(driver)).toMatchObject([
    { body: 'Thu, Mar 4, 8:00 AM CST · Osei' },
  ]);
});

test('a reassignment withdraws from one driver and offers to the other', async () => {
  const successor = await fleet.addDriver();
  const trip = await fleet.addTrip(driver, 'accepted');
  await fleet.changeTrip(trip.id, { driverId: successor.id });
  await fleet.cancel(trip.id);
  await fleet.cancel(trip.id);
  expect(await typesOf(driver)).toEqual(['trip_offered', 'trip_withdrawn']);
  expect(await typesOf(successor)).toEqual(['trip_offered', 'trip_cancelled']);
});

test('a repeat, a new fare, and news of a declined or finished trip alert nobody', async () => {
  const accepted = await fleet.addTrip(driver, 'accepted');
  await fleet.changeTrip(accepted.id, {});
  await fleet.changeTrip(accepted.id, { prepaidMinor: 500 });
  await fleet.cancel((await fleet.addTrip(driver, 'declined')).id);
  await fleet.changeTrip((await fleet.addTrip(driver, 'completed')).id, {
    notes: 'Left a hat',
  });
  expect(await typesOf(driver)).toEqual(Array(3).fill('trip_offered'));
});

test('a change that is rolled back leaves no alert', async () => {
  const { id } = await fleet.addTrip(driver);
  const failing = backend.db.transaction(async manager => {
    await changeTrip(manager, await lockTrip(manager, fleet.companyId, id), {
      status: 'cancelled',
    });
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  expect(await typesOf(driver)).toEqual(['trip_offered']);
});

test('muting offers still updates the list, and never mutes an accepted trip', async () => {
  await prefer(driver, { notifyTripOffers: false });
  const { cursor } = await driver.call(routes.sync, { query: {} });
  const trip = await fleet.addTrip(driver);
  expect(await driver.call(routes.sync, { query: { cursor } })).toMatchObject({
    trips: [{ id: trip.id }],
    alerts: [{ muted: true }],
  });
  await driver.call(routes.acceptTrip, { params: trip });
  await fleet.changeTrip(trip.id, { vehicleLabel: 'Sprinter' });
  await fleet.cancel(trip.id);
  expect((await alertsOf(driver)).map(alert => alert.muted)).toEqual([
    true,
    false,
    false,
  ]);
});

test("a client's reservation alerts that company's managers who opted in, once, and nobody else", async () => {
  const optIn = { notifyNewReservations: true };
  const addManager = async (company: Fleet) => {
    const manager = await company.addDriver({ role: 'manager' });
    await prefer(manager, optIn);
    return manager;
  };
  const [keen, demoted, disabled] = await Promise.all(
    [fleet, fleet, fleet].map(addManager),
  );
  await addManager(await createFleet(backend));
  await fleet.addDriver({ role: 'manager' });
  await demoted.change({ role: 'driver' });
  await disabled.change({ active: false });
  await expect(prefer(driver, optIn)).rejects.toMatchObject({ status: 403 });

  await fleet.addTrip(null, 'offered', { bookedBy: 'dispatcher' });
  const { id } = await fleet.addTrip(null, 'offered', { bookedBy: 'client' });
  await fleet.changeTrip(id, { notes: 'Child seat' });
  expect(await alertsOf(keen)).toMatchObject([
    { type: 'new_reservation', tripId: id },
  ]);
  expect(
    await backend.db.query('SELECT "userId" FROM alerts WHERE "tripId" = $1', [
      id,
    ]),
  ).toEqual([{ userId: keen.id }]);
});
