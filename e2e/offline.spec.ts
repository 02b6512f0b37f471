import { expect } from '@playwright/test';
import uniqBy from 'lodash/uniqBy';
import { TOOLS } from '../src/store/domain/calculation';
import { getCase, otherCalculatorCases } from '../test/cases';
import { test } from './support/app';
import { shareDocument } from './support/quotations';

test('acceptance check 10: every calculator, Save, search and quoting work offline', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await app.openRoute('/');
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  for (const testCase of [getCase('reference-carton'), ...uniqBy(otherCalculatorCases, 'tool')]) {
    await app.pressAction(`open-${testCase.tool}`);
    await expect(app.getById('action-save')).toBeVisible();
    await app.enterCase(testCase);
    await app.fillFields({ title: `Offline ${testCase.tool}` });
    await app.expectResults(testCase.expected);
    await app.saveCalculation();
    await app.pressAction('back');
  }

  await app.getById('tab-history').click();
  const rows = app.getById('row-record');
  await expect(rows).toHaveCount(TOOLS.length);
  await app.fillFields({ search: 'offline carton' });
  await expect(rows).toHaveCount(1);
  await rows.click();
  await app.pressAction('addToQuote');
  await app.fillFields({ clientName: 'Tile Works' });
  const { html } = await shareDocument(app);
  expect(html).toContain('210,300.00');
  expect(await app.selectRows('SELECT number, total FROM quotations')).toEqual([
    { number: 'Q-0001', total: '210300.00' },
  ]);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
