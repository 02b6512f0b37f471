import { roundDecimal, type Decimal } from './decimal';

/** A price below 1.00 keeps 4 decimals, because 0.0145 quoted as 0.01 loses 31% of the order. */
export function getPriceDecimalPlaces(unitPrice: Decimal): number {
  return roundDecimal(unitPrice, 4).abs().lt(1) ? 4 : 2;
}

export function roundUnitPrice(unitPrice: Decimal): Decimal {
  return roundDecimal(unitPrice, getPriceDecimalPlaces(unitPrice));
}

export function roundAmount(amount: Decimal): Decimal {
  return roundDecimal(amount, 2);
}

/** Multiplies the price as quoted, so that the total agrees with the customer's own multiplication. */
export function calculateLineTotal(quotedUnitPrice: Decimal, quantity: Decimal): Decimal {
  return roundAmount(quotedUnitPrice.times(quantity));
}
