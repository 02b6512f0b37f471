import { expect } from '@playwright/test';
import { getCase } from '../test/cases';
import { test } from './support/app';
import { openCartonCase, reopenLatestCarton } from './support/carton';

const listSavedQuantities = async (app) =>
  (await app.selectRows('SELECT inputs FROM calculations ORDER BY created_at')).map(
    (row) => JSON.parse(row.inputs).quantity,
  );

test('a saved carton reopens after a restart with each length as typed', async ({ app }) => {
  await openCartonCase(app, 'mailer-with-charges');
  const fields = { joint: '3.4925 cm', title: 'Mailer <b>', customer: 'A&B' };
  await app.fillFields(fields);
  await app.saveCalculation();
  await reopenLatestCarton(app);
  await app.expandSections();
  await app.expectFieldValues({ ...getCase('mailer-with-charges').fields, ...fields });
  await app.expectResults(getCase('mailer-with-charges').expected);
  await expect(app.getById('notice-repricing')).toHaveCount(0);
});

test('a failed save shows an inline error and keeps every input', async ({ app }) => {
  await openCartonCase(app, 'export-on-900-reel');
  await app.executeSql(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON calculations BEGIN SELECT RAISE(ABORT, 'injected'); END",
  );
  await app.pressAction('save');
  await expect(app.getError('save')).toBeInViewport();
  await app.expectFieldValues(getCase('export-on-900-reel').fields);

  await app.executeSql('DROP TRIGGER fail_insert');
  await app.saveCalculation();
  await expect(app.getError('save')).toHaveCount(0);
  expect(await listSavedQuantities(app)).toEqual(['5000']);
});

test('a double tap saves once, and a changed record offers Update or Save as new', async ({ app }) => {
  await app.openTool('carton');
  await app.getById('action-save').dblclick();
  await expect.poll(() => listSavedQuantities(app)).toEqual(['1000']);
  for (const [quantity, action, expected] of [
    ['2000', 'confirm', ['2000']],
    ['3000', 'saveAsNew', ['2000', '3000']],
  ]) {
    await app.fillFields({ quantity });
    await app.pressAction('save');
    await app.pressAction(action);
    await expect.poll(() => listSavedQuantities(app)).toEqual(expected);
  }
});

test('a draft survives leaving, a restart and editing a saved record', async ({ app }) => {
  await app.openRoute('/');
  await app.pressAction('open-carton');
  await app.saveCalculation();
  await app.fillFields({ length: '777', width: '9 1/' });
  await app.pressAction('back');

  await reopenLatestCarton(app);
  await app.expectFieldValues({ length: '400' });
  await app.fillFields({ length: '555' });
  await app.pressAction('back');
  await app.pressAction('confirm');

  await app.pressAction('open-carton');
  await expect(app.getById('notice-draft')).toBeVisible();
  await app.expectFieldValues({ length: '777', width: '9 1/' });
  await app.fillFields({ width: '321' });
  await app.page.reload();
  await app.expectFieldValues({ width: '321' });

  await app.pressAction('startNew');
  await app.openTool('carton');
  await app.expectFieldValues({ length: '400' });
  await expect(app.getById('notice-draft')).toHaveCount(0);
});

test('Reset can be undone', async ({ app }) => {
  await openCartonCase(app, 'export-on-900-reel');
  await app.pressMenuAction('reset');
  await app.expectResults({ sheetSizeMm: '1435 × 550', unitPrice: '—' });
  await app.pressAction('undo');
  await app.expectFieldValues(getCase('export-on-900-reel').fields);
  await app.expectResults({ unitPrice: '77.63' });
});

test('the next carton inherits only the board, and is priced in 20 taps or fewer', async ({ app }) => {
  await openCartonCase(app, 'reference-carton');
  const jobFields = {
    reelWidth: '1200',
    lengthTrim: '20',
    printingChargePerBox: '1',
    targetPrice: '20',
    title: 'Job',
    customer: 'Acme',
  };
  await app.enterCase({
    options: { pieceCount: '2', basis: 'internal' },
    fields: { ...jobFields, marginPct: '40', joint: '50' },
  });
  await app.saveCalculation();

  await app.openRoute('/');
  const readTapCount = await app.startTapCounter();
  await app.getById('action-open-carton').tap();
  await app.getField('length').tap();
  await app.tapKeys(...'450', 'next', ...'250', 'next', ...'300');
  await app.getField('quantity').tap();
  await app.tapKeys(...'2500');
  await app.expectResults({ sheetSizeMm: '1435 × 550', unitPrice: '21.03', total: '52575.00' });
  expect(await readTapCount()).toBeLessThanOrEqual(20);

  await app.expandSections();
  for (const name of Object.keys(jobFields)) await expect(app.getField(name)).toHaveValue('');
});
