import { Decimal, roundDecimal } from './decimal';
import { createFormatter } from './format';
import { formatTapeInches } from './length';
import { localizeNumbers, selectNumberFormat } from './numberFormat';

test.each([
  ['1,234,567.89', '$', '$123,456,789,012.35'],
  ['12,34,567.89', '₹', '₹1,23,45,67,89,012.35'],
  ['1.234.567,89', 'EUR', 'EUR\u00a0123.456.789.012,35'],
])('formats an amount in %s', (numberFormat, currency, expected) => {
  expect(createFormatter(numberFormat, currency).formatAmount(new Decimal('123456789012.345'))).toBe(
    expected,
  );
});

test.each([
  ['formatPrice', '0.01445', '$0.0145'],
  ['formatPrice', '0.996', '$0.9960'],
  ['formatPrice', '0.99995', '$1.00'],
  ['formatAmount', '-1234.5', '-$1,234.50'],
  ['formatAmount', '-0.001', '$0.00'],
  ['formatRate', '42.125', '$42.125'],
  ['formatPercentage', '-0.001', '0%'],
  ['formatGsm', '1600.250', '1600.25 GSM'],
])('%s(%s) is %s', (methodName, value, expected) => {
  expect(createFormatter('1,234,567.89', '$')[methodName](new Decimal(value))).toBe(expected);
});

test('an exact tie behind a repeating quotient rounds up', () => {
  expect(roundDecimal(new Decimal(1).div(3).times('0.015'), 2).toFixed()).toBe('0.01');
});

test.each([
  [['835.025', '244.475'], '32 7/8 × 9 5/8'],
  [['308.76875'], '12 5/32'],
  [['2088', '824'], '≈ 82 3/16 × 32 7/16'],
  [['253.9'], '≈ 10'],
])('%j mm on a tape measure is %s', (lengthsMm, expected) => {
  expect(formatTapeInches(...lengthsMm.map((mm) => new Decimal(mm)))).toBe(expected);
});

test('localises the numbers in generated text and leaves its punctuation', () => {
  const text = '1250.5 × 300 mm, 150/120 GSM, 100,000 boxes.';
  expect(localizeNumbers(text, '1.234.567,89')).toBe('1250,5 × 300 mm, 150/120 GSM, 100.000 boxes.');
  expect(localizeNumbers(text, '12,34,567.89')).toBe('1250.5 × 300 mm, 150/120 GSM, 1,00,000 boxes.');
});

test.each([
  ['.', 'US', '1,234,567.89'],
  ['.', 'IN', '12,34,567.89'],
  [',', 'DE', '1.234.567,89'],
])('separator %j in region %s starts with %s', (decimalSeparator, regionCode, expected) => {
  expect(selectNumberFormat(decimalSeparator, regionCode)).toBe(expected);
});
