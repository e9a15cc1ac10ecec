import fc from 'fast-check';
import { flightCodeText, readFlightCode } from './flight-code';

test.each([
  ['ba', '0117', 'BA', '117'],
  ['BAW', '117', 'BAW', '117'],
  ['BA', 'BA 117', 'BA', '117'],
  ['BAW', 'ba-117', 'BA', '117'],
  [' ua ', '#78', 'UA', '78'],
  ['B.A.', '117', 'BA', '117'],
  ['ＪＬ', '１０', 'JL', '10'],
  ['B6', '615', 'B6', '615'],
  [null, 'B6615', 'B6', '615'],
  ['9W', '9w 0012', '9W', '12'],
  ['LH', '431a', 'LH', '431A'],
  ['Delta', 'DL 2418', 'DL', '2418'],
])('%s and %s parse as %s %s', (typedCarrier, typedNumber, carrier, number) => {
  expect(readFlightCode(typedCarrier, typedNumber)).toEqual({
    carrier,
    number,
  });
});

test.each([
  [null, '117', 'carrier'],
  ['Delta', '2418', 'carrier'],
  ['12', '117', 'carrier'],
  ['BA', 'TBA', 'number'],
  ['BA', '000', 'number'],
  ['BA', '11712', 'number'],
  ['BA', '11/12', 'number'],
  ['BA', '11 12', 'number'],
  ['BA', '117?x=1', 'number'],
])('%s and %s report an invalid %s', (carrier, number, unreadable) => {
  expect(readFlightCode(carrier, number)).toEqual({ unreadable });
});

test('formatting and parsing a flight code is a round trip', () => {
  const codeArbitrary = fc.record({
    carrier: fc.stringMatching(/^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])$/),
    number: fc.integer({ min: 1, max: 9999 }).map(String),
  });
  fc.assert(
    fc.property(codeArbitrary, flightCode => {
      expect(readFlightCode(null, flightCodeText(flightCode))).toEqual(
        flightCode,
      );
    }),
    { seed: 117 },
  );
});
