import { expect } from '@playwright/test';
import { createSampleCarton, createSampleQuotation } from '../dev/sampleRecords';
import { saveCalculation } from '../src/store/database/calculationRepository';
import { saveQuotation } from '../src/store/database/quotationRepository';
import { getCase } from '../test/cases';
import { test } from './support/app';
import { reopenLatestCarton } from './support/carton';
import { saveEditor, shareDocument } from './support/quotations';
import { seedDatabase } from './support/seed';

function seedCartonAndDraft(app, currency = '$') {
  return seedDatabase(app, async (database) => {
    await saveCalculation(database, {
      ...createSampleCarton('carton', { customer: 'Acme Foods' }),
      currency,
    });
    await saveQuotation(database, createSampleQuotation('draft', { taxPct: '0' }));
  });
}

test('a repeat order takes 9 taps from the hub, with a draft on offer', async ({ app }) => {
  await seedCartonAndDraft(app);
  await app.openRoute('/');
  const getTapCount = await app.startTapCounter();
  await app.getById('row-recentCarton').tap();
  await app.getField('quantity').tap();
  await app.tapKeys('2', '5', '0', '0');
  await app.getById('action-addToQuote').tap();
  await app.getById('action-newQuotation').tap();
  const { fileName, html } = await shareDocument(app);
  expect(await getTapCount()).toBe(9);
  expect(fileName).toBe('Q-0002 Acme Foods.html');
  const text = html.slice(html.indexOf('<body>')).replace(/<[^>]+>/g, ' ');
  expect(new Set(text.match(/\$[\d,.]+/g))).toEqual(new Set(['$21.03', '$52,575.00', '$0.00']));
  expect(text).not.toMatch(/cost|margin|wastage|\/kg|15%/i);
});

for (const [caseId, expectedTotal] of [
  ['sheet-random-0-0', '3150.00'],
  ['two-ply-roll-random-0-1', '2104.43'],
  ['plant-costing-random-0-3', '40.39'],
]) {
  test(`${getCase(caseId).tool} saves its calculation and quotes the price on screen`, async ({ app }) => {
    await app.openCase(getCase(caseId));
    await app.pressAction('addToQuote');
    await expect(app.getField('lines.0.description')).not.toBeEmpty();
    await app.expectResults({ grandTotal: expectedTotal });
    expect(await app.selectRows('SELECT id FROM calculations')).toHaveLength(1);
  });
}

test('adds to a chosen draft once, keeping its client', async ({ app, page }) => {
  await seedCartonAndDraft(app);
  await reopenLatestCarton(app);
  await app.pressAction('addToQuote');
  await app.getById('row-quotation').click();
  await app.expectFieldValues({ clientName: 'Sample client', 'lines.2.unitPrice': '21.03' });
  await saveEditor(app);
  await page.reload();
  await app.expectResults({ total: '42915.00' });
});

test('editing or deleting a calculation leaves its line unchanged', async ({ app, page }) => {
  await seedDatabase(app, (database) =>
    saveCalculation(database, createSampleCarton('carton', { customer: 'Acme Foods' })),
  );
  await reopenLatestCarton(app);
  await app.pressAction('addToQuote');
  await app.expectFieldValues({ clientName: 'Acme Foods' });
  await saveEditor(app);
  const quotationUrl = page.url();
  const expectedLines = await app.selectRows('SELECT * FROM quote_lines');

  await app.pressAction('back');
  await app.fillFields({ marginPct: '40' });
  for (const action of ['save', 'confirm']) await app.pressAction(action);
  await expect(app.getById('snackbar')).toHaveText('Updated in History');
  expect(await app.selectRows('SELECT * FROM quote_lines')).toEqual(expectedLines);
  await app.executeSql('DELETE FROM calculations');
  await app.openRoute(quotationUrl);
  await app.expectResults({ total: '21030.00' });
  expect(await app.selectRows('SELECT * FROM quote_lines')).toEqual(expectedLines);
});

test('the editor finds a saved calculation and copies its line and customer', async ({ app, page }) => {
  await seedCartonAndDraft(app);
  await app.openRoute('/quotes/new');
  await app.pressAction('addCalculation');
  await app.fillFields({ search: 'absent' });
  await expect(page.getByText('No matching calculations')).toBeVisible();
  await app.fillFields({ search: '400x300' });
  await app.getById('row-calculation').click();
  await app.expectFieldValues({ clientName: 'Acme Foods', 'lines.0.description': /400 × 300 × 250 mm/ });
  await app.expectResults({ total: '21030.00' });
});

test('never mixes currencies', async ({ app, page }) => {
  await seedCartonAndDraft(app, '₹');
  await app.openRoute('/quotes/draft?calculationId=carton');
  await expect(app.getError('addToQuote')).toContainText('It is priced in ₹, and this quotation is in $.');
  await expect(app.getResult('total')).toHaveText('$21,885.00');
  await app.pressAction('addCalculation');
  await expect(page.getByText('No priced calculations')).toBeVisible();
  await app.openRoute('/quotes/new?calculationId=carton');
  await expect(app.getResult('total')).toHaveText('₹21,030.00');
});
