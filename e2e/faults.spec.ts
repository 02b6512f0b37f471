import { expect } from '@playwright/test';
import { saveSampleRecords } from '../dev/sampleRecords';
import { App, test } from './support/app';
import { seedDatabase } from './support/seed';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Makes the carton screen throw while it parses its default length, until `window.isRenderFailing` is cleared. */
function injectRenderFailure() {
  const { replace } = String.prototype;
  window.isRenderFailing = true;
  // eslint-disable-next-line no-extend-native
  String.prototype.replace = function (...parameters) {
    if (window.isRenderFailing && String(this) === '400') throw new Error('Injected render failure');
    return replace.apply(this, parameters);
  };
}

test('an unknown route shows the not-found screen, which leads to the hub', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  for (const action of ['leave', 'back']) {
    await app.openRoute('/calculators/unknown');
    await expect(getHeading(page, 'Page not found')).toHaveCSS('color', 'rgb(242, 237, 230)');
    await app.pressAction(action);
    await expect(app.getById('action-open-carton')).toBeVisible();
  }
});

test('a link to a deleted record shows the not-found screen', async ({ app, page }) => {
  for (const route of ['/calculators/carton?id=deleted', '/quotes/deleted', '/quotes/deleted/preview']) {
    await app.openRoute(route);
    await expect(getHeading(page, 'Record not found')).toBeVisible();
    await app.pressAction('leave');
    await expect(app.getById('tab-history')).toBeVisible();
  }
});

for (const entry of ['the hub', 'a link']) {
  test(`the error boundary leads back from a screen that was opened from ${entry}`, async ({ app, page }) => {
    await page.addInitScript(injectRenderFailure);
    await app.openRoute(entry === 'a link' ? '/calculators/carton' : '/');
    if (entry === 'the hub') await app.pressAction('open-carton');
    await expect(getHeading(page, 'Something went wrong')).toBeVisible();

    await app.pressAction('leave');
    await expect(app.getById('action-open-carton')).toBeVisible();
    await page.evaluate(() => (window.isRenderFailing = false));
    await app.pressAction('open-carton');
    await app.expectResults({ boardGsm: '462' });
    await app.pressAction('back');
    await expect(app.getById('action-open-carton')).toBeVisible();
  });
}

test('a database from a newer version is kept, and Retry opens it once it is supported', async ({
  app,
  page,
}) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 3));
  const [{ user_version: supportedVersion }] = await app.selectRows('PRAGMA user_version');
  await app.executeSql('PRAGMA user_version = 99');
  await app.openRoute('/history');
  await expect(page.getByText('A newer version of Flutewise saved them')).toBeVisible();
  await app.pressAction('retry');
  await expect(getHeading(page, 'Could not open your records')).toBeVisible();
  expect(await app.selectRows('PRAGMA user_version')).toEqual([{ user_version: 99 }]);

  await app.executeSql(`PRAGMA user_version = ${supportedVersion}`);
  await app.pressAction('retry');
  await expect(app.getById('row-record')).toHaveCount(3);
});

test('Retry opens a database that another tab had locked', async ({ app, page, context }) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 3));
  const secondApp = new App(await context.newPage());
  await secondApp.openRoute('/history');
  await expect(getHeading(secondApp.page, 'Could not open your records')).toBeVisible();
  await page.close();
  await secondApp.pressAction('retry');
  await expect(secondApp.getById('row-record')).toHaveCount(3);
});

test('a reload straight after a write opens the database with that write', async ({ app }) => {
  const writeCount = 6;
  for (let index = 0; index < writeCount; index++) {
    await app.openTool('carton');
    await app.saveCalculation();
  }
  await app.openRoute('/history');
  await expect(app.getById('row-record')).toHaveCount(writeCount);
});

test('a reload during a transaction rolls it back', async ({ app }) => {
  await seedDatabase(app, (database) => saveSampleRecords(database, 4));
  await app.executeSql('BEGIN IMMEDIATE; DELETE FROM calculations; DELETE FROM quotations');
  await app.openRoute('/history');
  await expect(app.getById('row-record')).toHaveCount(4);
  expect(await app.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
