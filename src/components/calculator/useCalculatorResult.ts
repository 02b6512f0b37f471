import { use } from 'react';
import type { Calculator, CommonValues } from '../../store/domain/calculators/calculator';
import { CalculatorInputContext } from './CalculatorInputProvider';

export interface Evaluation<TInput, TResult> {
  input: TInput;
  result: TResult;
}

/** Every section of a screen shares one calculation per parse. */
const evaluationsByInput = new WeakMap<object, unknown>();

/** Returns the validated input of the surrounding `CalculatorScreen`, or null while a field is invalid. */
export function useCalculatorInput<TInput extends CommonValues>(): TInput | null {
  return use(CalculatorInputContext) as TInput | null;
}

/** Returns the live input and result, or null while a field is invalid. Re-renders on every edit. */
export function useCalculatorResult<TValues extends CommonValues, TInput extends CommonValues, TResult>(
  calculator: Calculator<TValues, TInput, TResult>,
): Evaluation<TInput, TResult> | null {
  const input = useCalculatorInput<TInput>();
  if (!input) return null;
  if (!evaluationsByInput.has(input))
    evaluationsByInput.set(input, { input, result: calculator.calculateResult(input) });
  return evaluationsByInput.get(input) as Evaluation<TInput, TResult>;
}
