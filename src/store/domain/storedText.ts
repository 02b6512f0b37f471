import { z } from 'zod';
import { parseDecimalInRange } from './input/fieldSchemas';
import type { NumericRange } from './limits';

/** Decodes stored JSON text; malformed text is a validation issue, not an exception. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.issues.push({ code: 'custom', input: text, message: String(error) });
    return z.NEVER;
  }
});

/** Stored text that the Decimal constructor reads exactly. */
export const decimalTextSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

export function createStoredNumberSchema(range: NumericRange): z.ZodType<string> {
  return decimalTextSchema.refine((text) => parseDecimalInRange(text, range).isValid);
}

/** Returns the rows that pass `schema`. The others stay in storage untouched. */
export function parseReadableRows<TRecord>(schema: z.ZodType<TRecord>, rows: readonly unknown[]): TRecord[] {
  return rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
