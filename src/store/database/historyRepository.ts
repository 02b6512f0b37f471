import keyBy from 'lodash/keyBy';
import { z } from 'zod';
import type { HistoryFilter, HistoryRecord, RecordKind } from '../domain/history';
import { addLocalDays, parseLocalDate } from '../domain/localDate';
import { parseReadableRows } from '../domain/storedText';
import { CALCULATION_LIST_COLUMNS, calculationListRowSchema } from './calculationRepository';
import type { SqlConnection, SqlParameters } from './connection';
import type { Database } from './database';
import { QUOTATION_LIST_COLUMNS, quotationListRowSchema } from './quotationRepository';
import { createSearchCondition } from './searchCondition';

export const HISTORY_PAGE_SIZE = 50;

/** The position of a record in the list. */
export interface HistoryKey {
  kind: RecordKind;
  id: string;
  updatedAt: number;
}

export interface HistoryPage {
  records: HistoryRecord[];
  /** Null on the last page. */
  nextCursor: HistoryKey | null;
}

interface SqlFragment {
  sql: string;
  parameters: SqlParameters;
}

const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0)).nullable().catch(null);

function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

function listIncludedKinds({ source, status }: HistoryFilter): RecordKind[] {
  if (status || source === 'quotation') return ['quotation'];
  return source ? ['calculation'] : ['calculation', 'quotation'];
}

/** Reads only indexed columns, so a search scans an index and never the records' JSON. */
function createKeySelect(kind: RecordKind, filter: HistoryFilter, cursor: HistoryKey | null): SqlFragment {
  const { searchText, source, status, fromDate, toDate } = filter;
  const fragments: SqlFragment[] = [
    { sql: `SELECT '${kind}' AS kind, id, updated_at AS updatedAt FROM ${kind}s WHERE TRUE`, parameters: [] },
  ];
  const addCondition = (sql: string, ...parameters: SqlParameters): void =>
    void fragments.push({ sql, parameters });

  if (kind === 'calculation' && source) addCondition('tool = ?', source);
  if (kind === 'quotation' && status) addCondition('status = ?', status);
  if (fromDate) addCondition('updated_at >= ?', parseLocalDate(fromDate).getTime());
  // An index range has one upper bound, and the cursor is always the tighter of the two.
  if (cursor) addCondition('(updated_at, id) < (?, ?)', cursor.updatedAt, cursor.id);
  else if (toDate) addCondition('updated_at < ?', parseLocalDate(addLocalDays(toDate, 1)).getTime());

  return joinFragments([...fragments, createSearchCondition(searchText)], ' AND ');
}

function selectKeys(
  connection: SqlConnection,
  filter: HistoryFilter,
  cursor: HistoryKey | null,
): Promise<HistoryKey[]> {
  const { sql, parameters } = joinFragments(
    listIncludedKinds(filter).map((kind) => createKeySelect(kind, filter, cursor)),
    ' UNION ALL ',
  );
  return connection.getAllAsync(
    `${sql} ORDER BY updatedAt DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}`,
    parameters,
  );
}

/** Returns the readable records by id. `sql` has one parameter, a JSON array of ids. */
async function selectContents<TContent extends { id: string }>(
  connection: SqlConnection,
  sql: string,
  schema: z.ZodType<TContent>,
  keys: readonly HistoryKey[],
): Promise<Record<string, TContent>> {
  if (keys.length === 0) return {};
  const rows = await connection.getAllAsync(sql, [JSON.stringify(keys.map(({ id }) => id))]);
  return keyBy(parseReadableRows(schema, rows), 'id');
}

const WHERE_ID_IS_LISTED = 'WHERE id IN (SELECT value FROM json_each(?))';
const SELECT_CALCULATIONS = `SELECT ${CALCULATION_LIST_COLUMNS} FROM calculations ${WHERE_ID_IS_LISTED}
  AND json_valid(inputs) AND json_valid(outputs)`;
const SELECT_QUOTATIONS = `SELECT ${QUOTATION_LIST_COLUMNS} FROM quotations ${WHERE_ID_IS_LISTED}`;

/** Returns the records that match `filter` and follow `cursor`, newest first. */
export function listHistoryPage(
  database: Database,
  filter: HistoryFilter,
  cursor: HistoryKey | null,
): Promise<HistoryPage> {
  return database.read(async (connection) => {
    const keys = await selectKeys(connection, filter, cursor);
    const calculations = await selectContents(
      connection,
      SELECT_CALCULATIONS,
      calculationListRowSchema,
      keys,
    );
    const quotations = await selectContents(connection, SELECT_QUOTATIONS, quotationListRowSchema, keys);
    const records = keys.map(({ kind, id, updatedAt: storedTimestamp }): HistoryRecord => {
      const updatedAt = timestampSchema.parse(storedTimestamp);
      return kind === 'calculation'
        ? { kind, id, updatedAt, content: calculations[id] ?? null }
        : { kind, id, updatedAt, content: quotations[id] ?? null };
    });
    return { records, nextCursor: keys[HISTORY_PAGE_SIZE - 1] ?? null };
  });
}
