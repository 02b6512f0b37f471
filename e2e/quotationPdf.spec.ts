import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import { createSampleQuotation } from '../dev/sampleRecords';
import { CANONICAL_FORMAT } from '../src/store/domain/numberFormat';
import { createQuotationDocument } from '../src/store/domain/quotationDocument';
import { test } from './support/app';
import {
  addLine,
  createLines,
  openSampleQuotation,
  setUpCompany,
  shareDocument,
  startQuotation,
} from './support/quotations';

const BLANK_LETTERHEAD = { name: '', address: '', phone: '', taxNumbers: '', logoUrl: null, stampUrl: null };

/** Replaces the page's content with `html`, prints it, and reads the text of each PDF page back. */
async function printPdf(page, html) {
  await page.goto('about:blank');
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const { text } = await extractText(new Uint8Array(pdf));
  return { pdf, pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')) };
}

test('acceptance check 9: two lines at 17% tax give the right totals, and a PDF with logo and stamp', async ({
  app,
  page,
}) => {
  await setUpCompany(app, { name: 'Sample Boxes' }, { logo: [3000, 200], stamp: [300, 200] });
  await startQuotation(app);
  await addLine(app, 1, ['Pad', '2500', '1.4275']);
  await app.fillFields({ taxPct: '17', poNumber: 'PO-881' });
  await app.expectResults({ subtotal: '24598.75', tax: '4181.79', total: '28780.54' });

  const { fileName, html } = await shareDocument(app);
  expect(fileName).toBe('Q-0001 Acme Foods.html');
  await app.pressAction('preview');
  await expect(app.getById('preview-document')).toHaveAttribute('srcdoc', html);

  const { pdf, pageTexts } = await printPdf(page, html);
  expect(pageTexts).toHaveLength(1);
  for (const text of [
    'Sample Boxes',
    'PO-881',
    'Pad 2,500 $1.4275 $3,568.75',
    'Subtotal $24,598.75 Tax (17%) $4,181.79 Total $28,780.54',
  ])
    expect(pageTexts[0]).toContain(text);
  const imageObjects = [...pdf.toString('latin1').matchAll(/\/Image\s+\/Width (\d+)\s+\/Height (\d+)/g)];
  expect(new Set(imageObjects.map(([, width, height]) => `${width} × ${height}`))).toEqual(
    new Set(['600 × 40', '300 × 200']),
  );
});

for (const [locale, pageWidthPt] of [
  ['en-US', 612],
  ['en-IN', 595],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const lineCount of [1, 30, 200]) {
      test(`prints ${lineCount} lines whole, with the editor’s totals`, async ({ app, page }) => {
        const lines = createLines(lineCount);
        await openSampleQuotation(app, { lines });
        const [subtotal, tax, total] = await Promise.all(
          ['subtotal', 'tax', 'total'].map((name) => app.getResult(name).textContent()),
        );
        const { pdf, pageTexts } = await printPdf(page, (await shareDocument(app)).html);

        for (const [index, { description, quantity, unitPrice }] of lines.entries()) {
          const rowText = `${index + 1} ${description} ${Number(quantity).toLocaleString('en-US')} $${Number(unitPrice)} $`;
          expect(
            pageTexts.filter((text) => text.includes(rowText)),
            rowText,
          ).toHaveLength(1);
        }
        expect(pageTexts.join('\n')).toContain(`Subtotal ${subtotal} Tax (17%) ${tax} Total ${total}`);
        expect(pageTexts.at(-1)).toContain('Authorised signature');
        const [, mediaBoxWidth] = pdf.toString('latin1').match(/MediaBox \[0 0 ([\d.]+)/);
        expect(Math.abs(mediaBoxWidth - pageWidthPt)).toBeLessThan(1);
      });
    }
  });
}

test('wherever the page breaks, the last page is not blank and the totals are not split', async ({
  page,
}) => {
  const letterhead = { ...BLANK_LETTERHEAD, name: 'Sample Boxes' };
  const pageCounts = new Set();
  for (let lineCount = 7; lineCount <= 32; lineCount++) {
    const { values } = createSampleQuotation('sample', { lines: createLines(lineCount) });
    const { html } = createQuotationDocument(
      { ...values, number: 'Q-0001', currency: '$' },
      { letterhead, numberFormat: CANONICAL_FORMAT, pageSize: 'A4' },
    );
    const { pageTexts } = await printPdf(page, html);
    expect(pageTexts.at(-1)).toContain('For Sample Boxes Authorised signature');
    expect(pageTexts.find((text) => text.includes('Subtotal'))).toMatch(/Subtotal .+ Tax .+ Total /);
    pageCounts.add(pageTexts.length);
  }
  expect(pageCounts).toEqual(new Set([1, 2, 3]));
});

test('markup prints literally in every text field', async ({ app, page }) => {
  const markup = 'A&B <b>Exports</b>';
  const createFields = (...names) => Object.fromEntries(names.map((name) => [name, `${name} ${markup}`]));
  const companyFields = createFields('name', 'address', 'phone', 'taxNumbers', 'quotePrefix');
  const quotationFields = createFields(
    'clientName',
    'clientContact',
    'clientAddress',
    'poNumber',
    'paymentTerms',
    'deliveryTerms',
    'notes',
    'lines.0.description',
  );
  await setUpCompany(app, companyFields);
  await app.openRoute('/settings');
  await app.pressAction('openPricingDefaults');
  await app.fillFields({ currency: markup });
  await app.pressAction('confirm');
  await expect(app.getById('action-openPricingDefaults')).toContainText(markup);
  await startQuotation(app);
  await app.fillFields(quotationFields);

  const { html } = await shareDocument(app);
  expect(html).not.toMatch(/<b>|A&B/);
  const printedText = (await printPdf(page, html)).pageTexts.join('').replaceAll(' ', '');
  for (const text of [...Object.values({ ...companyFields, ...quotationFields }), `Total ${markup}21,030.00`])
    expect(printedText).toContain(text.replaceAll(' ', ''));
});

test('prints ₹, Urdu, Hindi and a long address', async ({ page }) => {
  const address = Array.from({ length: 40 }, (_value, index) => `Sector${index}`).join(' ');
  const { values } = createSampleQuotation('sample', { clientName: 'کمال', notes: 'कमल' });
  const { html } = createQuotationDocument(
    { ...values, number: 'Q-0001', currency: '₹' },
    { letterhead: { ...BLANK_LETTERHEAD, address }, numberFormat: '12,34,567.89', pageSize: 'A4' },
  );
  const [pageText] = (await printPdf(page, html)).pageTexts;
  expect(pageText).toContain(address);
  expect(pageText).toMatch(/Total ₹ ?\d/);
  // A PDF holds shaped glyphs in visual order, so each letter is looked up on its own.
  for (const letter of 'کمالकमल') expect(pageText.normalize('NFKC')).toContain(letter);
});
