import type { Booking, Flight } from '@landau/contract';
import {
  flightChip,
  flightHeadline,
  flightSummary,
} from '../../app/src/modules/flights/flight-text';
import { pickupStanding } from '../../app/src/modules/flights/pickup-standing';
import {
  flightReceived,
  flightsSlice,
  selectFlight,
} from '../../app/src/modules/flights/store/flights.slice';
import { flightCode } from '../../app/src/modules/trips/flight-code';
import { createFormat } from '../../app/src/shared/format/format';
import {
  createAeroRecord,
  parseLegs,
  toMarchTimestamp,
} from '../support/aeroapi-records';

const trip = {
  id: 'trip',
  status: 'accepted',
  pickupAt: toMarchTimestamp('04T20:30'),
  pickupUtcOffsetMin: -360,
  pickupZoneLabel: 'CST',
  flightCarrier: 'BA',
  flightNumber: '117',
  flightDate: '2027-03-04',
} as Booking;

const createFlight = (fields = {}, fetchedAt = toMarchTimestamp('04T19:00')) =>
  ({
    ...parseLegs(
      createAeroRecord('DEN', 'MDW', '04T17:40', '04T20:00', fields),
    )[0],
    fetchedAt,
  }) as Flight;

const newYorkFormat = createFormat(
  {
    habits: () => ({
      languageTag: 'en-GB',
      uses24Hours: true,
      usesMiles: true,
    }),
    utcOffsetMin: () => -300,
  },
  Date.parse(toMarchTimestamp('04T19:00')),
);

const getFlightTexts = (flight: Flight, booking = trip) => ({
  ...flightHeadline(flight, booking, newYorkFormat),
  chip: flightChip(flight, booking, newYorkFormat).label,
  line: flightSummary(flight, booking, newYorkFormat),
  standing: pickupStanding(flight, booking, newYorkFormat),
});

test.each([
  [{ flightCarrier: 'ba', flightNumber: '0117' }, 'BA 117'],
  [{ flightNumber: 'BA 117' }, 'BA 117'],
  [{ flightCarrier: 'NetJets', flightNumber: 'TBA' }, 'NetJets TBA'],
  [{ flightNumber: null }, null],
  [{ flightDate: null }, null],
])('%j shows as %s', (fields, expected) => {
  expect(flightCode({ ...trip, ...fields })).toBe(expected);
});

test("times are the airport's, or the pickup's when its zone is not given", () => {
  expect(
    getFlightTexts(
      createFlight({
        destination: { code: 'DEN', timezone: 'America/Denver' },
      }),
    ).time,
  ).toBe('13:00 MST');
  expect(getFlightTexts(createFlight({ destination: null })).time).toBe(
    '14:00 CST',
  );
});

test('an arrival so late that it leaves after the pickup still warns', () => {
  const late = createFlight({
    estimated_out: toMarchTimestamp('04T21:40'),
    estimated_in: toMarchTimestamp('05T00:00'),
  });
  expect(getFlightTexts(late)).toMatchObject({
    chip: '4 h late',
    caption: 'Not departed · at the gate in 5 h',
    standing: {
      tone: 'caution',
      text: 'Pickup is at 14:30 CST, but the plane now arrives 3 h 30 min later',
    },
  });
});

test('a delayed departure stays outbound when the pickup moves with it', () => {
  const late = createFlight({
    estimated_out: toMarchTimestamp('04T21:00'),
    estimated_in: toMarchTimestamp('04T23:20'),
  });
  expect(
    getFlightTexts(late, { ...trip, pickupAt: toMarchTimestamp('04T18:30') })
      .standing,
  ).toEqual({
    tone: 'info',
    text: 'Pickup at 12:30 CST is 2 h 30 min before departure',
  });
});

test('a flight with no estimate is not labelled on time', () => {
  expect(getFlightTexts(createFlight({ estimated_in: null }))).toMatchObject({
    chip: 'Scheduled',
    line: 'due 14:00 CST',
  });
});

test('a flight with no arrival time has no time or pickup comparison', () => {
  expect(
    getFlightTexts(createFlight({ estimated_in: null, scheduled_in: null })),
  ).toMatchObject({
    time: null,
    line: 'status unknown',
    standing: null,
  });
});

describe('the flight cache', () => {
  const older = createFlight();
  const newer = createFlight({}, toMarchTimestamp('04T19:05'));
  const flights = [newer, older]
    .map(flight => flightReceived({ trip, flight }))
    .reduce(flightsSlice.reducer, flightsSlice.getInitialState());

  test('keeps the newest result when responses arrive out of order', () => {
    expect(selectFlight(trip)({ flights })).toBe(newer);
  });

  test("has no result after the trip's flight number changes", () => {
    expect(
      selectFlight({ ...trip, flightNumber: '175' })({ flights }),
    ).toBeUndefined();
  });
});
