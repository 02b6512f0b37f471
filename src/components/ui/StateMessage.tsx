import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, useColors } from './theme';
import { spacing } from './tokens';

interface StateMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
}

/** An empty, failed or not-found state. `children` are its buttons. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} color="primary" size={28} />
      </View>
      <Text role="heading" size="heading" weight="semibold" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

/** The loading or failed state of a query that has no data. `subject` completes "Could not load …". */
export function QueryFallback({
  query,
  subject,
}: {
  query: { isError: boolean; refetch: () => unknown };
  subject: string;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (!query.isError)
    return (
      <ActivityIndicator aria-label={`Loading ${subject}`} color={colors.primary} style={styles.container} />
    );
  return (
    <StateMessage
      icon={CircleAlert}
      title={`Could not load ${subject}`}
      message="Nothing was changed or deleted."
    >
      <Button label="Retry" variant="primary" testID="action-retry" onPress={() => query.refetch()} />
    </StateMessage>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: {
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: spacing.xxl,
    backgroundColor: colors.primarySurface,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
}));
