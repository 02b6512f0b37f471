import type { ReactNode } from 'react';
import { gsmCalculator } from '../../store/domain/calculators/gsm';
import { BarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { DecimalField } from '../form/DecimalField';
import { Card, CardHeader } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';
import { FlatSizeFields } from './FlatSizeFields';
import { TOOL_CATALOG } from './toolCatalog';

function GsmBarResult(): ReactNode {
  const { formatGsm } = useFormatter();
  const result = useCalculatorResult(gsmCalculator)?.result;
  return <BarResult name="gsm" label="Grams per square metre" value={result && formatGsm(result.gsm)} />;
}

function SampleArea(): ReactNode {
  const { formatSquareMetres } = useFormatter();
  const result = useCalculatorResult(gsmCalculator)?.result;
  return <ResultRow name="area" label="Sample area" value={result && formatSquareMetres(result.areaM2)} />;
}

export function GsmScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={gsmCalculator}
      title={TOOL_CATALOG.gsm.title}
      unsavedEdits="discard"
      barResult={<GsmBarResult />}
    >
      <Card>
        <CardHeader title="Sample" />
        <DecimalField name="sampleWeight" label="Sample weight" unitLabel="g" />
        <FlatSizeFields />
        <SampleArea />
      </Card>
    </CalculatorScreen>
  );
}
