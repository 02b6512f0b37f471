import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { Notice } from '../ui/Notice';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';

function TargetOutcome(): ReactNode {
  const { formatAmount, formatPercentage, formatPrice } = useFormatter();
  const price = useCalculatorResult(cartonCalculator)?.result.price;
  const target = price?.target;
  const isLoss = target?.orderProfit.lt(0) ?? false;
  return (
    <View style={styles.outcome}>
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
    </View>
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
      {/* One row, so that the outcome stays above the keypad with its field. */}
      <FieldRow>
        <MoneyField name="targetPrice" label="Customer's price" per="box" />
        <TargetOutcome />
      </FieldRow>
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({ outcome: { width: '100%', gap: spacing.sm } });
