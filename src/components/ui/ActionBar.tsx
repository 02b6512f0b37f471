import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { SaveFailureNotice } from './Notice';
import { centeredColumn, contentWrappingRow, MAX_BAR_FONT_SCALE, spacing } from './tokens';

interface ActionBarProps extends PropsWithChildren {
  /** The figure beside the buttons. Without one the buttons fill the bar. */
  summary?: ReactNode;
  hasSaveFailed?: boolean;
}

/** A screen's footer of `BarButton`s. They wrap below a summary that is too long to share the line. */
export function ActionBar({ summary, hasSaveFailed = false, children }: ActionBarProps): ReactNode {
  return (
    <View testID="bar-actions" style={styles.bar}>
      {hasSaveFailed && <SaveFailureNotice />}
      <View style={styles.row}>
        {summary && <View style={styles.summary}>{summary}</View>}
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}

export function BarButton(props: ButtonProps): ReactNode {
  return (
    <Button
      {...props}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.button, props.variant === 'primary' && styles.primaryButton]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { ...centeredColumn, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { ...contentWrappingRow, alignItems: 'center', gap: spacing.xs },
  summary: { flexGrow: 1000, maxWidth: '100%' },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  primaryButton: { minWidth: 80 },
});
