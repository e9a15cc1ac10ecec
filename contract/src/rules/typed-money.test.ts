import fc from 'fast-check';
import { formatMoney } from './money';
import { typedMoney } from './typed-money';

test.each([
  ['USD', '19,99', 1999],
  ['USD', '19.99', 1999],
  ['USD', ' $19.99 ', 1999],
  ['USD', '19.9', 1990],
  ['USD', '19.', 1900],
  ['USD', ',5', 50],
  ['USD', '12 usd', 1200],
  ['USD', 'US$ 1,234.50', 123450],
  ['USD', '1,234,567', 123456700],
  ['USD', '１９．９９', 1999],
  ['USD', '', 0],
  ['EUR', '1.234,50 €', 123450],
  ['EUR', '1\u202f234,50', 123450],
  ['CHF', '1’234.50', 123450],
  ['INR', '₹1,23,456.00', 12345600],
  ['AED', '١٩٫٩٩', 1999],
  ['JPY', '¥1,200', 1200],
  ['KWD', '1.250', 1250],
  ['KWD', '0,250', 250],
])('%s %j is %d minor units', (currency, typed, minor) => {
  expect(typedMoney(currency).parse(typed)).toBe(minor);
});

test.each([
  ['USD', '1,250', '1,250 can be read two ways. Type 1250 or 1.25'],
  ['KWD', '1,250', '1,250 can be read two ways. Type 1250 or 1.250'],
  ['USD', '0.125', 'Use at most 2 decimals'],
  ['JPY', '12.5', 'JPY has no decimals'],
  ['USD', '-5', 'An amount cannot be negative'],
  ['USD', '99999999999', 'That amount is too large'],
  ...['abc', '1e3', '12 50', '1.2.3', '1,23,4', '5+5', '$', '12 EUR'].map(
    typed => ['USD', typed, 'Enter an amount like 12.50'],
  ),
])('%s %j is refused: %s', (currency, typed, message) => {
  expect(typedMoney(currency).safeParse(typed).error?.issues).toMatchObject([
    { message },
  ]);
});

test('any amount reads back as a phone would write it', () => {
  const habits = fc.constantFrom(
    ['USD', 'en-US'],
    ['EUR', 'de-DE'],
    ['EUR', 'fr-FR'],
    ['JPY', 'ja-JP'],
    ['KWD', 'en-US'],
    ['INR', 'en-IN'],
  );
  fc.assert(
    fc.property(
      fc.nat(1_000_000_000),
      habits,
      (minor, [currency, language]) => {
        expect(
          typedMoney(currency).parse(formatMoney(minor, currency, language)),
        ).toBe(minor);
      },
    ),
    { seed: 11, numRuns: 500 },
  );
});
