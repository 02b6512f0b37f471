import type { CalculationListItem } from './calculation';
import type { LocalDate } from './localDate';
import { localizeNumbers, type NumberFormat } from './numberFormat';
import { MAX_LINE_COUNT, type Quotation, type QuotationTerms, type QuotationValues } from './quotation';
import { LINE_LIMIT_MESSAGE } from './quotationSchema';

export interface QuotationSources {
  /** Null for a new quotation. */
  quotation: Quotation | null;
  latestTerms: QuotationTerms | null;
  /** The calculation that Add to Quote passed, if any. */
  calculation: CalculationListItem | 'missing' | 'unreadable' | null;
}

export interface QuotationEditorState {
  saved: Pick<Quotation, 'number' | 'status'> | null;
  currency: string;
  /** Values that differ from these are unsaved. */
  baselineValues: QuotationValues;
  values: QuotationValues;
  /** Why the calculation's line was not added. */
  refusalMessage?: string;
}

interface CopyOptions {
  lineId: string;
  numberFormat: NumberFormat;
}

const DEFAULT_TERMS: QuotationTerms = {
  validityDays: '30',
  paymentTerms: '',
  deliveryTerms: '',
  taxPct: '0',
};

/** Appends a copy of the calculation's line. Its customer becomes the client, unless there already is one. */
export function addCalculationLine(
  values: QuotationValues,
  { id, customer, quoteLine }: CalculationListItem,
  { lineId, numberFormat }: CopyOptions,
): QuotationValues {
  if (!quoteLine) return values;
  const description = localizeNumbers(quoteLine.description, numberFormat);
  return {
    ...values,
    clientName: values.clientName || customer,
    lines: [...values.lines, { ...quoteLine, id: lineId, calculationId: id, description }],
  };
}

function createSavedState({ id: _id, number, status, currency, ...values }: Quotation): QuotationEditorState {
  return { saved: { number, status }, currency, baselineValues: values, values };
}

function createNewState(terms: QuotationTerms, currency: string, date: LocalDate): QuotationEditorState {
  const values = {
    ...terms,
    clientName: '',
    clientContact: '',
    clientAddress: '',
    poNumber: '',
    date,
    notes: '',
    lines: [],
  };
  return { saved: null, currency, baselineValues: values, values };
}

/** Decides what the editor starts with. A new quotation from a calculation takes that calculation's currency. */
export function openQuotation(
  { quotation, latestTerms, calculation }: QuotationSources,
  options: CopyOptions & { currency: string; today: LocalDate },
): QuotationEditorState {
  const state = quotation
    ? createSavedState(quotation)
    : createNewState(latestTerms ?? DEFAULT_TERMS, options.currency, options.today);
  if (!calculation) return state;
  if (typeof calculation === 'string' || !calculation.quoteLine)
    return { ...state, refusalMessage: 'It has been deleted, cannot be read or has no price.' };
  if (quotation && quotation.currency !== calculation.currency)
    return {
      ...state,
      refusalMessage: `It is priced in ${calculation.currency}, and this quotation is in ${quotation.currency}.`,
    };
  if (state.values.lines.length >= MAX_LINE_COUNT)
    return { ...state, refusalMessage: `${LINE_LIMIT_MESSAGE}.` };
  return {
    ...state,
    currency: calculation.currency,
    values: addCalculationLine(state.values, calculation, options),
  };
}
