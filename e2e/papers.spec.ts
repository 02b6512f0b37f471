import { expect } from '@playwright/test';
import { test } from './support/app';
import { addPaperFromLayer, adjustPaperRates, openCartonCase, reopenLatestCarton } from './support/carton';

test.beforeEach(async ({ app }) => {
  await openCartonCase(app, 'export-internal-5-ply');
  await addPaperFromLayer(app, 0, 'Kraft 180');
  await addPaperFromLayer(app, 1, 'Semi 120');
  await app.chooseOption('layers.2.paper', 'Semi 120');
  await app.chooseOption('layers.3.paper', 'Semi 120');
  await addPaperFromLayer(app, 4, 'Test liner 150');
  await app.saveCalculation();
});

test('a carton saved at 71.82 reopens at 76.59 after every paper rises by 3', async ({ app }) => {
  await adjustPaperRates(app, '3');
  await reopenLatestCarton(app);
  await app.expectResults({ unitPrice: '76.59' });
  await expect(app.getById('notice-repricing')).toContainText(/\$71\.82.*\$76\.59.*Kraft 180 rate: 42 → 45/);
  await app.pressAction('showAsSaved');
  await app.expectResults({ unitPrice: '71.82' });
  await app.pressAction('useCurrentRates');
  await app.expectResults({ unitPrice: '76.59' });

  await app.pressAction('back');
  await app.pressAction('open-carton');
  await app.expectFieldValues({ 'layers.0.ratePerKg': '45' });
  await app.openRoute('/history');
  await expect(app.getById('row-record')).toContainText('$71.82');
});

test('typing over a rate unlinks that layer only', async ({ app }) => {
  await app.fillFields({ 'layers.2.ratePerKg': '30' });
  await expect(app.getById('select-layers.2.paper')).toContainText('Pick paper');
  await adjustPaperRates(app, '10', { direction: 'lower', mode: 'percentage' });
  await app.openTool('carton');
  await app.expectFieldValues({ 'layers.1.ratePerKg': '29.7', 'layers.2.ratePerKg': '30' });
});

test('lowering a rate below zero is refused, naming the paper', async ({ app }) => {
  await app.openRoute('/settings/papers');
  await app.pressAction('adjustRates');
  await app.enterCase({ options: { direction: 'lower' }, fields: { amount: '34' } });
  await app.pressAction('confirm');
  await expect(app.getError('amount')).toHaveText('The new rate of Semi 120 must be at least 0');
});

test('editing and then deleting a paper changes no saved calculation', async ({ app }) => {
  await app.openRoute('/settings/papers');
  await app.getById('row-paper').first().click();
  await app.fillFields({ 'paper.ratePerKg': '50', 'paper.burstFactor': '18' });
  await app.pressAction('confirm');
  await expect(app.getById('row-paper').first()).toContainText('180 GSM · 18 BF$50.00/kgToday');
  await app.getById('row-paper').first().click();
  await app.pressAction('delete');
  await app.pressAction('confirm');
  await expect(app.getById('row-paper')).toHaveCount(2);
  await reopenLatestCarton(app);
  await app.expectResults({ unitPrice: '71.82' });
});

test('a preset applies its ply, flutes and current paper rates in two taps', async ({ app, page }) => {
  await app.getById('select-preset').click();
  await app.pressAction('savePreset');
  await app.fillFields({ 'preset.name': 'Export BC' });
  await app.pressAction('confirm');
  await expect(app.getById('snackbar')).toContainText('Preset saved');
  await adjustPaperRates(app, '3');

  await reopenLatestCarton(app);
  await app.enterCase({ options: { ply: '3', 'layers.1.flute': 'E' }, fields: { 'layers.0.gsm': '99' } });
  await app.getById('select-preset').tap();
  await app.getById('option-preset-Export BC').tap();
  await app.expectResults({ boardGsm: '786', unitPrice: '76.59' });
  await app.expectFieldValues({ 'layers.0.gsm': '180' });

  await app.getById('select-preset').click();
  await app.pressAction('deletePreset');
  await app.pressAction('confirm');
  await expect(page.getByText('No presets yet')).toBeVisible();
});

test('the banner follows a record that is saved anew on its old rates', async ({ app }) => {
  await adjustPaperRates(app, '3');
  await reopenLatestCarton(app);
  await app.pressAction('showAsSaved');
  await app.fillFields({ marginPct: '0' });
  await app.pressMenuAction('saveAsNew');
  await expect(app.getById('snackbar')).toContainText('Saved in History');
  await app.pressAction('useCurrentRates');
  await expect(app.getById('notice-repricing')).toContainText("Saved at $64.12. On today's rates: $68.38.");
});
