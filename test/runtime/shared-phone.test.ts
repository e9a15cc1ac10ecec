import { STAGES } from '@landau/contract';
import { selectTripViews } from '../../app/src/modules/trips/store/trips.selector';
import { eventually } from '../support/eventually';
import { signatureOf } from './support/driver-phone';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

test("the next driver sees none of the last one's trips, even when their own fetch fails", async () => {
  const { phone, fleet, id } = await onShift();
  expect(phone.trip(id)).toBeDefined();
  await phone.shift.signOut();
  phone.wire.fail('lost request', '/sync');
  await phone.signIn(await fleet.addDriver());

  expect(phone.shift.select(selectTripViews)).toEqual([]);
  expect(JSON.stringify(phone.disk)).not.toContain(id);
});

test('signing out drops the GPS, reminders and cache at once, and the device token when it can', async () => {
  const { phone, backend, driver, addTrip } = await onShift('en_route');
  await addTrip();
  const deviceTokens = () =>
    backend.db.query('SELECT FROM device_tokens WHERE "userId" = $1', [
      driver.id,
    ]);
  expect(phone.gps.tracking.get()).toBe(true);
  expect(phone.tray.scheduled.size).toBe(1);

  phone.set({ airplane: true });
  await phone.shift.signOut();
  expect(phone.gps.tracking.get()).toBe(false);
  expect(phone.tray.scheduled.size).toBe(0);
  expect(phone.keysUnder('/cache/')).toEqual([]);
  expect(await deviceTokens()).toHaveLength(1);

  phone.set({ airplane: false });
  await phone.runtime.catchUp();
  expect(await deviceTokens()).toEqual([]);
  expect(await phone.devices.keystore.read()).toBeNull();
});

test('unsent work stays with its owner: it waits out the next driver and goes when they return', async () => {
  const { phone, fleet, driver, id, stages } = await onShift('en_route');
  phone.set({ airplane: true });
  await phone.drive(20);
  await phone.work(id, 'on_location', 'passenger_on_board');
  await phone.sign(id);
  await phone.shift.signOut();
  phone.set({ airplane: false });

  await phone.signIn(await fleet.addDriver());
  expect(phone.queue).toEqual([]);
  expect(phone.wire.to('/positions')).toEqual([]);
  expect(phone.wire.to('/log-entries')).toEqual([]);

  await phone.shift.signOut();
  await phone.signIn(driver);
  expect(await stages()).toEqual(STAGES);
  expect((await fleet.track(id)).map(row => row.driverId)).toEqual(
    Array(20).fill(driver.id),
  );
});

test('a sign-out during an upload neither waits for it nor lets its reply leave anything behind', async () => {
  const { phone, driver, id, stages } = await onShift('passenger_on_board');
  const deliver = phone.wire.delayAnswers('/log-entries');
  await phone.log.complete(phone.trip(id)!, await signatureOf('Kwame Osei'));
  await eventually(async () => expect(await stages()).toEqual(STAGES));

  await phone.shift.signOut();
  deliver();
  await phone.runtime.catchUp();
  expect(phone.keysUnder('/cache/')).toEqual([]);
  expect(phone.keysUnder('/queue/')).toHaveLength(1);

  await phone.signIn(driver);
  expect(phone.queue).toEqual([]);
  expect(await stages()).toEqual(STAGES);
});

test('a slow first sync after signing in again undoes no stage and costs no position', async () => {
  const { phone, driver, fleet, id } = await onShift();
  phone.set({ airplane: true });
  await phone.work(id, 'en_route');
  await phone.drive(8);
  await phone.shift.signOut();
  phone.set({ airplane: false });

  phone.wire.faultFor = ({ url }) =>
    /positions|log-entries/.test(url) && 'server error';
  const deliver = phone.wire.delayAnswers('/sync');
  phone.wire.calls.length = 0;
  await phone.runtime.entrance.signIn(driver);
  await eventually(() => expect(phone.wire.to('/sync')[0].status).toBe(200));
  phone.wire.faultFor = ({ url }) =>
    /positions|sync/.test(url) && 'server error';
  await phone.wait(30_000);
  expect(phone.queue).toEqual([]);
  deliver();
  await phone.runtime.catchUp();
  expect(phone.trip(id)?.status).toBe('en_route');

  phone.wire.mend();
  await phone.runtime.catchUp();
  expect(await fleet.track(id)).toHaveLength(8);
});

test('a GPS that would not stop at the sign-out is stopped by its next fix', async () => {
  const { phone } = await onShift('en_route');
  jest.spyOn(phone.gps, 'stop').mockRejectedValueOnce(new Error());
  await phone.shift.signOut();
  expect(phone.gps.tracking.get()).toBe(true);

  await phone.drive(1);
  expect(phone.gps.tracking.get()).toBe(false);
  expect(phone.keysUnder('/track/')).toEqual([]);
});
