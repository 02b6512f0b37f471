import type { CalculationContent } from '../calculation';
import type { Calculator, CommonValues } from './calculator';

/** Calculates everything that a record stores about `inputs`, whose parsed form is `input`. */
export function createCalculationContent<TValues extends CommonValues>(
  calculator: Calculator<TValues, CommonValues, unknown>,
  inputs: TValues,
  input: CommonValues,
): Omit<CalculationContent, 'id' | 'currency'> & { inputs: TValues } {
  const { title, customer, unit } = input;
  const outputs = calculator.calculateResult(input);
  const summary = calculator.formatSummary(input, outputs);
  const quoteLine = calculator.createQuoteLine?.(input, outputs) ?? null;
  return { tool: calculator.tool, title, customer, unit, summary, quoteLine, inputs, outputs };
}
