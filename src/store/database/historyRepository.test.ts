import range from 'lodash/range';
import { createSampleCarton, createSampleQuotation, saveSampleRecords } from '../../../dev/sampleRecords';
import { createSqlJsConnection, dumpDatabase } from '../../../test/sqlJsConnection';
import { EMPTY_HISTORY_FILTER } from '../domain/history';
import { saveCalculation } from './calculationRepository';
import { openDatabase } from './database';
import { HISTORY_PAGE_SIZE, listHistoryPage } from './historyRepository';
import { saveQuotation, setQuotationStatus } from './quotationRepository';

let connection;
let database;

beforeEach(async () => {
  connection = await createSqlJsConnection();
  database = await openDatabase(connection);
});

async function listRecords(filter = {}, cursor = null) {
  const { records, nextCursor } = await listHistoryPage(
    database,
    { ...EMPTY_HISTORY_FILTER, ...filter },
    cursor,
  );
  return nextCursor ? [...records, ...(await listRecords(filter, nextCursor))] : records;
}

const listIds = async (filter, cursor) => (await listRecords(filter, cursor)).map((record) => record.id);

test.each([0, HISTORY_PAGE_SIZE, 2 * HISTORY_PAGE_SIZE + 1])(
  '%i records are paged newest first',
  async (recordCount) => {
    await saveSampleRecords(database, recordCount);
    expect(await listIds()).toEqual(range(recordCount, 0).map((index) => `sample-${index}`));
  },
);

test('records with one timestamp are each listed once, also when another is saved between pages', async () => {
  const ids = range(100, 220).map(String);
  for (const id of ids) {
    if (id % 3 === 0) await saveQuotation(database, createSampleQuotation(id), 1000);
    else await saveCalculation(database, createSampleCarton(id), 1000);
  }
  const { records, nextCursor } = await listHistoryPage(database, EMPTY_HISTORY_FILTER, null);
  await saveCalculation(database, createSampleCarton('newest'), 2000);
  expect([...records.map((record) => record.id), ...(await listIds({}, nextCursor))]).toEqual(
    ids.toReversed(),
  );
});

describe('filters', () => {
  const getMidnight = (day) => new Date(2026, 2, day).getTime();

  beforeEach(async () => {
    const carton = createSampleCarton('carton', { title: '100% kraft_box', customer: `Café "O'Neil"` });
    await saveCalculation(database, carton, getMidnight(10) - 1);
    await saveCalculation(database, { ...createSampleCarton('plant'), tool: 'plant' }, getMidnight(10));
    await saveQuotation(
      database,
      createSampleQuotation('sent', { clientName: 'CAFE Упаковка', poNumber: 'PO\\77' }),
    );
    await setQuotationStatus(database, { id: 'sent', status: 'sent' }, getMidnight(11) - 1);
    await saveQuotation(database, createSampleQuotation('draft', { notes: 'cafe' }), getMidnight(11));
  });

  test.each([
    [{ searchText: ' ' }, ['draft', 'sent', 'plant', 'carton']],
    [{ searchText: 'KRAFT' }, ['carton']],
    [{ searchText: 'cafe' }, ['sent', 'carton']],
    [{ searchText: 'уПАК' }, ['sent']],
    [{ searchText: 'po\\77' }, ['sent']],
    [{ searchText: 'q-0002' }, ['draft']],
    [{ searchText: '400*300' }, ['plant', 'carton']],
    [{ searchText: '%' }, ['carton']],
    [{ searchText: '_' }, ['carton']],
    [{ searchText: `"o'` }, ['carton']],
    [{ searchText: 'k_aft' }, []],
    [{ searchText: 'k%t' }, []],
    [{ source: 'plant' }, ['plant']],
    [{ source: 'quotation' }, ['draft', 'sent']],
    [{ status: 'draft' }, ['draft']],
    [{ fromDate: '2026-03-10' }, ['draft', 'sent', 'plant']],
    [{ toDate: '2026-03-09' }, ['carton']],
    [{ fromDate: '2026-03-10', toDate: '2026-03-10' }, ['sent', 'plant']],
    [{ searchText: '400*300', source: 'carton' }, ['carton']],
    [{ searchText: 'cafe', status: 'sent', fromDate: '2026-03-10' }, ['sent']],
    [{ searchText: 'cafe', status: 'draft' }, []],
  ])('%j lists %j', async (filter, expectedIds) => {
    expect(await listIds(filter)).toEqual(expectedIds);
  });

  test('an update replaces the searched text and moves the record to the top', async () => {
    await saveCalculation(database, createSampleCarton('carton', { title: 'Tray' }), getMidnight(12));
    expect(await listIds({ searchText: 'kraft' })).toEqual([]);
    expect(await listIds({ searchText: 'tray' })).toEqual(['carton']);
    expect((await listIds())[0]).toBe('carton');
  });
});

test.each([
  ['calculations', 'sample-1', `summary = '{'`],
  ['calculations', 'sample-1', `summary = json_set(summary, '$.headline.value', 'NaN')`],
  ['calculations', 'sample-1', `inputs = ''`],
  ['calculations', 'sample-1', `outputs = x'ff00'`],
  ['calculations', 'sample-1', `tool = 'unknown'`],
  ['calculations', 'sample-1', 'format_version = 99'],
  ['calculations', 'sample-1', `updated_at = 'yesterday'`],
  ['quotations', 'sample-2', `total = 'NaN'`],
  ['quotations', 'sample-2', `status = 'unknown'`],
])('a row of %s (%s) with %s is listed as unreadable and kept', async (table, id, assignment) => {
  await saveSampleRecords(database, 4);
  await connection.execAsync(`UPDATE ${table} SET ${assignment} WHERE id = '${id}'`);
  const initialDump = await dumpDatabase(connection);

  const records = await listRecords();
  expect(records).toHaveLength(4);
  expect(records.filter((record) => !record.content).map((record) => record.id)).toEqual([id]);
  expect(await dumpDatabase(connection)).toBe(initialDump);
});

test('a timestamp outside the range of dates is reported as unknown', async () => {
  await saveCalculation(database, createSampleCarton('carton'), 9e15);
  expect(await listRecords()).toMatchObject([{ id: 'carton', updatedAt: null }]);
});

test.each([
  {},
  { searchText: 'sample' },
  { searchText: 'sample', source: 'carton' },
  { searchText: 'sample', status: 'sent' },
  { fromDate: '2000-01-01', toDate: '2999-01-01' },
])('every page of %j is found in a covering index, without sorting', async (filter) => {
  await saveSampleRecords(database, 2 * HISTORY_PAGE_SIZE + 2);
  const { getAllAsync } = connection;
  const selectSpy = jest.spyOn(connection, 'getAllAsync');
  await listRecords(filter);

  const keySelects = selectSpy.mock.calls.filter(([sql]) => sql.includes('ORDER BY'));
  expect(keySelects.length).toBeGreaterThan(0);
  for (const [pageIndex, [sql, parameters]] of keySelects.entries()) {
    const plan = (await getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).map((step) => step.detail);
    const accessPattern = pageIndex === 0 ? /USING COVERING INDEX/ : /^SEARCH .* USING COVERING INDEX/;
    expect(
      plan.filter((detail) => !/^(MERGE|LEFT|RIGHT)/.test(detail) && !accessPattern.test(detail)),
    ).toEqual([]);
  }
});
