import type { Decimal } from '../decimal';
import type { NumericRange } from '../limits';
import { CANONICAL_FORMAT, groupDigits } from '../numberFormat';
import { createFailure, type ParseFailure } from './parseResult';

/** Returns a failure that names the violated limit, or null when `value` is within `range`. */
export function checkRange(value: Decimal, range: NumericRange): ParseFailure | null {
  const createLimitFailure = (relation: string, limit: string): ParseFailure =>
    createFailure(
      'outOfRange',
      `Must be ${relation} ${groupDigits(limit, CANONICAL_FORMAT)}${range.unitSuffix ?? ''}`,
    );

  if (range.isMinimumExclusive && value.lte(range.minimum))
    return createLimitFailure('more than', range.minimum);
  if (value.lt(range.minimum)) return createLimitFailure('at least', range.minimum);
  if (value.gt(range.maximum)) return createLimitFailure('at most', range.maximum);
  if (value.decimalPlaces() > (range.maxDecimalPlaces ?? Infinity)) {
    return createFailure('outOfRange', `Use at most ${range.maxDecimalPlaces} decimals`);
  }
  return null;
}
