import * as fc from 'fast-check';
import { createCaseValues, evaluateValues } from '../../../../../test/calculatorCases';
import { getCase } from '../../../../../test/cases';
import {
  createDeckleCase,
  createDeckleProblem,
  enumerateCombinations,
} from '../../../../../test/deckleReference';
import { Decimal } from '../../decimal';
import { CANONICAL_FORMAT } from '../../numberFormat';
import { deckleCalculator } from './deckle';
import { searchCombinations } from './deckleSearch';

/** Compares the search with the reference on integers that stand for 10^−`decimalPlaces` mm. Returns the count. */
function expectReferenceResult(problem, decimalPlaces) {
  const convertToMm = (length) => new Decimal(`${length}e-${decimalPlaces}`);
  const describeCombination = (reelWidthMm, widthsMm) => `${reelWidthMm}: ${widthsMm.join(' + ')}`;
  const expected = enumerateCombinations(problem);
  const { combinations, combinationCount } = searchCombinations({
    reelWidthsMm: problem.reelWidths.map(convertToMm),
    orderWidthsMm: problem.orderWidths.map(convertToMm),
    minimumTrimMm: convertToMm(problem.minimumTrim),
    knifeCount: problem.knifeCount,
  });
  const descriptions = combinations.map(({ reelWidthMm, widthsMm }) =>
    describeCombination(reelWidthMm, widthsMm),
  );
  expect(combinationCount).toBe(expected.length);
  expect(new Set(descriptions).size).toBe(descriptions.length);
  expect(descriptions).toEqual(
    expected
      .slice(0, 500)
      .map(({ reelWidth, widths }) => describeCombination(convertToMm(reelWidth), widths.map(convertToMm))),
  );
  return combinationCount;
}

/** The ranges are narrow, so that equal widths, equal trims and exact fits are frequent. */
function createProblemArbitrary(createLengthArbitrary) {
  return fc.record({
    reelWidths: fc.array(createLengthArbitrary(5, 90), { minLength: 1, maxLength: 6 }),
    orderWidths: fc.array(createLengthArbitrary(1, 30), { minLength: 1, maxLength: 16, size: 'max' }),
    minimumTrim: createLengthArbitrary(0, 8),
    knifeCount: fc.constantFrom(2, 3),
  });
}

function searchFields(fields) {
  const { options, fields: baseFields } = getCase('deckle-2-knives');
  return evaluateValues(
    deckleCalculator,
    createCaseValues(deckleCalculator, { options, fields: { ...baseFields, ...fields } }),
  );
}

test('equals brute-force enumeration: complete, distinct, ordered, and the best 500 when capped', () => {
  const counts = [];
  fc.assert(
    fc.property(
      createProblemArbitrary((min, max) => fc.integer({ min, max })),
      fc.nat(3),
      (problem, decimalPlaces) => {
        counts.push(expectReferenceResult(problem, decimalPlaces));
      },
    ),
  );
  expect(counts).toContain(0);
  expect(counts.filter((count) => count > 500).length).toBeGreaterThan(10);
});

test('stays exact for lengths that differ only in their 40th decimal', () => {
  const createLengthArbitrary = (min, max) =>
    fc
      .tuple(fc.integer({ min, max }), fc.bigInt(0n, 2n))
      .map(([whole, excess]) => BigInt(whole) * 10n ** 40n + excess);
  fc.assert(
    fc.property(createProblemArbitrary(createLengthArbitrary), (problem) => {
      expectReferenceResult(problem, 40);
    }),
    { numRuns: 100 },
  );
});

test('equals brute-force enumeration at the limit of 20 reels and 40 widths', () => {
  expect(expectReferenceResult(createDeckleProblem(20, 40), 0)).toBe(246_000);
});

test('counts equal widths once, whatever their unit', () => {
  const { result } = searchFields({
    'reelWidths.1': '160 cm',
    'orderWidths.0': '508.0',
    'orderWidths.1': '20 in',
    'orderWidths.2': '50.8 cm',
  });
  expect(result.combinationCount).toBe(1);
});

test.each([
  ['1120', 3],
  ['1119.99999999999999999999', 2],
])('with a minimum trim of 20, a %s mm reel fits %i pairs of 500 and 550', (reelWidth, expectedCount) => {
  expect(searchFields({ 'reelWidths.0': reelWidth }).result.combinationCount).toBe(expectedCount);
});

test.each([
  [21, 40, 'Use at most 20 reel widths'],
  [20, 41, 'Use at most 40 ordered widths'],
])('rejects %i reels with %i widths', (reelCount, widthCount, expectedMessage) => {
  const values = createCaseValues(
    deckleCalculator,
    createDeckleCase(createDeckleProblem(reelCount, widthCount)),
  );
  const { error } = deckleCalculator.createSchema(CANONICAL_FORMAT).safeParse(values);
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test.each([
  ['1600', { kind: 'percentage', value: '31.25', caption: 'least trim' }],
  ['900', { kind: 'count', value: '0', caption: 'combinations' }],
])('summarises a %s mm reel', (reelWidth, headline) => {
  const { input, result } = searchFields({ 'reelWidths.0': reelWidth });
  expect(deckleCalculator.formatSummary(input, result)).toMatchObject({
    title: `${reelWidth} mm reel, 2 widths`,
    headline,
  });
});
