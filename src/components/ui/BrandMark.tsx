import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from './colors';

/** A flute wave between two liners. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 36 36"
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Rect width={36} height={36} rx={9} fill={brandColors.teal} />
      <Path d="M7 11h22M7 25h22" stroke={brandColors.onTeal} />
      <Path d="M7 22c3 0 2.5-8 5.5-8s2.5 8 5.5 8 2.5-8 5.5-8 2.5 8 5.5 8" stroke={brandColors.kraft} />
    </Svg>
  );
}
