import { ManualClock } from '../../../test/support/manual-clock';
import { Errand } from './errand';

async function failingErrand() {
  const clock = new ManualClock();
  clock.setting = 0;
  const triedAtS: number[] = [];
  const work = jest.fn(async () => {
    triedAtS.push(clock.now() / 1000);
    throw new Error('No signal');
  });
  const errand = new Errand(clock, work);
  await errand.run();
  async function wait(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      clock.advance(1000);
      await errand.settled();
    }
  }
  return { clock, errand, work, triedAtS, wait };
}

test('the wait doubles from 1 s to 30 s', async () => {
  const { triedAtS, wait } = await failingErrand();
  await wait(100);
  expect(triedAtS).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a success ends the retries, and the next failure starts from 1 s', async () => {
  const { errand, work, triedAtS, wait } = await failingErrand();
  await wait(3);
  work.mockResolvedValueOnce(undefined as never);
  await wait(57);
  await errand.resume();
  await errand.run();
  await wait(1);
  expect(triedAtS).toEqual([0, 1, 3, 60, 61]);
});

test('with timers stopped, a wait ends once it is due or the clock is set back', async () => {
  const { clock, errand, triedAtS } = await failingErrand();
  for (const ms of [999, 1, 1999]) {
    clock.advance(ms, false);
    await errand.resumeIfDue();
  }
  expect(triedAtS).toEqual([0, 1]);

  clock.setting -= 3_600_000;
  await errand.resumeIfDue();
  expect(triedAtS).toHaveLength(3);
});

test('runs asked for during a try share one more try, after it', async () => {
  const steps: string[] = [];
  const errand = new Errand(new ManualClock(), async () => {
    steps.push('begin');
    if (steps.length === 1) void [errand.run(), errand.run()];
    await Promise.resolve();
    steps.push('end');
  });
  await errand.run();
  await errand.settled();
  expect(steps).toEqual(['begin', 'end', 'begin', 'end']);
});

test('a stopped errand never tries again', async () => {
  const { errand, triedAtS, wait } = await failingErrand();
  errand.stop();
  await wait(60);
  await errand.resume();
  expect(triedAtS).toEqual([0]);
});
