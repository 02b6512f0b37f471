import { expect } from '@playwright/test';
import { cartonCases } from '../test/cases';
import { test } from './support/app';
import { openCartonCase } from './support/carton';

test('acceptance check 2: the reference carton has a 1435 × 550 mm sheet of 462 GSM', async ({ app }) => {
  await app.openRoute('/');
  await app.pressAction('open-carton');
  await app.expectFieldValues({
    length: '400',
    width: '300',
    height: '250',
    joint: '35',
    'layers.1.gsm': '120',
  });
  await app.expectResults({ sheetSizeMm: '1435 × 550', boardGsm: '462' });
});

test('acceptance check 3: switching to inches reads 15.75 and changes no result', async ({ app }) => {
  const expectedResults = { rollWeight: '3828.652', unitPrice: '21.03', sheetSizeMm: '1435 × 550' };
  await openCartonCase(app, 'reference-carton');
  await app.chooseOption('unit', 'in');
  await app.expectFieldValues({ length: '15.75', joint: '1.38' });
  await app.getField('length').tap();
  await app.tapKeys('next', 'next', 'next', 'hide');
  await app.expectResults(expectedResults);
  await app.chooseOption('unit', 'mm');
  await app.expectFieldValues({ length: '400', joint: '35' });
  await app.expectResults(expectedResults);
});

for (const testCase of cartonCases) {
  test(`case ${testCase.id} matches to the last digit`, async ({ app }) => {
    await openCartonCase(app, testCase.id);
    await app.expectResults(testCase.expected);
  });
}

test('blank rates leave weights computed, and the prompt leads to what is missing', async ({ app }) => {
  await app.openTool('carton');
  await app.expectResults({ boxWeight: '364.6', unitPrice: '—', total: '—', materialCost: '—' });
  await expect(app.getById('prompt-price')).toHaveText('Enter paper rates and conversion cost');
  await app.fillFields({ 'layers.0.ratePerKg': '40', 'layers.2.ratePerKg': '40', conversionCostPerKg: '10' });
  await expect(app.getById('prompt-price')).toHaveText('Enter the flute rate');
  await app.pressAction('addToQuote');
  await expect(app.getField('layers.1.ratePerKg')).toBeFocused();
  expect(await app.selectRows('SELECT id FROM calculations')).toEqual([]);
});

test('an invalid field blanks every result, and Save leads to it', async ({ app, page }) => {
  await openCartonCase(app, 'export-on-900-reel');
  await app.fillFields({ width: '', quantity: '12.5' });
  await expect(app.getError('width')).toHaveText('Enter a value');
  await expect(app.getError('quantity')).toHaveText('Enter a whole number');
  await expect(page.getByTestId(/^result-/).filter({ hasNotText: /^—$/ })).toHaveCount(0);
  await app.pressAction('save');
  await expect(app.getField('width')).toBeFocused();
  await expect(app.getError('width')).toBeInViewport();
});

test('the export carton shows its cutting, breakdown, layers and target', async ({ app }) => {
  await openCartonCase(app, 'export-on-900-reel');
  await app.expectResults({
    outerSize: '612 × 412 × 412',
    cutLength: '2108',
    trimPct: '9.31',
    'breakdown.paper': '48.19',
    'breakdown.trim': '4.95',
    'breakdown.wastage': '2.66',
    'breakdown.conversion': '13.52',
    'breakdown.margin': '8.31',
    pricePerKg: '57.40',
    orderProfit: '41565.80',
    marginSharePct: '10.71',
    'layers.1.gsm': '162',
    'layers.1.cost': '10.65',
    'layers.1.orderWeight': '1613.569',
    targetOrderProfit: '6584.20',
  });
  await expect(app.getResult('breakdown.printing')).toHaveCount(0);
  await expect(app.getById('warning-loss')).toContainText('$69.32');
  await expect(app.getById('diagram-blank')).toHaveAccessibleName(
    /joint 40, panels 612, 412, 612, 412.*flap 206, height 412/,
  );
});

