import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import set from 'lodash/set';
import { DEFAULT_FLUTE_FACTORS } from '../src/store/domain/flute';
import { CANONICAL_FORMAT } from '../src/store/domain/numberFormat';

export const TEST_SETTINGS = {
  defaultUnit: 'mm',
  currency: '₹',
  numberFormat: CANONICAL_FORMAT,
  defaultWastagePct: '5',
  defaultMarginPct: '15',
  fluteFactors: DEFAULT_FLUTE_FACTORS,
  theme: 'system',
};

/** Builds the form values that entering a case's `options` and `fields` over the defaults produces. */
export function createCaseValues(calculator, { options = {}, fields = {} }) {
  const values = cloneDeep(calculator.createDefaultValues(TEST_SETTINGS));
  Object.entries(options).forEach(([name, value]) => set(values, name, value));
  for (const [name, text] of Object.entries(fields)) {
    const path = name === 'thicknessAllowance' ? `thicknessAllowances.ply${values.ply}` : name;
    // A list entry has the kind of the list's first entry.
    const isLength = typeof get(values, path.replace(/\.\d+$/, '.0')) === 'object';
    set(values, path, isLength ? { text, unit: values.unit } : text);
  }
  return values;
}

export function evaluateValues(calculator, values) {
  const input = calculator.createSchema(CANONICAL_FORMAT).parse(values);
  return { input, result: calculator.calculateResult(input) };
}

/** Removes the unit, currency symbol and digit grouping from a result in the canonical format. */
export function extractNumberText(resultText) {
  return resultText.replace(/[^\d.×+/≈— -]/g, '').trim();
}
