import { createFormat } from '../../shared/format/format';
import { punctuality } from './punctuality';
import { targetPlace } from './target-place';

const trip = {
  status: 'en_route',
  pickupAt: '2027-03-04T14:00:00Z',
  pickupUtcOffsetMin: -360,
  pickupZoneLabel: 'CST',
  stops: [{ address: 'Willis Tower' }],
};

const inNewYork = createFormat(
  { habits: () => ({ languageTag: 'en-US' }), utcOffsetMin: () => -300 },
  0,
);

const arrivingAt = (time, status = 'en_route') =>
  punctuality(
    { ...trip, status },
    { arriveAtMs: Date.parse(`2027-03-04T${time}Z`), durationS: 1200 },
    inNewYork,
  );

test.each([
  ['13:44:00', /^16 min early$/, 'good'],
  ['13:57:00', /^3 min early$/, 'caution'],
  ['14:00:20', /^Just in time$/, 'caution'],
  ['15:05:00', /^1 h 5 min late$/, 'bad'],
  ['06:00:00', /^Leave by 7:40\sAM CST$/, 'info'],
])('arriving at %s for 14:00 reads %s', (time, label, tone) => {
  expect(arrivingAt(time)).toEqual({
    label: expect.stringMatching(label),
    tone,
  });
});

test('a driver waiting on location is not late', () => {
  expect(arrivingAt('14:20:00', 'on_location')).toBeNull();
});

test.each([
  ['on_location', undefined, 'Pickup'],
  ['passenger_on_board', undefined, 'Drop-off'],
  ['passenger_on_board', 0, 'Stop 1'],
  ['passenger_on_board', 1, 'Drop-off'],
])(
  'a trip that is %s, asked for place %s, heads for %s',
  (status, asked, role) => {
    expect(targetPlace({ ...trip, status }, asked).role).toBe(role);
  },
);
