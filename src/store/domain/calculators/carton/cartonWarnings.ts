import { getLayerLabel } from '../../board';
import type { Decimal } from '../../decimal';
import { calculatePercentage } from '../../decimal';
import { getRequiredSuffix } from '../../input/parseLength';
import { convertFromMm, type Length, type LengthUnit } from '../../length';
import { calculateCarton, type CartonResult } from './cartonResult';
import type { CartonInput, CartonValues } from './cartonSchema';

export const HIGH_WASTAGE_PCT = 25;

/** A side of at most this many millimetres may have been measured in inches. */
const MAX_IMPLAUSIBLE_MM = 60;
/** A side of at least this many inches or centimetres may have been measured in millimetres. */
const MIN_IMPLAUSIBLE_SIDE = { in: 100, cm: 200 };
const MIN_PLAUSIBLE_JOINT_MM = 5;
const MAX_PLAUSIBLE_JOINT_MM = 200;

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

export interface UnitMismatch {
  reason: 'mixed' | 'small' | 'large';
  likelyUnit: LengthUnit;
}

function isImplausibleSide({ mm, unit, numberText }: Length): boolean {
  if (unit === 'mm') return mm.lte(MAX_IMPLAUSIBLE_MM);
  return !numberText.includes('/') && convertFromMm(mm, unit).gte(MIN_IMPLAUSIBLE_SIDE[unit]);
}

/** Returns the unit that the whole size was probably measured in, if a side was read in another. */
export function detectLikelyUnit({ length, width, height }: CartonInput): UnitMismatch | null {
  const sides = [length, width, height];
  const plausibleSides = sides.filter((side) => !isImplausibleSide(side));
  const [firstPlausibleSide] = plausibleSides;
  if (sides.every((side) => side.unit === length.unit)) {
    if (length.unit === 'mm') return firstPlausibleSide ? null : { reason: 'small', likelyUnit: 'in' };
    return sides.some(isImplausibleSide) ? { reason: 'large', likelyUnit: 'mm' } : null;
  }
  // Mixed units alone are normal while a size is being retyped after a switch.
  const hasMismatchedSide = sides.some(
    (side) => isImplausibleSide(side) && plausibleSides.every(({ unit }) => unit !== side.unit),
  );
  return firstPlausibleSide && hasMismatchedSide
    ? { reason: 'mixed', likelyUnit: firstPlausibleSide.unit }
    : null;
}

/** Rereads the typed numbers in `likelyUnit`. A fraction stays in inches, and a plausible joint stays as it is. */
export function reinterpretSize(input: CartonInput, likelyUnit: LengthUnit): Partial<CartonValues> {
  const unit = likelyUnit === 'in' ? 'in' : 'mm';
  const isJointPlausible =
    input.joint.mm.gt(MIN_PLAUSIBLE_JOINT_MM) && input.joint.mm.lt(MAX_PLAUSIBLE_JOINT_MM);
  const values: Partial<CartonValues> = { unit };
  for (const name of ['length', 'width', 'height', 'joint'] as const) {
    const { numberText } = input[name];
    if (numberText.includes('/') || (name === 'joint' && isJointPlausible)) continue;
    values[name] = { text: numberText + getRequiredSuffix(numberText, likelyUnit, unit), unit };
  }
  return values;
}

export function listZeroRateLayers({ layers }: CartonInput): string[] {
  return layers.flatMap((layer, index) =>
    layer.ratePerKg?.isZero() ? getLayerLabel(index, layers.length) : [],
  );
}
