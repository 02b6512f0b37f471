import * as fc from 'fast-check';
import get from 'lodash/get';
import mapValues from 'lodash/mapValues';
import { SAMPLE_SETTINGS } from '../../../../dev/sampleRecords';
import { createCaseValues, listErrorMessages, evaluateValues } from '../../../../test/calculatorCases';
import { getCase, otherCalculatorCases } from '../../../../test/cases';
import { summarySchema } from '../calculation';
import { roundDecimal, sumDecimals } from '../decimal';
import { formatPlainDecimal } from '../format';
import { convertFromMm } from '../length';
import { getPriceDecimalPlaces } from '../money';
import { CANONICAL_FORMAT } from '../numberFormat';
import { deckleCalculator } from './deckle/deckle';
import { measureCombination } from './deckle/deckleSearch';
import { gsmCalculator } from './gsm';
import { gsmToWeightCalculator } from './gsmToWeight';
import { plantCostingCalculator } from './plantCosting';
import { reelDiameterCalculator } from './reelDiameter';
import { reelToSheetsCalculator } from './reelToSheets';
import { sheetCalculator } from './sheet';
import { twoPlyRollCalculator } from './twoPlyRoll';

const CALCULATORS = {
  sheet: sheetCalculator,
  'two-ply-roll': twoPlyRollCalculator,
  'plant-costing': plantCostingCalculator,
  gsm: gsmCalculator,
  'gsm-to-weight': gsmToWeightCalculator,
  'reel-to-sheets': reelToSheetsCalculator,
  'reel-diameter': reelDiameterCalculator,
  deckle: deckleCalculator,
};

const SHEET_CASE = 'sheet-random-0-0';
const GSM_ROLL_CASE = 'two-ply-roll-random-0-1';
const REEL_ROLL_CASE = 'two-ply-roll-random-0-2';
const PLANT_CASE = 'plant-costing-random-0-3';

const formatFixed = (value, decimalPlaces) => roundDecimal(value, decimalPlaces).toFixed(decimalPlaces);
const formatPrice = (amount, { unitPrice }) => formatFixed(amount, getPriceDecimalPlaces(unitPrice));

/** Each maps a result to the names and roundings of the cases' `expected` values. */
const RESULT_FORMATTERS = {
  sheet: ({ areaM2, pieceWeightKg, price }) => ({
    area: formatFixed(areaM2, 4),
    pieceWeight: formatFixed(pieceWeightKg.times(1000), 1),
    unitPrice: formatPrice(price.unitPrice, price),
    total: formatFixed(price.total, 2),
  }),
  'two-ply-roll': ({
    plainGsm,
    flutedGsm,
    combinedGsm,
    netWeightKg,
    runningMetres,
    kilogramPrice,
    rollPrice,
  }) => ({
    ...mapValues({ plainGsm, flutedGsm, combinedGsm }, formatPlainDecimal),
    netWeight: formatFixed(netWeightKg, 3),
    runningMetres: formatFixed(runningMetres, 1),
    costPerKg: formatPrice(kilogramPrice.unitCost, kilogramPrice),
    pricePerKg: formatPrice(kilogramPrice.unitPrice, kilogramPrice),
    costPerRoll: formatPrice(rollPrice.unitCost, rollPrice),
    pricePerRoll: formatPrice(rollPrice.unitPrice, rollPrice),
  }),
  'plant-costing': ({ price }) => ({
    materialCost: formatPrice(price.costs.material, price),
    overheadCost: formatPrice(price.costs.overhead, price),
    unitPrice: formatPrice(price.unitPrice, price),
  }),
  gsm: ({ gsm }) => ({ gsm: formatPlainDecimal(gsm) }),
  'gsm-to-weight': ({ batchWeightKg }) => ({ batchWeight: formatFixed(batchWeightKg, 3) }),
  'reel-to-sheets': ({ sheetCount }) => ({ sheetCount: sheetCount.toFixed() }),
  'reel-diameter': ({ reelWeightKg }) => ({ reelWeight: formatFixed(reelWeightKg, 3) }),
  deckle: ({ combinationCount, combinations }, { unit }) => ({
    combinationCount: String(combinationCount),
    combinations: combinations.map((combination) => ({
      widths: combination.widthsMm.map((mm) => formatPlainDecimal(convertFromMm(mm, unit))).join(' + '),
      trimPct: formatPlainDecimal(measureCombination(combination).trimPct),
    })),
  }),
};

