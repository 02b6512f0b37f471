import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateLiveLineTotal } from '../../store/domain/liveTotals';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { TextField } from '../form/TextField';
import { Card, CardHeader } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';

function LineTotalRow({ index }: { index: number }): ReactNode {
  const { formatAmount } = useFormatter();
  const [quantity] = useFieldValue<string>(`lines.${index}.quantity`);
  const [unitPrice] = useFieldValue<string>(`lines.${index}.unitPrice`);
  const lineTotal = calculateLiveLineTotal({ quantity, unitPrice });
  return (
    <ResultRow
      name={`lines.${index}.lineTotal`}
      label="Amount"
      value={lineTotal && formatAmount(lineTotal)}
    />
  );
}

interface LineFieldsProps {
  index: number;
  onRemove: (index: number) => void;
}

export const LineFields = memo(function LineFields({ index, onRemove }: LineFieldsProps): ReactNode {
  const title = `Line ${index + 1}`;
  return (
    <Card role="group" aria-label={title}>
      <CardHeader title={title} />
      <View style={styles.removeButton}>
        <IconButton
          icon={X}
          label={`Remove line ${index + 1}`}
          color="textMuted"
          testID={`action-removeLine.${index}`}
          onPress={() => onRemove(index)}
        />
      </View>
      <TextField name={`lines.${index}.description`} label="Description" multiline />
      <FieldRow>
        <DecimalField
          name={`lines.${index}.quantity`}
          label="Quantity"
          unitLabel=""
          isInteger
          minWidth={110}
        />
        <MoneyField name={`lines.${index}.unitPrice`} label="Unit price" minWidth={110} />
      </FieldRow>
      <LineTotalRow index={index} />
    </Card>
  );
});

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
