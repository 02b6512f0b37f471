import { calculateWeightKg, type Board } from './board';
import { addPercentage, ZERO, type Decimal } from './decimal';
import type { FieldSchemas, SchemaShape } from './input/fieldSchemas';
import { RANGES } from './limits';
import { calculateLineTotal, roundUnitPrice } from './money';
import type { Settings } from './settings';

export interface PricingInput {
  quantity: Decimal;
  wastagePct: Decimal;
  conversionCostPerKg: Decimal | null;
  marginPct: Decimal;
}

export type PricingValues = Record<keyof PricingInput, string>;

export interface PricedPiece {
  board: Board;
  /** The board in the finished piece. Conversion is charged on its weight. */
  netAreaM2: Decimal;
  /** The board cut for one piece, trim included. Defaults to `netAreaM2`. */
  cutAreaM2?: Decimal;
  chargesPerPiece?: Decimal;
}

/** Amounts are per piece, except `total`. Only `unitPrice` and `total` are rounded. */
export interface Price {
  materialCost: Decimal;
  conversionCost: Decimal;
  unitCost: Decimal;
  unitPrice: Decimal;
  total: Decimal;
}

export function createDefaultPricingValues(settings: Settings): PricingValues {
  return {
    quantity: '1000',
    wastagePct: settings.defaultWastagePct,
    conversionCostPerKg: '',
    marginPct: settings.defaultMarginPct,
  };
}

export function createPricingShape(fields: FieldSchemas): SchemaShape<PricingValues, PricingInput> {
  return {
    quantity: fields.decimal(RANGES.quantity),
    wastagePct: fields.decimal(RANGES.percentage),
    conversionCostPerKg: fields.optionalDecimal(RANGES.money),
    marginPct: fields.decimal(RANGES.percentage),
  };
}

/** Returns null while a paper rate or the conversion cost is blank. */
export function calculatePrice(piece: PricedPiece, input: PricingInput): Price | null {
  const { board, netAreaM2, cutAreaM2 = netAreaM2, chargesPerPiece = ZERO } = piece;
  if (!board.costPerM2 || !input.conversionCostPerKg) return null;
  const materialCost = addPercentage(cutAreaM2, input.wastagePct).times(board.costPerM2);
  const conversionCost = calculateWeightKg(netAreaM2, board.gsm).times(input.conversionCostPerKg);
  const unitCost = materialCost.plus(conversionCost).plus(chargesPerPiece);
  const unitPrice = roundUnitPrice(addPercentage(unitCost, input.marginPct));
  return {
    materialCost,
    conversionCost,
    unitCost,
    unitPrice,
    total: calculateLineTotal(unitPrice, input.quantity),
  };
}
