import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEXT_STATUSES, QUOTATION_STATUS_LABELS } from '../../store/domain/quotation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ResultText } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { StatusBadge } from './StatusBadge';
import { useHasUnsavedChanges, type QuotationController } from './useQuotationEditor';

export function StatusSection({ controller }: { controller: QuotationController }): ReactNode {
  const { saved, markStatus } = controller;
  const hasUnsavedChanges = useHasUnsavedChanges(controller);
  const savedCaption = hasUnsavedChanges ? 'Unsaved changes' : 'Saved';
  // Marking saves first, and saving an edit makes the quotation a draft.
  const nextStatuses = saved ? NEXT_STATUSES[hasUnsavedChanges ? 'draft' : saved.status] : [];
  return (
    <Card style={styles.row}>
      <View style={styles.identity}>
        <View style={styles.row}>
          <ResultText
            name="quoteNumber"
            value={saved?.number}
            size="heading"
            weight="semibold"
            style={styles.number}
          />
          <StatusBadge status={saved?.status ?? 'draft'} testID="result-status" />
        </View>
        <Text size="caption" color="textMuted">
          {saved ? savedCaption : 'Gets its number when you save'}
        </Text>
      </View>
      {nextStatuses.length > 0 && (
        <View style={[styles.row, styles.action]}>
          {nextStatuses.map((status) => (
            <Button
              key={status}
              label={`Mark ${QUOTATION_STATUS_LABELS[status]}`}
              testID={`action-mark${QUOTATION_STATUS_LABELS[status]}`}
              style={styles.action}
              onPress={() => markStatus(status)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  identity: { flexGrow: 1000, flexShrink: 1, flexBasis: 140, gap: 2 },
  number: { maxWidth: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
