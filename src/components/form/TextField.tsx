import { memo, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { MAX_MULTILINE_TEXT_LENGTH } from '../../store/domain/limits';
import { FieldInput, type FieldProps } from './FieldInput';
import { useFieldValue } from './Form';
import { useFieldStyles } from './fieldStyles';

type TextFieldProps = FieldProps & Pick<TextInputProps, 'multiline' | 'inputMode' | 'autoCapitalize'>;

/** A huge paste would freeze the input. What is kept of it is still over every limit, so it shows the limit's message. */
const MAX_RETAINED_LENGTH = 2 * MAX_MULTILINE_TEXT_LENGTH;

/** Free text, typed on the system keyboard. */
export const TextField = memo(function TextField({
  multiline,
  inputMode,
  autoCapitalize,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const [value, setValue] = useFieldValue<string>(props.name);
  return (
    <FieldInput
      minWidth={120}
      {...props}
      inputProps={{
        value,
        multiline,
        inputMode,
        autoCapitalize,
        style: [styles.textInput, multiline && styles.multilineInput],
        onChangeText: (text) => setValue(text.slice(0, MAX_RETAINED_LENGTH)),
      }}
    />
  );
});
