import type { ReactNode } from 'react';
import { gsmToWeightCalculator } from '../../store/domain/calculators/gsmToWeight';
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

function BatchBarResult(): ReactNode {
  const { formatKilograms } = useFormatter();
  const result = useCalculatorResult(gsmToWeightCalculator)?.result;
  return (
    <BarResult
      name="batchWeight"
      label="Batch weight"
      value={result && formatKilograms(result.batchWeightKg)}
    />
  );
}

function SheetTiles(): ReactNode {
  const { formatSquareMetres, formatGrams } = useFormatter();
  const result = useCalculatorResult(gsmToWeightCalculator)?.result;
  return (
    <ResultTiles>
      <ResultTile name="area" label="Sheet area" value={result && formatSquareMetres(result.areaM2)} />
      <ResultTile
        name="sheetWeight"
        label="Weight per sheet"
        value={result && formatGrams(result.sheetWeightKg)}
      />
    </ResultTiles>
  );
}

export function GsmToWeightScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={gsmToWeightCalculator}
      title={TOOL_CATALOG.gsmWeight.title}
      unsavedEdits="discard"
      barResult={<BatchBarResult />}
    >
      <Card>
        <CardHeader title="Sheets" />
        <FlatSizeFields />
        <FieldRow>
          <DecimalField name="gsm" label="Paper" unitLabel="GSM" minWidth={110} />
          <DecimalField name="sheetCount" label="Sheet count" unitLabel="sheets" isInteger minWidth={110} />
        </FieldRow>
      </Card>
      <SheetTiles />
    </CalculatorScreen>
  );
}
