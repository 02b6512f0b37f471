import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../store/domain/localDate';
import type { QuotationListItem, UnreadableQuotation } from '../../store/domain/quotation';
import { ListRow } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';
import { StatusBadge } from './StatusBadge';

interface QuotationRowProps {
  quotation: QuotationListItem | UnreadableQuotation;
  onOpen: (id: string) => void;
}

export const QuotationRow = memo(function QuotationRow({ quotation, onOpen }: QuotationRowProps): ReactNode {
  const isUnreadable = quotation.status === 'unreadable';
  const { formatFigure } = useFormatter(isUnreadable ? undefined : quotation.currency);
  const rowProps = { testID: 'row-quotation', onPress: () => onOpen(quotation.id) };
  if (isUnreadable)
    return (
      <ListRow
        {...rowProps}
        icon={FileExclamationPoint}
        title="Unreadable record"
        detail={quotation.number}
      />
    );
  return (
    <Pressable {...rowProps} style={styles.row}>
      <View style={styles.line}>
        <Text weight="medium" numberOfLines={2} style={styles.label}>
          {quotation.clientName}
        </Text>
        <Text weight="semibold" style={styles.total}>
          {formatFigure({ kind: 'amount', value: quotation.total })}
        </Text>
      </View>
      <View style={styles.line}>
        <Text size="caption" color="textMuted" style={styles.label}>
          {`${quotation.number} · ${formatLocalDate(quotation.date)}`}
        </Text>
        <StatusBadge status={quotation.status} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  total: { maxWidth: '100%' },
});
