import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../ui/Card';
import { ResultText, type ResultProps } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

/** What half of a 320-point screen holds at the default text size. */
const HALF_WIDTH_CHARACTER_COUNT = 13;
const MIN_CHARACTER_COUNT = 9;

/** Sets `ResultTile`s in two columns; a tile with a long value takes a line of its own. */
export function ResultTiles({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export const ResultTile = memo(function ResultTile({
  label,
  ...result
}: ResultProps & { label: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isWide =
    Math.max(result.value?.length ?? 0, MIN_CHARACTER_COUNT) * fontScale > HALF_WIDTH_CHARACTER_COUNT;
  return (
    <Card style={[styles.tile, isWide && styles.wideTile]}>
      <Text size="caption" color="textMuted">
        {label}
      </Text>
      <ResultText {...result} size="heading" weight="semibold" />
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '45%', gap: 2 },
  wideTile: { flexBasis: '100%' },
});
