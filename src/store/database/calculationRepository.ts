import { z } from 'zod';
import {
  CALCULATION_FORMAT_VERSION,
  pricedLineSchema,
  summarySchema,
  TOOLS,
  type Calculation,
  type CalculationContent,
  type CalculationListItem,
  type Tool,
} from '../domain/calculation';
import { UNITS } from '../domain/length';
import { createSearchText } from '../domain/searchText';
import { jsonTextSchema, parseReadableRows } from '../domain/storedText';
import type { Database } from './database';
import { createSearchCondition } from './searchCondition';

export const CALCULATION_LIST_COLUMNS = `id, tool, title, customer, currency, summary, quote_line AS quoteLine,
  format_version AS formatVersion, updated_at AS updatedAt`;

/** Validates a row of `CALCULATION_LIST_COLUMNS`. */
export const calculationListRowSchema = z.object({
  id: z.string(),
  tool: z.enum(TOOLS),
  title: z.string(),
  customer: z.string(),
  currency: z.string(),
  summary: jsonTextSchema.pipe(summarySchema),
  quoteLine: jsonTextSchema.pipe(pricedLineSchema).nullable(),
  formatVersion: z.literal(CALCULATION_FORMAT_VERSION),
  updatedAt: z.number(),
});

const calculationRowSchema = calculationListRowSchema.extend({
  unit: z.enum(UNITS),
  inputs: jsonTextSchema,
  outputs: jsonTextSchema,
});

const SELECT_CALCULATION = `SELECT ${CALCULATION_LIST_COLUMNS}, unit, inputs, outputs FROM calculations`;
const LATEST_OF_TOOL = 'WHERE tool = ? ORDER BY updated_at DESC, id DESC LIMIT ?';

export async function getCalculation(
  database: Database,
  id: string,
): Promise<Calculation | 'missing' | 'unreadable'> {
  const row = await database.read((connection) =>
    connection.getFirstAsync(`${SELECT_CALCULATION} WHERE id = ?`, [id]),
  );
  return row ? (calculationRowSchema.safeParse(row).data ?? 'unreadable') : 'missing';
}

export async function getLatestCalculation(database: Database, tool: Tool): Promise<Calculation | null> {
  const row = await database.read((connection) =>
    connection.getFirstAsync(`${SELECT_CALCULATION} ${LATEST_OF_TOOL}`, [tool, 1]),
  );
  return calculationRowSchema.safeParse(row).data ?? null;
}

export async function listRecentCalculations(
  database: Database,
  tool: Tool,
  limit: number,
): Promise<CalculationListItem[]> {
  const rows = await database.read((connection) =>
    connection.getAllAsync(`SELECT ${CALCULATION_LIST_COLUMNS} FROM calculations ${LATEST_OF_TOOL}`, [
      tool,
      limit,
    ]),
  );
  return parseReadableRows(calculationListRowSchema, rows);
}

export type CalculationCursor = Pick<CalculationListItem, 'updatedAt' | 'id'>;

interface PricedCalculationRequest {
  currency: string;
  searchText: string;
  pageSize: number;
  cursor: CalculationCursor | null;
}

/** Lists the calculations that have a price in `currency`, newest first. */
export async function listPricedCalculations(
  database: Database,
  { currency, searchText, pageSize, cursor }: PricedCalculationRequest,
): Promise<{ records: CalculationListItem[]; nextCursor: CalculationCursor | null }> {
  const search = createSearchCondition(searchText);
  const rows = await database.read((connection) =>
    connection.getAllAsync<CalculationCursor>(
      `SELECT ${CALCULATION_LIST_COLUMNS} FROM calculations
       WHERE (updated_at, id) < (?, ?) AND ${search.sql} AND currency = ? AND quote_line IS NOT NULL
       ORDER BY updated_at DESC, id DESC LIMIT ?`,
      [
        cursor?.updatedAt ?? Number.MAX_SAFE_INTEGER,
        cursor?.id ?? '',
        ...search.parameters,
        currency,
        pageSize,
      ],
    ),
  );
  return {
    records: parseReadableRows(calculationListRowSchema, rows),
    nextCursor: rows[pageSize - 1] ?? null,
  };
}

/** Inserts `calculation`, or updates the record that has its id. */
export async function saveCalculation(
  database: Database,
  calculation: CalculationContent,
  now = Date.now(),
): Promise<void> {
  const { id, tool, title, customer, unit, currency, summary, quoteLine, inputs, outputs } = calculation;
  const searchText = createSearchText([title, customer, summary.title]);
  const jsonColumns = [summary, quoteLine, inputs, outputs].map((value) =>
    value === null ? null : JSON.stringify(value),
  );
  await database.write((connection) =>
    connection.runAsync(
      `INSERT INTO calculations (id, tool, title, customer, unit, currency, format_version, search_text,
         created_at, updated_at, summary, quote_line, inputs, outputs)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET title = excluded.title, customer = excluded.customer, unit = excluded.unit,
         currency = excluded.currency, format_version = excluded.format_version, search_text = excluded.search_text,
         updated_at = excluded.updated_at, summary = excluded.summary, quote_line = excluded.quote_line,
         inputs = excluded.inputs, outputs = excluded.outputs`,
      [
        id,
        tool,
        title,
        customer,
        unit,
        currency,
        CALCULATION_FORMAT_VERSION,
        searchText,
        now,
        now,
        ...jsonColumns,
      ],
    ),
  );
}

export async function deleteCalculation(database: Database, id: string): Promise<void> {
  await database.write((connection) => connection.runAsync('DELETE FROM calculations WHERE id = ?', [id]));
}
