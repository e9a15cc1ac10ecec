import { routes } from '@landau/contract';
import { chargeableTrip } from '../../../../test/support/chargeable-trip';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();

test('extras cannot bring the total below what is paid or pending', async () => {
  const trip = await chargeableTrip(backend);
  await trip.saveExtras(1000, 1000);
  await trip.charge(12000);
  trip.setCard('stall');
  await trip.charge(1500);

  await expect(trip.saveExtras(1000, 499)).rejects.toMatchObject({
    code: 'total_below_paid',
    message: expect.not.stringMatching(/\d/),
  });
  await trip.saveExtras(0, 1500);
  expect(await trip.bill()).toMatchObject({
    totalMinor: 13500,
    balanceMinor: 0,
  });
});

test('of a charge and a lowering that race, one wins', async () => {
  const trip = await chargeableTrip(backend);
  await trip.saveExtras(1000);
  const results = await Promise.allSettled([
    trip.charge(13000),
    trip.saveExtras(0),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('extras close 24 hours after the trip, though a repeat still succeeds', async () => {
  const trip = await chargeableTrip(backend, 'completed');
  const finish = (hoursAgo: number) =>
    backend.db.query(
      `UPDATE trips SET "finishedAt" = now() - $2 * interval '1 hour' WHERE id = $1`,
      [trip.id, hoursAgo],
    );
  await finish(23.9);
  await trip.saveExtras(694);
  await finish(24.1);
  await trip.saveExtras(694);
  await expect(trip.saveExtras(695)).rejects.toMatchObject({
    code: 'extras_locked',
  });
  expect(await trip.fleet.events('extras_saved')).toHaveLength(1);
});

test('extras sent as evidence reach dispatch once, and stay off the bill when the trip comes back', async () => {
  const trip = await chargeableTrip(backend);
  const { fleet, driver, id } = trip;
  await trip.saveExtras(2000);
  await trip.charge(14000);

  await fleet.changeTrip(id, { driverId: (await fleet.addDriver()).id });
  expect(await trip.saveExtras(50000)).toEqual({
    evidenceOnly: true,
    trip: null,
  });
  await trip.saveExtras(50000);
  expect((await fleet.record(id)).extras).toBeNull();

  await fleet.changeTrip(id, { driverId: driver.id });
  expect((await trip.bill()).totalMinor).toBe(14000);
  expect((await trip.saveExtras(0)).evidenceOnly).toBe(true);
  await driver.call(routes.acceptTrip, { params: { id } });
  expect((await trip.bill()).totalMinor).toBe(14000);
  await expect(trip.saveExtras(0)).rejects.toMatchObject({
    code: 'total_below_paid',
  });

  expect(
    (await fleet.events('extras_saved')).map(({ data }) => data),
  ).toMatchObject([
    { tollsMinor: 2000, evidenceOnly: false },
    { tollsMinor: 50000, evidenceOnly: true },
    { tollsMinor: 0, evidenceOnly: true },
  ]);
});