test('other quantities spread the set-up charge', async ({ app }) => {
  await openCartonCase(app, 'mailer-with-charges');
  await app.fillFields({ 'otherQuantities.0': '500', 'otherQuantities.2': '5,000' });
  await app.expectResults({
    'otherUnitPrices.0': '8.01',
    'otherUnitPrices.1': '—',
    'otherUnitPrices.2': '4.90',
  });
});

test('the reel width takes inches on a mm screen, and says what width is needed', async ({ app }) => {
  await openCartonCase(app, 'export-on-900-reel');
  await app.fillFields({ reelWidth: '36' });
  await expect(app.getError('reelWidth')).toHaveText('Too narrow: this box needs at least 824 mm (32.45 in)');
  await app.pressAction('correct-0');
  await expect(app.getById('hint-reelWidth')).toHaveText('914.4 mm');

  await app.chooseOption('reelUnits.mm', 'in');
  await app.fillFields({ reelWidth: '66' });
  await app.expectResults({ upsCount: '2' });
  await app.expectFieldValues({ length: '600' });
});

test('a typed thickness allowance and typed layers survive a change of ply', async ({ app }) => {
  await openCartonCase(app, 'export-internal-5-ply');
  await app.fillFields({ thicknessAllowance: '7' });
  await app.chooseOption('ply', '3');
  await app.expectResults({ outerSize: '606 × 406 × 406' });
  await app.chooseOption('ply', '5');
  await app.expectResults({ outerSize: '614 × 414 × 414', boardGsm: '786' });
  await app.expectFieldValues({ 'layers.4.ratePerKg': '36' });
});

test('one tap swaps a width that is greater than the length', async ({ app }) => {
  await openCartonCase(app, 'reference-carton');
  await app.fillFields({ length: '300', width: '400' });
  await app.expectResults({ unitPrice: '24.86' });
  await expect(app.getById('warning-swap')).toContainText('saves $3.83 per box');
  await app.pressAction('swapSides');
  await app.expectFieldValues({ length: '400', width: '300' });
  await app.expectResults({ unitPrice: '21.03' });
});

test('one tap reads a tiny millimetre size as inches, and a huge inch size as millimetres', async ({
  app,
}) => {
  await app.openTool('carton');
  await app.fillFields({ length: '12', width: '10', height: '8' });
  await expect(app.getById('warning-unit')).toContainText('12 × 10 × 8 mm');
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeMm: '1152.6 × 457.2' });
  await app.fillFields({ length: '400x300x250' });
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeMm: '1435 × 550' });
});

test('a zero rate and high wastage warn without blocking', async ({ app }) => {
  await openCartonCase(app, 'reference-carton');
  await app.fillFields({ 'layers.1.ratePerKg': '0', wastagePct: '30' });
  await expect(app.getById('warning-zeroRate')).toContainText('Flute');
  await expect(app.getById('warning-wastage')).toContainText('over 25%');
  await app.saveCalculation();
});

test('one side retyped in millimetres among inch sides is flagged', async ({ app }) => {
  await app.openTool('carton');
  await app.fillFields({ length: '9½ × 6¼ × 3⅜', height: '4' });
  await expect(app.getById('warning-unit')).toContainText('9 1/2 in × 6 1/4 in × 4 mm mixes units');
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeIn: '32.88 × 10.25' });
});

test('rereading a size takes an implausible joint with it, and leaves a fraction in inches', async ({
  app,
}) => {
  await app.openTool('carton');
  await app.fillFields({ length: '400 x 300 x 9 1/2' });
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeMm: '1435 × 541.3' });
  await app.fillFields({ length: '12x10x8', joint: '1.5' });
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeIn: '45.5 × 18' });
});

test('a millimetre size keyed over a centimetre size is flagged', async ({ app }) => {
  await app.openTool('carton');
  await app.fillFields({ length: '40*30*25 cm' });
  await app.tapKeys(...'400', 'next', ...'300', 'next', ...'250');
  await expect(app.getById('warning-unit')).toContainText('400 × 300 × 250 cm is a very large box');
  await app.pressAction('reinterpretUnit');
  await app.expectResults({ sheetSizeMm: '1435 × 550' });
});
