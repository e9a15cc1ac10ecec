import { WIRE_FAULTS } from '../runtime/support/wire';
import { useBackend } from '../support/test-backend';
import { liveBadDay } from './bad-day';

// The seed fixes every choice. Which call or write a fault meets also depends on real timing.
const SEED = process.env.FAULT_SEED ?? '1';
const TRIPS = Number(process.env.FAULT_TRIPS ?? 24);
const TRIPS_A_DAY = 6;
const DRIVERS_AT_ONCE = 4;

const FAULTS = [
  ...WIRE_FAULTS,
  'act with no signal',
  'expired token',
  'kill',
  'kill before a write',
  'kill after a write',
  'write to a full disk',
  'clock set forward',
  'clock set back',
  'cancellation',
  'reassignment',
  'edited booking',
];

const backend = useBackend();

test(
  `${TRIPS} trips through every fault lose, double and reorder nothing (seed ${SEED})`,
  async () => {
    const counts: Record<string, number> = {};
    const count = (what: string, times = 1) =>
      void (counts[what] = (counts[what] ?? 0) + times);
    let planned = 0;
    async function liveDays() {
      while (planned < TRIPS) {
        const seed = `${SEED}/${planned / TRIPS_A_DAY}`;
        const trips = Math.min(TRIPS_A_DAY, TRIPS - planned);
        planned += trips;
        await liveBadDay(backend, { seed, trips, count }).catch(error => {
          planned = TRIPS;
          throw error;
        });
      }
    }
    const drivers = Array.from({ length: DRIVERS_AT_ONCE }, liveDays);
    await Promise.allSettled(drivers);
    await Promise.all(drivers);

    if (process.env.FAULT_TRIPS) console.table(counts);
    expect(counts.trips).toBe(TRIPS);
    expect(counts.signatures).toBeGreaterThan(TRIPS / 3);
    expect(counts.positions).toBeGreaterThan(TRIPS);
    expect(FAULTS.filter(fault => !counts[fault])).toEqual([]);
  },
  60_000 + TRIPS * 2000,
);
