import { calculateWeightKg } from '../../board';
import { calculatePercentage, sumDecimals, takePercentage, ZERO, type Decimal } from '../../decimal';
import { createPriceBreakdown, type BreakdownRow } from '../../priceBreakdown';
import { calculatePrice, type Price, type PricedPiece } from '../../pricing';
import type { CartonInput } from './cartonSchema';

export type CartonCostName =
  'paper' | 'trim' | 'wastage' | 'conversion' | 'printing' | 'joining' | 'other' | 'setup' | 'margin';

export interface TargetOutcome {
  /** Null when the unit cost is zero. */
  marginPct: Decimal | null;
  /** Negative for a loss. */
  orderProfit: Decimal;
}

export interface CartonPrice extends Price {
  /** The non-zero rows, rounded so that they add up to `unitPrice`. */
  breakdown: BreakdownRow<CartonCostName>[];
  pricePerKg: Decimal;
  orderProfit: Decimal;
  /** Null when the unit price is zero. */
  marginSharePct: Decimal | null;
  target: TargetOutcome | null;
  /** One per `otherQuantities` entry; null where that entry is blank. */
  otherUnitPrices: (Decimal | null)[];
}

type CartonPiece = Required<Omit<PricedPiece, 'chargesPerPiece'>>;

function listCharges(input: CartonInput): BreakdownRow<CartonCostName>[] {
  return [
    { name: 'printing', amount: input.printingChargePerBox ?? ZERO },
    { name: 'joining', amount: input.joiningChargePerBox ?? ZERO },
    { name: 'other', amount: input.otherChargePerBox ?? ZERO },
    { name: 'setup', amount: input.setupChargePerOrder?.div(input.quantity) ?? ZERO },
  ];
}

function listCosts(input: CartonInput, piece: CartonPiece, price: Price): BreakdownRow<CartonCostName>[] {
  const costPerM2 = piece.board.costPerM2 ?? ZERO;
  return [
    { name: 'paper', amount: piece.netAreaM2.times(costPerM2) },
    { name: 'trim', amount: piece.cutAreaM2.minus(piece.netAreaM2).times(costPerM2) },
    { name: 'wastage', amount: takePercentage(piece.cutAreaM2.times(costPerM2), input.wastagePct) },
    { name: 'conversion', amount: price.conversionCost },
    ...listCharges(input),
  ];
}

function calculatePriceWithCharges(input: CartonInput, piece: CartonPiece): Price | null {
  const chargesPerPiece = sumDecimals(listCharges(input).map((charge) => charge.amount));
  return calculatePrice({ ...piece, chargesPerPiece }, input);
}

function evaluateTargetPrice(targetPrice: Decimal, unitCost: Decimal, quantity: Decimal): TargetOutcome {
  const unitProfit = targetPrice.minus(unitCost);
  return {
    marginPct: unitCost.isZero() ? null : calculatePercentage(unitProfit, unitCost),
    orderProfit: unitProfit.times(quantity),
  };
}

export function calculateCartonPrice(input: CartonInput, piece: CartonPiece): CartonPrice | null {
  const price = calculatePriceWithCharges(input, piece);
  if (!price) return null;
  const { unitPrice, unitCost } = price;
  const unitProfit = unitPrice.minus(unitCost);
  return {
    ...price,
    breakdown: createPriceBreakdown(listCosts(input, piece, price), price).filter(
      (row) => !row.amount.isZero(),
    ),
    pricePerKg: unitPrice.div(calculateWeightKg(piece.netAreaM2, piece.board.gsm)),
    orderProfit: unitProfit.times(input.quantity),
    marginSharePct: unitPrice.isZero() ? null : calculatePercentage(unitProfit, unitPrice),
    target: input.targetPrice && evaluateTargetPrice(input.targetPrice, unitCost, input.quantity),
    otherUnitPrices: input.otherQuantities.map(
      (quantity) => quantity && (calculatePriceWithCharges({ ...input, quantity }, piece)?.unitPrice ?? null),
    ),
  };
}
