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
