import {
  createAeroRecord,
  parseLegs,
  toMarchTimestamp,
} from '../../../../test/support/aeroapi-records';

const createJfkRecord = (fields = {}) =>
  createAeroRecord('LHR', 'JFK', '04T08:20', '04T16:05', fields);
const airborneFields = {
  actual_out: toMarchTimestamp('04T08:25'),
  actual_off: toMarchTimestamp('04T08:40'),
};

test.each([
  ['scheduled', {}],
  ['active', { actual_out: toMarchTimestamp('04T08:25') }],
  ['active', { ...airborneFields, status: 'Arrived' }],
  ['landed', { actual_in: toMarchTimestamp('04T16:05') }],
  ['cancelled', { cancelled: true, actual_out: toMarchTimestamp('04T08:25') }],
  ['unknown', { ...airborneFields, cancelled: true }],
])('the status is %s for %j', (status, fields) => {
  expect(parseLegs(createJfkRecord(fields))).toMatchObject([{ status }]);
});

test('a taxiing plane has landed, and is still expected at the gate', () => {
  expect(
    parseLegs(
      createJfkRecord({
        ...airborneFields,
        actual_on: toMarchTimestamp('04T15:55'),
      }),
    ),
  ).toMatchObject([
    {
      status: 'landed',
      landedAt: toMarchTimestamp('04T15:55'),
      estimatedArrival: toMarchTimestamp('04T16:05'),
      actualArrival: null,
    },
  ]);
});

test('a flight with no gate times arrives when it lands', () => {
  const runwayOnly = createJfkRecord({
    scheduled_in: null,
    estimated_in: null,
    scheduled_on: toMarchTimestamp('04T15:50'),
    actual_on: toMarchTimestamp('04T15:55'),
  });
  expect(parseLegs(runwayOnly)).toMatchObject([
    {
      scheduledArrival: toMarchTimestamp('04T15:50'),
      actualArrival: toMarchTimestamp('04T15:55'),
    },
  ]);
});

test('a cancelled flight has no estimate, although the provider sends one', () => {
  expect(parseLegs(createJfkRecord({ cancelled: true }))).toMatchObject([
    {
      scheduledArrival: toMarchTimestamp('04T16:05'),
      estimatedArrival: null,
      gate: null,
    },
  ]);
});

test("each airport's offset is the one in force while the plane is there", () => {
  const recordAcrossDstChange = createAeroRecord(
    'LAX',
    'JFK',
    '14T06:00',
    '14T11:20',
  );
  expect(parseLegs(recordAcrossDstChange)).toMatchObject([
    {
      origin: { utcOffsetMin: -480, zoneLabel: 'PST' },
      destination: { utcOffsetMin: -240, zoneLabel: 'EDT' },
    },
  ]);
});

test('null, missing and invalid fields parse as null', () => {
  const sparseRecord = createJfkRecord({
    origin: { code: 'EGLL', timezone: 'Nowhere/Else' },
    destination: null,
    scheduled_out: null,
    scheduled_in: null,
    estimated_in: 'soon',
    gate_destination: ' ',
    terminal_destination: 'T\0',
  });
  expect(parseLegs(sparseRecord)).toMatchObject([
    {
      status: 'unknown',
      origin: { code: 'EGLL', city: null, utcOffsetMin: null },
      destination: null,
      estimatedArrival: null,
      terminal: null,
      gate: null,
    },
  ]);
});

describe('a diversion', () => {
  const booked = createJfkRecord({ diverted: true, cancelled: true });
  const flown = createAeroRecord('LHR', 'BOS', '04T08:20', '04T15:40', {
    ...airborneFields,
    actual_in: toMarchTimestamp('04T15:40'),
  });

  test.each([[[flown, booked]], [[booked, flown]]])(
    'is one leg, which has not arrived',
    records => {
      expect(parseLegs(...records)).toMatchObject([
        {
          status: 'diverted',
          destination: { code: 'JFK' },
          divertedTo: { code: 'BOS' },
          scheduledArrival: toMarchTimestamp('04T16:05'),
          estimatedArrival: null,
          actualArrival: null,
          gate: null,
        },
      ]);
    },
  );

  test('is not reported as cancelled before its second record exists', () => {
    expect(parseLegs(booked)).toMatchObject([
      { status: 'diverted', divertedTo: null },
    ]);
  });

  test('that continues to the destination is the booked leg with a delay', () => {
    const onward = createAeroRecord('BOS', 'JFK', '04T18:00', '04T19:10');
    expect(parseLegs(onward, flown, booked)).toMatchObject([
      {
        id: parseLegs(createJfkRecord())[0]!.id,
        status: 'scheduled',
        scheduledArrival: toMarchTimestamp('04T16:05'),
        estimatedArrival: toMarchTimestamp('04T19:10'),
      },
    ]);
  });
});
