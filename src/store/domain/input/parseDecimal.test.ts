import { assert, bigInt, boolean, constantFrom, integer, oneof, property, string } from 'fast-check';
import { Decimal } from '../decimal';
import { createFormatter } from '../format';
import { CANONICAL_FORMAT, NUMBER_FORMATS, swapSeparators } from '../numberFormat';
import { canonicalizeDecimalText } from './fieldText';
import { parseDecimal } from './parseDecimal';

function getOutcome(text, options = {}) {
  const result = parseDecimal(text, { numberFormat: CANONICAL_FORMAT, ...options });
  return result.isValid ? result.value.toFixed() : result.code;
}

test.each([
  ['12,34,567.89', '1234567.89'],
  ['1.234.567,89', '1234567.89'],
  ['1 234 567', '1234567'],
  ['1,234,567', '1234567'],
  ['1,50', '1.5'],
  ['1.250', '1.25'],
  ['1 250,500', '1250.5'],
  ['1,250', 'ambiguousSeparator'],
  ['12,34,56', 'invalidNumber'],
  ['1,25.5', 'invalidNumber'],
  ['1,234 567', 'invalidNumber'],
  ['.', 'invalidNumber'],
  ['1/2', 'invalidNumber'],
  ['\u200f ', 'required'],
])('a decimal field reads %j as %s', (text, expected) => {
  expect(getOutcome(text)).toBe(expected);
});

test.each(NUMBER_FORMATS)('an integer field reads either separator as grouping in %s', (numberFormat) => {
  const outcomes = [
    '1,250',
    '1.250',
    '1,00,000',
    swapSeparators('1250.00', numberFormat),
    '12.5',
    '0.250',
  ].map((text) => getOutcome(text, { numberFormat, isInteger: true }));
  expect(outcomes).toEqual(['1250', '1250', '100000', '1250', 'invalidNumber', 'invalidNumber']);
});

test.each(['1000,000', '50,00', '10,0000', '1000.000'])(
  'an integer field refuses the mistyped grouping %j',
  (text) => {
    expect(getOutcome(text, { isInteger: true })).toBe('invalidNumber');
  },
);

test.each(NUMBER_FORMATS)('format then parse round-trips in %s', (numberFormat) => {
  const { formatFixed } = createFormatter(numberFormat, '');
  assert(
    property(
      bigInt({ min: 0n, max: 10n ** 15n }),
      integer({ min: 1, max: 15 }),
      integer({ min: 0, max: 4 }),
      (digits, digitCount, decimalPlaces) => {
        const value = new Decimal(String(digits).slice(0, digitCount)).div(10 ** decimalPlaces);
        // A count belongs in an integer field; in any other, "1,000" is ambiguous by design.
        expect(
          getOutcome(formatFixed(value, decimalPlaces), { numberFormat, isInteger: decimalPlaces === 0 }),
        ).toBe(value.toFixed());
        expect(getOutcome(swapSeparators(value.toFixed(), numberFormat), { numberFormat })).toBe(
          value.toFixed(),
        );
      },
    ),
  );
});

test('never throws, and reads the stored text exactly as it reads the typed text', () => {
  const numericText = string({ unit: constantFrom(...'0125., -٫٬۱．', '250'), maxLength: 6 });
  assert(
    property(
      oneof(string({ unit: 'binary' }), numericText),
      constantFrom(...NUMBER_FORMATS),
      boolean(),
      (text, numberFormat, isInteger) => {
        const options = { numberFormat, isInteger };
        expect(getOutcome(canonicalizeDecimalText(text, options), { isInteger })).toBe(
          getOutcome(text, options),
        );
      },
    ),
    { numRuns: 10_000 },
  );
});
