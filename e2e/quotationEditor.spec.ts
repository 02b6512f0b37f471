import { expect } from '@playwright/test';
import { saveSampleRecords } from '../dev/sampleRecords';
import { test } from './support/app';
import {
  addLine,
  createLines,
  openSampleQuotation,
  saveEditor,
  shareDocument,
  startQuotation,
} from './support/quotations';
import { seedDatabase } from './support/seed';

test('acceptance check 11: the number of a deleted quotation is not reused', async ({ app, page }) => {
  await startQuotation(app);
  await saveEditor(app);
  await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
  await app.fillFields({ poNumber: 'An unsaved edit does not block deletion' });
  await app.pressAction('delete');
  await app.pressAction('confirm');
  await expect(page).toHaveURL(/\/quotes$/);
  await expect(page.getByText('No quotations yet')).toBeVisible();

  await startQuotation(app);
  await saveEditor(app);
  await expect(app.getResult('quoteNumber')).toHaveText('Q-0002');
  await app.pressAction('back');
  await expect(app.getById('row-quotation')).toHaveText(
    /^Acme Foods\$21,030\.00Q-0002 · \d+ \w+ \d{4}Draft$/,
  );
});

test('a double tap on Save creates one quotation, keeps the inputs mounted and survives a reload', async ({
  app,
  page,
}) => {
  await startQuotation(app);
  const input = await app.getField('clientName').elementHandle();
  await app.getById('action-save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
  await saveEditor(app);
  expect(await app.selectRows('SELECT number FROM quotations')).toEqual([{ number: 'Q-0001' }]);
  expect(await input.evaluate((element) => element.isConnected)).toBe(true);
  await page.reload();
  await app.expectFieldValues({ clientName: 'Acme Foods', 'lines.0.unitPrice': '21.03' });
});

test('a write that fails midway stores nothing and keeps the editor’s contents', async ({ app }) => {
  await startQuotation(app);
  await app.executeSql(
    "CREATE TRIGGER fail_lines BEFORE INSERT ON quote_lines BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await app.pressAction('share');
  await expect(app.getError('save')).toBeVisible();
  expect(await app.selectRows('SELECT id FROM quotations')).toEqual([]);
  await app.expectFieldValues({ clientName: 'Acme Foods', 'lines.0.quantity': '1000' });

  await app.executeSql('DROP TRIGGER fail_lines');
  await saveEditor(app);
  await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
  await expect(app.getError('save')).toBeHidden();
});

test('requires a client and a line, and shows totals as soon as the numbers are valid', async ({ app }) => {
  await app.openRoute('/quotes/new');
  await app.pressAction('save');
  await expect(app.getField('clientName')).toBeFocused();
  await expect(app.getError('lines')).toHaveText('Add at least one line');
  await addLine(app, 0, ['Pad', '1,250', '1.2345']);
  await app.expectResults({ subtotal: '1543.13', total: '1543.13' });
  await app.fillFields({ 'lines.0.unitPrice': '1.23456' });
  await expect(app.getError('lines.0.unitPrice')).toHaveText('Use at most 4 decimals');
  await expect(app.getResult('total')).toHaveText('—');
});

test('removes a line, and restores it with Undo', async ({ app }) => {
  await openSampleQuotation(app);
  await app.getField('lines.1.quantity').tap();
  await app.pressAction('removeLine.0');
  await app.expectFieldValues({
    'lines.0.description': 'Pad',
    'lines.0.quantity': '2000',
    'lines.0.unitPrice': '0.4275',
  });
  await app.expectResults({ subtotal: '855.00', 'lines.0.lineTotal': '855.00' });
  await app.pressAction('undo');
  await app.expectFieldValues({ 'lines.0.description': 'Carton', 'lines.1.quantity': '2000' });
  await app.expectResults({ subtotal: '21885.00' });
  await app.pressAction('removeLine.1');
  await app.expectResults({ subtotal: '21030.00' });
});

test('Undo restores both lines that a double tap removes, and keeps a later edit', async ({ app }) => {
  await openSampleQuotation(app, { lines: createLines(3) });
  for (const action of ['removeLine.0', 'removeLine.0']) await app.pressAction(action);
  await expect(app.getById('snackbar')).toContainText('2 lines removed');
  await app.pressAction('undo');
  await app.expectFieldValues({
    'lines.0.quantity': '1000',
    'lines.1.quantity': '1001',
    'lines.2.quantity': '1002',
  });

  await app.pressAction('removeLine.0');
  await app.fillFields({ 'lines.0.description': 'Edited' });
  await app.pressAction('removeLine.0');
  await expect(app.getById('snackbar')).toContainText('Line 1 removed');
  await app.pressAction('undo');
  await app.expectFieldValues({ 'lines.0.description': 'Edited', 'lines.1.quantity': '1002' });
});

test('stops at 200 lines, and Save leads to an invalid line on another page', async ({ app }) => {
  await openSampleQuotation(app, { lines: createLines(199) });
  await addLine(app, 199, ['Last line', '5', '']);
  await expect(app.getById('notice-lineLimit')).toHaveText('A quotation holds at most 200 lines');
  await expect(app.getById('action-addLine')).toBeHidden();
  await app.chooseOption('linePage', '0');
  await expect(app.getField('lines.0.quantity')).toBeVisible();
  await app.pressAction('save');
  await expect(app.getField('lines.199.unitPrice')).toBeFocused();
  await expect(app.getError('lines.199.unitPrice')).toBeInViewport();
  await app.tapKeys('7');
  await saveEditor(app);
  expect(await app.selectRows('SELECT line_total FROM quote_lines WHERE position = 199')).toEqual([
    { line_total: '35.00' },
  ]);
});

test('Share keeps the status, and saving an edit returns to draft after confirmation', async ({ app }) => {
  await openSampleQuotation(app);
  await shareDocument(app);
  await expect(app.getResult('status')).toHaveText('Draft');
  for (const action of ['markSent', 'markRejected']) await app.pressAction(action);
  await expect(app.getResult('status')).toHaveText('Rejected');
  for (const action of ['undo', 'markAccepted']) await app.pressAction(action);
  await shareDocument(app);
  await expect(app.getResult('status')).toHaveText('Accepted');

  await app.fillFields({ poNumber: 'PO-7' });
  for (const action of ['save', 'cancel']) await app.pressAction(action);
  const selectStored = () => app.selectRows('SELECT status, po_number FROM quotations');
  expect(await selectStored()).toEqual([{ status: 'accepted', po_number: '' }]);
  for (const action of ['save', 'confirm']) await app.pressAction(action);
  await expect(app.getResult('status')).toHaveText('Draft');
  expect(await selectStored()).toEqual([{ status: 'draft', po_number: 'PO-7' }]);
});

test('starts from the last terms, and asks before discarding changes', async ({ app, page }) => {
  await openSampleQuotation(app, { validityDays: '15', notes: 'For one client only' });
  await startQuotation(app);
  await app.expectFieldValues({
    validityDays: '15',
    taxPct: '17',
    paymentTerms: '30 days from invoice',
    deliveryTerms: 'Ex works',
    notes: '',
  });
  for (const action of ['back', 'cancel']) await app.pressAction(action);
  await app.expectFieldValues({ clientName: 'Acme Foods' });
  for (const action of ['back', 'confirm']) await app.pressAction(action);
  await expect(page).toHaveURL(/\/quotes$/);
  await expect(app.getById('row-quotation')).toHaveCount(1);
});

for (const [timezoneId, instant] of [
  ['America/Los_Angeles', '2026-01-15T23:50:00-08:00'],
  ['Asia/Kolkata', '2026-01-15T00:10:00+05:30'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the date starts at the local day and survives repeated edits', async ({ app, page }) => {
      await page.clock.setSystemTime(new Date(instant));
      await startQuotation(app);
      await expect(app.getById('select-date')).toHaveText('15 Jan 2026');
      await app.getById('select-date').click();
      await app.fillFields({ datePicker: '2026-03-01' });
      for (const poNumber of ['PO-1', 'PO-2', 'PO-3']) {
        await app.pressAction('confirm');
        await app.fillFields({ poNumber });
        await saveEditor(app);
        await page.reload();
        await expect(app.getResult('validUntil')).toHaveText('31 Mar 2026');
        await app.getById('select-date').click();
      }
      expect(await app.selectRows('SELECT date FROM quotations')).toEqual([{ date: '2026-03-01' }]);
    });
  });
}

