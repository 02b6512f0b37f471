import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import keyBy from 'lodash/keyBy';
import storedPreferences from '../../../test/fixtures/storage-format-1/preferences.json';
import { createSqlJsConnection } from '../../../test/sqlJsConnection';
import { cartonCalculator } from '../domain/calculators/carton/carton';
import { deckleCalculator } from '../domain/calculators/deckle/deckle';
import { gsmCalculator } from '../domain/calculators/gsm';
import { gsmToWeightCalculator } from '../domain/calculators/gsmToWeight';
import { openCalculator } from '../domain/calculators/openCalculator';
import { plantCostingCalculator } from '../domain/calculators/plantCosting';
import { reelDiameterCalculator } from '../domain/calculators/reelDiameter';
import { reelToSheetsCalculator } from '../domain/calculators/reelToSheets';
import { sheetCalculator } from '../domain/calculators/sheet';
import { twoPlyRollCalculator } from '../domain/calculators/twoPlyRoll';
import { EMPTY_HISTORY_FILTER } from '../domain/history';
import { calculateQuotationTotals } from '../domain/quotation';
import { readCompanyProfile } from '../preferences/companyProfileStorage';
import { readCrashQueue } from '../preferences/crashQueue';
import { readDraft } from '../preferences/draftStorage';
import { readSettings } from '../preferences/settingsStorage';
import { listBoardPresets } from './boardPresetRepository';
import { getCalculation } from './calculationRepository';
import { openDatabase } from './database';
import { listHistoryPage } from './historyRepository';
import { listPapers } from './paperRepository';
import { getNextSequence, getQuotation } from './quotationRepository';

// The fixture is what version 1.0 stored. Every later release must open it; never edit or regenerate it.
const DATABASE_SCRIPT = readFileSync(
  `${__dirname}/../../../test/fixtures/storage-format-1/database.sql`,
  'utf8',
);

const CALCULATORS = keyBy(
  [
    cartonCalculator,
    sheetCalculator,
    twoPlyRollCalculator,
    plantCostingCalculator,
    gsmCalculator,
    gsmToWeightCalculator,
    reelToSheetsCalculator,
    reelDiameterCalculator,
    deckleCalculator,
  ],
  'tool',
);

let connection;
let database;

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(storedPreferences));
  connection = await createSqlJsConnection();
  await connection.execAsync(DATABASE_SCRIPT);
  database = await openDatabase(connection);
});

async function listRecords(filter) {
  return (await listHistoryPage(database, { ...EMPTY_HISTORY_FILTER, ...filter }, null)).records;
}

async function openForm(tool, sources) {
  return openCalculator(
    CALCULATORS[tool],
    { papers: await listPapers(database), ...sources },
    await readSettings(),
  );
}

test('the migrated schema equals that of a fresh install', async () => {
  const freshConnection = await createSqlJsConnection();
  await openDatabase(freshConnection);
  const sql = 'SELECT sql FROM sqlite_schema ORDER BY name';
  expect(await connection.getAllAsync(sql)).toEqual(await freshConnection.getAllAsync(sql));
});

test('History lists every record as readable, and searches them', async () => {
  expect((await listRecords()).filter((record) => record.content)).toHaveLength(15);
  expect(await listRecords({ searchText: 'CAFE MULLER' })).toHaveLength(2);
  expect(await listRecords({ searchText: '9½*6¼' })).toHaveLength(1);
});

test.each(Object.keys(CALCULATORS))(
  'each %s calculation opens and gives its stored figures',
  async (tool) => {
    const calculator = CALCULATORS[tool];
    const schema = calculator.createSchema((await readSettings()).numberFormat);
    const records = await listRecords({ source: tool });
    expect(records.length).toBeGreaterThan(0);
    for (const { id } of records) {
      const record = await getCalculation(database, id);
      const { values, origin } = await openForm(tool, { record });
      expect(origin.repricing).toBeNull();
      const input = schema.parse(values);
      const result = calculator.calculateResult(input);
      expect(JSON.parse(JSON.stringify(result))).toMatchObject(record.outputs);
      expect(calculator.formatSummary(input, result).headline.value).toBe(record.summary.headline.value);
      expect(calculator.createQuoteLine?.(input, result)?.unitPrice).toBe(record.quoteLine?.unitPrice);
    }
  },
);

test.each([
  ['draft', 'SC/0001'],
  ['sent', 'SC/0002'],
  ['accepted', 'SC/0003'],
  ['rejected', 'SC/0004'],
])('the %s quotation opens with its lines, terms and stored total', async (status, number) => {
  const [{ id, content }] = await listRecords({ status });
  const quotation = await getQuotation(database, id);
  expect(quotation).toMatchObject({
    number,
    status,
    currency: '₹',
    clientContact: 'Purchase office',
    clientAddress: 'Plot 4\nIndustrial Area',
    date: '2027-01-05',
    validityDays: '15',
    paymentTerms: '30 days from invoice',
    deliveryTerms: 'Ex works',
    notes: 'Quantity ±5%',
    taxPct: '17',
    lines: [
      { calculationId: expect.any(String), quantity: '5000' },
      { calculationId: null, description: 'Pad', quantity: '2000', unitPrice: '0.4275' },
    ],
  });
  expect(calculateQuotationTotals(quotation).total.toFixed(2)).toBe(content.total);
});

test('the number of the deleted fifth quotation stays used', async () => {
  expect(await getNextSequence(database)).toBe(6);
});

test('papers and board presets open', async () => {
  const papers = await listPapers(database);
  expect(papers).toMatchObject([
    { name: 'Kraft', gsm: '150', burstFactor: '18', ratePerKg: '40.5' },
    { name: 'Semi kraft', gsm: '120', burstFactor: '', ratePerKg: '35' },
  ]);
  expect(await listBoardPresets(database)).toMatchObject([
    {
      name: 'Standard 3-ply',
      ply: '3',
      layers: [
        { paperId: papers[0].id },
        { paperId: papers[1].id, flute: 'B' },
        { paperId: null, ratePerKg: '38' },
      ],
    },
  ]);
});

test('settings, the company profile and the crash queue open', async () => {
  expect(await readSettings()).toMatchObject({
    defaultUnit: 'in',
    currency: '₹',
    numberFormat: '12,34,567.89',
    defaultWastagePct: '7.5',
    defaultMarginPct: '22',
    fluteFactors: { A: '1.55', B: '1.4', C: '1.48', E: '1.3' },
    theme: 'dark',
  });
  expect(await readCompanyProfile()).toMatchObject({
    name: 'Sample Cartons',
    address: 'Shed 12\nIndustrial Estate',
    phone: '000 000 0000',
    taxNumbers: 'TAX 0000',
    quotePrefix: 'SC/',
    logoFileName: 'logo-1.png',
    stampFileName: 'stamp-1.png',
  });
  expect(await readCrashQueue()).toMatchObject([{ message: 'Error: Sample crash' }]);
});

test('the carton draft opens with its unfinished text', async () => {
  const { values, origin } = await openForm('carton', {
    record: null,
    draftInputs: await readDraft('carton'),
  });
  expect(origin.isDraftRestored).toBe(true);
  expect(values.length).toEqual({ text: '12 1/', unit: 'in' });
});
