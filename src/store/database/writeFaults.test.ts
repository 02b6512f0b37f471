import { readdirSync } from 'node:fs';
import { createSampleCarton, createSampleQuotation } from '../../../dev/sampleRecords';
import { createFailingConnection, failEachStatement, FAILURE_MODES } from '../../../test/injectFailure';
import { createSqlJsConnection, dumpDatabase } from '../../../test/sqlJsConnection';
import { Decimal } from '../domain/decimal';
import { deleteBoardPreset, saveBoardPreset } from './boardPresetRepository';
import { deleteCalculation, saveCalculation } from './calculationRepository';
import { openDatabase } from './database';
import { adjustPaperRates, deletePaper, savePaper } from './paperRepository';
import { deleteQuotation, saveQuotation, setQuotationStatus } from './quotationRepository';

const createPaper = (id, ratePerKg = '40') => ({
  id,
  name: id,
  gsm: '150',
  burstFactor: '',
  ratePerKg,
  updatedAt: 1,
});
const createPreset = (id, name = id) => ({
  id,
  name,
  ply: '3',
  layers: createSampleCarton(id).inputs.layers.slice(0, 3),
});

const WRITE_OPERATIONS = [
  ['insert a calculation', saveCalculation, createSampleCarton('new')],
  ['update a calculation', saveCalculation, createSampleCarton('stored', { quantity: '5' })],
  ['delete a calculation', deleteCalculation, 'stored'],
  ['insert a quotation', saveQuotation, createSampleQuotation('new')],
  [
    'update a quotation',
    saveQuotation,
    { ...createSampleQuotation('edited', { taxPct: '5' }), id: 'stored' },
  ],
  ['mark a quotation', setQuotationStatus, { id: 'stored', status: 'sent' }],
  ['delete a quotation', deleteQuotation, 'stored'],
  ['insert a paper', savePaper, createPaper('new')],
  ['update a paper', savePaper, createPaper('stored', '41')],
  ['delete a paper', deletePaper, 'stored'],
  ['adjust all rates', adjustPaperRates, { direction: 'raise', mode: 'percentage', amount: new Decimal(5) }],
  ['insert a preset', saveBoardPreset, createPreset('new')],
  ['update a preset', saveBoardPreset, createPreset('stored', 'Renamed')],
  ['delete a preset', deleteBoardPreset, 'stored'],
];

async function openPopulatedDatabase() {
  const connection = createFailingConnection(await createSqlJsConnection());
  const database = await openDatabase(connection);
  for (const id of ['stored', 'other']) {
    await saveCalculation(database, createSampleCarton(id));
    await saveQuotation(database, createSampleQuotation(id));
    await savePaper(database, createPaper(id));
    await saveBoardPreset(database, createPreset(id));
  }
  return { connection, database, initialDump: await dumpDatabase(connection) };
}

describe.each(FAILURE_MODES)('a failure (%s) at each statement rejects and changes nothing', (mode) => {
  test.each(WRITE_OPERATIONS)('%s', async (_label, write, argument) => {
    const { connection, database, initialDump } = await openPopulatedDatabase();
    const messages = await failEachStatement(
      connection,
      mode,
      () => write(database, argument),
      async () => expect(await dumpDatabase(connection)).toBe(initialDump),
    );
    expect(messages.at(0)).toMatch(/BEGIN IMMEDIATE$/);
    expect(messages.at(-1)).toMatch(/COMMIT$/);
    expect(await dumpDatabase(connection)).not.toBe(initialDump);
  });
});

test('WRITE_OPERATIONS covers every repository function that writes', () => {
  const writeFunctions = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('Repository.ts'))
    .flatMap((fileName) => Object.values(jest.requireActual(`./${fileName}`)))
    .filter((member) => typeof member === 'function' && !/^(get|list|count)/.test(member.name));
  expect(new Set(WRITE_OPERATIONS.map(([, write]) => write))).toEqual(new Set(writeFunctions));
});

test('a full database rejects a quotation without consuming its number', async () => {
  const { connection, database, initialDump } = await openPopulatedDatabase();
  const quotation = createSampleQuotation('new', {
    notes: 'न'.repeat(4000),
    clientAddress: 'न'.repeat(4000),
  });
  await connection.execAsync('PRAGMA max_page_count = 1');
  await expect(saveQuotation(database, quotation)).rejects.toThrow('database or disk is full');
  expect(await dumpDatabase(connection)).toBe(initialDump);

  await connection.execAsync('PRAGMA max_page_count = 100000');
  expect(await saveQuotation(database, quotation)).toMatchObject({ number: 'Q-0003' });
});

test('a failed write does not roll back the writes that overlap it', async () => {
  const { connection, database } = await openPopulatedDatabase();
  connection.scheduleFailure(4, 'afterStatement');
  const results = await Promise.allSettled(
    ['first', 'second', 'third'].map((id) => saveQuotation(database, createSampleQuotation(id))),
  );
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(await connection.getAllAsync('SELECT id, number FROM quotations WHERE sequence > 2')).toEqual([
    { id: 'second', number: 'Q-0003' },
    { id: 'third', number: 'Q-0004' },
  ]);
});
