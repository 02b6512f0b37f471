import { expect } from '@playwright/test';
import { createSampleCarton, createSampleQuotation, saveSampleRecords } from '../dev/sampleRecords';
import { saveCalculation } from '../src/store/database/calculationRepository';
import { saveQuotation, setQuotationStatus } from '../src/store/database/quotationRepository';
import { getCase } from '../test/cases';
import { test } from './support/app';
import { saveEditor, startQuotation } from './support/quotations';
import { seedDatabase } from './support/seed';

test.use({ timezoneId: 'Asia/Kolkata' });

const parseLocalTime = (text) => Date.parse(`${text}+05:30`);

async function openSeededHistory(app) {
  await seedDatabase(app, async (database) => {
    const mangoCarton = createSampleCarton('mango', { title: 'Mango box', customer: 'Café Export' });
    await saveCalculation(
      database,
      { ...mangoCarton, currency: '₹' },
      parseLocalTime('2025-03-09T23:59:59.999'),
    );
    await saveQuotation(
      database,
      createSampleQuotation('sent', { clientName: 'CAFE EXPORT', poNumber: 'PO-77' }),
    );
    await setQuotationStatus(database, { id: 'sent', status: 'sent' }, parseLocalTime('2025-03-10T00:00:00'));
    await saveCalculation(
      database,
      createSampleCarton('untitled'),
      parseLocalTime('2025-03-10T23:59:59.999'),
    );
    const draft = createSampleQuotation('draft', { clientName: 'Tile Works', poNumber: 'PO-88' });
    await saveQuotation(database, draft, parseLocalTime('2025-03-11T00:00:00'));
  });
  await app.openRoute('/history');
  await expectRows(app, ALL_ROWS);
}

const ALL_ROWS = [/Tile Works/, /400 × 300 × 250 mm/, /CAFE EXPORT/, /Mango box/];

async function expectRows(app, expectedPatterns) {
  await expect(app.getById('row-record')).toHaveText(expectedPatterns);
}

async function pickDate(app, name, date) {
  await app.getById(`select-${name}`).click();
  await app.getField('datePicker').fill(date);
  await app.pressAction('confirm');
}

async function dragTouch(page, locator, { deltaX = 0, deltaY = 0 }) {
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const x = box.x + box.width * 0.8 + (deltaX * step) / stepCount;
    const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 1: a fresh install has no saved records and no demo data', async ({ app, page }) => {
  await app.openRoute('/');
  await app.getById('tab-history').click();
  await expect(page.getByText('No saved records')).toBeVisible();
  for (const table of ['calculations', 'quotations', 'quote_lines', 'papers', 'board_presets'])
    expect(await app.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
});

test('acceptance check 12: a search by PO number lists only the matching quotations', async ({ app }) => {
  await app.openTool('carton');
  await app.saveCalculation();
  const poNumbersByClient = {
    'Tile Works': 'PO-4471',
    'Fruit Export': 'PO-9920',
    'Soap Factory': 'PO-4471/B',
  };
  for (const [clientName, poNumber] of Object.entries(poNumbersByClient)) {
    await startQuotation(app, clientName);
    await app.fillFields({ poNumber });
    await saveEditor(app);
  }
  await app.pressAction('back');
  await app.getById('tab-history').click();
  await expect(app.getById('row-record')).toHaveCount(4);

  await app.fillFields({ search: 'po-4471' });
  await expectRows(app, [/Soap Factory/, /Tile Works/]);
  await app.getById('row-record').last().click();
  await expect(app.getField('poNumber')).toHaveValue('PO-4471');
  await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
});

test('a deletion also removes the record from the Quotes tab and the hub', async ({ app, page }) => {
  await openSeededHistory(app);
  for (const [tab, rowTestId, buttonName] of [
    ['quotes', 'row-quotation', 'Delete quotation Q-0001'],
    ['calculators', 'row-recentCarton', 'Delete Mango box'],
  ]) {
    await app.getById(`tab-${tab}`).click();
    await expect(app.getById(rowTestId)).toHaveCount(2);
    await app.getById('tab-history').click();
    await page.getByRole('button', { name: buttonName }).click();
    await app.pressAction('confirm');
    await app.getById(`tab-${tab}`).click();
    await expect(app.getById(rowTestId)).toHaveCount(1);
  }
});

