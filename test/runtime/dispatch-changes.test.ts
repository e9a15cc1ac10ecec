import { STAGES } from '@landau/contract';
import { evidenceSlice } from '../../app/src/modules/trip-log/store/evidence.slice';
import { signatureOf } from './support/driver-phone';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

test.each([
  ['cancelled', 'cancelled', scene => scene.fleet.cancel(scene.id)],
  ['reassigned', 'offered', scene => scene.reassign()],
])(
  'work on a trip %s meanwhile is kept as evidence, and the driver is told',
  async (_, status, change) => {
    const scene = await onShift();
    const { phone, id, fleet } = scene;
    phone.set({ airplane: true });
    await change(scene);
    await phone.work(id, 'en_route', 'on_location', 'passenger_on_board');
    await phone.drive(6);
    await phone.sign(id);
    phone.set({ airplane: false });
    await phone.settle();

    expect(await fleet.record(id)).toMatchObject({
      status,
      logEntries: STAGES.map(stage => ({ stage, evidenceOnly: true })),
      evidenceSignatures: [{ signerName: 'Kwame Osei' }],
    });
    expect(await fleet.track(id)).toHaveLength(6);
    expect(await fleet.events('evidence_kept')).toHaveLength(4);
    await phone.relaunch();
    expect(phone.shift.select(evidenceSlice.selectSlice)).toEqual([
      expect.stringContaining('Osei'),
    ]);
  },
);

test('a trip taken away while the passenger signs still keeps the signature, once', async () => {
  const { phone, id, fleet, reassign } = await onShift('passenger_on_board');
  const onScreen = phone.trip(id)!;
  await reassign();
  await phone.runtime.catchUp();
  expect(phone.trip(id)).toBeUndefined();

  const signature = await signatureOf('Kwame Osei');
  await phone.log.complete(onScreen, signature);
  await phone.log.complete(onScreen, signature);
  await phone.settle();
  expect((await fleet.record(id)).evidenceSignatures).toHaveLength(1);
});

test("an upload's receipt alone ends a reassigned trip, for good", async () => {
  const { phone, id, reassign } = await onShift('en_route');
  phone.wire.delayAnswers('/sync');
  await reassign();
  await phone.work(id, 'on_location');
  expect(phone.gps.tracking.get()).toBe(false);

  phone.set({ airplane: true });
  await phone.relaunch();
  expect(phone.trip(id)).toBeUndefined();
  expect(phone.shift.select(evidenceSlice.selectSlice)).toHaveLength(1);
});

test('old work does not move a trip that was taken away and offered again', async () => {
  const { phone, id, fleet, driver, reassign, entries } = await onShift();
  phone.set({ airplane: true });
  await phone.work(id, 'en_route');
  await reassign();
  await fleet.changeTrip(id, { driverId: driver.id });
  phone.set({ airplane: false });
  await phone.runtime.catchUp();

  expect(phone.trip(id)).toMatchObject({ status: 'offered', logEntries: [] });
  expect(await entries()).toMatchObject([{ evidenceOnly: true }]);
});

test("a sync brings dispatch's edit and undoes no waiting stage", async () => {
  const { phone, id, fleet } = await onShift();
  phone.wire.fail('server error', '/log-entries');
  await phone.work(id, 'en_route', 'on_location');
  await fleet.changeTrip(id, { notes: 'Use the north door' });
  await phone.runtime.catchUp();

  expect(phone.trip(id)).toMatchObject({
    status: 'on_location',
    notes: 'Use the north door',
  });
});
