import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUOTATION_STATUS_LABELS, type QuotationStatus } from '../../store/domain/quotation';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/colors';
import { useColors } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';

const STATUS_COLORS: Record<QuotationStatus, { text: ColorName; surface: ColorName }> = {
  draft: { text: 'textMuted', surface: 'surfaceMuted' },
  sent: { text: 'warning', surface: 'warningSurface' },
  accepted: { text: 'primary', surface: 'primarySurface' },
  rejected: { text: 'error', surface: 'errorSurface' },
};

export function StatusBadge({ status, testID }: { status: QuotationStatus; testID?: string }): ReactNode {
  const { text, surface } = STATUS_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[surface] }]}>
      <Text size="caption" weight="medium" color={text} testID={testID}>
        {QUOTATION_STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.control },
});
