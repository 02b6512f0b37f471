import { memo, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { MAX_MULTILINE_TEXT_LENGTH } from '../../store/domain/limits';
import { FieldInput, type FieldProps } from './FieldInput';
import { useFieldValue } from './Form';
import { useFieldStyles } from './fieldStyles';
import { restoreFractionGaps, widenFractionGaps } from './fractionGap';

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
  const [text, setText] = useFieldValue<string>(props.name);
  const { value, style } = widenFractionGaps(text);
  return (
    <FieldInput
      minWidth={120}
      {...props}
      inputProps={{
        value,
        multiline,
        inputMode,
        autoCapitalize,
        style: [styles.textInput, style, multiline && styles.multilineInput],
        onChangeText: (inputText) => setText(restoreFractionGaps(inputText.slice(0, MAX_RETAINED_LENGTH))),
      }}
    />
  );
});
