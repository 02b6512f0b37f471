import { getLayerLabel } from '../../board';
import { calculatePercentage, Decimal } from '../../decimal';
import { convertFromMm, type Unit } from '../../length';
import { calculateCarton, type CartonResult } from './cartonResult';
import type { CartonInput } from './cartonSchema';

export const HIGH_WASTAGE_PCT = 25;

/** A box whose longest side is at most this many millimetres was probably measured in inches. */
const MAX_SUSPECT_MM = 60;
/** A box whose longest side is at least this many inches was probably measured in millimetres. */
const MIN_SUSPECT_INCHES = 100;

export interface SwapSaving {
  /** Null without a price. Zero or negative when the reel width cancels the saving. */
  perBox: Decimal | null;
  paperPct: Decimal;
}

/** Returns the saving from exchanging length and width, or null unless the width is the greater. */
export function calculateSwapSaving(input: CartonInput, result: CartonResult): SwapSaving | null {
  if (input.width.mm.lte(input.length.mm)) return null;
  const swapped = calculateCarton({ ...input, length: input.width, width: input.length });
  return {
    perBox: result.price && swapped.price && result.price.unitPrice.minus(swapped.price.unitPrice),
    paperPct: calculatePercentage(result.rollWeightKg.minus(swapped.rollWeightKg), result.rollWeightKg),
  };
}

/** Returns the unit that the size was probably measured in, if it is not the one that it was read in. */
export function detectLikelyUnit({ length, width, height }: CartonInput): Unit | null {
  const sides = [length, width, height];
  if (sides.some((side) => side.unit !== length.unit || side.numberText.includes('/'))) return null;
  const longestSide = convertFromMm(Decimal.max(...sides.map((side) => side.mm)), length.unit);
  if (length.unit === 'mm' && longestSide.lte(MAX_SUSPECT_MM)) return 'in';
  return length.unit === 'in' && longestSide.gte(MIN_SUSPECT_INCHES) ? 'mm' : null;
}

export function listZeroRateLayers({ layers }: CartonInput): string[] {
  return layers.flatMap((layer, index) =>
    layer.ratePerKg?.isZero() ? getLayerLabel(index, layers.length) : [],
  );
}
