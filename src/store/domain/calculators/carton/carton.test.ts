import { assert, constantFrom, integer, option, property, record } from 'fast-check';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import {
  createCaseValues,
  listErrorMessages,
  evaluateValues,
  extractNumberText,
} from '../../../../../test/calculatorCases';
import { cartonCases, getCase } from '../../../../../test/cases';
import { Decimal, sumDecimals } from '../../decimal';
import { createFormatter } from '../../format';
import { formatMixedNumber } from '../../length';
import { CANONICAL_FORMAT } from '../../numberFormat';
import { cartonCalculator } from './carton';

const formatter = createFormatter(CANONICAL_FORMAT, '');
const evaluateCase = (testCase) =>
  evaluateValues(cartonCalculator, createCaseValues(cartonCalculator, testCase));

function extendCase(testCase, fields, options = {}) {
  return { options: { ...testCase.options, ...options }, fields: { ...testCase.fields, ...fields } };
}

function listErrors(testCase) {
  return listErrorMessages(cartonCalculator, createCaseValues(cartonCalculator, testCase));
}

test.each(cartonCases)('$id matches to the last digit', (testCase) => {
  const { size, price, cuttingPlan, ...result } = evaluateCase(testCase).result;
  const resultTexts = {
    sheetSizeMm: formatter.formatLengths([size.sheetLength, size.sheetWidth], 'mm'),
    sheetSizeIn: formatter.formatLengths([size.sheetLength, size.sheetWidth], 'in'),
    boardGsm: formatter.formatGsm(result.boardGsm),
    boxWeight: formatter.formatGrams(result.boxWeightKg),
    totalBoxWeight: formatter.formatKilograms(result.totalBoxWeightKg),
    rollWeight: formatter.formatKilograms(result.rollWeightKg),
    materialCost: formatter.formatPrice(price.materialCost, price.unitPrice),
    conversionCost: formatter.formatPrice(price.conversionCost, price.unitPrice),
    unitPrice: formatter.formatPrice(price.unitPrice),
    total: formatter.formatAmount(price.total),
    upsCount: cuttingPlan.upsCount?.toFixed() ?? '',
    targetMarginPct: price.target ? formatter.formatPercentage(price.target.marginPct) : '',
  };
  expect(mapValues(resultTexts, extractNumberText)).toMatchObject(testCase.expected);
});

test('rounds an exact tie up when the reel width does not divide by the ups', () => {
  // Paper area 1.5 m × (1 / 3) m at 500 GSM and 4.02 per kg costs exactly 1.005.
  const fields = {
    length: '550',
    width: '200',
    height: '100',
    joint: '0',
    reelWidth: '1000',
    wastagePct: '0',
    marginPct: '0',
    conversionCostPerKg: '0',
    'layers.0.gsm': '188',
  };
  range(3).forEach((index) => (fields[`layers.${index}.ratePerKg`] = '4.02'));
  expect(evaluateCase({ fields }).result.price.unitPrice.toFixed()).toBe('1.01');
});

test('a reel that is too narrow names a width that is accepted', () => {
  const exportCase = getCase('export-on-900-reel');
  expect(listErrors(extendCase(exportCase, { reelWidth: '840', widthTrim: '20' }))).toEqual({
    reelWidth: 'Too narrow: this box needs at least 844 mm (33.23 in)',
  });
  expect(listErrors(extendCase(exportCase, { reelWidth: '33.23in', widthTrim: '20' }))).toEqual({});
});

test('the reel check is skipped, not crashed, by an error in another field', () => {
  const errors = listErrors(
    extendCase(getCase('export-on-900-reel'), { width: 'abc', title: 'a'.repeat(201) }),
  );
  expect(Object.keys(errors)).toEqual(['width', 'title']);
});

test('hidden layers and a hidden thickness allowance are not validated', () => {
  const testCase = { fields: { 'layers.4.gsm': '', thicknessAllowance: 'abc' } };
  expect(listErrors(testCase)).toEqual({});
  expect(Object.keys(listErrors(extendCase(testCase, {}, { ply: '5', basis: 'internal' })))).toEqual([
    'layers.4.gsm',
    'thicknessAllowances.ply5',
  ]);
});

