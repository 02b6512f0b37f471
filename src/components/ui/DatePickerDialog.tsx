import { use, type ReactNode } from 'react';
import { useServices, type DatePickerProps } from '../../store/services/services';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ColorSchemeContext, useColors } from './theme';

const Frame: DatePickerProps['Frame'] = ({ onConfirm, onDismiss, children }) => (
  <Dialog
    title="Choose a date"
    onClose={onDismiss}
    actions={<Button label="Done" variant="primary" testID="action-confirm" onPress={onConfirm} />}
  >
    {children}
  </Dialog>
);

/** The platform's date picker. It is open for as long as it is mounted. */
export function DatePickerDialog(props: Pick<DatePickerProps, 'value' | 'onPick' | 'onDismiss'>): ReactNode {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      {...props}
      Frame={Frame}
      accentColor={useColors().primary}
      colorScheme={use(ColorSchemeContext)}
    />
  );
}
