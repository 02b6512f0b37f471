import { useState, type ReactNode } from 'react';
import { fontFamily, radius, spacing, typeScale } from '../src/components/ui/tokens';
import type { DatePickerProps } from '../src/store/services/services';

/** Stands in for the phone's date picker with the browser's date input. */
export function BrowserDatePicker({
  value,
  accentColor,
  colorScheme,
  Frame,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);
  return (
    <Frame onConfirm={() => onPick(date || value)} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        data-testid="field-datePicker"
        max="9999-12-31"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          colorScheme,
          padding: spacing.md,
          border: `2px solid ${accentColor}`,
          borderRadius: radius.control,
          background: 'none',
          font: `${typeScale.heading.fontSize}px ${fontFamily.medium}`,
        }}
      />
    </Frame>
  );
}
