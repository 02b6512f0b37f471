import { SAMPLE_SETTINGS } from '../../../../dev/sampleRecords';
import { createCaseValues, evaluateValues } from '../../../../test/calculatorCases';
import { getCase } from '../../../../test/cases';
import { cartonCalculator } from './carton/carton';
import { openCalculator } from './openCalculator';

const savedValues = createCaseValues(cartonCalculator, getCase('reference-carton'));
const { input, result } = evaluateValues(cartonCalculator, savedValues);
const record = {
  id: 'a',
  inputs: savedValues,
  currency: '$',
  summary: cartonCalculator.formatSummary(input, result),
};

function openCarton(sources, settings = {}) {
  return openCalculator(
    cartonCalculator,
    { papers: [], record: null, ...sources },
    { ...SAMPLE_SETTINGS, ...settings },
  );
}

test('a changed factor of a used flute reprices the record', () => {
  const { origin } = openCarton({ record }, { fluteFactors: { ...SAMPLE_SETTINGS.fluteFactors, B: '1.40' } });
  expect(origin.saved.values).toEqual(savedValues);
  expect(origin.repricing).toMatchObject({
    savedHeadline: { value: '21.03' },
    currentHeadline: { value: '21.29' },
    changes: [{ subject: 'B flute factor', savedValue: '1.35', currentValue: '1.40' }],
  });
});

test('an unused flute or a respelled factor reprices nothing', () => {
  const { origin, values } = openCarton(
    { record },
    { fluteFactors: { ...SAMPLE_SETTINGS.fluteFactors, A: '1.6', B: '1.350' } },
  );
  expect(origin.repricing).toBeNull();
  expect(origin.saved.values).toEqual(values);
});

test('a changed currency symbol is reported', () => {
  expect(openCarton({ record }, { currency: '€' }).origin).toMatchObject({
    saved: { currency: '$' },
    repricing: { changes: [] },
  });
});

test('a draft keeps invalid text', () => {
  const draftInputs = { ...savedValues, quantity: 'abc', title: 'a'.repeat(300) };
  expect(openCarton({ draftInputs })).toMatchObject({
    values: draftInputs,
    origin: { isDraftRestored: true },
  });
});

test.each([null, 'text', {}, { ...savedValues, layers: 3 }, { ...savedValues, length: '400' }])(
  'malformed inputs %# are unreadable as a record and ignored elsewhere',
  (inputs) => {
    expect(openCarton({ record: { ...record, inputs } })).toBeNull();
    expect(openCarton({ draftInputs: inputs, lastSavedInputs: inputs }).values).toEqual(
      cartonCalculator.createDefaultValues(SAMPLE_SETTINGS),
    );
  },
);

test('every layer of a paper is compared with its current rate', () => {
  const paper = { id: 'kraft', name: 'Kraft', gsm: '150', ratePerKg: '50' };
  const layers = savedValues.layers.map((layer) => (layer.flute ? layer : { ...layer, paperId: 'kraft' }));
  layers[0].ratePerKg = '50';
  const { origin } = openCarton({
    papers: [paper],
    record: { ...record, inputs: { ...savedValues, layers } },
  });
  expect(origin.repricing.changes).toEqual([{ subject: 'Kraft rate', savedValue: '40', currentValue: '50' }]);
});
