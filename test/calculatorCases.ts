import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';
import { SAMPLE_SETTINGS } from '../dev/sampleRecords';
import { collectFieldErrors } from '../src/store/domain/input/fieldSchemas';
import { CANONICAL_FORMAT } from '../src/store/domain/numberFormat';

/** Builds the form values that entering a case's `options` and `fields` over the defaults produces. */
export function createCaseValues(calculator, { options = {}, fields = {} }) {
  const values = cloneDeep(calculator.createDefaultValues(SAMPLE_SETTINGS));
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

export function listErrorMessages(calculator, values, numberFormat = CANONICAL_FORMAT) {
  const { error } = calculator.createSchema(numberFormat).safeParse(values);
  return mapValues(collectFieldErrors(error?.issues ?? []), 'message');
}