test('a saved calculation appears, reopens, and shows its update', async ({ app }) => {
  await app.openRoute('/history');
  await app.getById('tab-calculators').click();
  await app.pressAction('open-carton');
  await app.enterCase(getCase('reference-carton'));
  await app.saveCalculation();
  await app.pressAction('back');
  await app.getById('tab-history').click();
  await expectRows(app, [/^400 × 300 × 250 mm.*\$21\.03per box$/]);
  await expect(app.getById('heading-day')).toHaveText('Today');

  await app.getById('row-record').tap();
  await app.expectResults({ unitPrice: '21.03' });
  await app.fillFields({ length: '500' });
  await app.pressAction('save');
  await app.pressAction('confirm');
  await expect(app.getById('snackbar')).toContainText('Updated');
  await app.pressAction('back');
  await expectRows(app, [/^500 × 300 × 250 mm/]);
});

test('a tap opens the record and presses nothing on the opened screen', async ({ app, page }) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 1));
  await app.openRoute('/history');
  await page.evaluate(() => {
    document.addEventListener(
      'click',
      (event) => (window.clickedTestId = event.target.closest('[data-testid]')?.dataset.testid),
      true,
    );
  });
  await app.getById('row-record').tap();
  await expect(app.getField('length')).toHaveValue('301');
  expect(await page.evaluate(() => window.clickedTestId)).toBe('row-record');
});

test('the Enter key opens the focused row', async ({ app }) => {
  await openSeededHistory(app);
  await app.getById('row-record').filter({ hasText: '400 × 300' }).press('Enter');
  await app.expectResults({ unitPrice: '21.03' });
});

test('rows are grouped by local day and keep their stored figures and currency', async ({ app }) => {
  await openSeededHistory(app);
  await app.openRoute('/settings/flutes');
  await app.fillFields({ 'fluteFactors.B': '2' });
  await app.pressAction('save');
  await expect(app.getById('snackbar')).toBeVisible();
  await app.openRoute('/history');
  await expect(app.getById('heading-day')).toHaveText(['11 Mar 2025', '10 Mar 2025', '9 Mar 2025']);
  await expectRows(app, [/Q-0002 · PO-88\$25,605\.45Draft/, /\$21\.03/, /Q-0001.*Sent/, /₹21\.03/]);
});

test('search ignores case, accents and the notation of a size', async ({ app, page }) => {
  await openSeededHistory(app);
  await app.getField('search').pressSequentially('café ex');
  await expectRows(app, [/CAFE EXPORT/, /Mango box/]);
  await app.fillFields({ search: 'q-0002' });
  await expectRows(app, [/Tile Works/]);
  await app.fillFields({ search: '400*300' });
  await expectRows(app, [/400 × 300/, /Mango box/]);

  await app.fillFields({ search: '%' });
  await expect(page.getByText('No matching records')).toBeVisible();
  await expect(page.getByText('No saved records')).toBeHidden();
  await app.pressAction('clearSearch');
  await expectRows(app, ALL_ROWS);
});

test('tool, status and date filters combine with the search', async ({ app, page }) => {
  await openSeededHistory(app);
  await pickDate(app, 'fromDate', '2025-03-10');
  await pickDate(app, 'toDate', '2025-03-10');
  await expectRows(app, [/400 × 300/, /CAFE EXPORT/]);
  await app.chooseOption('tool', 'carton');
  await expectRows(app, [/400 × 300/]);
  await app.pressAction('clear-fromDate');
  await app.fillFields({ search: 'cafe' });
  await expectRows(app, [/Mango box/]);
  await app.chooseOption('status', 'sent');
  await expectRows(app, [/CAFE EXPORT/]);
  await app.chooseOption('status', 'accepted');
  await expect(page.getByText('No matching records')).toBeVisible();

  await app.pressAction('clearFilters');
  await expectRows(app, ALL_ROWS);
  await expect(app.getField('search')).toHaveValue('');
});

