import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultText, type ResultProps } from './ResultText';
import { Text } from './Text';
import { spacing } from './tokens';

interface ResultRowProps extends ResultProps {
  label: string;
  isTotal?: boolean;
  /** Follows the value. */
  note?: string;
  /** Keys the row to a chart segment. */
  swatchColor?: string;
}

/** A label and its result on one line; a long result wraps below. */
export const ResultRow = memo(function ResultRow({
  label,
  isTotal = false,
  note,
  swatchColor,
  ...result
}: ResultRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {swatchColor && <View style={[styles.swatch, { backgroundColor: swatchColor }]} />}
      <Text weight={isTotal ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      <ResultText {...result} weight={isTotal ? 'semibold' : 'medium'} style={styles.value} />
      {note && <Text color="textMuted">{note}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