test('the list pages to its last row, and shows a damaged quotation as unreadable', async ({ app, page }) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 120, { kinds: ['quotation'] }));
  await app.executeSql("UPDATE quotations SET date = 'damaged' WHERE sequence = 1");
  await app.openRoute('/quotes');
  const rows = app.getById('row-quotation');
  await rows.filter({ hasText: 'Q-0120' }).hover();
  const unreadableRow = rows.filter({ hasText: 'Unreadable record' });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(unreadableRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(rows.filter({ hasText: 'Q-0090' }), 'a distant row is unmounted').toHaveCount(0);
  await unreadableRow.click();
  await expect(page.getByRole('heading', { name: 'Unreadable record' })).toBeVisible();
});

test('a status change that finishes after the next Save still reaches the editor', async ({ app, page }) => {
  await openSampleQuotation(app);
  await page.evaluate(() => {
    const connection = window.previewConnection;
    const execAsync = connection.execAsync.bind(connection);
    const writeGate = new Promise((resolve) => (window.releaseWrites = resolve));
    connection.execAsync = (sql) => writeGate.then(() => execAsync(sql));
  });
  for (const action of ['markSent', 'save']) await app.pressAction(action);
  await page.evaluate(() => window.releaseWrites());
  await expect(app.getResult('status')).toHaveText('Sent');
});
