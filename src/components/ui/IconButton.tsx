import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import type { ColorName } from './colors';
import { MIN_TOUCH_SIZE, radius } from './tokens';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Pressable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
