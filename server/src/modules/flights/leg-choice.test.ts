import {
  createAeroRecord,
  parseLegs,
  toMarchTimestamp,
} from '../../../../test/support/aeroapi-records';
import { chooseLeg } from './leg-choice';

const createPickup = (time: string, legId: string | null = null) => ({
  pickupAt: toMarchTimestamp(time),
  pickupUtcOffsetMin: -360,
  legId,
});

describe('a nightly flight', () => {
  const legs = parseLegs(
    createAeroRecord('LAX', 'MDW', '06T07:30', '06T11:30'),
    createAeroRecord('LAX', 'MDW', '05T07:30', '05T11:30'),
    createAeroRecord('LAX', 'MDW', '04T07:30', '04T11:30'),
  );

  test.each([
    ['its date of arrival', '2027-03-05', createPickup('05T12:00')],
    ['its date of departure', '2027-03-04', createPickup('05T12:00')],
    ['its date of arrival, with no trip', '2027-03-05', null],
  ])('that arrives on 5 March is found by %s', (_, date, trip) => {
    expect(chooseLeg(legs, date, trip)?.scheduledArrival).toBe(
      toMarchTimestamp('05T11:30'),
    );
  });

  test('is not found for a date that has no leg', () => {
    expect(
      chooseLeg(legs, '2027-03-07', createPickup('07T12:00')),
    ).toBeUndefined();
  });
});

test('across the date line, both local dates find the flight and the day between does not', () => {
  const legs = parseLegs(
    createAeroRecord('LAX', 'SYD', '05T06:30', '05T21:30'),
  );
  const found = ['04', '05', '06'].map(day =>
    chooseLeg(legs, `2027-03-${day}`, null),
  );
  expect(found).toEqual([legs[0], undefined, legs[0]]);
});

test("a plane due just before midnight is found under its pickup's date", () => {
  const legs = parseLegs(
    createAeroRecord('DEN', 'MDW', '06T03:30', '06T05:50'),
    createAeroRecord('DEN', 'MDW', '05T03:30', '05T05:50'),
  );
  expect(chooseLeg(legs, '2027-03-05', createPickup('05T06:20'))).toBe(legs[1]);
});

describe('one number that flies in to Midway and on', () => {
  const onward = createAeroRecord('MDW', 'BOS', '04T20:40', '04T22:50');
  const createInboundRecord = (fields = {}) =>
    createAeroRecord('DEN', 'MDW', '04T17:40', '04T20:00', fields);

  test.each([
    ['04T19:45', 'MDW'],
    ['04T20:35', 'MDW'],
    ['04T18:15', 'BOS'],
    ['04T19:10', 'BOS'],
    ['04T23:10', 'BOS'],
  ])('a pickup at %s gets the leg to %s', (time, destination) => {
    const leg = chooseLeg(
      parseLegs(onward, createInboundRecord()),
      '2027-03-04',
      createPickup(time),
    );
    expect(leg?.destination?.code).toBe(destination);
  });

  test('a long delay keeps the leg, also once dispatch moves the pickup after it', () => {
    const legs = parseLegs(
      onward,
      createInboundRecord({ estimated_in: toMarchTimestamp('04T22:40') }),
    );
    expect(chooseLeg(legs, '2027-03-04', createPickup('04T20:30'))).toBe(
      legs[1],
    );
    expect(
      chooseLeg(legs, '2027-03-04', createPickup('04T23:10', legs[1]!.id)),
    ).toBe(legs[1]);
  });

  test('a refiled leg is preferred to its cancelled duplicate', () => {
    const legs = parseLegs(
      createInboundRecord({ cancelled: true, fa_flight_id: 'first' }),
      createInboundRecord(),
    );
    expect(
      chooseLeg(legs, '2027-03-04', createPickup('04T20:30'))?.status,
    ).toBe('scheduled');
  });
});

test('a diverted leg with null arrival times is preferred to an earlier leg', () => {
  const legs = parseLegs(
    createAeroRecord('MDW', 'BOS', '04T20:40', '04T23:00'),
    createAeroRecord('MDW', 'JFK', '04T20:40', '04T22:50', {
      diverted: true,
      scheduled_in: null,
      estimated_in: null,
    }),
    createAeroRecord('DEN', 'MDW', '04T17:40', '04T20:00', {
      actual_in: toMarchTimestamp('04T20:00'),
    }),
  );
  expect(chooseLeg(legs, '2027-03-04', createPickup('04T23:15'))?.status).toBe(
    'diverted',
  );
});
