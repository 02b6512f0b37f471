import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';

export interface Option<TValue extends string> {
  value: TValue;
  label: string;
}

export interface ChoiceProps<TValue extends string> {
  /** Forms the test ids `option-<name>-<value>`. */
  name: string;
  label: string;
  options: readonly Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export interface SegmentedControlProps<TValue extends string> extends ChoiceProps<TValue> {
  /** For a control on a line of its own. Yoga widens a row to all available space if its children can grow. */
  isFullWidth?: boolean;
}

export function SegmentedControl<TValue extends string>({
  name,
  label,
  options,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            testID={`option-${name}-${option.value}`}
            onPress={() => onChange(option.value)}
            style={[styles.target, isFullWidth && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight="medium"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { minWidth: 52, padding: SEGMENT_INSET },
  growingTarget: { flexGrow: 1 },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md - 2,
    borderRadius: radius.control - 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
