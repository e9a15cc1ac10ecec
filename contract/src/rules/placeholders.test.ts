import fc from 'fast-check';
import {
  fillPlaceholders,
  placeholdersIn,
  unknownPlaceholders,
} from './placeholders';

test.each([
  '{pickupPlace}',
  '{ PICKUPPLACE }',
  '{pickup place}',
  '{{pickup_place}}',
])('%s is the pickup place', typed => {
  expect(fillPlaceholders(`At ${typed}.`, { pickupPlace: 'Door 3' })).toBe(
    'At Door 3.',
  );
});

test('a placeholder with no value stays, in its usual spelling', () => {
  const body = fillPlaceholders('{{ETA}} min, {vehicle}', {
    vehicle: 'Car 12',
  });
  expect(body).toBe('{eta} min, Car 12');
  expect(placeholdersIn(body)).toEqual(['eta']);
});

test('unknown placeholders are listed as typed', () => {
  expect(unknownPlaceholders('{eta} {Gate} {} {constructor}')).toEqual([
    '{Gate}',
    '{}',
    '{constructor}',
  ]);
});

test('a value goes in as it is, and is never filled itself', () => {
  const value = fc.oneof(fc.string(), fc.constantFrom('$&', '$1', '{eta}'));
  fc.assert(
    fc.property(
      value,
      vehicle =>
        fillPlaceholders('<{vehicle}>', { vehicle, eta: '8' }) ===
        `<${vehicle}>`,
    ),
    { seed: 6 },
  );
});
