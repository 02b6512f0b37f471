import { z } from 'zod';
import type { Decimal } from '../decimal';
import { UNITS, type Length, type LengthEntry } from '../length';
import { MAX_LINE_TEXT_LENGTH, MAX_MULTILINE_TEXT_LENGTH, type NumericRange } from '../limits';
import { CANONICAL_FORMAT, groupDigits, localizeNumbers, type NumberFormat } from '../numberFormat';
import { checkRange } from './checkRange';
import { parseDecimal } from './parseDecimal';
import { parseLength } from './parseLength';
import type { ParseResult } from './parseResult';

/** Schemas for canonical field text. The optional variants read blank as null. */
export interface FieldSchemas {
  decimal: (range: NumericRange) => z.ZodType<Decimal, string>;
  /** Gives the number as the canonical text that is stored. */
  decimalText: (range: NumericRange) => z.ZodType<string, string>;
  optionalDecimal: (range: NumericRange) => z.ZodType<Decimal | null, string>;
  length: (range: NumericRange) => z.ZodType<Length, LengthEntry>;
  optionalLength: (range: NumericRange) => z.ZodType<Length | null, LengthEntry>;
  lineText: z.ZodString;
  multilineText: z.ZodString;
}

/** The members of a `z.object` that turns `TValues` into `TInput`. */
export type SchemaShape<TValues, TInput extends Record<keyof TValues, unknown>> = {
  [Name in keyof TValues]: z.ZodType<TInput[Name], TValues[Name]>;
};

export interface FieldError {
  message: string;
  /** Canonical field texts offered as one-tap corrections. */
  corrections: string[];
}

const lengthEntrySchema = z.object({ text: z.string(), unit: z.enum(UNITS) });

export function parseDecimalInRange(text: string, range: NumericRange): ParseResult<Decimal> {
  const result = parseDecimal(text, {
    numberFormat: CANONICAL_FORMAT,
    isInteger: range.maxDecimalPlaces === 0,
  });
  return result.isValid ? (checkRange(result.value, range) ?? result) : result;
}

export function parseLengthInRange(entry: LengthEntry, range: NumericRange): ParseResult<Length> {
  const result = parseLength(entry.text, { numberFormat: CANONICAL_FORMAT, unit: entry.unit });
  return result.isValid ? (checkRange(result.value.mm, range) ?? result) : result;
}

/** `numberFormat` is the format of the numbers in error messages. */
export function createFieldSchemas(numberFormat: NumberFormat): FieldSchemas {
  function unwrapResult<TValue>(result: ParseResult<TValue>, context: z.core.ParsePayload): TValue {
    if (result.isValid) return result.value;
    context.issues.push({
      code: 'custom',
      input: context.value,
      message: localizeNumbers(result.message, numberFormat),
      params: { corrections: result.corrections },
      // Aborting keeps object-level refinements from running on unparsed text.
      continue: false,
    });
    return z.NEVER;
  }

  function createTextSchema(maxLength: number): z.ZodString {
    const message = `Use at most ${groupDigits(String(maxLength), numberFormat)} characters`;
    return z.string().trim().max(maxLength, message);
  }

  const decimal: FieldSchemas['decimal'] = (range) =>
    z.string().transform((text, context) => unwrapResult(parseDecimalInRange(text, range), context));

  return {
    decimal,
    decimalText: (range) => decimal(range).transform((value) => value.toFixed()),
    optionalDecimal: (range) =>
      z
        .string()
        .transform((text, context) =>
          text === '' ? null : unwrapResult(parseDecimalInRange(text, range), context),
        ),
    length: (range) =>
      lengthEntrySchema.transform((entry, context) =>
        unwrapResult(parseLengthInRange(entry, range), context),
      ),
    optionalLength: (range) =>
      lengthEntrySchema.transform((entry, context) =>
        entry.text === '' ? null : unwrapResult(parseLengthInRange(entry, range), context),
      ),
    lineText: createTextSchema(MAX_LINE_TEXT_LENGTH),
    multilineText: createTextSchema(MAX_MULTILINE_TEXT_LENGTH),
  };
}

/** Maps each dotted field name to its first error. */
export function collectFieldErrors(issues: readonly z.core.$ZodIssue[]): Record<string, FieldError> {
  const errors: Record<string, FieldError> = {};
  for (const issue of issues) {
    const corrections: string[] | undefined = issue.code === 'custom' ? issue.params?.corrections : undefined;
    errors[issue.path.join('.')] ??= { message: issue.message, corrections: corrections ?? [] };
  }
  return errors;
}
