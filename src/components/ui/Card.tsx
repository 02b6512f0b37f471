import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radius, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** `children` stand at the trailing edge, and wrap below the title when there is no room. */
export function CardHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" size="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The caption above a group of cards or rows. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" size="caption" weight="semibold" color="textMuted">
      {children}
    </Text>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
