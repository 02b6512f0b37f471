import type { ReactNode } from 'react';
import { reelDiameterCalculator } from '../../store/domain/calculators/reelDiameter';
import { BarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { LengthField } from '../form/LengthField';
import { Card, CardHeader } from '../ui/Card';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { TOOL_CATALOG } from './toolCatalog';

function WeightBarResult(): ReactNode {
  const { formatKilograms } = useFormatter();
  const result = useCalculatorResult(reelDiameterCalculator)?.result;
  return (
    <BarResult
      name="reelWeight"
      label="Estimated reel weight"
      value={result && formatKilograms(result.reelWeightKg)}
    />
  );
}

export function ReelDiameterScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={reelDiameterCalculator}
      title={TOOL_CATALOG.reelDiameter.title}
      unsavedEdits="discard"
      barResult={<WeightBarResult />}
    >
      <Card>
        <CardHeader title="Reel" />
        <FieldRow>
          <LengthField name="outerDiameter" label="Outer diameter" minWidth={110} />
          <LengthField name="coreDiameter" label="Core diameter" minWidth={110} />
        </FieldRow>
        <FieldRow>
          <LengthField name="width" label="Reel width" minWidth={110} />
          <DecimalField name="density" label="Paper density" unitLabel="g/cm³" hint="" minWidth={110} />
        </FieldRow>
        <Text size="caption" color="textMuted">
          Measure the core across its outside. The estimate is for the paper only, without the core.
        </Text>
      </Card>
    </CalculatorScreen>
  );
}
