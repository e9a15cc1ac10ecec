import { ACCOUNT_DISABLED } from '@landau/contract';
import { eventually } from '../support/eventually';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

test('the GPS runs from en route to the signature, and fixes outside that are not kept', async () => {
  const { phone, id, fleet } = await onShift();
  await phone.drive(2);
  expect(phone.gps.tracking.get()).toBe(false);

  await phone.work(id, 'en_route');
  expect(phone.gps.tracking.get()).toBe(true);
  await phone.drive(3);
  await phone.work(id, 'on_location', 'passenger_on_board');
  await phone.sign(id);
  expect(phone.gps.tracking.get()).toBe(false);

  await phone.drive(2);
  expect(await fleet.track(id)).toHaveLength(3);
});

test.each([
  ['a cancellation', scene => scene.fleet.cancel(scene.id)],
  ['a reassignment', scene => scene.reassign()],
])('%s stops the GPS of an app in the background', async (_, change) => {
  const scene = await onShift('en_route');
  const { phone, fleet, id } = scene;
  phone.set({ inFront: false });
  await fleet.changeTrip(id, { notes: 'Ends the poll that began in front' });
  await eventually(() => expect(phone.trip(id)?.notes).toMatch(/^Ends/));
  expect(phone.gps.tracking.get()).toBe(true);

  await change(scene);
  await eventually(() => expect(phone.gps.tracking.get()).toBe(false));
});

test('a deactivation stops the GPS and says why', async () => {
  const { phone, driver } = await onShift('en_route');
  await driver.change({ active: false });
  await eventually(() => expect(phone.gps.tracking.get()).toBe(false));
  expect(phone.phase).toEqual({ name: 'signed-out', notice: ACCOUNT_DISABLED });
});

test('after a reboot, a headless fix that beats the launch is posted before its task ends', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  phone.kill();
  phone.set({ inFront: false });
  await phone.gps.stop();

  void phone.relaunch();
  await phone.runtime.receiveFix(phone.move(0));
  expect(await fleet.track(id)).toHaveLength(1);
  expect(phone.gps.tracking.get()).toBe(true);
});

test('a GPS that the system restarted is stopped if the trip ended while the phone was off', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  phone.kill();
  phone.set({ inFront: false });
  await fleet.cancel(id);

  void phone.relaunch();
  await phone.runtime.catchUp();
  expect(phone.gps.tracking.get()).toBe(false);
});

test('with location denied stages are still logged, and allowing it starts the GPS', async () => {
  const { phone, id, stages } = await onShift();
  phone.changeInSettings({ grant: 'denied' });
  await phone.work(id, 'en_route');
  expect(await stages()).toEqual(['en_route']);
  expect(phone.gps.tracking.get()).toBe(false);

  phone.changeInSettings({ grant: 'foreground' });
  await phone.settle();
  expect(phone.gps.tracking.get()).toBe(true);
});

test('a GPS that fails to start is tried again', async () => {
  const { phone, id } = await onShift();
  jest.spyOn(phone.gps, 'start').mockRejectedValueOnce(new Error());
  await phone.log.logStage(id, 'en_route');
  await phone.settle();
  expect(phone.gps.tracking.get()).toBe(false);

  await phone.wait(1000);
  expect(phone.gps.tracking.get()).toBe(true);
});

describe('fixes from a start that can still be undone', () => {
  const briefly = { everyMs: 1000, speedMps: 120 };

  test('are kept once the start stands', async () => {
    const { phone, id, fleet } = await onShift();
    await phone.log.logStage(id, 'en_route');
    await phone.drive(2, briefly);
    await phone.wait(3000);
    await eventually(async () => expect(await fleet.track(id)).toHaveLength(2));
  });

  test('never reach dispatch after an undo, even while uploads are backing off', async () => {
    const { phone, id, fleet, addTrip } = await onShift('passenger_on_board');
    const nextId = await addTrip();
    phone.set({ airplane: true });
    await phone.drive(8, { everyMs: 30_000 });
    await phone.sign(id);
    const undo = await phone.log.logStage(nextId, 'en_route');
    await phone.drive(2, briefly);
    await undo!();
    await phone.settle();
    expect(phone.gps.tracking.get()).toBe(false);

    await phone.work(nextId, 'en_route');
    phone.set({ airplane: false });
    await phone.runtime.catchUp();
    expect(await fleet.track(nextId)).toEqual([]);
  });

  test('go to the trip that was already running after an undo', async () => {
    const { phone, id, fleet, addTrip } = await onShift('en_route');
    const undo = await phone.log.logStage(await addTrip(), 'en_route');
    await phone.drive(2, briefly);
    await undo!();
    await phone.settle();
    expect(await fleet.track(id)).toHaveLength(2);
  });
});

test('of two running trips, the one started last gets the positions, whatever the clock did', async () => {
  const { phone, id, fleet, addTrip } = await onShift();
  const laterId = await addTrip();
  phone.set({ airplane: true });
  await phone.work(id, 'en_route');
  await phone.drive(1);
  phone.clock.setting -= 3_600_000;
  await phone.work(laterId, 'en_route', 'on_location', 'passenger_on_board');
  await phone.relaunch();
  await phone.drive(4);
  await phone.sign(laterId);
  expect(phone.gps.tracking.get()).toBe(true);
  await phone.drive(2);

  phone.set({ airplane: false });
  await phone.runtime.catchUp();
  expect(await fleet.track(laterId)).toHaveLength(4);
  expect(await fleet.track(id)).toHaveLength(3);
});
