import { expect } from '@playwright/test';
import { otherCalculatorCases } from '../../test/cases';
import { addPaperFromLayer, adjustPaperRates, openCartonCase, reopenLatestCarton } from './carton';

const LONG_NAME = 'International Fresh Produce Exporters and Cold Storage Private Limited, Unit 2';

/** Each tour starts from an empty app and calls `inspect(name)` in every state that it reaches. */
export const SCREEN_TOURS = {
  async empty(app, inspect) {
    for (const route of [
      '',
      'history',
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

  async tools(app, inspect) {
    for (const testCase of otherCalculatorCases.filter(({ id }) => id.includes('random-1'))) {
      await app.openTool(testCase.tool);
      if (testCase.tool !== 'deckle') await app.enterCase(testCase);
      await inspect(testCase.id);
    }
  },
};
