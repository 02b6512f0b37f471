import isEqual from 'lodash/isEqual';
import type { Calculation, CalculationSummary } from '../calculation';
import type { CurrentRates, RateChange, RepricedValues } from '../currentRates';
import type { Paper } from '../paper';
import type { Settings } from '../settings';
import type { Calculator, CommonValues } from './calculator';
import { isDraftValues, isValidValues } from './storedValues';

/** What storage holds for one tool at the moment that its screen opens. */
export interface CalculatorSources {
  papers: Paper[];
  /** The calculation to reopen, if the route names one. */
  record: Calculation | null;
  lastSavedInputs: unknown;
  draftInputs: unknown;
}

/** How the current rates or currency differ from those of a saved calculation. */
export interface Repricing {
  savedHeadline: CalculationSummary['headline'];
  currentHeadline: CalculationSummary['headline'];
  changes: RateChange[];
}

/** What the form's values are relative to. */
export interface FormOrigin<TValues> {
  defaultValues: TValues;
  /** The stored state of the record that the form is editing. */
  saved: (Pick<Calculation, 'id' | 'currency' | 'quoteLine'> & { values: TValues }) | null;
  repricing: Repricing | null;
  isShowingSavedRates: boolean;
  isDraftRestored: boolean;
}

export interface CalculatorState<TValues> {
  values: TValues;
  origin: FormOrigin<TValues>;
}

type ValuesCalculator<TValues extends CommonValues> = Calculator<TValues, CommonValues, unknown>;

export function repriceValues<TValues extends CommonValues>(
  calculator: ValuesCalculator<TValues>,
  values: TValues,
  rates: CurrentRates,
): RepricedValues<TValues> {
  return calculator.applyCurrentRates?.(values, rates) ?? { values, changes: [] };
}

export function createNewOrigin<TValues>(defaultValues: TValues): FormOrigin<TValues> {
  return { defaultValues, saved: null, repricing: null, isShowingSavedRates: false, isDraftRestored: false };
}

/** Compares form values, ignoring the mm/in switches, which change only the display. */
export function hasSameContent(left: CommonValues, right: CommonValues): boolean {
  const switches = { unit: null, reelUnits: null };
  return isEqual({ ...left, ...switches }, { ...right, ...switches });
}

/** Returns null when the current rates and currency leave `record` as it was saved. */
export function detectRepricing<TValues extends CommonValues>(
  calculator: ValuesCalculator<TValues>,
  record: Pick<Calculation, 'currency' | 'summary'> & { inputs: TValues },
  papers: readonly Paper[],
  { fluteFactors, numberFormat, currency }: Settings,
): Repricing | null {
  const { values, changes } = repriceValues(calculator, record.inputs, { papers, fluteFactors });
  if (changes.length === 0 && record.currency === currency) return null;
  const input = calculator.createSchema(numberFormat).parse(values);
  const currentHeadline = calculator.formatSummary(input, calculator.calculateResult(input)).headline;
  if (changes.length === 0 && currentHeadline.kind !== 'unitPrice') return null;
  return { savedHeadline: record.summary.headline, currentHeadline, changes };
}

/** Decides what the form starts with. Returns null when `sources.record` is unreadable. */
export function openCalculator<TValues extends CommonValues>(
  calculator: ValuesCalculator<TValues>,
  { record, papers, lastSavedInputs, draftInputs }: CalculatorSources,
  settings: Settings,
): CalculatorState<TValues> | null {
  const schema = calculator.createSchema(settings.numberFormat);
  const rates = { papers, fluteFactors: settings.fluteFactors };
  const lastSavedValues = isValidValues(schema, lastSavedInputs) ? lastSavedInputs : undefined;
  const origin = createNewOrigin(
    repriceValues(calculator, calculator.createDefaultValues(settings, lastSavedValues), rates).values,
  );

  if (!record) {
    const values = isDraftValues(schema, draftInputs)
      ? repriceValues(calculator, draftInputs, rates).values
      : origin.defaultValues;
    return { values, origin: { ...origin, isDraftRestored: !hasSameContent(values, origin.defaultValues) } };
  }

  if (!isValidValues(schema, record.inputs)) return null;
  const { values } = repriceValues(calculator, record.inputs, rates);
  const { id, currency, quoteLine } = record;
  const repricing = detectRepricing(calculator, { ...record, inputs: record.inputs }, papers, settings);
  // Rates of hidden layers and unused flutes can differ without making the form a changed record.
  const saved = { id, values: repricing ? record.inputs : values, currency, quoteLine };
  return { values, origin: { ...origin, saved, repricing } };
}
