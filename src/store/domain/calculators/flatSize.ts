import type { Decimal } from '../decimal';
import type { FieldSchemas, SchemaShape } from '../input/fieldSchemas';
import {
  calculateAreaM2,
  createDefaultEntry,
  describeSize,
  type Length,
  type LengthEntry,
  type Unit,
} from '../length';
import { RANGES } from '../limits';

/** The two sides of a sheet or sample. */
interface FlatSize<TLength> {
  length: TLength;
  width: TLength;
}

export type FlatSizeValues = FlatSize<LengthEntry>;
export type FlatSizeInput = FlatSize<Length>;

export function createDefaultFlatSizeValues(unit: Unit): FlatSizeValues {
  return { length: createDefaultEntry(unit, '1000', '40'), width: createDefaultEntry(unit, '800', '30') };
}

export function createFlatSizeShape(fields: FieldSchemas): SchemaShape<FlatSizeValues, FlatSizeInput> {
  return { length: fields.length(RANGES.dimension), width: fields.length(RANGES.dimension) };
}

export function calculateFlatAreaM2({ length, width }: FlatSizeInput): Decimal {
  return calculateAreaM2(length.mm, width.mm);
}

export function describeFlatSize({ length, width }: FlatSizeInput): string {
  return describeSize([length, width]);
}
