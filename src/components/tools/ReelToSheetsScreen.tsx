import type { ReactNode } from 'react';
import { reelToSheetsCalculator } from '../../store/domain/calculators/reelToSheets';
import { BarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { ResultTile, ResultTiles } from '../calculator/ResultTiles';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { Card, CardHeader } from '../ui/Card';
import { useFormatter } from '../ui/formatterContext';
import { FlatSizeFields } from './FlatSizeFields';
import { TOOL_CATALOG } from './toolCatalog';

function YieldBarResult(): ReactNode {
  const { formatCount } = useFormatter();
  const result = useCalculatorResult(reelToSheetsCalculator)?.result;
  return (
    <BarResult name="sheetCount" label="Whole sheets" value={result && formatCount(result.sheetCount)} />
  );
}

function WeightTiles(): ReactNode {
  const { formatKilograms, formatGrams } = useFormatter();
  const result = useCalculatorResult(reelToSheetsCalculator)?.result;
  return (
    <ResultTiles>
      <ResultTile name="netWeight" label="Net weight" value={result && formatKilograms(result.netWeightKg)} />
      <ResultTile
        name="sheetWeight"
        label="Weight per sheet"
        value={result && formatGrams(result.sheetWeightKg)}
      />
    </ResultTiles>
  );
}

export function ReelToSheetsScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={reelToSheetsCalculator}
      title={TOOL_CATALOG.reelSheets.title}
      unsavedEdits="discard"
      barResult={<YieldBarResult />}
    >
      <Card>
        <CardHeader title="Reel" />
        <FieldRow>
          <DecimalField name="reelWeight" label="Reel weight" unitLabel="kg" minWidth={110} />
          <DecimalField
            name="residualWeight"
            label="Residual weight"
            unitLabel="kg"
            placeholder="Optional"
            minWidth={110}
          />
        </FieldRow>
        <DecimalField name="gsm" label="Paper" unitLabel="GSM" />
      </Card>
      <Card>
        <CardHeader title="Sheet size" />
        <FlatSizeFields />
      </Card>
      <WeightTiles />
    </CalculatorScreen>
  );
}
