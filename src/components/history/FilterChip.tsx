import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../ui/tokens';

interface FilterChipProps {
  /** Forms the test ids `select-<name>` and `action-clear-<name>`. */
  name: string;
  label: string;
  /** Replaces `label` while the filter is set. */
  selectionLabel: string | null;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({ name, label, selectionLabel, onPress, onClear }: FilterChipProps): ReactNode {
  const styles = useStyles();
  const isSet = selectionLabel !== null;
  return (
    <View style={[styles.chip, isSet && styles.setChip]}>
      <Pressable
        testID={`select-${name}`}
        aria-label={`Filter: ${selectionLabel ?? label}`}
        onPress={onPress}
        style={[styles.target, isSet && styles.setTarget]}
      >
        <Text
          size="caption"
          weight="semibold"
          color={isSet ? 'primary' : 'text'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {selectionLabel ?? label}
        </Text>
        {!isSet && <Icon icon={ChevronDown} color="textMuted" size={14} />}
      </Pressable>
      {isSet && (
        <IconButton
          icon={X}
          label={`Remove filter: ${selectionLabel}`}
          color="primary"
          testID={`action-clear-${name}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  setChip: { backgroundColor: colors.primarySurface },
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  setTarget: { justifyContent: 'flex-start', paddingLeft: spacing.md, paddingRight: 0 },
}));
