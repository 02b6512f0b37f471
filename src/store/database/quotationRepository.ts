import { z } from 'zod';
import { RANGES } from '../domain/limits';
import {
  calculateQuotationTotals,
  calculateQuoteLineTotal,
  formatQuotationNumber,
  QUOTATION_STATUSES,
  type Quotation,
  type QuotationListItem,
  type QuotationTerms,
  type QuotationValues,
  type QuoteLine,
  type UnreadableQuotation,
} from '../domain/quotation';
import { createSearchText } from '../domain/searchText';
import { createStoredNumberSchema, decimalTextSchema } from '../domain/storedText';
import type { SqlConnection } from './connection';
import type { Database } from './database';

export const QUOTATION_LIST_COLUMNS = `id, number, status, currency, client_name AS clientName,
  po_number AS poNumber, date, total, updated_at AS updatedAt`;

/** Validates a row of `QUOTATION_LIST_COLUMNS`. */
export const quotationListRowSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(QUOTATION_STATUSES),
  currency: z.string(),
  clientName: z.string(),
  poNumber: z.string(),
  date: z.iso.date(),
  total: decimalTextSchema,
  updatedAt: z.number(),
});

const TERMS_COLUMNS = `CAST(validity_days AS TEXT) AS validityDays, payment_terms AS paymentTerms,
  delivery_terms AS deliveryTerms, tax_pct AS taxPct`;

const termsRowSchema = z.object({
  validityDays: createStoredNumberSchema(RANGES.validityDays),
  paymentTerms: z.string(),
  deliveryTerms: z.string(),
  taxPct: createStoredNumberSchema(RANGES.percentage),
});

const lineRowSchema = z.object({
  id: z.string(),
  calculationId: z.string().nullable(),
  description: z.string(),
  quantity: createStoredNumberSchema(RANGES.quantity),
  unitPrice: createStoredNumberSchema(RANGES.money),
});

const quotationRowSchema = quotationListRowSchema.omit({ total: true, updatedAt: true }).extend({
  ...termsRowSchema.shape,
  clientContact: z.string(),
  clientAddress: z.string(),
  notes: z.string(),
  lines: z.array(lineRowSchema).min(1),
});

export interface QuotationWrite {
  id: string;
  values: QuotationValues;
  /** `currency` and `numberPrefix` apply to the first save only. */
  currency: string;
  numberPrefix: string;
}

export interface QuotationPage {
  records: (QuotationListItem | UnreadableQuotation)[];
  /** The `beforeSequence` of the next page, or null after the last. */
  nextCursor: number | null;
}

interface QuotationPageRequest {
  pageSize: number;
  beforeSequence?: number;
  /** Lists only the drafts in this currency. */
  draftCurrency?: string;
}

export function getQuotation(database: Database, id: string): Promise<Quotation | 'missing' | 'unreadable'> {
  return database.read(async (connection) => {
    const row = await connection.getFirstAsync<object>(
      `SELECT ${QUOTATION_LIST_COLUMNS}, ${TERMS_COLUMNS}, client_contact AS clientContact,
         client_address AS clientAddress, notes
       FROM quotations WHERE id = ?`,
      [id],
    );
    if (!row) return 'missing';
    const lines = await connection.getAllAsync(
      `SELECT id, calculation_id AS calculationId, description, CAST(quantity AS TEXT) AS quantity,
         unit_price AS unitPrice
       FROM quote_lines WHERE quotation_id = ? ORDER BY position`,
      [id],
    );
    return quotationRowSchema.safeParse({ ...row, lines }).data ?? 'unreadable';
  });
}

/** Returns the terms of the quotation that was created last. */
export async function getLatestTerms(database: Database): Promise<QuotationTerms | null> {
  const row = await database.read((connection) =>
    connection.getFirstAsync(`SELECT ${TERMS_COLUMNS} FROM quotations ORDER BY sequence DESC LIMIT 1`, []),
  );
  return termsRowSchema.safeParse(row).data ?? null;
}

