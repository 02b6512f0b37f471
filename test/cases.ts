import productionCases from './cases/carton-production.json';
import baseCases from './cases/carton.json';
import otherCases from './cases/other-calculators.json';

export const cartonCases = [...baseCases, ...productionCases];
export const otherCalculatorCases = otherCases;

export function getCase(id) {
  const testCase = [...cartonCases, ...otherCalculatorCases].find((candidate) => candidate.id === id);
  if (!testCase) throw new Error(`No test case has id "${id}"`);
  return testCase;
}
