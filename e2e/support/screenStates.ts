import { expect } from '@playwright/test';
import { otherCalculatorCases } from '../../test/cases';
import { addPaperFromLayer, adjustPaperRates, openCartonCase, reopenLatestCarton } from './carton';

const LONG_NAME = 'International Fresh Produce Exporters and Cold Storage Private Limited, Unit 2';

/** Each tour starts from an empty app and calls `inspect(name)` in every state that it reaches. */
export const SCREEN_TOURS = {
  async empty(app, inspect) {
    for (const route of [
      '',
      'quotes',
      'quotes/new',
      'quotes/deleted',
      'history',
      'settings/company',
      'settings',
      'settings/flutes',
      'settings/papers',
      'calculators/carton',
      'calculators/carton?id=deleted',
      'unknown',
    ]) {
      await app.openRoute(`/${route}`);
      await inspect(route || 'hub');
    }
    await app.openRoute('/settings');
    await app.pressAction('openPricingDefaults');
    await inspect('pricing defaults');
  },

  async carton(app, inspect) {
    await openCartonCase(app, 'production-random-6');
    await app.fillFields({
      quantity: '100000000',
      otherChargePerBox: '1234.5',
      title: LONG_NAME,
      customer: LONG_NAME,
    });
    await addPaperFromLayer(app, 0, LONG_NAME);
    await app.getField('width').tap();
    await inspect('keypad');
    await app.saveCalculation();
    await app.fillFields({ height: '115/16' });
    await inspect('correction');
    await app.getById('select-layers.1.flute').click();
    await inspect('paper picker');
    await app.pressAction('addPaper');
    await app.pressAction('confirm');
    await inspect('paper form');
    await adjustPaperRates(app, '3');
    await inspect('papers');
    await reopenLatestCarton(app);
    await inspect('repriced');
    await app.pressAction('openMenu');
    await inspect('menu');
    for (const [route, rowTestId] of [
      ['/', 'row-recentCarton'],
      ['/history', 'row-record'],
    ]) {
      await app.openRoute(route);
      await expect(app.getById(rowTestId)).toBeVisible();
      await inspect(rowTestId);
    }
  },

  async quotation(app, inspect) {
    await openCartonCase(app, 'export-on-900-reel');
    await app.fillFields({ customer: LONG_NAME });
    await app.pressAction('addToQuote');
    await app.pressAction('addLine');
    await app.fillFields({
      'lines.1.description': LONG_NAME,
      'lines.1.quantity': '100000000',
      'lines.1.unitPrice': '1234.5678',
    });
    await inspect('lines');
    await app.pressAction('save');
    await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
    await app.getResult('quoteNumber').scrollIntoViewIfNeeded();
    await inspect('editor');
    await app.pressAction('addCalculation');
    await inspect('calculation picker');
    await app.pressAction('closeDialog');
    await app.pressAction('preview');
    await expect(app.getById('action-print')).toBeVisible();
    await inspect('preview');
    await app.openRoute('/quotes');
    await expect(app.getById('row-quotation')).toBeVisible();
    await inspect('list');
    await reopenLatestCarton(app);
    await app.pressAction('addToQuote');
    await expect(app.getById('action-closeDialog')).toBeVisible();
    await inspect('draft picker');
  },

  async tools(app, inspect) {
    for (const testCase of otherCalculatorCases.filter(({ id }) => id.includes('random-1'))) {
      await app.openTool(testCase.tool);
      if (testCase.tool !== 'deckle') await app.enterCase(testCase);
      await inspect(testCase.id);
    }
  },
};
