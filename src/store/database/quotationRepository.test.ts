import range from 'lodash/range';
import { createSampleCarton, createSampleQuotation } from '../../../dev/sampleRecords';
import { createTestDatabase } from '../../../test/sqlJsConnection';
import { listPricedCalculations, saveCalculation } from './calculationRepository';
import {
  deleteQuotation,
  getQuotation,
  listQuotations,
  saveQuotation,
  setQuotationStatus,
} from './quotationRepository';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const saveSample = (id, changes) => saveQuotation(database, { ...createSampleQuotation(id), ...changes });
const executeSql = (sql) => database.write((connection) => connection.getAllAsync(sql));
const listIds = (page) => page.records.map((record) => record.id);

test('50 concurrent creations get 50 distinct numbers', async () => {
  const items = await Promise.all(range(50).map((index) => saveSample(`id-${index}`)));
  expect(items.map((item) => item.number)).toEqual(
    range(1, 51).map((sequence) => `Q-${String(sequence).padStart(4, '0')}`),
  );
});

test('a repeated save keeps the number and the currency, and takes no sequence value', async () => {
  await Promise.all([saveSample('first'), saveSample('first', { currency: '€', numberPrefix: 'X' })]);
  const { values } = createSampleQuotation('first');
  expect(await getQuotation(database, 'first')).toEqual({
    ...values,
    id: 'first',
    number: 'Q-0001',
    status: 'draft',
    currency: '$',
  });
  expect(await saveSample('second')).toMatchObject({ number: 'Q-0002', total: '25605.45' });
});

test('deleting removes the lines and does not free the number', async () => {
  await saveSample('first');
  await deleteQuotation(database, 'first');
  expect(await executeSql('SELECT id FROM quote_lines')).toEqual([]);
  expect(await getQuotation(database, 'first')).toBe('missing');
  expect((await saveSample('second')).number).toBe('Q-0002');
});

test('the prefixes "Q-1" and "Q-" do not collide', async () => {
  await saveSample('first', { numberPrefix: 'Q-1' });
  await executeSql('UPDATE quotation_sequence SET next_value = 10001');
  expect((await saveSample('second')).number).toBe('Q-10001');
});

test('one damaged line makes the quotation unreadable instead of changing its total', async () => {
  await saveSample('first');
  await executeSql("UPDATE quote_lines SET unit_price = '1e3' WHERE position = 1");
  expect(await getQuotation(database, 'first')).toBe('unreadable');
});

test('pages newest first, and filters drafts by currency', async () => {
  for (const [id, currency] of Object.entries({ a: '$', b: '€', c: '$' })) await saveSample(id, { currency });
  await setQuotationStatus(database, { id: 'a', status: 'sent' });
  const firstPage = await listQuotations(database, { pageSize: 2 });
  const lastPage = await listQuotations(database, { pageSize: 2, beforeSequence: firstPage.nextCursor });
  expect([listIds(firstPage), listIds(lastPage), lastPage.nextCursor]).toEqual([['c', 'b'], ['a'], null]);
  expect(listIds(await listQuotations(database, { pageSize: 9, draftCurrency: '$' }))).toEqual(['c']);
});

test('pages the calculations that a quotation can take, across equal timestamps', async () => {
  const changesById = { a: {}, b: {}, c: { currency: '€' }, d: { quoteLine: null }, e: {} };
  for (const [id, changes] of Object.entries(changesById))
    await saveCalculation(database, { ...createSampleCarton(id), ...changes }, 1);
  const request = { currency: '$', searchText: '', pageSize: 2, cursor: null };
  const firstPage = await listPricedCalculations(database, request);
  const lastPage = await listPricedCalculations(database, { ...request, cursor: firstPage.nextCursor });
  expect([listIds(firstPage), listIds(lastPage), lastPage.nextCursor]).toEqual([['e', 'b'], ['a'], null]);
  expect(listIds(await listPricedCalculations(database, { ...request, searchText: '%' }))).toEqual([]);
});