test('a swipe deletes only after confirmation', async ({ app, page }) => {
  await openSeededHistory(app);
  const row = app.getById('row-record').filter({ hasText: 'Mango box' });
  const { x: restingX } = await row.boundingBox();
  await dragTouch(page, row, { deltaX: -180 });
  await expect(page.getByText('Delete Mango box?')).toBeVisible();
  await app.pressAction('cancel');
  await expect.poll(async () => (await row.boundingBox()).x).toBeCloseTo(restingX, 0);
  await expectRows(app, ALL_ROWS);

  await dragTouch(page, row, { deltaX: -180 });
  await app.pressAction('confirm');
  await expectRows(app, ALL_ROWS.slice(0, 3));
  expect(await app.selectRows('SELECT id FROM calculations')).toEqual([{ id: 'untitled' }]);
});

test('a swipe with the mouse does not also open the record', async ({ app, page }) => {
  await openSeededHistory(app);
  const { x, y, width } = await app.getById('row-record').filter({ hasText: 'Mango box' }).boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + 20, { steps: 12 });
  await page.mouse.up();
  await app.pressAction('confirm');
  await expectRows(app, ALL_ROWS.slice(0, 3));
});

test('the delete button reports a failure, keeps the record, and succeeds on the next attempt', async ({
  app,
  page,
}) => {
  await openSeededHistory(app);
  await app.executeSql(
    `CREATE TRIGGER failure AFTER DELETE ON quotations BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`,
  );
  await page.getByRole('button', { name: 'Delete quotation Q-0002' }).click();
  await app.pressAction('confirm');
  await expect(app.getError('confirm')).toBeVisible();
  expect(await app.selectRows('SELECT id FROM quote_lines')).toHaveLength(4);

  await app.executeSql('DROP TRIGGER failure');
  await app.pressAction('confirm');
  await expectRows(app, ALL_ROWS.slice(1));
  expect(await app.selectRows('SELECT id FROM quote_lines')).toHaveLength(2);
});

test('an unreadable record is shown, kept and deletable', async ({ app }) => {
  await openSeededHistory(app);
  await app.executeSql(`UPDATE calculations SET inputs = '{"unit":' WHERE id = 'untitled'`);
  await app.openRoute('/history');
  await expectRows(app, ALL_ROWS.with(1, /^Unreadable record/));
  await app.getById('row-record').filter({ hasText: 'Unreadable' }).click();
  await expect(app.getById('snackbar')).toContainText('cannot be opened');
  expect(await app.selectRows(`SELECT inputs FROM calculations WHERE id = 'untitled'`)).toEqual([
    { inputs: '{"unit":' },
  ]);

  await app.page.getByRole('button', { name: 'Delete this unreadable record' }).click();
  await app.pressAction('confirm');
  await expectRows(app, ALL_ROWS.toSpliced(1, 1));
});

test('a failed read is not shown as an empty list, and Retry recovers', async ({ app, page }) => {
  await openSeededHistory(app);
  await app.executeSql('ALTER TABLE quotations RENAME TO unavailable');
  await app.fillFields({ search: 'tile' });
  await expect(page.getByText('Could not load your records')).toBeVisible();
  await app.executeSql('ALTER TABLE unavailable RENAME TO quotations');
  await app.pressAction('retry');
  await expectRows(app, [/Tile Works/]);
});

test('a long list is virtualised, keeps its position behind a record, and restarts for a search', async ({
  app,
  page,
}) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 300));
  await app.openRoute('/history');
  const rows = page.getByTestId('row-record');
  const list = app.getById('list-records');
  await dragTouch(page, rows.nth(5), { deltaY: -300 });
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(200);

  const oldestRow = rows.filter({ hasText: 'Customer 1 ·' });
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop += element.clientHeight));
    await expect(oldestRow).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });
  // react-native-web reads the offset once more 100 ms after a scroll, and a hidden list reports 0.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await oldestRow.click();
  await expect(app.getField('length')).toHaveValue('301');
  await app.pressAction('back');
  await expect(oldestRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(100);

  await app.fillFields({ search: 'customer' });
  await expect(rows.filter({ hasText: 'Customer 300' })).toBeInViewport();
});
