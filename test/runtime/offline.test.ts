import { STAGES } from '@landau/contract';
import {
  selectLastSyncAtMs,
  selectOffline,
} from '../../app/src/core/health.slice';
import { eventually } from '../support/eventually';
import { signatureOf } from './support/driver-phone';
import { useShifts } from './support/on-shift';
import { WIRE_FAULTS } from './support/wire';

const onShift = useShifts();

test('a whole trip is worked from a cold start with no signal, with a kill after each stage', async () => {
  const { phone, id, fleet } = await onShift();
  const syncedAtMs = phone.clock.now();
  phone.set({ airplane: true });
  const tapped = [];
  for (const stage of STAGES) {
    phone.pass(600_000);
    await phone.relaunch();
    await phone.settle();
    const recordedAt = new Date(phone.clock.now()).toISOString();
    tapped.push({ stage, recordedAt, offline: true });
    await (stage === 'dropped_off' ? phone.sign(id) : phone.work(id, stage));
  }
  await phone.relaunch();
  await phone.settle();
  expect(phone.trip(id)?.status).toBe('completed');
  expect(phone.shift.select(selectOffline)).toBe(true);
  expect(phone.shift.select(selectLastSyncAtMs)).toBe(syncedAtMs);

  phone.set({ airplane: false });
  await phone.settle();
  expect(await fleet.record(id)).toMatchObject({
    status: 'completed',
    logEntries: tapped,
    signature: { signerName: 'Kwame Osei' },
  });
  expect(phone.keysUnder('/queue/')).toEqual([]);
});

test.each(WIRE_FAULTS)(
  "three minutes of a %s leave one entry, with the tap's time",
  async fault => {
    const { phone, id, entries } = await onShift();
    phone.wire.fail(fault);
    const recordedAt = new Date(phone.clock.now()).toISOString();
    await phone.work(id, 'en_route');
    for (let tries = 0; tries < 6; tries++) await phone.wait(30_000);
    expect(phone.queue).toMatchObject([{ refusal: null }]);

    phone.wire.mend();
    await phone.wait(30_000);
    expect(await entries()).toMatchObject([{ stage: 'en_route', recordedAt }]);
    expect(phone.queue).toEqual([]);
  },
);

test('every call gives up after 20 s, and the long poll is answered sooner', async () => {
  const { phone, id } = await onShift();
  await phone.workWhole(id);
  const timeouts = phone.wire.calls.map(call => call.request.timeout);
  const waits = phone.wire.to('/sync').map(call => call.request.params.wait);

  expect(new Set(timeouts)).toEqual(new Set([20_000]));
  expect(Math.max(...waits)).toBe(15);
});

describe('a signature that is backing off in the background, where timers stop', () => {
  async function backingOff() {
    const scene = await onShift('passenger_on_board');
    scene.phone.wire.fail('server error', '/log-entries');
    await scene.phone.sign(scene.id);
    scene.phone.set({ inFront: false });
    scene.phone.wire.mend();
    await scene.phone.wait(120_000);
    expect(scene.phone.wire.to('/log-entries')).toHaveLength(1);
    return scene;
  }

  const reconnect = phone => {
    phone.set({ airplane: true });
    phone.set({ airplane: false });
  };

  test.each([
    ['reconnecting', reconnect],
    ['coming to the front', phone => phone.set({ inFront: true })],
    ['a new fix', phone => phone.drive(1)],
    ["the system's periodic wake", phone => phone.runtime.catchUp()],
  ])('goes on %s', async (_, trigger) => {
    const { phone, stages } = await backingOff();
    await trigger(phone);
    await phone.settle();
    expect(await stages()).toEqual(STAGES);
  });

  test('goes when the wake came during its first, doomed try', async () => {
    const { phone, id } = await onShift('passenger_on_board');
    phone.wire.fail('lost reply', '/log-entries');
    const giveUp = phone.wire.delayAnswers('/log-entries');
    await phone.log.complete(phone.trip(id)!, await signatureOf('Kwame Osei'));
    phone.set({ inFront: false });
    await eventually(() =>
      expect(phone.wire.to('/log-entries')).toHaveLength(1),
    );

    phone.wire.mend();
    const wake = phone.runtime.catchUp();
    await phone.runtime.ready();
    giveUp();
    await wake;
    expect(phone.queue).toEqual([]);
  });
});

test('a clock that jumps between stages reorders none, and the server adds its own time', async () => {
  const { phone, id, entries } = await onShift();
  const beganAt = new Date().toISOString();
  phone.set({ airplane: true });
  await phone.work(id, 'en_route');
  phone.clock.setting = 0;
  await phone.relaunch();
  await phone.work(id, 'on_location');
  phone.clock.setting = Date.parse('2090-01-01');
  await phone.work(id, 'passenger_on_board');
  phone.set({ airplane: false });
  await phone.settle();

  const logged = await entries();
  expect(logged.map(entry => entry.stage)).toEqual(STAGES.slice(0, 3));
  expect(logged[1].recordedAt).toMatch(/^1970/);
  expect(logged[1].receivedAt >= beganAt).toBe(true);
});

test('of extras changed several times offline, only the last are sent', async () => {
  const { phone, id, fleet } = await onShift('on_location');
  phone.set({ airplane: true });
  const extras = { waitMinutes: 12, tollsMinor: 0, note: null };
  for (const parkingMinor of [19, 199, 1999])
    await phone.log.saveExtras(phone.trip(id)!, { ...extras, parkingMinor });
  await phone.settle();
  phone.set({ airplane: false });
  await phone.settle();

  expect((await fleet.record(id)).extras?.parkingMinor).toBe(1999);
  expect(phone.wire.to('/extras')).toHaveLength(1);
});
