import { Decimal as BaseDecimal } from 'decimal.js';

export type Decimal = BaseDecimal;

/** The only Decimal constructor in the app. The exponent limits keep `toJSON` in plain notation. */
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the value and its instance type share a name, as a class does
export const Decimal = BaseDecimal.clone({
  precision: 60,
  rounding: BaseDecimal.ROUND_HALF_UP,
  toExpNeg: -1000,
  toExpPos: 1000,
});

export const ZERO = new Decimal(0);

const RELIABLE_DIGIT_COUNT = 45;

/**
 * Rounds half up. A repeating quotient that is multiplied back (1 / 3 × 0.015) ends just below an exact
 * tie, so the guard digits are rounded away first.
 */
export function roundDecimal(value: Decimal, decimalPlaces: number): Decimal {
  return value.toSignificantDigits(RELIABLE_DIGIT_COUNT).toDecimalPlaces(decimalPlaces);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((sum, value) => sum.plus(value), ZERO);
}

/** Returns `value` × `percentage` / 100. */
export function takePercentage(value: Decimal, percentage: Decimal): Decimal {
  return value.times(percentage).times('0.01');
}

/** Returns `value` × (1 + `percentage` / 100). */
export function addPercentage(value: Decimal, percentage: Decimal): Decimal {
  return value.plus(takePercentage(value, percentage));
}

/** Returns `part` / `whole` × 100. */
export function calculatePercentage(part: Decimal, whole: Decimal): Decimal {
  return part.times(100).div(whole);
}
