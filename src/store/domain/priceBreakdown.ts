import { roundDecimal, sumDecimals, Decimal } from './decimal';
import { getPriceDecimalPlaces } from './money';
import type { Price } from './pricing';

export interface BreakdownRow<TName extends string> {
  name: TName;
  amount: Decimal;
}

/**
 * Rounds each amount so that they add up to `roundedTotal`. The largest absorbs the rounding difference;
 * any part that would make it negative passes to the next largest.
 */
export function roundToTotal<TRow extends { amount: Decimal }>(
  rows: readonly TRow[],
  roundedTotal: Decimal,
  decimalPlaces: number,
): TRow[] {
  const entries = rows.map((row) => ({ row, amount: roundDecimal(row.amount, decimalPlaces) }));
  let difference = roundedTotal.minus(sumDecimals(entries.map((entry) => entry.amount)));
  for (const entry of [...entries].sort((left, right) => right.row.amount.comparedTo(left.row.amount))) {
    if (difference.isZero()) break;
    const absorbedAmount = Decimal.max(difference, entry.amount.neg());
    entry.amount = entry.amount.plus(absorbedAmount);
    difference = difference.minus(absorbedAmount);
  }
  return entries.map(({ row, amount }) => ({ ...row, amount }));
}

/** Rounds `costRows` for display and appends the margin, so that the rows add up exactly to the unit price. */
export function createPriceBreakdown<TName extends string>(
  costRows: readonly BreakdownRow<TName>[],
  { unitCost, unitPrice }: Price,
): BreakdownRow<TName | 'margin'>[] {
  const decimalPlaces = getPriceDecimalPlaces(unitPrice);
  const roundedCost = roundDecimal(unitCost, decimalPlaces);
  return [
    ...roundToTotal(costRows, roundedCost, decimalPlaces),
    { name: 'margin', amount: unitPrice.minus(roundedCost) },
  ];
}
