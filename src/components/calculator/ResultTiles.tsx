import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { ResultText, type ResultProps } from './ResultText';

/** Sets `ResultTile`s in two columns; a tile with a long value takes a line of its own. */
export function ResultTiles({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export const ResultTile = memo(function ResultTile({
  label,
  ...result
}: ResultProps & { label: string }): ReactNode {
  return (
    <Card style={styles.tile}>
      <Text size="caption" color="textMuted">
        {label}
      </Text>
      <ResultText {...result} size="heading" weight="semibold" />
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 2 },
});
