import type { Decimal } from './decimal';
import { parseDecimalInRange } from './input/fieldSchemas';
import { RANGES } from './limits';
import { calculateLineTotal } from './money';
import {
  calculateTotals,
  memoizeByLine,
  type QuotationTotals,
  type QuotationValues,
  type QuoteLine,
} from './quotation';

/** Returns null while the quantity or the unit price is invalid. */
export function calculateLiveLineTotal(line: Pick<QuoteLine, 'quantity' | 'unitPrice'>): Decimal | null {
  const quantity = parseDecimalInRange(line.quantity, RANGES.quantity);
  const unitPrice = parseDecimalInRange(line.unitPrice, RANGES.money);
  return quantity.isValid && unitPrice.isValid ? calculateLineTotal(unitPrice.value, quantity.value) : null;
}

/** The returned function gives null while a number that it needs is invalid. Blank text fields do not matter to it. */
export function createLiveTotalsCalculator(): (values: QuotationValues) => QuotationTotals | null {
  const getLineTotal = memoizeByLine(calculateLiveLineTotal);
  return (values) => {
    const lineTotals = values.lines.map(getLineTotal);
    const taxPct = parseDecimalInRange(values.taxPct || '0', RANGES.percentage);
    return taxPct.isValid && lineTotals.every((total) => total !== null)
      ? calculateTotals(lineTotals, taxPct.value)
      : null;
  };
}
