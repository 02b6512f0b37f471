import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, radius } from '../ui/tokens';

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

/** A press that follows the end of a touch this closely belongs to that touch. */
const TOUCH_PRESS_WINDOW_MS = 400;

/**
 * Acts on touch start, which reaches every finger; `onPress` reaches only the first of two overlapping taps.
 * `onPress` remains for a mouse, a hardware keyboard and screen readers.
 */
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
  const touchEndTimeRef = useRef(-Infinity);
  const touchProps = {
    onTouchStart() {
      touchEndTimeRef.current = Infinity;
      onActivate();
    },
    onTouchEnd: recordTouchEnd,
    onTouchCancel: recordTouchEnd,
  } satisfies ViewProps;

  function recordTouchEnd(event: GestureResponderEvent): void {
    touchEndTimeRef.current = event.timeStamp;
  }

  return (
    <Pressable
      testID={`key-${name}`}
      aria-label={label}
      tabIndex={-1}
      disabled={disabled}
      style={styles.target}
      {...(disabled || actsOnRelease ? null : touchProps)}
      onPress={(event) => {
        if (event.timeStamp - touchEndTimeRef.current > TOUCH_PRESS_WINDOW_MS) onActivate();
      }}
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
