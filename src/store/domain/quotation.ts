import isEqual from 'lodash/isEqual';
import { Decimal, sumDecimals, takePercentage } from './decimal';
import { addLocalDays, type LocalDate } from './localDate';
import { calculateLineTotal, roundAmount } from './money';

export const MAX_LINE_COUNT = 200;

/** Stored identifiers. */
export const QUOTATION_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;
export type QuotationStatus = (typeof QUOTATION_STATUSES)[number];

export const QUOTATION_STATUS_LABELS: Record<QuotationStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

/** The statuses that the user can mark next. Only saving an edit returns a quotation to draft. */
export const NEXT_STATUSES: Record<QuotationStatus, readonly QuotationStatus[]> = {
  draft: ['sent'],
  sent: ['accepted', 'rejected'],
  accepted: [],
  rejected: [],
};

export const QUOTATION_DELETE_MESSAGE = 'This cannot be undone. Its number will not be used again.';

/** `quantity` and `unitPrice` are canonical text. */
export interface QuoteLine {
  id: string;
  /** The calculation that the line was copied from. It may have been edited or deleted since. */
  calculationId: string | null;
  description: string;
  quantity: string;
  unitPrice: string;
}

/** What the editor changes. Numbers are canonical text. */
export interface QuotationValues {
  clientName: string;
  clientContact: string;
  clientAddress: string;
  poNumber: string;
  date: LocalDate;
  validityDays: string;
  paymentTerms: string;
  deliveryTerms: string;
  notes: string;
  taxPct: string;
  lines: QuoteLine[];
}

export interface Quotation extends QuotationValues {
  id: string;
  number: string;
  status: QuotationStatus;
  currency: string;
}

/** What a new quotation takes from the previous one. */
export type QuotationTerms = Pick<
  QuotationValues,
  'validityDays' | 'paymentTerms' | 'deliveryTerms' | 'taxPct'
>;

export interface QuotationListItem extends Pick<
  Quotation,
  'id' | 'number' | 'status' | 'currency' | 'clientName' | 'poNumber' | 'date'
> {
  total: string;
  updatedAt: number;
}

/** A stored row that fails validation. It can still be listed and deleted. */
export interface UnreadableQuotation {
  id: string;
  number: string;
  status: 'unreadable';
}

export interface QuotationTotals {
  subtotal: Decimal;
  tax: Decimal;
  total: Decimal;
}

const SEQUENCE_DIGIT_COUNT = 4;

/**
 * A hyphen follows a `prefix` that ends in a digit. The last run of digits is then always `sequence`, so two
 * sequence values never give one number, as "Q-1" + "0001" and "Q-" + "10001" would.
 */
export function formatQuotationNumber(prefix: string, sequence: number): string {
  return `${prefix}${/\d$/.test(prefix) ? '-' : ''}${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}

export function calculateQuoteLineTotal(line: Pick<QuoteLine, 'quantity' | 'unitPrice'>): Decimal {
  return calculateLineTotal(new Decimal(line.unitPrice), new Decimal(line.quantity));
}

/** The one source of totals for the editor, the list and the PDF. Tax is rounded once, on the subtotal. */
export function calculateTotals(lineTotals: readonly Decimal[], taxPct: Decimal): QuotationTotals {
  const subtotal = sumDecimals(lineTotals);
  const tax = roundAmount(takePercentage(subtotal, taxPct));
  return { subtotal, tax, total: subtotal.plus(tax) };
}

export function calculateQuotationTotals({
  lines,
  taxPct,
}: Pick<QuotationValues, 'lines' | 'taxPct'>): QuotationTotals {
  return calculateTotals(lines.map(calculateQuoteLineTotal), new Decimal(taxPct));
}

export function getValidUntilDate({
  date,
  validityDays,
}: Pick<QuotationValues, 'date' | 'validityDays'>): LocalDate {
  return addLocalDays(date, Number(validityDays));
}

function isSameLine(line: QuoteLine, other: QuoteLine | undefined): boolean {
  return (
    line.id === other?.id &&
    line.description === other.description &&
    line.quantity === other.quantity &&
    line.unitPrice === other.unitPrice
  );
}

/** Runs on every key press, so the lines are compared by member instead of by a deep traversal. */
export function hasSameValues(
  { lines, ...fields }: QuotationValues,
  { lines: otherLines, ...otherFields }: QuotationValues,
): boolean {
  return (
    isEqual(fields, otherFields) &&
    lines.length === otherLines.length &&
    lines.every((line, index) => isSameLine(line, otherLines[index]))
  );
}

/** Keeps the latest result of each line. The form clones every line on a key press, so identity is no cache key. */
export function memoizeByLine<TResult>(
  evaluateLine: (line: QuoteLine) => TResult,
): (line: QuoteLine) => TResult {
  const entriesById = new Map<string, QuoteLine & { result: TResult }>();
  return (line) => {
    const entry = entriesById.get(line.id);
    if (entry && isSameLine(line, entry)) return entry.result;
    const result = evaluateLine(line);
    entriesById.set(line.id, { ...line, result });
    return result;
  };
}
