import {
  createAeroRecord,
  parseLegs,
  toMarchTimestamp,
} from '../../../../test/support/aeroapi-records';
import { HOUR_MS, MINUTE_MS } from '../../core/time';
import { isPastWatching, pauseMs, WATCH_LEAD_MS } from './watch-pace';

const arrival = toMarchTimestamp('04T20:00');
const arrivalMs = Date.parse(arrival);
const pickupAt = toMarchTimestamp('04T20:30');

/** Returns the minutes to arrival at each poll, for a trip that stays accepted. */
function simulatePolls(getRecordFields: (nowMs: number) => object) {
  const minutesLeft: number[] = [];
  for (let nowMs = Date.parse(pickupAt) - WATCH_LEAD_MS; ;) {
    const [leg] = parseLegs(
      createAeroRecord(
        'DEN',
        'MDW',
        '04T17:40',
        '04T20:00',
        getRecordFields(nowMs),
      ),
    );
    minutesLeft.push((arrivalMs - nowMs) / MINUTE_MS);
    if (isPastWatching(leg!, pickupAt, nowMs)) return minutesLeft;
    nowMs += pauseMs(leg!, pickupAt, nowMs);
  }
}

test('a punctual flight costs 39 calls: 2 a day ahead, and one every 2 minutes near arrival', () => {
  const polls = simulatePolls(nowMs => ({
    actual_in: nowMs >= arrivalMs ? arrival : null,
  }));
  expect(polls).toHaveLength(39);
  expect(polls.filter(left => left >= 24 * 60)).toHaveLength(2);
  expect(polls.slice(-21)).toEqual(
    Array.from({ length: 21 }, (_, index) => 40 - 2 * index),
  );
});

test.each([
  ['is cancelled', 75, { cancelled: true }],
  ['never reports its arrival', 103, {}],
])('the watch of a flight that %s ends after %d calls', (_, calls, fields) => {
  expect(simulatePolls(() => fields)).toHaveLength(calls);
});

test('a landed flight that never reports its gate is dropped within the hour', () => {
  const [leg] = parseLegs(
    createAeroRecord('DEN', 'MDW', '04T17:40', '04T20:00', {
      actual_on: toMarchTimestamp('04T19:55'),
    }),
  );
  expect(isPastWatching(leg!, pickupAt, arrivalMs)).toBe(false);
  expect(isPastWatching(leg!, pickupAt, arrivalMs + HOUR_MS)).toBe(true);
});
