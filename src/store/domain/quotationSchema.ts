import { z } from 'zod';
import { createFieldSchemas } from './input/fieldSchemas';
import { RANGES } from './limits';
import type { NumberFormat } from './numberFormat';
import { MAX_LINE_COUNT, memoizeByLine, type QuotationValues, type QuoteLine } from './quotation';

export const LINE_LIMIT_MESSAGE = `A quotation holds at most ${MAX_LINE_COUNT} lines`;

/** Validates the editor's values, and normalises them to the text that is stored. */
export function createQuotationSchema(
  numberFormat: NumberFormat,
): z.ZodType<QuotationValues, QuotationValues> {
  const { decimalText, optionalDecimal, lineText, multilineText } = createFieldSchemas(numberFormat);
  const lineSchema = z.object({
    id: z.string(),
    calculationId: z.string().nullable(),
    description: multilineText.min(1, 'Describe what you are quoting'),
    quantity: decimalText(RANGES.quantity),
    unitPrice: decimalText(RANGES.money),
  });
  const parseLine = memoizeByLine((line) => lineSchema.safeParse(line));
  const memoizedLineSchema = z.custom<QuoteLine>().transform((line, context) => {
    const { data, error } = parseLine(line);
    // zod prefixes `path` in place, so the cached issue is copied.
    error?.issues.forEach((issue) => context.addIssue({ ...issue, path: [...issue.path] }));
    return data ?? z.NEVER;
  });

  return z.object({
    clientName: lineText.min(1, 'Enter the client’s name'),
    clientContact: lineText,
    clientAddress: multilineText,
    poNumber: lineText,
    date: z.iso.date('Choose a date'),
    validityDays: decimalText(RANGES.validityDays),
    paymentTerms: multilineText,
    deliveryTerms: multilineText,
    notes: multilineText,
    taxPct: optionalDecimal(RANGES.percentage).transform((value) => value?.toFixed() ?? '0'),
    lines: z
      .array(memoizedLineSchema)
      .min(1, 'Add at least one line')
      .max(MAX_LINE_COUNT, LINE_LIMIT_MESSAGE),
  });
}
