import mapValues from 'lodash/mapValues';
import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';
import { FRACTION_SPACE_PATTERN } from '../../store/domain/length';
import type { ColorName } from './colors';
import { createStylesHook } from './theme';
import { fontFamily, typeScale } from './tokens';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  weight?: keyof typeof fontFamily;
  color?: ColorName;
}

/** A line must not break inside a mixed number. Native text lacks `whiteSpace`, so it gets a no-break space. */
const FRACTION_SPACE = Platform.select({ native: '\u00a0', default: ' ' });

/** The font's space is so narrow that "9 1/2" would read as "91/2". */
function widenFractionGaps(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || !FRACTION_SPACE_PATTERN.test(children)) return children;
  return children.split(FRACTION_SPACE_PATTERN).flatMap((part, index) => [
    index > 0 && (
      <NativeText key={index} style={styles.fractionGap}>
        {FRACTION_SPACE}
      </NativeText>
    ),
    part,
  ]);
}

export const Text = memo(function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText {...props} style={[sizeStyles[size], weightStyles[weight], colorStyles[color], style]}>
      {widenFractionGaps(children)}
    </NativeText>
  );
});

const styles = StyleSheet.create({ fractionGap: { letterSpacing: 3, whiteSpace: 'nowrap' } as TextStyle });
const sizeStyles = StyleSheet.create(typeScale);
const weightStyles = StyleSheet.create(mapValues(fontFamily, (name) => ({ fontFamily: name })));
const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));
