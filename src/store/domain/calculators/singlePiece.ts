import type { PricedLine } from '../calculation';
import { Decimal, ZERO } from '../decimal';
import { calculatePrice, type Price, type PricedPiece, type PricingInput } from '../pricing';

/** Prices a piece for a tool that has neither a quantity nor a wastage term. */
export function calculateSinglePiecePrice(
  piece: PricedPiece,
  { conversionCostPerKg, marginPct }: Pick<PricingInput, 'conversionCostPerKg' | 'marginPct'>,
): Price | null {
  return calculatePrice(piece, {
    quantity: new Decimal(1),
    wastagePct: ZERO,
    conversionCostPerKg,
    marginPct,
  });
}

/** The quantity is 1, to be edited in the quotation. */
export function createSinglePieceLine(
  description: string,
  price: Pick<Price, 'unitPrice'> | null,
): PricedLine | null {
  return price && { description, quantity: '1', unitPrice: price.unitPrice.toFixed() };
}
