import { z } from 'zod';
import type { CalculationSummary, PricedLine, Tool } from '../calculation';
import type { CurrentRates, RepricedValues } from '../currentRates';
import type { FieldSchemas, SchemaShape } from '../input/fieldSchemas';
import { UNITS, type Unit } from '../length';
import type { MissingRate } from '../missingRates';
import type { NumberFormat } from '../numberFormat';
import type { Settings } from '../settings';

/** The fields that every tool has, both before and after validation. */
export interface CommonValues {
  unit: Unit;
  title: string;
  customer: string;
}

export interface Calculator<TValues extends CommonValues, TInput extends CommonValues, TResult> {
  tool: Tool;
  /** Validates canonical field text into Decimals and Lengths. Messages are written in `numberFormat`. */
  createSchema(numberFormat: NumberFormat): z.ZodType<TInput, TValues>;
  /** `lastSavedValues` are those of the tool's most recently saved calculation. */
  createDefaultValues(settings: Settings, lastSavedValues?: TValues): TValues;
  calculateResult(input: TInput): TResult;
  formatSummary(input: TInput, result: TResult): CalculationSummary;
  /** Priced tools only. Returns null while a rate is missing. */
  createQuoteLine?(input: TInput, result: TResult): PricedLine | null;
  /** Priced tools only. */
  listMissingRates?(input: TInput): MissingRate[];
  /** Tools that use flute factors or listed papers only. */
  applyCurrentRates?(values: TValues, rates: CurrentRates): RepricedValues<TValues>;
}

export function createCommonShape(fields: FieldSchemas): SchemaShape<CommonValues, CommonValues> {
  return { unit: z.enum(UNITS), title: fields.lineText, customer: fields.lineText };
}

export function createDefaultCommonValues(settings: Settings): CommonValues {
  return { unit: settings.defaultUnit, title: '', customer: '' };
}