/** Lists quotations in descending order of `sequence`, which no edit changes. */
export async function listQuotations(
  database: Database,
  { pageSize, beforeSequence = Number.MAX_SAFE_INTEGER, draftCurrency }: QuotationPageRequest,
): Promise<QuotationPage> {
  const isFiltered = draftCurrency !== undefined;
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ id: string; number: unknown; sequence: number }>(
      `SELECT ${QUOTATION_LIST_COLUMNS}, sequence FROM quotations
       WHERE sequence < ? ${isFiltered ? "AND status = 'draft' AND currency = ?" : ''}
       ORDER BY sequence DESC LIMIT ?`,
      [beforeSequence, ...(isFiltered ? [draftCurrency] : []), pageSize],
    ),
  );
  return {
    records: rows.map(
      (row) =>
        quotationListRowSchema.safeParse(row).data ?? {
          id: row.id,
          number: String(row.number),
          status: 'unreadable',
        },
    ),
    nextCursor: rows[pageSize - 1]?.sequence ?? null,
  };
}

async function selectListItem(connection: SqlConnection, id: string): Promise<QuotationListItem> {
  return quotationListRowSchema.parse(
    await connection.getFirstAsync(`SELECT ${QUOTATION_LIST_COLUMNS} FROM quotations WHERE id = ?`, [id]),
  );
}

async function selectNextSequence(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync('SELECT next_value AS nextValue FROM quotation_sequence', []);
  return z.object({ nextValue: z.int() }).parse(row).nextValue;
}

export function getNextSequence(database: Database): Promise<number> {
  return database.read(selectNextSequence);
}

function createPlaceholders(parameters: readonly unknown[]): string {
  return `(${parameters.map(() => '?').join(', ')})`;
}

async function replaceLines(
  connection: SqlConnection,
  quotationId: string,
  lines: readonly QuoteLine[],
): Promise<void> {
  const rows = lines.map((line, position) => [
    line.id,
    quotationId,
    position,
    line.calculationId,
    line.description,
    line.quantity,
    line.unitPrice,
    calculateQuoteLineTotal(line).toFixed(2),
  ]);
  await connection.runAsync('DELETE FROM quote_lines WHERE quotation_id = ?', [quotationId]);
  await connection.runAsync(
    `INSERT INTO quote_lines (id, quotation_id, position, calculation_id, description, quantity, unit_price, line_total)
     VALUES ${rows.map(createPlaceholders).join(', ')}`,
    rows.flat(),
  );
}

/** Saves the quotation as a draft. Its first save takes the next number, in the same transaction. */
export function saveQuotation(
  database: Database,
  { id, values, currency, numberPrefix }: QuotationWrite,
  now = Date.now(),
): Promise<QuotationListItem> {
  return database.write(async (connection) => {
    let identity = await connection.getFirstAsync<{ sequence: number; number: string }>(
      'SELECT sequence, number FROM quotations WHERE id = ?',
      [id],
    );
    if (!identity) {
      const sequence = await selectNextSequence(connection);
      await connection.runAsync('UPDATE quotation_sequence SET next_value = next_value + 1', []);
      identity = { sequence, number: formatQuotationNumber(numberPrefix, sequence) };
    }

    const { subtotal, total } = calculateQuotationTotals(values);
    const mutableColumns = {
      status: 'draft',
      client_name: values.clientName,
      client_contact: values.clientContact,
      client_address: values.clientAddress,
      po_number: values.poNumber,
      date: values.date,
      validity_days: values.validityDays,
      payment_terms: values.paymentTerms,
      delivery_terms: values.deliveryTerms,
      notes: values.notes,
      tax_pct: values.taxPct,
      subtotal: subtotal.toFixed(2),
      total: total.toFixed(2),
      search_text: createSearchText([identity.number, values.clientName, values.poNumber]),
      updated_at: now,
    };
    const columns = { id, ...identity, currency, created_at: now, ...mutableColumns };
    const assignments = Object.keys(mutableColumns).map((name) => `${name} = excluded.${name}`);
    await connection.runAsync(
      `INSERT INTO quotations (${Object.keys(columns).join(', ')}) VALUES ${createPlaceholders(Object.values(columns))}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      Object.values(columns),
    );
    await replaceLines(connection, id, values.lines);
    return selectListItem(connection, id);
  });
}

export function setQuotationStatus(
  database: Database,
  { id, status }: Pick<Quotation, 'id' | 'status'>,
  now = Date.now(),
): Promise<QuotationListItem> {
  return database.write(async (connection) => {
    await connection.runAsync('UPDATE quotations SET status = ?, updated_at = ? WHERE id = ?', [
      status,
      now,
      id,
    ]);
    return selectListItem(connection, id);
  });
}

/** Deletes the quotation and its lines. Its number is not issued again. */
export async function deleteQuotation(database: Database, id: string): Promise<void> {
  await database.write((connection) => connection.runAsync('DELETE FROM quotations WHERE id = ?', [id]));
}
