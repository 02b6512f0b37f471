import { expect } from '@playwright/test';
import { constantFrom, sample } from 'fast-check';
import lengthCases from '../test/cases/length-entry.json';
import { test } from './support/app';
import { openCartonCase, reopenLatestCarton } from './support/carton';

test.beforeEach(({ app }) => app.openTool('carton'));

test('every length case reads the same through the screen', async ({ app }) => {
  await app.fillFields({ width: '100' });
  for (const { text, unit, expectedMm } of lengthCases.filter((lengthCase) => !lengthCase.numberFormat)) {
    await app.chooseOption('unit', unit);
    await app.fillFields({ height: text });
    await app.getField('height').blur();
    await expect(app.getError('height'), text).toHaveCount(expectedMm ? 0 : 1);
    // The offset keeps a float's error from rounding an exact tie down.
    const expectedWidth = Number((Number(expectedMm) + 100.000001).toFixed(2));
    await app.expectResults({ sheetSizeMm: expectedMm ? `1035 × ${expectedWidth}` : '—' });
  }
});

test('a likely meaning is one tap away', async ({ app }) => {
  await app.fillFields({ length: '91/2' });
  await expect(app.getError('length')).toHaveText('Did you mean 9 1/2?');
  await app.pressAction('correct-0');
  await expect(app.getField('length')).toHaveAccessibleName('Length, in');
  await expect(app.getById('hint-length')).toHaveText('241.3 mm');

  await app.fillFields({ 'layers.0.ratePerKg': '1,250' });
  await expect(app.getError('layers.0.ratePerKg')).toHaveText('1250 or 1.25?');
  await app.pressAction('correct-1');
  await app.expectFieldValues({ length: '9 1/2', 'layers.0.ratePerKg': '1.25' });
});

test('unfinished text shows its message only after blur', async ({ app }) => {
  for (const text of ['', '0', '9 1/']) {
    await app.fillFields({ width: text });
    await app.expectResults({ boardGsm: '—' });
    await expect(app.getError('width')).toHaveCount(0);
    await app.getField('width').blur();
    await expect(app.getError('width')).toBeVisible();
  }
});

test('a whole size fills all three fields on paste, blur or Next, never in mid-typing', async ({
  app,
  page,
}) => {
  await app.getField('length').tap();
  await page.keyboard.insertText('9½ × 6¼ × 3⅜');
  await app.expectFieldValues({ length: '9 1/2', width: '6 1/4', height: '3 3/8' });

  await page.keyboard.type('410x310x255');
  await app.expectFieldValues({ length: '410x310x255', height: '3 3/8' });
  await expect(app.getError('length')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await app.expectFieldValues({ length: '410', width: '310', height: '255' });

  await app.getField('length').tap();
  await app.tapKeys(...'40', 'times', ...'30', 'times', ...'25', 'cm', 'next');
  await app.expectResults({ sheetSizeMm: '1435 × 550' });
});

test('an invalid part of a size leaves the other fields alone', async ({ app }) => {
  await app.fillFields({ length: '500 x 3o0 x 200' });
  await expect(app.getError('length')).toContainText('Width:');
  await app.getField('length').blur();
  await app.expectFieldValues({ width: '300', height: '250' });
});

test('a 1 MB paste is refused with the limit', async ({ app }) => {
  await app.expandSections();
  await app.fillFields({ length: '4'.repeat(1_000_000), title: 'a'.repeat(1_000_000) });
  await expect(app.getError('length')).toHaveText('Use at most 64 characters');
  await expect(app.getError('title')).toHaveText('Use at most 200 characters');
});

test('no sequence of unit switches, focus, blur, save and reload changes a result', async ({ app, page }) => {
  await openCartonCase(app, 'production-random-6');
  await app.fillFields({ width: '320mm', height: '13.7 cm' });
  await app.saveCalculation();
  const readResults = () => page.getByTestId(/^result-/).allTextContents();
  const expectedResults = await readResults();
  const steps = {
    switchToMm: () => app.chooseOption('unit', 'mm'),
    switchToInches: () => app.chooseOption('unit', 'in'),
    focusWidth: () => app.getField('width').focus(),
    focusLength: () => app.getField('length').focus(),
    blurField: () => page.evaluate(() => document.activeElement.blur()),
    async saveAndReload() {
      const countRecords = async () => (await app.selectRows('SELECT id FROM calculations')).length;
      const previousCount = await countRecords();
      await app.pressMenuAction('saveAsNew');
      await expect.poll(countRecords).toBe(previousCount + 1);
      await reopenLatestCarton(app);
    },
  };
  const rollWeight = await app.getResult('rollWeight').textContent();
  for (const stepName of sample(constantFrom(...Object.keys(steps)), { seed: 3, numRuns: 40 })) {
    await steps[stepName]();
    await expect(app.getResult('rollWeight')).toHaveText(rollWeight);
  }
  await app.enterCase({ options: { unit: 'in' }, fields: {} });
  await expect.poll(readResults).toEqual(expectedResults);
});
