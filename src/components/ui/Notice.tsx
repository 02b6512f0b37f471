import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';

const TONES = {
  info: { icon: Info, color: 'primary', surface: 'primarySurface' },
  warning: { icon: TriangleAlert, color: 'warning', surface: 'warningSurface' },
  error: { icon: CircleAlert, color: 'error', surface: 'errorSurface' },
} as const;

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  testID?: string;
}

/** An inline message. `children` are its plain buttons. */
export function Notice({ tone, message, detail, testID, children }: NoticeProps): ReactNode {
  const { icon, color, surface } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: useColors()[surface] }]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={18} />
      </View>
      <View style={styles.body}>
        <View style={styles.messages}>
          <Text size="caption" weight="medium">
            {message}
          </Text>
          {detail ? <Text size="caption">{detail}</Text> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

/** The inline report of a failed write. */
export function SaveFailureNotice(): ReactNode {
  return (
    <Notice
      tone="error"
      testID="error-save"
      message="Could not save. What you entered is still here."
      detail="Check that the phone has free storage, then try again."
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
  },
  icon: { paddingTop: spacing.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  messages: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '65%',
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
