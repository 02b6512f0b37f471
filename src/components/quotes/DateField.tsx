import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatLocalDate, type LocalDate } from '../../store/domain/localDate';
import { useFieldValue } from '../form/Form';
import { useFieldStyles } from '../form/fieldStyles';
import { DatePickerDialog } from '../ui/DatePickerDialog';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../ui/tokens';

/** A form's `LocalDate` value, edited with the platform's date picker. */
export function DateField({ name, label }: { name: string; label: string }): ReactNode {
  const fieldStyles = useFieldStyles();
  const [date, setDate] = useFieldValue<LocalDate>(name);
  const { fontScale } = useWindowDimensions();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={[fieldStyles.field, { flexBasis: 136 * fontScale }]}>
      <Text aria-hidden size="caption" color="textMuted">
        {label}
      </Text>
      <Pressable
        testID={`select-${name}`}
        aria-label={`${label}, ${formatLocalDate(date)}`}
        style={fieldStyles.box}
        onPress={() => setIsPicking(true)}
      >
        <View style={styles.content}>
          <Text size="heading" weight="medium" style={styles.date}>
            {formatLocalDate(date)}
          </Text>
          <Icon icon={Calendar} color="textMuted" size={18} />
        </View>
      </Pressable>
      {isPicking && (
        <DatePickerDialog
          value={date}
          onDismiss={() => setIsPicking(false)}
          onPick={(pickedDate) => {
            setIsPicking(false);
            setDate(pickedDate);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  date: { flexGrow: 1, flexShrink: 1 },
});
