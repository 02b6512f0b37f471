import type { CalculationSummary, PricedLine } from '../calculation';
import type { Decimal } from '../decimal';

type UnitPrice = { unitPrice: Decimal } | null;

/** A tool with no `quantity` quotes one piece, to be edited in the quotation. */
export function createPricedLine(
  description: string,
  price: UnitPrice,
  quantity?: Decimal,
): PricedLine | null {
  return price && { description, quantity: quantity?.toFixed() ?? '1', unitPrice: price.unitPrice.toFixed() };
}

/** The price of one piece, or its weight while a rate is missing. */
export function createPieceHeadline(
  price: UnitPrice,
  weightKg: Decimal,
  caption: string,
): CalculationSummary['headline'] {
  return price
    ? { kind: 'unitPrice', value: price.unitPrice.toFixed(), caption }
    : { kind: 'grams', value: weightKg.toFixed(), caption };
}
