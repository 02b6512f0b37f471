import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupLabel } from '../ui/Card';
import { spacing } from '../ui/tokens';
import { useDayFormatter } from '../ui/useDayFormatter';

export function DayHeading({ timestamp }: { timestamp: number | null }): ReactNode {
  const formatDay = useDayFormatter();
  return (
    <View testID="heading-day" style={styles.heading}>
      <GroupLabel>{timestamp === null ? 'Unknown date' : formatDay(timestamp)}</GroupLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