test.each([
  ['quantity', '100000001', 'Must be at most 100,000,000'],
  ['quantity', '0', 'Must be at least 1'],
  ['marginPct', '500.1', 'Must be at most 500%'],
  ['marginPct', '', 'Enter a value'],
  ['joint', '501', 'Must be at most 500 mm'],
  ['layers.0.gsm', '5001', 'Must be at most 5,000 GSM'],
  ['layers.0.ratePerKg', '0.12345', 'Use at most 4 decimals'],
])('%s = %j is refused with its limit', (name, text, message) => {
  expect(listErrors({ fields: { [name]: text } })).toEqual({ [name]: message });
});

test('the quotation line gives size, basis and board only', () => {
  const { input, result } = evaluateCase(getCase('mailer-with-charges'));
  expect(cartonCalculator.createQuoteLine(input, result)).toEqual({
    description: 'Carton 9 1/2 × 6 1/4 × 3 3/8 in (outer), 3-ply B flute, 120/100/100 GSM',
    quantity: '1000',
    unitPrice: '6.28',
  });
});

describe('for any carton', () => {
  const createNumberText = (min, max, divisor = 1) =>
    integer({ min, max }).map((value) => new Decimal(value).div(divisor).toFixed());
  const createFields = (names, arbitrary) => Object.fromEntries(names.map((name) => [name, arbitrary]));
  const moneyText = constantFrom(100, 10_000).chain((divisor) => createNumberText(0, 9000, divisor));
  const moneyNames = [
    ...range(7).map((index) => `layers.${index}.ratePerKg`),
    'conversionCostPerKg',
    'printingChargePerBox',
    'joiningChargePerBox',
    'otherChargePerBox',
    'setupChargePerOrder',
  ];
  const anyCase = record({
    options: record({
      ply: constantFrom('3', '5', '7'),
      basis: constantFrom('internal', 'outer'),
      pieceCount: constantFrom('1', '2'),
    }),
    fields: record({
      ...createFields(['length', 'width', 'height'], createNumberText(100, 9000, 10)),
      ...createFields(
        ['joint', 'lengthTrim', 'widthTrim', 'wastagePct', 'marginPct'],
        createNumberText(0, 50),
      ),
      ...createFields(
        range(7).map((index) => `layers.${index}.gsm`),
        createNumberText(60, 400),
      ),
      ...createFields(moneyNames, moneyText),
      quantity: createNumberText(1, 100_000),
      reelWidth: option(createNumberText(1900, 2800), { nil: '' }),
    }),
  });

  test('the breakdown sums to the price, with no negative cost', () => {
    assert(
      property(anyCase, (testCase) => {
        const { breakdown, unitPrice } = evaluateCase(testCase).result.price;
        const displayedAmounts = breakdown.map(
          (row) => new Decimal(extractNumberText(formatter.formatPrice(row.amount, unitPrice))),
        );
        expect(sumDecimals(displayedAmounts).toFixed()).toBe(unitPrice.toFixed());
        expect(displayedAmounts.every((amount) => amount.gt(0))).toBe(true);
      }),
    );
  });

  test('raising a rate or charge never lowers the price', () => {
    assert(
      property(anyCase, constantFrom(...moneyNames), moneyText, (testCase, name, increase) => {
        const raisedCase = extendCase(testCase, {
          [name]: new Decimal(testCase.fields[name]).plus(increase).toFixed(),
        });
        expect(
          evaluateCase(raisedCase).result.price.unitPrice.gte(evaluateCase(testCase).result.price.unitPrice),
        ).toBe(true);
      }),
    );
  });

  test('roll weight is never below total box weight', () => {
    assert(
      property(anyCase, (testCase) => {
        const { rollWeightKg, totalBoxWeightKg } = evaluateCase(testCase).result;
        expect(rollWeightKg.gte(totalBoxWeightKg)).toBe(true);
      }),
    );
  });

  test('millimetres and exactly equal inches give identical results', () => {
    const inches = integer({ min: 1, max: 1200 }).map((sixtyFourths) => new Decimal(sixtyFourths).div(64));
    assert(
      property(
        anyCase,
        record(createFields(['length', 'width', 'height', 'joint', 'lengthTrim', 'widthTrim'], inches)),
        (testCase, size) => {
          const lengths = { ...size, reelWidth: new Decimal(80) };
          const mmCase = extendCase(
            testCase,
            mapValues(lengths, (value) => value.times('25.4').toFixed()),
          );
          const inchCase = extendCase(testCase, mapValues(lengths, formatMixedNumber), { unit: 'in' });
          expect(JSON.stringify(evaluateCase(inchCase).result)).toBe(
            JSON.stringify(evaluateCase(mmCase).result),
          );
        },
      ),
    );
  });
});
