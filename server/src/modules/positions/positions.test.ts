import { routes } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { createFleet, type Fleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet;
beforeAll(async () => void (fleet = await createFleet(backend)));

const START_MS = Date.parse('2027-03-04T14:00:00Z');

async function startDriving() {
  const driver = await fleet.addDriver();
  const { id: tripId } = await fleet.addTrip(driver, 'en_route');
  return {
    driver,
    tripId,
    post: positions =>
      driver.call(routes.postPositions, { body: { positions } }),
    fixes: (length, from = 0) =>
      Array.from({ length }, (_, step) => ({
        tripId,
        lat: 41.8 + (from + step) / 1e5,
        lng: -87.6,
        speedMps: 12.5,
        heading: 90,
        recordedAt: new Date(START_MS + (from + step) * 1001).toISOString(),
      })),
  };
}

test('a retry after a lost reply stores nothing twice', async () => {
  const { post, fixes, tripId } = await startDriving();
  expect(await post(fixes(10))).toEqual({
    stored: 10,
    duplicates: 0,
    skipped: 0,
  });
  expect(await post(fixes(12))).toEqual({
    stored: 2,
    duplicates: 10,
    skipped: 0,
  });
  expect(await fleet.track(tripId)).toMatchObject(fixes(12));
});

test('a full batch in any order reads back whole, oldest first, and one more is refused', async () => {
  const { post, fixes, tripId } = await startDriving();
  await expect(post(fixes(5001))).rejects.toMatchObject({
    status: 400,
    fields: { positions: 'Send at most 5000 at a time' },
  });
  expect((await post(fixes(5000).reverse())).stored).toBe(5000);
  const times = rows => rows.map(row => row.recordedAt);
  expect(times(await fleet.track(tripId))).toEqual(times(fixes(5000)));
});

test('bad rows are counted and skipped, and the rest are stored', async () => {
  const { driver, post, fixes, tripId } = await startDriving();
  const anothers = await startDriving();
  const faults = [
    { lat: 91 },
    { lng: '-87.6' },
    { lat: null },
    { recordedAt: '2027-03-04T14:00:00' },
    { recordedAt: '2027-02-30T14:00:00Z' },
    { tripId: 'not a uuid' },
    { tripId: randomUUID() },
    { tripId: anothers.tripId },
    { tripId: (await fleet.addTrip(driver, 'offered')).id },
  ];
  const bad = fixes(faults.length, 2).map((fix, index) => ({
    ...fix,
    ...faults[index],
  }));
  expect(await post([null, 'text', ...bad, ...fixes(2)])).toEqual({
    stored: 2,
    duplicates: 0,
    skipped: faults.length + 2,
  });
  expect(await fleet.track(tripId)).toMatchObject(fixes(2));
  expect(await fleet.track(anothers.tripId)).toEqual([]);
  expect(await post([])).toEqual({ stored: 0, duplicates: 0, skipped: 0 });
});

test('an unknown speed or heading, or a wrong clock, loses no place', async () => {
  const { post, fixes, tripId } = await startDriving();
  const recordedAt = '1970-01-01T00:00:05.000Z';
  await post([{ ...fixes(1)[0], speedMps: -1, heading: -1, recordedAt }]);
  expect(await fleet.track(tripId)).toMatchObject([
    { lat: 41.8, speedMps: null, heading: null, recordedAt },
  ]);
});

test('positions that arrive after a reassignment are kept under their own driver', async () => {
  const { driver, post, fixes, tripId } = await startDriving();
  await fleet.changeTrip(tripId, { driverId: (await fleet.addDriver()).id });
  await post(fixes(1));
  expect(await fleet.track(tripId)).toMatchObject([{ driverId: driver.id }]);
});

test('posts that arrive together each get their own rows and receipt', async () => {
  const cars = await Promise.all(Array.from({ length: 8 }, startDriving));
  await Promise.all(cars.map((car, n) => car.post(car.fixes(n))));
  const receipts = await Promise.all(
    cars.map((car, n) => car.post([...car.fixes(3 * n), null])),
  );
  expect(receipts).toEqual(
    cars.map((_, n) => ({ stored: 2 * n, duplicates: n, skipped: 1 })),
  );
  for (const [n, { driver, tripId }] of cars.entries()) {
    expect(await fleet.track(tripId)).toMatchObject(
      Array(3 * n).fill({ driverId: driver.id }),
    );
  }
});
