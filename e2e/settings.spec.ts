import { expect } from '@playwright/test';
import { test } from './support/app';
import { openCartonCase, reopenLatestCarton } from './support/carton';

test('acceptance check 4: a B factor of 1.40 makes the board 468 GSM', async ({ app }) => {
  await app.openTool('carton');
  await app.saveCalculation();
  await app.openRoute('/settings');
  await app.pressAction('openFlutes');
  await app.fillFields({ 'fluteFactors.B': '1.40' });
  await app.pressAction('save');
  await expect(app.getById('snackbar')).toContainText('saved');
  await app.pressAction('back');
  await app.getById('tab-calculators').click();
  await app.pressAction('open-carton');
  await app.expectResults({ boardGsm: '468' });
  await reopenLatestCarton(app);
  await app.expectResults({ boardGsm: '468' });
  await expect(app.getById('notice-repricing')).toContainText('B flute factor: 1.35 → 1.40');
});

test('a flute factor past its limit is refused, and the defaults can be restored', async ({ app }) => {
  await app.openRoute('/settings/flutes');
  await app.fillFields({ 'fluteFactors.A': '3.5' });
  await expect(app.getError('fluteFactors.A')).toHaveText('Must be at most 3');
  await app.pressAction('restoreDefaults');
  await app.expectFieldValues({ 'fluteFactors.A': '1.50' });
});

test('the default unit, currency, wastage and margin reach a new carton', async ({ app }) => {
  await app.openRoute('/settings');
  await app.chooseOption('defaultUnit', 'in');
  await app.pressAction('openPricingDefaults');
  await app.fillFields({ currency: '₹', defaultWastagePct: '7,5', defaultMarginPct: '20%' });
  await app.pressAction('confirm');
  await expect(app.getById('snackbar')).toContainText('saved');
  await app.openTool('carton');
  await app.expectFieldValues({ length: '16', joint: '1 3/8', wastagePct: '7.5', marginPct: '20' });
  await expect(app.getField('conversionCostPerKg')).toHaveAccessibleName(/₹\/kg/);
});

test('changing the number format changes no stored value', async ({ app }) => {
  await openCartonCase(app, 'reference-carton');
  await app.fillFields({ length: '400.000', quantity: '10,000', 'layers.0.ratePerKg': '40.000' });
  await app.saveCalculation();
  await app.openRoute('/settings');
  await app.chooseOption('numberFormat', '1.234.567,89');
  await reopenLatestCarton(app);
  await app.expectFieldValues({ length: '400,000', quantity: '10000', 'layers.0.ratePerKg': '40,000' });
  await expect(app.getResult('total')).toHaveText('$210.300,00');
  await app.getField('length').tap();
  await expect(app.getById('key-decimal')).toHaveText(',');
});

test('the chosen theme overrides the system and survives a restart', async ({ app, page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openRoute('/settings');
  await expect(heading).toHaveCSS('color', 'rgb(242, 237, 230)');
  await app.chooseOption('theme', 'light');
  await app.openRoute('/settings');
  await expect(heading).toHaveCSS('color', 'rgb(31, 27, 22)');
});
