import {
  extrasAreOpen,
  judgeAnswer,
  nextStage,
  TRIP_STATUSES,
} from './trip-status';

test('each status has at most one next stage', () => {
  expect(
    Object.fromEntries(
      TRIP_STATUSES.map(status => [status, nextStage(status)]),
    ),
  ).toEqual({
    offered: null,
    accepted: 'en_route',
    en_route: 'on_location',
    on_location: 'passenger_on_board',
    passenger_on_board: 'dropped_off',
    declined: null,
    completed: null,
    cancelled: null,
  });
});

test.each([
  ['offered', 'declined', 'fresh'],
  ['en_route', 'accepted', 'repeat'],
  ['declined', 'declined', 'repeat'],
  ['declined', 'accepted', 'stale'],
  ['accepted', 'declined', 'stale'],
  ['cancelled', 'accepted', 'stale'],
] as const)('on a trip that is %s, "%s" is %s', (status, answer, verdict) => {
  expect(judgeAnswer(status, answer)).toBe(verdict);
});

test('extras close 24 hours after the trip ends', () => {
  const trip = {
    status: 'completed',
    finishedAt: '2027-03-04T14:00:00Z',
  } as const;
  expect(extrasAreOpen(trip, Date.parse('2027-03-05T14:00:00Z'))).toBe(true);
  expect(extrasAreOpen(trip, Date.parse('2027-03-05T14:00:01Z'))).toBe(false);
  expect(extrasAreOpen({ status: 'offered', finishedAt: null }, 0)).toBe(false);
});
