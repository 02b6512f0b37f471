import { getLayerLabel } from '../../board';
import type { Decimal } from '../../decimal';
import { calculatePercentage } from '../../decimal';
import { convertFromMm, type Length, type LengthUnit } from '../../length';
import { calculateCarton, type CartonResult } from './cartonResult';
import type { CartonInput } from './cartonSchema';

export const HIGH_WASTAGE_PCT = 25;

/** A side of at most this many millimetres may have been measured in inches. */
const MAX_SUSPECT_MM = 60;
/** A side of at least this many inches may have been measured in millimetres. */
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

export interface UnitSuspicion {
  reason: 'mixed' | 'small' | 'large';
  likelyUnit: LengthUnit;
}

function isSuspectSide({ mm, unit, numberText }: Length): boolean {
  if (unit === 'mm') return mm.lte(MAX_SUSPECT_MM);
  return unit === 'in' && !numberText.includes('/') && convertFromMm(mm, 'in').gte(MIN_SUSPECT_INCHES);
}

/** Returns the unit that the whole size was probably measured in, if a side was read in another. */
export function detectLikelyUnit({ length, width, height }: CartonInput): UnitSuspicion | null {
  const sides = [length, width, height];
  const usualSides = sides.filter((side) => !isSuspectSide(side));
  const [firstUsualSide] = usualSides;
  if (sides.every((side) => side.unit === length.unit)) {
    if (length.unit === 'mm') return firstUsualSide ? null : { reason: 'small', likelyUnit: 'in' };
    return sides.some(isSuspectSide) ? { reason: 'large', likelyUnit: 'mm' } : null;
  }
  // Mixed units alone are normal while a size is being retyped after a switch.
  const hasStraySide = sides.some(
    (side) => isSuspectSide(side) && usualSides.every(({ unit }) => unit !== side.unit),
  );
  return firstUsualSide && hasStraySide ? { reason: 'mixed', likelyUnit: firstUsualSide.unit } : null;
}

export function listZeroRateLayers({ layers }: CartonInput): string[] {
  return layers.flatMap((layer, index) =>
    layer.ratePerKg?.isZero() ? getLayerLabel(index, layers.length) : [],
  );
}
