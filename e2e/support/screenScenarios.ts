import { expect } from '@playwright/test';
import { otherCalculatorCases } from '../../test/cases';
import { addPaperFromLayer, adjustPaperRates, openCartonCase, reopenLatestCarton } from './carton';

const LONG_NAME = 'International Fresh Produce Exporters and Cold Storage Private Limited, Unit 2';

/** Each scenario starts from an empty app and calls `inspectState(name)` in every state that it reaches. */
export const SCREEN_SCENARIOS = {
  async empty(app, inspectState) {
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
      await inspectState(route || 'hub');
    }
    await app.openRoute('/settings');
    await app.pressAction('openPricingDefaults');
    await inspectState('pricing defaults');
  },

  async carton(app, inspectState) {
    await openCartonCase(app, 'production-random-6');
    await app.fillFields({
      quantity: '100000000',
      otherChargePerBox: '1234.5',
      title: LONG_NAME,
      customer: LONG_NAME,
    });
    await addPaperFromLayer(app, 0, LONG_NAME);
    await app.getField('width').tap();
    await inspectState('keypad');
    await app.saveCalculation();
    await app.fillFields({ height: '115/16' });
    await inspectState('correction');
    await app.getById('select-layers.1.flute').click();
    await inspectState('paper picker');
    await app.pressAction('addPaper');
    await app.pressAction('confirm');
    await inspectState('paper form');
    await adjustPaperRates(app, '3');
    await inspectState('papers');
    await reopenLatestCarton(app);
    await inspectState('repriced');
    await app.pressAction('openMenu');
    await inspectState('menu');
    for (const [route, rowTestId] of [
      ['/', 'row-recentCarton'],
      ['/history', 'row-record'],
    ]) {
      await app.openRoute(route);
      await expect(app.getById(rowTestId)).toBeVisible();
      await inspectState(rowTestId);
    }
  },

  async quotation(app, inspectState) {
    await openCartonCase(app, 'export-on-900-reel');
    await app.fillFields({ customer: LONG_NAME });
    await app.pressAction('addToQuote');
    await app.pressAction('addLine');
    await app.fillFields({
      'lines.1.description': LONG_NAME,
      'lines.1.quantity': '100000000',
      'lines.1.unitPrice': '1234.5678',
    });
    await inspectState('lines');
    await app.pressAction('save');
    await expect(app.getResult('quoteNumber')).toHaveText('Q-0001');
    await app.getResult('quoteNumber').scrollIntoViewIfNeeded();
    await inspectState('editor');
    await app.pressAction('addCalculation');
    await inspectState('calculation picker');
    await app.pressAction('closeDialog');
    await app.pressAction('preview');
    await expect(app.getById('action-print')).toBeVisible();
    await inspectState('preview');
    await app.openRoute('/quotes');
    await expect(app.getById('row-quotation')).toBeVisible();
    await inspectState('list');
    await reopenLatestCarton(app);
    await app.pressAction('addToQuote');
    await expect(app.getById('action-closeDialog')).toBeVisible();
    await inspectState('draft picker');
  },

  async tools(app, inspectState) {
    for (const testCase of otherCalculatorCases.filter(({ id }) => id.includes('random-1'))) {
      await app.openCase(testCase);
      await inspectState(testCase.id);
    }
  },
};
