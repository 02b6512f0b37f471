import { expect } from '@playwright/test';
import uniqBy from 'lodash/uniqBy';
import { getCase, otherCalculatorCases } from '../test/cases';
import { test } from './support/app';

/** Reads every field, chosen option and result. Deckle rows are left out, because they mount as the list scrolls. */
function readScreen(app) {
  return app
    .getById(/^(field|option|result)-(?!combinations\.)/)
    .evaluateAll((elements) =>
      elements.map((element) => [
        element.dataset.testid,
        element.ariaChecked ?? element.value ?? element.textContent,
      ]),
    );
}

async function reopenOnlyRecord(app) {
  await app.openRoute('/history');
  await app.getById('row-record').click();
  await expect(app.getById('action-save')).toBeVisible();
}

for (const testCase of otherCalculatorCases) {
  test(`case ${testCase.id} matches on screen`, async ({ app }) => {
    await app.openCase(testCase);
    await app.expectResults(testCase.expected);
  });
}

const inchCases = otherCalculatorCases.filter(({ options }) => options.unit === 'in');
for (const testCase of uniqBy(inchCases, ({ tool, options }) => tool + options.mode)) {
  test(`${testCase.id} reopens from History after a restart, unchanged`, async ({ app }) => {
    await app.openCase(testCase);
    await app.expectResults(testCase.expected);
    await app.saveCalculation();
    const savedScreen = await readScreen(app);
    expect(uniqBy(savedScreen, 0)).toEqual(savedScreen);

    await reopenOnlyRecord(app);
    await app.expectFieldValues(testCase.fields);
    await app.expandSections();
    await expect.poll(() => readScreen(app)).toEqual(savedScreen);
    await app.getById('section-details').scrollIntoViewIfNeeded();
    await app.expectResults(testCase.expected);
  });
}

test('each tool opens from the hub, and Reset restores its defaults', async ({ app }) => {
  await app.openRoute('/');
  for (const { tool } of uniqBy(otherCalculatorCases, 'tool')) {
    await app.pressAction(`open-${tool}`);
    const firstField = app.getById(/^field-/).first();
    await expect(firstField).toBeVisible();
    const defaultScreen = await readScreen(app);
    await firstField.fill('abc');
    await expect(app.getById(/^error-/)).toHaveCount(1);
    await expect(app.getById(/^result-/).filter({ hasNotText: '—' })).toHaveCount(0);
    await app.pressMenuAction('reset');
    await expect.poll(() => readScreen(app)).toEqual(defaultScreen);
    await app.pressAction('back');
  }
});

test('acceptance check 5: a 2.5 g sample of 100 × 100 mm is 250 GSM', async ({ app }) => {
  await app.openTool('gsm');
  await app.getField('sampleWeight').tap();
  await app.tapKeys('2', 'decimal', '5', 'next', '1', '0', '0', 'next', '1', '00');
  await expect(app.getResult('gsm')).toHaveText('250 GSM');
});

test('acceptance check 6: 500 kg of 120 GSM gives 5208 sheets of 1000 × 800 mm', async ({ app }) => {
  await app.openTool('reel-to-sheets');
  await app.fillFields({ reelWeight: '500', gsm: '120', width: '1', length: '1000x800' });
  await app.expectFieldValues({ length: '1000', width: '800' });
  await app.expectResults({ sheetCount: '5208' });
});

for (const fields of [
  { outerDiameter: '150', coreDiameter: '200' },
  { coreDiameter: '200', outerDiameter: '150' },
]) {
  test(`acceptance check 8: core 200 in diameter 150 is refused, ${Object.keys(fields)[1]} last`, async ({
    app,
  }) => {
    await app.openTool('reel-diameter');
    await app.fillFields(fields);
    await expect(app.getError('coreDiameter')).toHaveText('Core must be smaller than the outer diameter');
    await expect(app.getError('coreDiameter')).toBeInViewport();
    await app.expectResults({ reelWeight: '—' });
  });
}

for (const caseId of ['reel-to-sheets-random-0-6', 'two-ply-roll-random-0-2']) {
  test(`${caseId} shows the residual's error when the reel weight is edited last`, async ({ app }) => {
    await app.openCase(getCase(caseId));
    await app.fillFields({ reelWeight: '1' });
    await expect(app.getError('residualWeight')).toHaveText('Residual must be less than the reel weight');
    await app.expectResults({ netWeight: '—' });
  });
}

test("a roll mode neither validates nor loses the other mode's field", async ({ app }) => {
  const testCase = getCase('two-ply-roll-random-0-2');
  await app.openCase(testCase);
  await app.enterCase({ options: { mode: 'gsm' }, fields: { rollLength: '1..5' } });
  await app.expectResults({ pricePerRoll: '—' });
  await app.chooseOption('mode', 'reelWeight');
  await app.expectResults(testCase.expected);
  await app.saveCalculation();
  await app.chooseOption('mode', 'gsm');
  await app.expectFieldValues({ rollLength: '1..5' });
});

for (const [tool, expected, prompt, firstRate] of [
  ['sheet', { pieceWeight: '369.6', unitPrice: '—' }, 'conversion cost', 'layers.0.ratePerKg'],
  ['two-ply-roll', { netWeight: '31.200', pricePerRoll: '—' }, 'conversion cost', 'linerRatePerKg'],
  ['plant-costing', { boxWeight: '364.6', unitPrice: '—' }, 'overhead', 'layers.0.ratePerKg'],
]) {
  test(`${tool} without rates shows its weight and asks for them`, async ({ app }) => {
    await app.openTool(tool);
    await app.expectResults(expected);
    await expect(app.getById('prompt-price')).toHaveText(`Enter paper rates and ${prompt}`);
    await app.pressAction('addToQuote');
    await expect(app.getField(firstRate)).toBeFocused();
  });
}

test('board tools use the flute factors from Settings, and a saved roll can be shown as saved', async ({
  app,
}) => {
  await app.openTool('two-ply-roll');
  await app.saveCalculation();
  await app.openRoute('/settings/flutes');
  await app.fillFields({ 'fluteFactors.B': '1.40' });
  await app.pressAction('save');
  await expect(app.getById('snackbar')).toBeVisible();

  for (const [tool, expected] of [
    ['sheet', { boardGsm: '468' }],
    ['plant-costing', { boardGsm: '468' }],
    ['two-ply-roll', { combinedGsm: '318' }],
  ]) {
    await app.openTool(tool);
    await app.expectResults(expected);
  }
  await reopenOnlyRecord(app);
  await expect(app.getById('notice-repricing')).toContainText('B flute factor: 1.35 → 1.4');
  await app.expectResults({ combinedGsm: '318' });
  await app.pressAction('showAsSaved');
  await app.expectResults({ combinedGsm: '312' });
});

for (const [caseId, quantity, unitPrice] of [
  ['sheet-random-0-0', '1000', '3.15'],
  ['two-ply-roll-random-0-2', '1', '19304.93'],
  ['plant-costing-random-0-3', '1', '40.39'],
]) {
  test(`Add to Quote copies the price of ${caseId}`, async ({ app }) => {
    await app.openCase(getCase(caseId));
    await app.pressAction('addToQuote');
    await app.expectFieldValues({ 'lines.0.quantity': quantity, 'lines.0.unitPrice': unitPrice });
  });
}
