import { useShifts } from './support/on-shift';

const onShift = useShifts();

const iso = (ms: number) => new Date(ms).toISOString();

function awaitFix(phone) {
  let answer;
  const fix = new Promise(resolve => (answer = resolve));
  phone.gps.requestFix = () => fix;
  return answer;
}

test("an entry keeps the tap's time and takes the fix that follows it", async () => {
  const { phone, id, entries } = await onShift();
  const answer = awaitFix(phone);
  const recordedAt = iso(phone.clock.now());
  await phone.log.logStage(id, 'en_route');
  await phone.wait(3000);
  const { lat, lng, ...fix } = phone.move(60);
  answer({ lat, lng, ...fix });
  await phone.settle();
  await phone.wait(2000);

  expect(await entries()).toMatchObject([
    { recordedAt, lat, lng, accuracyM: 6, lowAccuracy: false, offline: false },
  ]);
});

test('a fix worse than 100 m flags the entry', async () => {
  const { phone, id, entries } = await onShift();
  phone.set({ gps: 'poor' });
  await phone.work(id, 'en_route');
  expect(await entries()).toMatchObject([
    { lat: phone.gps.car.lat, accuracyM: 240, lowAccuracy: true },
  ]);
});

test('with no position known at all, coordinates are null', async () => {
  const { phone, id, entries } = await onShift();
  phone.set({ gps: 'none' });
  await phone.work(id, 'en_route');
  expect(await entries()).toMatchObject([
    { lat: null, lng: null, accuracyM: null, lowAccuracy: true },
  ]);
});

test.each([
  ['no fix', () => null],
  ['a GPS that never answers', () => new Promise(() => undefined)],
  ['a fix from last night', fix => ({ ...fix, atMs: fix.atMs - 36_000_000 })],
  ['a void fix', fix => ({ ...fix, accuracyM: -1 })],
])(
  'after %s the entry takes the last known position, from before a relaunch',
  async (_, answerWith) => {
    const { phone, id, entries } = await onShift('en_route');
    await phone.drive(1);
    const { lat } = phone.gps.car;
    await phone.relaunch();
    phone.gps.requestFix = async () => answerWith(phone.move(900));
    await phone.work(id, 'on_location');

    expect((await entries())[1]).toMatchObject({ lat, lowAccuracy: true });
  },
);

test('a fix older than 60 s counts as no fix', async () => {
  const { phone, id, entries } = await onShift();
  const fix = phone.move(0);
  phone.gps.requestFix = async () => fix;
  await phone.wait(60_000);
  await phone.work(id, 'en_route', 'on_location');

  expect(await entries()).toMatchObject([
    { accuracyM: 6, lowAccuracy: false },
    { accuracyM: null, lowAccuracy: true },
  ]);
});

test('an app suspended at the tap does not stamp the entry with where it wakes', async () => {
  const { phone, id, entries } = await onShift('en_route');
  await phone.drive(1);
  const { lat } = phone.gps.car;
  const answer = awaitFix(phone);
  await phone.log.logStage(id, 'on_location');
  phone.set({ inFront: false });
  await phone.wait(20 * 60_000);
  answer(phone.move(15_000));
  await phone.settle();

  expect((await entries())[1]).toMatchObject({ lat, lowAccuracy: true });
});

test('a problem reported offline reaches dispatch with its time, place and note', async () => {
  const { phone, id, fleet } = await onShift('on_location');
  phone.set({ airplane: true });
  const problem = { kind: 'no_show', note: 'Rang twice' } as const;
  const reportedAt = iso(phone.clock.now());
  await phone.log.reportProblem(phone.trip(id)!, problem);
  await phone.settle();
  await phone.wait(600_000);
  phone.set({ airplane: false });
  await phone.settle();

  expect((await fleet.record(id)).problems).toMatchObject([
    { ...problem, reportedAt, lat: phone.gps.car.lat },
  ]);
});
