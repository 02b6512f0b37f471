import * as fc from 'fast-check';
import { collectFieldErrors } from './input/fieldSchemas';
import { createLiveTotalsCalculator } from './liveTotals';
import { CANONICAL_FORMAT } from './numberFormat';
import { openQuotation } from './openQuotation';
import { calculateQuotationTotals, formatQuotationNumber, hasSameValues } from './quotation';
import { createQuotationDocument } from './quotationDocument';
import { createQuotationSchema } from './quotationSchema';

const openOptions = { lineId: 'copy', numberFormat: CANONICAL_FORMAT, currency: '$', today: '2026-03-10' };
const emptySources = { quotation: null, latestTerms: null, calculation: null };
const line = { id: 'line', calculationId: null, description: 'Carton', quantity: '1000', unitPrice: '21.03' };
const values = { ...openQuotation(emptySources, openOptions).values, clientName: 'Acme', lines: [line] };

const formatScaled = (integer, scale) =>
  String(integer)
    .padStart(scale + 1, '0')
    .replace(new RegExp(`(?=\\d{${scale}}$)`), '.');
const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

test('the editor, storage and the PDF give the totals of integer arithmetic', () => {
  const calculateLiveTotals = createLiveTotalsCalculator();
  const letterhead = { name: '', address: '', phone: '', taxNumbers: '', logoUrl: null, stampUrl: null };
  const pairArbitrary = fc.tuple(fc.bigInt(1n, 100_000_000n), fc.bigInt(0n, 10_000_000_000_000n));
  fc.assert(
    fc.property(fc.array(pairArbitrary, { minLength: 1 }), fc.bigInt(0n, 500_000n), (pairs, taxRate) => {
      const lines = pairs.map(([quantity, price], index) => ({
        ...line,
        id: String(index),
        quantity: String(quantity),
        unitPrice: formatScaled(price, 4),
      }));
      const quotation = {
        ...values,
        lines,
        taxPct: formatScaled(taxRate, 3),
        number: 'Q-0001',
        currency: '$',
      };
      const lineTotals = pairs.map(([quantity, price]) => divideHalfUp(quantity * price, 100n));
      const subtotal = lineTotals.reduce((sum, lineTotal) => sum + lineTotal);
      const tax = divideHalfUp(subtotal * taxRate, 100_000n);
      const expectedTotals = [subtotal, tax, subtotal + tax].map((amount) => formatScaled(amount, 2));
      for (const totals of [calculateQuotationTotals(quotation), calculateLiveTotals(quotation)])
        expect(Object.values(totals).map((amount) => amount.toFixed(2))).toEqual(expectedTotals);

      const { html } = createQuotationDocument(quotation, {
        letterhead,
        numberFormat: CANONICAL_FORMAT,
        pageSize: 'A4',
      });
      expect(html.replaceAll(',', '').match(/(?<=\$)[\d.]+/g)).toEqual([
        ...lines.flatMap(({ unitPrice }, index) => [
          unitPrice.replace(/0{1,2}$/, ''),
          formatScaled(lineTotals[index], 2),
        ]),
        ...expectedTotals,
      ]);
    }),
  );
});

test('a number identifies its sequence value under any prefix', () => {
  expect(formatQuotationNumber('Q-', 7)).toBe('Q-0007');
  expect(formatQuotationNumber('Q-1', 1)).toBe('Q-1-0001');
  fc.assert(
    fc.property(fc.stringMatching(/^[Q\d/-]*$/), fc.integer({ min: 1 }), (prefix, sequence) => {
      expect(Number(formatQuotationNumber(prefix, sequence).match(/\d+$/))).toBe(sequence);
    }),
  );
});

test('the schema normalises text, and reports a cached line error at the line’s current index', () => {
  const schema = createQuotationSchema(CANONICAL_FORMAT);
  expect(
    schema.parse({ ...values, clientName: ' Acme ', taxPct: '', lines: [{ ...line, unitPrice: '21.030' }] }),
  ).toEqual(values);
  const invalidLine = { ...line, id: 'invalid', unitPrice: '1,250' };
  const listErrors = (lines) => collectFieldErrors(schema.safeParse({ ...values, lines }).error.issues);
  const expectedError = { message: '1250 or 1.25?', corrections: ['1250', '1.25'] };
  expect(listErrors([line, invalidLine])).toEqual({ 'lines.1.unitPrice': expectedError });
  expect(listErrors([invalidLine])).toEqual({ 'lines.0.unitPrice': expectedError });
  expect(listErrors(Array(201).fill(line)).lines.message).toBe('A quotation holds at most 200 lines');
});

test.each([
  { notes: 'Edited' },
  { lines: [] },
  ...['description', 'quantity', 'unitPrice'].map((name) => ({ lines: [{ ...line, [name]: '5' }] })),
])('detects the edit %j', (changes) => {
  expect(hasSameValues({ ...values, lines: [{ ...line }] }, values)).toBe(true);
  expect(hasSameValues({ ...values, ...changes }, values)).toBe(false);
});

describe('openQuotation', () => {
  const quoteLine = { description: 'Carton 241.3 × 300 mm', quantity: '1000', unitPrice: '0.4275' };
  const calculation = { id: 'carton', customer: 'Acme Foods', currency: '€', quoteLine };

  test('copies the customer, the currency and the line, with its description in the active number format', () => {
    const state = openQuotation(
      { ...emptySources, calculation },
      { ...openOptions, numberFormat: '1.234.567,89' },
    );
    expect(state).toMatchObject({ currency: '€', values: { clientName: 'Acme Foods', validityDays: '30' } });
    expect(state.values.lines).toEqual([
      { ...quoteLine, id: 'copy', calculationId: 'carton', description: 'Carton 241,3 × 300 mm' },
    ]);
  });

  test.each([
    ['deleted', 'missing', 1],
    ['no price', { ...calculation, quoteLine: null }, 1],
    ['priced in ₹', { ...calculation, currency: '₹' }, 1],
    ['at most 200 lines', calculation, 200],
  ])('refuses a line with the reason "%s"', (reason, candidate, lineCount) => {
    const quotation = { ...values, currency: '€', lines: Array(lineCount).fill(line) };
    const state = openQuotation({ ...emptySources, quotation, calculation: candidate }, openOptions);
    expect(state.refusalMessage).toContain(reason);
    expect(state.values.lines).toHaveLength(lineCount);
  });
});
