import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './SegmentedControl';

interface OptionDialogProps<TValue extends string> extends ChoiceProps<TValue> {
  onClose: () => void;
}

/** A picker. The control that opens it has the test id `select-<name>`. */
export function OptionDialog<TValue extends string>({
  name,
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionDialogProps<TValue>): ReactNode {
  return (
    <Dialog title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            testID={`option-${name}-${option.value}`}
            title={option.label}

            trailingIcon={option.value === value ? Check : undefined}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
