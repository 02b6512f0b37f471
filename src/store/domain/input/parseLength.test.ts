import { assert, constantFrom, integer, oneof, property, string } from 'fast-check';
import lengthCases from '../../../../test/cases/length-entry.json';
import { Decimal } from '../decimal';
import { formatMixedNumber, UNITS } from '../length';
import { RANGES } from '../limits';
import { CANONICAL_FORMAT, NUMBER_FORMATS } from '../numberFormat';
import { parseLengthInRange } from './fieldSchemas';
import { createLengthEntry } from './fieldText';
import { parseLength } from './parseLength';

/** Follows typed text through the field and the schema. */
function readDimension({ text, unit = 'mm', numberFormat = CANONICAL_FORMAT }) {
  return parseLengthInRange(createLengthEntry(text, { numberFormat, unit }), RANGES.dimension);
}

const getOutcome = (result) => (result.isValid ? result.value.mm.toFixed() : result.code);

test.each(lengthCases)('reads "$text" on a $unit screen', (lengthCase) => {
  expect(getOutcome(readDimension(lengthCase))).toBe(lengthCase.expectedMm ?? lengthCase.expectedError);
});

test.each([
  ['9 - 1 / 2 IN.', '241.3'],
  ['9–½“', '241.3'],
  ['9’’', '228.6'],
  ['1¹⁄₁₆', '26.9875'],
  ['९ १/२', '241.3'],
  ['９　１／２ｉｎ', '241.3'],
  ['١٬٢٥٠', '1250'],
  ['1\u202f250,5 mm\r\n', '1250.5'],
  ['24 Cms', '240'],
  ['9½ cm', '95'],
  ['10²', 'invalidNumber'],
  ['1\t250', 'invalidNumber'],
  ["2'", 'invalidNumber'],
  ['1.2 m', 'invalidNumber'],
  ['9.5 1/2', 'invalidNumber'],
  ['mm', 'invalidNumber'],
  ['9⅓', 'invalidFraction'],
  ['9 9/8', 'improperFraction'],
  ['−9 1/2', 'outOfRange'],
])('reads %j as %s', (text, expected) => {
  expect(getOutcome(readDimension({ text }))).toBe(expected);
});

test.each([
  ['91/2', 'Did you mean 9 1/2?', ['9 1/2']],
  ['115/16"', 'Did you mean 11 5/16 or 1 15/16?', ['11 5/16"', '1 15/16"']],
  ['9.1/2', 'Did you mean 9 1/2?', ['9 1/2']],
  ['1,250 cm', '1250 or 1.25?', ['1250 cm', '1.25 cm']],
  ['20001', 'Must be at most 20,000 mm', []],
  ['1'.repeat(1_000_000), 'Use at most 64 characters', []],
])('refusal %# names its cause and offers the likely meanings', (text, message, corrections) => {
  expect(readDimension({ text })).toMatchObject({ message, corrections });
});

test('never throws, and reads the stored entry exactly as it reads the typed text', () => {
  const numericText = string({ unit: constantFrom(...'0125.,/ -½"٫٬۱．', '250', 'mm', 'in'), maxLength: 6 });
  assert(
    property(
      oneof(string({ unit: 'binary' }), numericText),
      constantFrom(...UNITS),
      constantFrom(...NUMBER_FORMATS),
      (text, unit, numberFormat) => {
        const entry = createLengthEntry(text, { numberFormat, unit });
        expect(getOutcome(parseLength(entry.text, { numberFormat: CANONICAL_FORMAT, unit }))).toBe(
          getOutcome(parseLength(text, { numberFormat, unit })),
        );
      },
    ),
    { numRuns: 10_000 },
  );
});

test('a formatted fraction parses to its value', () => {
  assert(
    property(integer({ min: 1, max: 50_000 }), (sixtyFourths) => {
      const inches = new Decimal(sixtyFourths).div(64);
      expect(getOutcome(readDimension({ text: formatMixedNumber(inches), unit: 'in' }))).toBe(
        inches.times('25.4').toFixed(),
      );
    }),
  );
});
