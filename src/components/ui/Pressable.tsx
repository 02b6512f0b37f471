import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A press leaves the focus in the text field. Phones do that already; a browser moves it on `mousedown`. */
export const keepFocusProps = {
  onMouseDown: (event: { preventDefault: () => void }): void => event.preventDefault(),
};

/** The base of every touch target: a button role and a pressed state. */
export function Pressable({ style, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      {...keepFocusProps}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.38 } });