function editCase(caseId, editedFields) {
  const { tool, options, fields } = getCase(caseId);
  const calculator = CALCULATORS[tool];
  return {
    calculator,
    values: createCaseValues(calculator, { options, fields: { ...fields, ...editedFields } }),
  };
}

function evaluateCase(caseId, editedFields = {}) {
  const { calculator, values } = editCase(caseId, editedFields);
  return { calculator, ...evaluateValues(calculator, values) };
}

function listMessages(caseId, editedFields, numberFormat = CANONICAL_FORMAT) {
  const { calculator, values } = editCase(caseId, editedFields);
  return listErrorMessages(calculator, values, numberFormat);
}

function expectSum(addends, expectedSum) {
  expect(sumDecimals(addends).toFixed()).toBe(expectedSum.toFixed());
}

test.each(otherCalculatorCases)('matches case $id', ({ id, tool, expected }) => {
  const { input, result } = evaluateCase(id);
  const resultTexts = RESULT_FORMATTERS[tool](result, input);
  expect(mapValues(expected, (_text, name) => get(resultTexts, name))).toEqual(expected);
});

describe.each(['mm', 'in'])('defaults in %s', (defaultUnit) => {
  test.each(Object.entries(CALCULATORS))('%s has a storable summary and no price', (_route, calculator) => {
    const { input, result } = evaluateValues(
      calculator,
      calculator.createDefaultValues({ ...SAMPLE_SETTINGS, defaultUnit }),
    );
    expect(summarySchema.safeParse(calculator.formatSummary(input, result)).success).toBe(true);
    expect(calculator.createQuoteLine?.(input, result) ?? null).toBeNull();
  });
});

test.each([
  [
    'reel-weight',
    { outerDiameter: '101.6', coreDiameter: '4 in' },
    { coreDiameter: 'Core must be smaller than the outer diameter' },
  ],
  ['reel-weight', { outerDiameter: '' }, { outerDiameter: 'Enter a value' }],
  ['reel-weight', { density: '700' }, { density: 'Must be at most 2 g/cm³' }],
  ['reel-yield', { residualWeight: '500' }, { residualWeight: 'Residual must be less than the reel weight' }],
  ['reel-yield', { residualWeight: '' }, {}],
  ['gsm-sample', { sampleWeight: '0' }, { sampleWeight: 'Must be more than 0 g' }],
  [REEL_ROLL_CASE, { reelWeight: '1.5' }, { residualWeight: 'Residual must be less than the reel weight' }],
  [REEL_ROLL_CASE, { rollLength: 'abc' }, {}],
  [GSM_ROLL_CASE, { reelWeight: '' }, {}],
  [GSM_ROLL_CASE, { rollLength: '' }, { rollLength: 'Enter a value' }],
  [SHEET_CASE, { 'layers.5.gsm': '' }, {}],
  [SHEET_CASE, { 'layers.4.gsm': '' }, { 'layers.4.gsm': 'Enter a value' }],
  [PLANT_CASE, { 'layers.3.gsm': '', printingChargePerBox: '', joiningChargePerBox: '' }, {}],
])('validates %s with %j', (caseId, editedFields, expectedMessages) => {
  expect(listMessages(caseId, editedFields)).toEqual(expectedMessages);
});

test('the residual message gives the roll weight in the active number format', () => {
  expect(listMessages(GSM_ROLL_CASE, { residualWeight: '52' }, '1.234.567,89')).toEqual({
    residualWeight: 'Residual must be less than the roll weight, 51,555 kg',
  });
});

