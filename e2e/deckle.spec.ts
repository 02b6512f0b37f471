import { expect } from '@playwright/test';
import { getCase } from '../test/cases';
import { createDeckleCase, createDeckleProblem, enumerateCombinations } from '../test/deckleReference';
import { test } from './support/app';

const getRows = (app) => app.getById(/^result-combinations\.\d+\.widths$/);

test('acceptance check 7: reel 1600 with widths 500 and 550 lists the pairs by trim', async ({ app }) => {
  await app.openCase(getCase('deckle-2-knives'));
  await expect(getRows(app)).toHaveText(['550 + 550 mm', '550 + 500 mm', '500 + 500 mm']);
  await app.chooseOption('knifeCount', '3');
  await app.expectResults({
    'combinations.0.widths': '550 + 500 + 500',
    'combinations.0.reelWidth': '1600',
    'combinations.0.used': '1550',
    'combinations.0.trim': '50',
    'combinations.0.trimPct': '3.13',
  });
});

test('says when no combination fits', async ({ app, page }) => {
  await app.openTool('deckle');
  await app.fillFields({ 'reelWidths.0': '900' });
  await expect(page.getByText('No combination fits these widths')).toBeVisible();
  await app.expectResults({ combinationCount: '0' });
});

test('adds a width for the keypad, and removes the chosen one', async ({ app }) => {
  await app.openTool('deckle');
  await expect(app.getById(/^field-(reel|order)Widths/)).toHaveCount(3);
  await app.pressAction('addOrderWidth');
  await expect(app.getField('orderWidths.2')).toBeFocused();
  await expect(app.getById(/^error-/)).toHaveCount(0);
  await app.tapKeys('7', '6', '0');
  await app.expectResults({ 'combinations.0.widths': '820 + 760' });

  await app.pressAction('remove-orderWidths.1');
  await app.expectFieldValues({ 'orderWidths.0': '750', 'orderWidths.1': '760' });
  await app.pressAction('remove-orderWidths.0');
  await expect(getRows(app)).toHaveText(['760 + 760 mm']);
  await expect(app.getById(/^action-remove-/)).toHaveCount(0);

  await app.pressAction('addOrderWidth');
  await expect(app.getField('orderWidths.1')).toHaveValue('');
  await app.pressAction('save');
  await expect(app.getError('orderWidths.1')).toHaveText('Enter a value');
  await app.pressAction('remove-orderWidths.1');
  await app.saveCalculation();
});

test('Reset shortens the lists, and Undo restores them', async ({ app }) => {
  const testCase = getCase('deckle-random-0-8');
  await app.openCase(testCase);
  await app.pressMenuAction('reset');
  await expect(app.getById(/^field-(reel|order)Widths/)).toHaveCount(3);
  await app.pressAction('undo');
  await app.expectFieldValues(testCase.fields);
  await app.expectResults(testCase.expected);
});

test('removing a width changes a saved record', async ({ app }) => {
  await app.openTool('deckle');
  await app.saveCalculation();
  await app.pressAction('remove-orderWidths.1');
  await app.pressAction('save');
  await app.pressAction('confirm');
  await expect(app.getById('snackbar')).toContainText('Updated in History');
  const rows = await app.selectRows('SELECT inputs FROM calculations');
  expect(rows.map((row) => JSON.parse(row.inputs).orderWidths)).toEqual([[{ text: '750', unit: 'mm' }]]);
});

test('the unit switch changes no combination, even an exact fit', async ({ app }) => {
  await app.openTool('deckle');
  await app.fillFields({ 'orderWidths.0': '760' });
  await app.chooseOption('unit', 'in');
  await app.expectResults({ 'combinations.0.widths': '32.28 + 29.92', 'combinations.0.trimPct': '1.25' });
});

test('keeps each focused field above the keypad on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const testCase = getCase('deckle-random-1-8');
  await app.openCase(testCase);
  await app.getField('reelWidths.0').tap();
  for (const name of Object.keys(testCase.fields)) {
    await expect(app.getField(name)).toBeFocused();
    await expect(app.getField(name)).toBeInViewport({ ratio: 1 });
    await app.tapKeys('next');
  }
});

test('at its limits it names each limit, and virtualises the best 500', async ({ app, page }) => {
  const problem = createDeckleProblem(20, 40);
  await app.openCase(createDeckleCase(problem));
  await app.pressAction('addOrderWidth');
  await expect(app.getError('orderWidths')).toHaveText('Use at most 40 ordered widths');
  await expect(app.getError('orderWidths')).toBeInViewport();
  await app.pressAction('addReelWidth');
  await expect(app.getError('reelWidths')).toHaveText('Use at most 20 reel widths');
  await expect(app.getById(/^field-(reel|order)Widths/)).toHaveCount(60);
  expect(await getRows(app).count()).toBeLessThan(100);

  await page.getByText('Best 500 of 246,000').scrollIntoViewIfNeeded();
  await expect(app.getById('section-details')).toBeInViewport();
  await page.mouse.move(195, 200);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.getResult('combinations.499.widths').count()).toBe(1);
  }).toPass({ intervals: [50] });
  const expectedWidths = enumerateCombinations(problem)[499].widths.join(' + ');
  await expect(app.getResult('combinations.499.widths')).toHaveText(`${expectedWidths} mm`);
  expect(await getRows(app).count()).toBeLessThan(100);
});

test('one Undo restores consecutively removed widths', async ({ app }) => {
  await app.openTool('deckle');
  await app.pressAction('addOrderWidth');
  await app.fillFields({ 'orderWidths.2': '300' });
  await app.pressAction('remove-orderWidths.0');
  await app.pressAction('remove-orderWidths.0');
  await expect(app.getById('snackbar')).toContainText('2 ordered widths removed');
  await app.pressAction('undo');
  await app.expectFieldValues({ 'orderWidths.0': '750', 'orderWidths.1': '820', 'orderWidths.2': '300' });
});

test('leaving with typed widths asks first', async ({ app, page }) => {
  await app.openRoute('/');
  await app.pressAction('open-deckle');
  await app.fillFields({ 'orderWidths.0': '640' });
  await app.pressAction('back');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await app.pressAction('cancel');
  await app.expectFieldValues({ 'orderWidths.0': '640' });
});
