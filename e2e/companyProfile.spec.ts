import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/app';
import {
  createImageFile,
  openSampleQuotation,
  pickImage,
  saveEditor,
  saveProfile,
  setUpCompany,
  shareDocument,
  startQuotation,
} from './support/quotations';

function listImageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('previewImage.')));
}

test('keeps the profile across a reload, and a new prefix continues the sequence', async ({ app, page }) => {
  await openSampleQuotation(app);
  const fields = {
    name: 'Sample Boxes',
    address: 'Plot 4\nIndustrial Area',
    phone: '+91 00000',
    taxNumbers: 'GSTIN 00',
    quotePrefix: 'SB/27/',
  };
  await setUpCompany(app, fields);
  await page.reload();
  await app.expectFieldValues(fields);
  await expect(app.getById('hint-quotePrefix')).toContainText('SB/27/0002');
  await startQuotation(app);
  await saveEditor(app);
  expect((await shareDocument(app)).fileName).toBe('SB-27-0002 Acme Foods.html');
  await app.pressAction('back');
  await expect(app.getById('row-quotation').filter({ hasText: /SB\/27\/0002|Q-0001/ })).toHaveCount(2);
});

test('replaces and removes images, and deletes their files only on Save', async ({ app, page }) => {
  await setUpCompany(app, {}, { logo: [400, 100], stamp: [200, 200] });
  const previousKeys = await listImageKeys(page);
  await page.reload();
  await pickImage(app, 'logo', await createImageFile(page, 100, 100));
  await app.pressAction('remove-stamp');
  await expect.poll(() => listImageKeys(page)).toHaveLength(3);
  await saveProfile(app);
  const keys = await listImageKeys(page);
  expect(keys).toHaveLength(1);
  expect(previousKeys).not.toContain(keys[0]);
});

test('a missing image is reported in the profile and left out of the PDF', async ({ app, page }) => {
  await setUpCompany(app, { name: 'Sample Boxes' }, { logo: [400, 100] });
  await page.evaluate(([key]) => localStorage.removeItem(key), await listImageKeys(page));
  await page.reload();
  await expect(app.getById('notice-logo')).toBeVisible();
  await startQuotation(app);
  const { html } = await shareDocument(app);
  expect(html).toContain('Sample Boxes');
  expect(html).not.toContain('<img');
});

test('refuses a file that is too large or is no image, and keeps the current logo', async ({
  app,
}, testInfo) => {
  await setUpCompany(app, {}, { logo: [400, 100] });
  const filePath = testInfo.outputPath('logo.png');
  await writeFile(filePath, Buffer.alloc(25 * 1024 * 1024 + 1));
  await pickImage(app, 'logo', filePath);
  await expect(app.getError('logo')).toHaveText('Choose an image of at most 25 MB.');
  await writeFile(filePath, 'not an image');
  await pickImage(app, 'logo', filePath);
  await expect(app.getError('logo')).toContainText('Could not use that image');
  await expect(app.getById('image-logo')).toBeVisible();
});

test('the editor leads to the profile while there is no letterhead, and keeps its contents', async ({
  app,
}) => {
  await startQuotation(app);
  await app.pressAction('openCompany');
  await app.fillFields({ name: 'Sample Boxes ' });
  await saveProfile(app);
  await app.pressAction('back');
  await app.expectFieldValues({ clientName: 'Acme Foods' });
  await expect(app.getById('notice-letterhead')).toBeHidden();
  expect((await shareDocument(app)).html).toContain('For Sample Boxes');
});
