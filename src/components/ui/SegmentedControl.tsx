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

export function SegmentedControl<TValue extends string>({
  name,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>): ReactNode {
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
            style={styles.target}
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

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: 52, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md - 2,
    borderRadius: radius.control - 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
