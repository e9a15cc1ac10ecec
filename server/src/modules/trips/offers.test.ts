import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet, driver: Driver, colleague: Driver;
beforeEach(async () => {
  fleet = await createFleet(backend);
  [driver, colleague] = await Promise.all([
    fleet.addDriver(),
    fleet.addDriver(),
  ]);
});

const REASSIGNED = { status: 409, message: 'Trip was reassigned' };
const accept = ({ id }, who = driver) =>
  who.call(routes.acceptTrip, { params: { id } });
const decline = ({ id }, reason?) =>
  driver.call(routes.declineTrip, { params: { id }, body: { reason } });
const read = ({ id }) => driver.call(routes.getTrip, { params: { id } });

test('a double tap on Accept succeeds twice and is one event', async () => {
  const trip = await fleet.addTrip(driver);
  const accepted = { status: 'accepted', driverId: driver.id };
  expect(await Promise.all([accept(trip), accept(trip)])).toMatchObject([
    accepted,
    accepted,
  ]);
  expect(await fleet.record(trip.id)).toMatchObject(accepted);
  expect(await fleet.events()).toMatchObject([
    { type: 'trip_accepted', tripId: trip.id, driverId: driver.id },
  ]);
});

test('a late repeat of Accept moves a running trip nowhere', async () => {
  const trip = await fleet.addTrip(driver, 'on_location');
  expect((await accept(trip)).status).toBe('on_location');
});

test('declining stores the reason and hides the trip, also when repeated', async () => {
  const trip = await fleet.addTrip(driver);
  await decline(trip, ' Vehicle in service ');
  await decline(trip);
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'declined',
    declineReason: 'Vehicle in service',
  });
  await expect(read(trip)).rejects.toMatchObject({ status: 404 });
});

test('a reason holds 200 characters, spaces around it aside', async () => {
  const trip = await fleet.addTrip(driver);
  await expect(decline(trip, 'x'.repeat(201))).rejects.toHaveProperty(
    'fields.reason',
  );
  expect(await decline(trip, `${'x'.repeat(200)}\n`)).toEqual({ ok: true });
});

test('an answer cannot be taken back', async () => {
  await expect(
    decline(await fleet.addTrip(driver, 'accepted')),
  ).rejects.toMatchObject(REASSIGNED);
  await expect(
    accept(await fleet.addTrip(driver, 'declined')),
  ).rejects.toMatchObject(REASSIGNED);
});

test.each([
  ['reassigned', id => fleet.changeTrip(id, { driverId: colleague.id })],
  ['unassigned', id => fleet.changeTrip(id, { driverId: null })],
  ['cancelled', id => fleet.cancel(id)],
])(
  'an offer that was %s answers 409 and stays as it is',
  async (_, takeAway) => {
    const trip = await takeAway((await fleet.addTrip(driver)).id);
    await expect(accept(trip)).rejects.toMatchObject(REASSIGNED);
    await expect(decline(trip)).rejects.toMatchObject(REASSIGNED);
    expect(await fleet.record(trip.id)).toEqual(trip);
  },
);

test('an Accept that races a reassignment never accepts for the new driver', async () => {
  for (let round = 0; round < 5; round++) {
    const trip = await fleet.addTrip(driver);
    await Promise.allSettled([
      fleet.platform(platformRoutes.offerTrip, {
        params: trip,
        body: { driverId: colleague.id },
      }),
      accept(trip),
    ]);
    expect(await fleet.record(trip.id)).toMatchObject({
      status: 'offered',
      driverId: colleague.id,
      acceptedAt: null,
    });
    await expect(read(trip)).rejects.toMatchObject({ status: 404 });
  }
});

test('a declined trip can be offered again, and the reason stays in the events', async () => {
  const trip = await fleet.addTrip(driver, 'declined');
  const offer = () =>
    fleet.platform(platformRoutes.offerTrip, {
      params: trip,
      body: { driverId: driver.id },
    });
  expect(await offer()).toMatchObject({
    status: 'offered',
    declineReason: null,
  });
  await accept(trip);
  expect((await offer()).status).toBe('accepted');
  expect(await fleet.events('trip_declined')).toMatchObject([
    { data: { reason: 'Vehicle in service' } },
  ]);
});
