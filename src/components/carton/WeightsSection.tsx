import type { ReactNode } from 'react';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { ResultTile, ResultTiles } from '../calculator/ResultTiles';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { useFormatter } from '../ui/formatterContext';

export function WeightsSection(): ReactNode {
  const { formatGsm, formatGrams, formatKilograms } = useFormatter();
  const result = useCalculatorResult(cartonCalculator)?.result;
  return (
    <ResultTiles>
      <ResultTile label="Board" name="boardGsm" value={result && formatGsm(result.boardGsm)} />
      <ResultTile label="Box weight" name="boxWeight" value={result && formatGrams(result.boxWeightKg)} />
      <ResultTile
        label="Total box weight"
        name="totalBoxWeight"
        value={result && formatKilograms(result.totalBoxWeightKg)}
      />
      <ResultTile
        label="Roll weight needed"
        name="rollWeight"
        value={result && formatKilograms(result.rollWeightKg)}
      />
    </ResultTiles>
  );
}