test.each([
  [SHEET_CASE, 'layers.4.ratePerKg'],
  [SHEET_CASE, 'conversionCostPerKg'],
  [GSM_ROLL_CASE, 'linerRatePerKg'],
  [GSM_ROLL_CASE, 'fluteRatePerKg'],
  [GSM_ROLL_CASE, 'conversionCostPerKg'],
  [PLANT_CASE, 'layers.1.ratePerKg'],
  [PLANT_CASE, 'overheadCostPerKg'],
])('%s with a blank %s has a weight and no price', (caseId, fieldName) => {
  const { calculator, input, result } = evaluateCase(caseId, { [fieldName]: '' });
  expect(calculator.listMissingRates(input).map((rate) => rate.fieldName)).toEqual([fieldName]);
  expect(calculator.createQuoteLine(input, result)).toBeNull();
  expect(calculator.formatSummary(input, result).headline.kind).toMatch(/grams$/);
});

test.each([
  [SHEET_CASE, 'Pad 293 × 178.5 mm, 5-ply BA flute, 150/180/140/180/180 GSM', '1000', '3.15'],
  [GSM_ROLL_CASE, 'Roll 1352 mm wide, 50.056 kg net, 2-ply A flute, 135/133 GSM', '1', '2104.43'],
  ['two-ply-roll-random-1-1', 'Roll 61 11/16 in × 250 m, 2-ply C flute, 103/147 GSM', '1', '5284.42'],
  [PLANT_CASE, 'Carton 568 × 398 × 428 mm (outer), 3-ply E flute, 100/230/100 GSM', '1', '40.39'],
])('quotes %s without its costs', (caseId, description, quantity, unitPrice) => {
  const { calculator, input, result } = evaluateCase(caseId);
  expect(calculator.createQuoteLine(input, result)).toEqual({ description, quantity, unitPrice });
});

test('a roll price on an exact tie rounds up although the area per kilogram is a repeating decimal', () => {
  const rates = { linerRatePerKg: '30', fluteRatePerKg: '30', conversionCostPerKg: '0.005', marginPct: '0' };
  fc.assert(
    fc.property(fc.integer({ min: 80, max: 400 }), (linerGsm) => {
      const { result } = evaluateCase(REEL_ROLL_CASE, { ...rates, linerGsm: String(linerGsm) });
      expect(result.kilogramPrice.unitPrice.toFixed()).toBe('30.01');
    }),
  );
});

test('displayed rows add up to their displayed totals', () => {
  const numberText = fc.integer({ min: 1, max: 4_000_000 }).map((value) => (value / 10_000).toFixed(4));
  fc.assert(
    fc.property(numberText, numberText, numberText, (width, rate, percentage) => {
      const sheet = evaluateCase(SHEET_CASE, {
        width,
        conversionCostPerKg: rate,
        marginPct: percentage,
      }).result;
      expectSum(
        sheet.price.breakdown.map((row) => row.amount),
        sheet.price.unitPrice,
      );

      const plant = evaluateCase(PLANT_CASE, {
        width,
        overheadCostPerKg: rate,
        profitPct: percentage,
      }).result;
      const { costs, layerCosts, profit, rounding, unitPrice } = plant.price;
      expectSum([...Object.values(costs), profit, rounding], unitPrice);
      expect(rounding.abs().toNumber()).toBeLessThanOrEqual(0.02);
      expectSum(layerCosts, costs.material);
      expectSum(plant.layerWeightsKg, roundDecimal(plant.boxWeightKg, 4));

      const roll = evaluateCase(REEL_ROLL_CASE, { linerGsm: width, residualWeight: rate }).result;
      expectSum(
        [roll.plainGsm, roll.flutedGsm].map((gsm) => roundDecimal(gsm, 2)),
        roll.combinedGsm,
      );
      expectSum(
        [roll.netWeightKg, roll.residualWeightKg].map((kg) => roundDecimal(kg, 3)),
        roll.grossWeightKg,
      );
    }),
  );
});
