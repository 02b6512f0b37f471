import { CANONICAL_FORMAT } from '../numberFormat';
import { canonicalizeDecimalText, convertEntryForDisplay, isPaste, isUnfinishedText } from './fieldText';

test.each([
  ['15 %', '%', '15'],
  ['150gsm', 'GSM', '150'],
  ['₹ 1,250.50/kg', '₹/kg', '1250.50'],
  ['Rs.40', 'Rs/kg', '40'],
  ['$2,500', '$/order', '2,500'],
  ['$.40', '$/kg', '0.40'],
  ['0,52 €', '€/kg', '0.52'],
  ['$40', '₹/kg', '$40'],
  ['2 kg', 'g', '2 kg'],
  ['40/ton', '₹/kg', '40/ton'],
  ['%', '%', '%'],
])('%j in a %s field is held as %j', (text, unitLabel, expected) => {
  expect(canonicalizeDecimalText(text, { numberFormat: CANONICAL_FORMAT }, unitLabel)).toBe(expected);
});

test.each([
  ['400', 'mm', 'in', '15.75'],
  ['3 3/8', 'in', 'in', '3 3/8'],
  ['3 3/8', 'in', 'mm', '85.73'],
  ['9.375"', 'mm', 'in', '9.375'],
  ['9 1/2 mm', 'in', 'mm', '9.5'],
  ['40..5', 'mm', 'in', '40..5 mm'],
])('%j entered on a %s screen is displayed on a %s screen', (text, unit, displayUnit, expected) => {
  expect(convertEntryForDisplay({ text, unit }, displayUnit)).toEqual(expected);
});

test('only text that more keys can complete is unfinished', () => {
  const unfinishedTexts = ['', '0', '0.0', '.', '9 1', '9 1/', '9 5/1', '12 inc', '1,250,0', 'in'];
  expect([...unfinishedTexts, '91/2', '1,250', '12abc', '20001', '-5'].filter(isUnfinishedText)).toEqual(
    unfinishedTexts,
  );
});

test.each([
  ['400', '400x300x250', true],
  ['400x300x2', '400x300x25', false],
  ['400x30x25', '400x300x25', false],
  ['400', '5', false],
  ['400x300x250', '400x300x25', false],
])('the edit from %j to %j is a paste: %s', (previousText, nextText, expected) => {
  expect(isPaste(previousText, nextText)).toBe(expected);
});
