import { createFormat } from './format';
import { initials } from './words';

const inNewYork = (now: string, habits = {}) =>
  createFormat(
    {
      habits: () => ({
        languageTag: 'en-US',
        uses24Hours: false,
        usesMiles: true,
        ...habits,
      }),
      utcOffsetMin: () => -300,
    },
    Date.parse(now),
  );
const chicago = (at: string) => ({ at, utcOffsetMin: -360, zoneLabel: 'CST' });

test("a time is labelled only when its zone is not the phone's", () => {
  const format = inNewYork('2027-03-04T12:00:00Z');
  expect(format.time(chicago('2027-03-04T14:00:00Z'))).toBe('8:00 AM CST');
  expect(format.time(format.here('2027-03-04T05:05:00Z'))).toBe('12:05 AM');
});

test("days turn at the pickup's midnight, not the phone's", () => {
  const format = inNewYork('2027-03-05T05:30:00Z');
  const days = [
    '2027-03-05T05:59:00Z',
    '2027-03-05T06:00:00Z',
    '2027-03-03T12:00:00Z',
    '2027-03-09T12:00:00Z',
    '2026-03-09T12:00:00Z',
  ];
  expect(days.map(at => format.day(chicago(at)))).toEqual([
    'Today',
    'Tomorrow',
    'Yesterday',
    'Tue, Mar 9',
    'Mar 9, 2026',
  ]);
});

test("distances and durations follow the phone's habits", () => {
  const [american, german] = [
    {},
    { languageTag: 'de-DE', usesMiles: false },
  ].map(habits => inNewYork('2027-03-04', habits));
  expect([5472, 49_900].map(american.distance)).toEqual(['3.4 mi', '31 mi']);
  expect(german.distance(5472)).toBe('5,5 km');
  expect([10, 3300, 3599, 4800].map(american.duration)).toEqual([
    '1 min',
    '55 min',
    '1 h',
    '1 h 20 min',
  ]);
});

test('initials come from the first and last word', () => {
  expect(['Willem van der Berg', ' élodie ', '王伟'].map(initials)).toEqual([
    'WB',
    'É',
    '王',
  ]);
});
