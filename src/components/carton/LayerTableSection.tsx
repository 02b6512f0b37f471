import type { ReactNode } from 'react';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { useLayerLabels } from '../calculator/LayerFields';
import { ResultTable } from '../calculator/ResultTable';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { Card, CardHeader } from '../ui/Card';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';

export function LayerTableSection(): ReactNode {
  const { formatPlain, formatPrice, formatKilograms } = useFormatter();
  const { layers, price } = useCalculatorResult(cartonCalculator)?.result ?? {};
  const columns = [
    { name: 'gsm', heading: 'GSM', values: layers?.map((layer) => formatPlain(layer.effectiveGsm)) },
    {
      name: 'cost',
      heading: 'Per box',
      values: layers?.map(({ costPerBox }) => costPerBox && formatPrice(costPerBox, price?.unitPrice)),
    },
    {
      name: 'orderWeight',
      heading: 'To order',
      values: layers?.map((layer) => formatKilograms(layer.orderWeightKg)),
    },
  ];
  return (
    <Card>
      <CardHeader title="Paper by layer" />
      <ResultTable name="layers" labelHeading="Layer" rowLabels={useLayerLabels()} columns={columns} />
      <Text size="caption" color="textMuted">
        GSM is after take-up. Cost and weight include trim and wastage.
      </Text>
    </Card>
  );
}
