import { z } from 'zod';
import type { Decimal } from './decimal';
import { createFieldSchemas, parseDecimalInRange } from './input/fieldSchemas';
import { RANGES, type NumericRange } from './limits';
import { calculateLineTotal } from './money';
import type { NumberFormat } from './numberFormat';
import {
  calculateTotals,
  isSameLine,
  MAX_LINE_COUNT,
  type QuotationTotals,
  type QuotationValues,
  type QuoteLine,
} from './quotation';

export const LINE_LIMIT_MESSAGE = `A quotation holds at most ${MAX_LINE_COUNT} lines`;

/** Keeps the latest result of each line. The form clones every line on a key press, so identity is no cache key. */
function memoizeByLine<TResult>(evaluateLine: (line: QuoteLine) => TResult): (line: QuoteLine) => TResult {
  const entriesById = new Map<string, QuoteLine & { result: TResult }>();
  return (line) => {
    const entry = entriesById.get(line.id);
    if (entry && isSameLine(line, entry)) return entry.result;
    const result = evaluateLine(line);
    entriesById.set(line.id, { ...line, result });
    return result;
  };
}

/** Validates the editor's values, and normalises them to the text that is stored. */
export function createQuotationSchema(
  numberFormat: NumberFormat,
): z.ZodType<QuotationValues, QuotationValues> {
  const { decimal, optionalDecimal, lineText, multilineText } = createFieldSchemas(numberFormat);
  const createNumberSchema = (range: NumericRange): z.ZodType<string, string> =>
    decimal(range).transform((value) => value.toFixed());
  const lineSchema = z.object({
    id: z.string(),
    calculationId: z.string().nullable(),
    description: multilineText.min(1, 'Describe what you are quoting'),
    quantity: createNumberSchema(RANGES.quantity),
    unitPrice: createNumberSchema(RANGES.money),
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
    validityDays: createNumberSchema(RANGES.validityDays),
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

/** Returns null while the quantity or the unit price is invalid. */
export function calculateLiveLineTotal(line: Pick<QuoteLine, 'quantity' | 'unitPrice'>): Decimal | null {
  const quantity = parseDecimalInRange(line.quantity, RANGES.quantity);
  const unitPrice = parseDecimalInRange(line.unitPrice, RANGES.money);
  return quantity.isValid && unitPrice.isValid ? calculateLineTotal(unitPrice.value, quantity.value) : null;
}

/** The returned function gives null while a number that it needs is invalid. Blank text fields do not matter to it. */
export function createLiveTotalsCalculator(): (values: QuotationValues) => QuotationTotals | null {
  const getLineTotal = memoizeByLine(calculateLiveLineTotal);
  return (values) => {
    const lineTotals = values.lines.map(getLineTotal);
    const taxPct = parseDecimalInRange(values.taxPct || '0', RANGES.percentage);
    return taxPct.isValid && lineTotals.every((total) => total !== null)
      ? calculateTotals(lineTotals, taxPct.value)
      : null;
  };
}
