import type { ReactNode } from 'react';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { ResultRow } from '../calculator/ResultRow';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { MoneyField } from '../form/DecimalField';
import { useFieldValue } from '../form/Form';
import { Notice } from '../ui/Notice';
import { useFormatter } from '../ui/formatterContext';

function TargetOutcome(): ReactNode {
  const { formatAmount, formatPercentage, formatPrice } = useFormatter();
  const price = useCalculatorResult(cartonCalculator)?.result.price;
  const target = price?.target;
  const isLoss = target?.orderProfit.lt(0) ?? false;
  return (
    <>
      <ResultRow
        label="Margin (on cost)"
        name="targetMarginPct"
        value={target?.marginPct && formatPercentage(target.marginPct)}
      />
      <ResultRow
        label={isLoss ? 'Loss on the order' : 'Profit on the order'}
        name="targetOrderProfit"
        value={target && formatAmount(target.orderProfit.abs())}
      />
      {price && isLoss && (
        <Notice
          tone="warning"
          testID="warning-loss"
          message={`A loss: this box costs you ${formatPrice(price.unitCost, price.unitPrice)}`}
        />
      )}
    </>
  );
}

export function TargetPriceSection(): ReactNode {
  const { localizeText } = useFormatter();
  const [targetPrice] = useFieldValue<string>('targetPrice');
  const summary = targetPrice
    ? localizeText(`${targetPrice} per box`)
    : "Your margin at the customer's figure";
  return (
    <CollapsibleSection name="target" title="Target price" summary={summary} fieldNames={['targetPrice']}>
      <MoneyField name="targetPrice" label="Customer's price" per="box" />
      <TargetOutcome />
    </CollapsibleSection>
  );
}
