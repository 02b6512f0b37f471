import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './colors';
import { useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that holds it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
});
