import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { ResultText } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';

function OtherUnitPrice({ index }: { index: number }): ReactNode {
  const { formatPrice } = useFormatter();
  const unitPrice = useCalculatorResult(cartonCalculator)?.result.price?.otherUnitPrices[index];
  return (
    <ResultText
      name={`otherUnitPrices.${index}`}
      value={unitPrice && formatPrice(unitPrice)}
      size="heading"
      weight="semibold"
      style={styles.price}
    />
  );
}

const QuantityRow = memo(function QuantityRow({ index }: { index: number }): ReactNode {
  return (
    <FieldRow>
      <DecimalField
        name={`otherQuantities.${index}`}
        label={`Other quantity ${index + 1}`}
        isLabelHidden
        placeholder="Quantity"
        unitLabel="boxes"
        isInteger
        minWidth={140}
      />
      <OtherUnitPrice index={index} />
    </FieldRow>
  );
});

export function OtherQuantitiesSection(): ReactNode {
  const [quantities] = useFieldValue<string[]>('otherQuantities');
  const summary = quantities.filter(Boolean).join(' · ') || 'The price per box at up to three quantities';
  return (
    <CollapsibleSection
      name="quantities"
      title="Other quantities"
      summary={summary}
      fieldNames={['otherQuantities']}
    >
      {quantities.map((_quantity, index) => (
        <QuantityRow key={index} index={index} />
      ))}
      <Text size="caption" color="textMuted">
        Only the set-up charge changes the price per box with quantity.
      </Text>
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexBasis: 100, alignSelf: 'center', textAlign: 'right' },
});
