import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createSampleQuotation } from '../../dev/sampleRecords';
import { saveQuotation } from '../../src/store/database/quotationRepository';
import { seedDatabase } from './seed';

export async function addLine(app, index, [description, quantity, unitPrice]) {
  await app.pressAction('addLine');
  await app.fillFields({
    [`lines.${index}.description`]: description,
    [`lines.${index}.quantity`]: quantity,
    [`lines.${index}.unitPrice`]: unitPrice,
  });
}

/** Leaves an unsaved quotation of one line in the editor. */
export async function startQuotation(app, clientName = 'Acme Foods') {
  await app.openRoute('/quotes');
  await app.pressAction('newQuotation');
  await app.fillFields({ clientName });
  await addLine(app, 0, ['Carton', '1000', '21.03']);
}

export async function saveEditor(app) {
  await app.pressAction('save');
  await expect(app.page.getByText('Saved', { exact: true })).toBeVisible();
}

export function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => ({
    id: `line-${index}`,
    calculationId: null,
    description: `Start${index}x ${'corrugated carton 400 × 300 × 250 mm, '.repeat(1 + (index % 4))}End${index}x`,
    quantity: String(1000 + index),
    unitPrice: `21.0${index}5`.slice(0, 7),
  }));
}

/** Opens the saved quotation with the id "sample". */
export async function openSampleQuotation(app, overrides = {}) {
  await seedDatabase(app, (database) => saveQuotation(database, createSampleQuotation('sample', overrides)));
  await app.openRoute('/quotes/sample');
  await expect(app.getField('clientName')).toBeVisible();
}

/** Presses Share, and returns what the browser stand-in downloads. */
export async function shareDocument(app) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.getById('action-share').tap();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), html: await readFile(await download.path(), 'utf8') };
}

/** Draws an outlined word on a transparent PNG. */
export async function createImageFile(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = Object.assign(canvas.getContext('2d'), {
        fillStyle: '#23408e',
        strokeStyle: '#23408e',
        lineWidth: size.height / 10,
        font: `bold ${size.height / 2}px sans-serif`,
        textAlign: 'center',
        textBaseline: 'middle',
      });
      context.strokeRect(0, 0, size.width, size.height);
      context.fillText('SAMPLE', size.width / 2, size.height / 2, size.width * 0.8);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return { name: 'sample.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

export async function pickImage(app, name, file) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressAction(`pick-${name}`);
  await (await chooserPromise).setFiles(file);
  await expect(app.getById(`action-pick-${name}`)).toBeEnabled();
}

export async function saveProfile(app) {
  await app.pressAction('save');
  await expect(app.getById('snackbar')).toHaveText('Company profile saved');
}

export async function setUpCompany(app, fields, imageSizes = {}) {
  await app.openRoute('/settings/company');
  await app.fillFields(fields);
  for (const [name, [width, height]] of Object.entries(imageSizes)) {
    await pickImage(app, name, await createImageFile(app.page, width, height));
    await expect(app.getById(`image-${name}`)).toBeVisible();
  }
  await saveProfile(app);
}
