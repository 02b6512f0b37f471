import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import type { ColorName } from './colors';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'primary',
  destructive: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  maxFontSizeMultiplier,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Pressable {...props} style={[styles.button, styles[variant], style]}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  plain: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.errorSurface },
}));
