import fc from 'fast-check';
import type { Fix } from '../../../core/devices';
import { FixSampler } from './fix-sampler';

const METRES_PER_DEGREE = 111_195;
const SEEDED = { seed: 3, numRuns: 150 };

const fixAt = (atMs: number, northM = 0, accuracyM = 5): Fix => ({
  atMs,
  lat: northM / METRES_PER_DEGREE,
  lng: 0,
  accuracyM,
  speedMps: null,
  heading: null,
});

function sample(fixes: Fix[]) {
  const sampler = new FixSampler();
  return fixes.flatMap(fix => sampler.take(fix));
}

const metres = (from: Fix, to: Fix) =>
  Math.round((to.lat - from.lat) * METRES_PER_DEGREE);

const step = fc.record({
  ms: fc.integer({ min: 500, max: 9000 }),
  pace: fc.nat(100),
});

const drives = fc
  .tuple(
    fc.constantFrom(0, 2, 8, 40),
    fc.array(step, { minLength: 60, maxLength: 120 }),
  )
  .map(([topSpeedMps, steps]) => {
    let [atMs, northM] = [0, 0];
    return steps.map(({ ms, pace }) => {
      atMs += ms;
      northM += Math.round((topSpeedMps * pace * ms) / 100_000);
      return fixAt(atMs, northM);
    });
  });

test('no gap exceeds 30 s, and no fix passed over lies 100 m from the last one kept', () =>
  fc.assert(
    fc.property(drives, fixes => {
      const kept = new Set(sample(fixes));
      let [last] = fixes;
      const breaches = fixes.filter(fix => {
        const from = last;
        if (kept.has(fix)) last = fix;
        return fix.atMs - from.atMs > 30_000 || metres(last, fix) >= 100;
      });
      expect(kept).toContain(fixes[0]);
      expect(breaches).toEqual([]);
    }),
    SEEDED,
  ));

test('a fix is kept only at 100 m, or when the next would be too late', () =>
  fc.assert(
    fc.property(drives, fixes => {
      const kept = sample(fixes);
      const needless = kept.slice(1).filter((fix, before) => {
        const nextAtMs = fixes[fixes.indexOf(fix) + 1]?.atMs ?? Infinity;
        const from = kept[before];
        return metres(from, fix) < 100 && nextAtMs - from.atMs <= 30_000;
      });
      expect(needless).toEqual([]);
    }),
    SEEDED,
  ));

test('fixes that come again, at once or after the next, change nothing', () =>
  fc.assert(
    fc.property(drives, fixes => {
      const echoed = fixes.flatMap((fix, at) => [
        fix,
        fixes[at - 1] ?? fix,
        fix,
      ]);
      expect(sample(echoed)).toEqual(sample(fixes));
    }),
    SEEDED,
  ));

test('a clock set back ends one run of positions and begins another', () => {
  const times = [3_600_000, 3_620_000, 0, 10_000, 30_000];
  const kept = sample(times.map(atMs => fixAt(atMs)));
  expect(kept.map(fix => fix.atMs)).toEqual([3_600_000, 3_620_000, 0, 30_000]);
});

test("a jump within a poor fix's own error is no movement", () => {
  expect(sample([fixAt(0), fixAt(3000, 150, 240)])).toHaveLength(1);
  expect(sample([fixAt(0), fixAt(3000, 250, 240)])).toHaveLength(2);
});
