import { z } from 'zod';
import { describeBoardPapers, type BoardInput, type Ply } from './board';
import { Decimal, ZERO } from './decimal';
import type { FieldSchemas, SchemaShape } from './input/fieldSchemas';
import {
  calculateAreaM2,
  createDefaultEntry,
  describeSize,
  type Length,
  type LengthEntry,
  type Unit,
} from './length';
import { RANGES } from './limits';

const BASES = ['internal', 'outer'] as const;
export type Basis = (typeof BASES)[number];

interface CartonSize<TLength> {
  basis: Basis;
  length: TLength;
  width: TLength;
  height: TLength;
  joint: TLength;
}

export type CartonSizeValues = CartonSize<LengthEntry>;
export type CartonSizeInput = CartonSize<Length>;

export interface SheetSizeInput extends CartonSizeInput {
  ply: Ply;
  thicknessAllowance?: Length | null;
  pieceCount?: number;
}

/** Lengths are in millimetres. */
export interface SheetSize {
  outerLength: Decimal;
  outerWidth: Decimal;
  outerHeight: Decimal;
  sheetLength: Decimal;
  sheetWidth: Decimal;
  /** The board in one box: every piece, without trim. */
  boxAreaM2: Decimal;
}

export const DEFAULT_THICKNESS_ALLOWANCE_MM: Record<Ply, Decimal> = {
  3: new Decimal(3),
  5: new Decimal(6),
  7: new Decimal(9),
};

export function createDefaultCartonSizeValues(unit: Unit): CartonSizeValues {
  return {
    basis: 'outer',
    length: createDefaultEntry(unit, '400', '16'),
    width: createDefaultEntry(unit, '300', '12'),
    height: createDefaultEntry(unit, '250', '10'),
    joint: createDefaultEntry(unit, '35', '1 3/8'),
  };
}

export function createCartonSizeShape(fields: FieldSchemas): SchemaShape<CartonSizeValues, CartonSizeInput> {
  const dimensionSchema = fields.length(RANGES.dimension);
  return {
    basis: z.enum(BASES),
    length: dimensionSchema,
    width: dimensionSchema,
    height: dimensionSchema,
    joint: fields.length(RANGES.allowance),
  };
}

/** Calculates the blank of a regular slotted carton. */
export function calculateSheetSize(input: SheetSizeInput): SheetSize {
  const { pieceCount = 1 } = input;
  const thicknessMm = input.thicknessAllowance?.mm ?? DEFAULT_THICKNESS_ALLOWANCE_MM[input.ply];
  const addedMm = input.basis === 'internal' ? thicknessMm.times(2) : ZERO;
  const outerLength = input.length.mm.plus(addedMm);
  const outerWidth = input.width.mm.plus(addedMm);
  const outerHeight = input.height.mm.plus(addedMm);
  const sheetLength = outerLength.plus(outerWidth).times(2).div(pieceCount).plus(input.joint.mm);
  const sheetWidth = outerWidth.plus(outerHeight);
  const boxAreaM2 = calculateAreaM2(sheetLength, sheetWidth).times(pieceCount);
  return { outerLength, outerWidth, outerHeight, sheetLength, sheetWidth, boxAreaM2 };
}

export function describeCartonSize({ length, width, height }: CartonSizeInput): string {
  return describeSize([length, width, height]);
}

/** Describes a carton for a customer: size, unit, basis and board, and nothing about its cost. */
export function describeCarton(input: CartonSizeInput & BoardInput): string {
  return `Carton ${describeCartonSize(input)} (${input.basis}), ${describeBoardPapers(input.layers)}`;
}
