import { expect } from '@playwright/test';
import { getCase } from '../../test/cases';

export async function openCartonCase(app, caseId) {
  await app.openCase(getCase(caseId));
}

export async function reopenLatestCarton(app) {
  await app.openRoute('/');
  await app.getById('row-recentCarton').first().click();
  await expect(app.getField('length')).toBeVisible();
}

/** Adds the layer's GSM and rate to the paper list as `paperName`, which links the layer to it. */
export async function addPaperFromLayer(app, layerIndex, paperName) {
  await app.getById(`select-layers.${layerIndex}.paper`).click();
  await app.pressAction('addPaper');
  await app.fillFields({ 'paper.name': paperName });
  await app.pressAction('confirm');
  await expect(app.getById(`select-layers.${layerIndex}.paper`)).toContainText(paperName);
}

export async function adjustPaperRates(app, amount, options = {}) {
  await app.openRoute('/settings/papers');
  await app.pressAction('adjustRates');
  await app.enterCase({ options, fields: { amount } });
  await app.pressAction('confirm');
  await expect(app.getById('snackbar')).toContainText('changed');
}
