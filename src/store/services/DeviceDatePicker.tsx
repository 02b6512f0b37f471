import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { getLocalDate, parseLocalDate } from '../domain/localDate';
import type { DatePickerProps } from './services';

/** Android's picker is a system dialog. The iOS picker is an inline view, so it goes inside `Frame`. */
export function DeviceDatePicker({
  value,
  accentColor,
  colorScheme,
  Frame,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(() => parseLocalDate(value));
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={selectedDate}
        onValueChange={(_event, date) => onPick(getLocalDate(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Frame onConfirm={() => onPick(getLocalDate(selectedDate))} onDismiss={onDismiss}>
      <DateTimePicker
        value={selectedDate}
        display="inline"
        accentColor={accentColor}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Frame>
  );
}
