import { STAGES } from '@landau/contract';
import { selectUnsentPositions } from '../../app/src/core/health.slice';
import { eventually } from '../support/eventually';
import { signatureOf } from './support/driver-phone';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

const batchSizes = phone =>
  phone.wire.to('/positions').map(call => call.body.positions.length);

test('ten minutes parked give 20 positions, each posted as it is kept', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  phone.set({ inFront: false });
  await phone.drive(200, { everyMs: 3000, speedMps: 0 });

  expect(await fleet.track(id)).toHaveLength(20);
  expect(batchSizes(phone)).toEqual(Array(20).fill(1));
});

test('two minutes at 25 m/s with a fix a second give 30 positions', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  await phone.drive(120, { everyMs: 1000 });
  expect(await fleet.track(id)).toHaveLength(30);
});

test('a fix that comes by the listener and by the headless task is posted once', async () => {
  const { phone } = await onShift('en_route');
  phone.gps.emit();
  await phone.runtime.receiveFix(phone.move(0));
  await phone.settle();
  expect(batchSizes(phone)).toEqual([1]);
});

test('a fix with no valid time holds up no other', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  await phone.runtime.receiveFix({ ...phone.move(0), atMs: NaN });
  await phone.drive(2);
  expect(await fleet.track(id)).toHaveLength(2);
});

test('ten positions whose reply is lost are ten rows after the retry', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  phone.set({ airplane: true });
  await phone.drive(10);
  expect(phone.shift.select(selectUnsentPositions)).toBe(10);
  phone.wire.fail('lost reply', '/positions');
  phone.set({ airplane: false });
  await phone.runtime.catchUp();
  expect(await fleet.track(id)).toHaveLength(10);

  phone.wire.mend();
  await phone.runtime.catchUp();
  expect(await fleet.track(id)).toHaveLength(10);
  expect(phone.shift.select(selectUnsentPositions)).toBe(0);
});

test("positions wait for the trip's en route entry", async () => {
  const { phone, id, fleet } = await onShift();
  phone.wire.fail('server error', '/log-entries');
  await phone.work(id, 'en_route');
  await phone.drive(5);
  expect(batchSizes(phone)).toEqual([]);

  phone.wire.mend();
  await phone.wait(30_000);
  expect(await fleet.track(id)).toHaveLength(5);
});

test('a signature does not wait for positions', async () => {
  const { phone, id, stages } = await onShift('passenger_on_board');
  phone.wire.delayAnswers('/positions');
  phone.gps.emit();
  await eventually(() => expect(batchSizes(phone)).toEqual([1]));

  await phone.log.complete(phone.trip(id)!, await signatureOf('Kwame Osei'));
  await eventually(async () => expect(await stages()).toEqual(STAGES));
});

test('10,000 positions and 3 signatures outlast a relaunch, and the last cost what the first did', async () => {
  const { phone, id, fleet, addTrip, stages } = await onShift('en_route');
  const signedIds = [await addTrip(), await addTrip(), await addTrip()];
  phone.set({ airplane: true });
  for (const signedId of signedIds) await phone.workWhole(signedId);
  async function costOfDriving(fixes: number) {
    const write = jest.spyOn(phone.devices.storage, 'setItem');
    const list = jest.spyOn(phone.devices.storage, 'getAllKeys');
    await phone.drive(fixes);
    expect(list).not.toHaveBeenCalled();
    const written = write.mock.calls.filter(([key]) => key.includes('/work/'));
    jest.restoreAllMocks();
    return written.join().length;
  }
  const firstCost = await costOfDriving(200);
  await phone.drive(9600, { everyMs: 100, speedMps: 1000 });
  expect(await costOfDriving(200)).toBeLessThan(firstCost * 1.05);

  phone.kill();
  await phone.gps.stop();
  await phone.relaunch();
  await phone.settle();
  expect(phone.gps.tracking.get()).toBe(true);
  expect(phone.shift.select(selectUnsentPositions)).toBe(10_000);

  phone.set({ airplane: false });
  await phone.runtime.catchUp();
  for (const signedId of signedIds)
    expect(await stages(signedId)).toEqual(STAGES);
  expect(await fleet.track(id)).toHaveLength(10_000);
  expect(batchSizes(phone).length).toBeLessThan(10);
  expect(phone.keysUnder('/track/')).toEqual([]);
});

describe('positions left from a finished trip', () => {
  async function leftFor(hours: number) {
    const scene = await onShift('passenger_on_board');
    const { phone } = scene;
    phone.set({ airplane: true });
    await phone.drive(5);
    await phone.sign(scene.id);
    phone.set({ inFront: false });
    for (let wakes = 0; wakes < hours * 4; wakes++) {
      phone.pass(15 * 60_000);
      await phone.runtime.catchUp();
    }
    const reconnect = async () => {
      phone.set({ airplane: false });
      await phone.runtime.catchUp();
      return scene.fleet.track(scene.id);
    };
    return { ...scene, reconnect };
  }

  test('are kept for 24 h of failed tries, and longer if no try fails', async () => {
    const { phone, reconnect } = await leftFor(24);
    await phone.wait(15 * 60_000);
    expect(await reconnect()).toHaveLength(5);
  });

  test('expire at the first failed try after that, and the signature never does', async () => {
    const { reconnect, stages } = await leftFor(24.25);
    expect(await reconnect()).toEqual([]);
    expect(await stages()).toEqual(STAGES);
  });

  test('are not aged by a clock that jumps a year', async () => {
    const { phone, reconnect } = await leftFor(1);
    phone.clock.setting += 365 * 86_400_000;
    await phone.runtime.catchUp();
    await phone.relaunch();
    await phone.runtime.catchUp();
    expect(await reconnect()).toHaveLength(5);
  });
});
