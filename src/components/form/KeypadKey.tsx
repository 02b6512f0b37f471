import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, radius } from '../ui/tokens';
import { useKeyActivation } from './useKeyActivation';

interface KeypadKeyProps {
  /** Forms the test id `key-<name>`. */
  name: string;
  /** Shown on the key, or read by screen readers when there is an `icon`. */
  label?: string;
  icon?: LucideIcon;
  variant?: 'digit' | 'function' | 'accent' | 'primary';
  disabled?: boolean;
  /** For a key that removes the keypad: acting on touch would leave the finger on whatever replaces it. */
  actsOnRelease?: boolean;
  onActivate: () => void;
  onLongPress?: () => void;
}

export function KeypadKey({
  name,
  label = name,
  icon,
  variant = 'digit',
  disabled = false,
  actsOnRelease = false,
  onActivate,
  onLongPress,
}: KeypadKeyProps): ReactNode {
  const styles = useStyles();
  const activationProps = useKeyActivation(onActivate, !disabled && !actsOnRelease);
  return (
    <Pressable
      testID={`key-${name}`}
      aria-label={label}
      // A browser's Tab key skips the keypad. On Android, -1 would also hide it from TalkBack's double tap.
      tabIndex={Platform.select({ native: 0, default: -1 })}
      disabled={disabled}
      style={styles.target}
      {...activationProps}
      onLongPress={onLongPress}
    >
      <View
        style={[styles.key, variant === 'accent' && styles.accent, variant === 'primary' && styles.primary]}
      >
        {icon ? (
          <Icon icon={icon} size={22} />
        ) : (
          <Text
            size={variant === 'digit' ? 'title' : 'body'}
            weight="medium"
            color={variant === 'primary' ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            selectable={false}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, padding: 3 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  accent: { backgroundColor: colors.diagramFill },
  primary: { backgroundColor: colors.primary },
}));
