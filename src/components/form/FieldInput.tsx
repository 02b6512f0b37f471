import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { hideSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { useInputThemeProps } from '../ui/theme';
import { FieldRow, FieldRowContext } from './FieldRow';
import { useLiveFormContext } from './Form';
import { useFieldStyles } from './fieldStyles';
import { useFieldMessage, type FieldMessageOptions } from './useFieldMessage';

/** What every kind of field accepts. */
export interface FieldProps {
  /** The dotted path of the form value. */
  name: string;
  label: string;
  /** Leaves `label` to screen readers and messages, where a row heading already names the field. */
  isLabelHidden?: boolean;
  /** Replaces `name` in the test ids. */
  testName?: string;
  placeholder?: string;
  hint?: string;

  /** The field wraps to its own line rather than become narrower than this, scaled with the text size. */
  minWidth?: number;
}

interface FieldInputProps
  extends FieldProps, Pick<FieldMessageOptions, 'isUnfinished' | 'messageOverride' | 'onCorrect'> {
  unitLabel?: string;
  inputProps: TextInputProps;
  /** Runs when the field is about to take focus or has taken it, whichever is known first. */
  onActivate?: () => void;
  onDeactivate?: () => void;
  /** Runs on blur and before a submit. */
  onCommit?: () => void;
}

const DEFAULT_MIN_WIDTH = 76;

// Not wrapped in `memo`: React 19.2 does not update a `useEffectEvent` closure inside a memo component.
function InputBox({
  name,
  label,
  testName = name,
  unitLabel,
  inputProps,
  onActivate,
  onDeactivate,
  onCommit,
  ...props
}: FieldInputProps): ReactNode {
  const styles = useFieldStyles();
  const themeProps = useInputThemeProps();
  const { fontScale } = useWindowDimensions();
  const { inputs } = useLiveFormContext();
  const row = use(FieldRowContext);
  const inputRef = useRef<TextInput>(null);
  const [focusState, setFocusState] = useState<FieldMessageOptions['focusState']>('untouched');
  const isFocused = focusState === 'focused';
  const hasMessage = useFieldMessage({
    ...props,
    name,
    label,
    testName,
    focusState,
    isBlank: !inputProps.value,
  });

  const commitText = useEffectEvent(() => onCommit?.());
  const focusInput = useEffectEvent(() => {
    // A phone reports focus asynchronously; a key pressed meanwhile must already reach this field.
    onActivate?.();
    inputRef.current?.focus();
  });
  useLayoutEffect(() => {
    const input = inputRef.current;
    if (input)
      return inputs.registerInput({
        name,
        input,
        focusInput: () => focusInput(),
        commitText: () => commitText(),
      });
  }, [inputs, name]);
  useEffect(() => (isFocused ? row?.keepVisible() : undefined), [isFocused, row]);

  return (
    <View style={[styles.field, { flexBasis: (props.minWidth ?? DEFAULT_MIN_WIDTH) * fontScale }]}>
      {!props.isLabelHidden && (
        <Text aria-hidden size="caption" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, hasMessage && styles.invalidBox]}>
        <TextInput
          ref={inputRef}
          testID={`field-${testName}`}
          aria-label={unitLabel ? `${label}, ${unitLabel}` : label}
          aria-invalid={hasMessage}

          autoComplete="off"
          placeholder={props.placeholder}
          {...themeProps}
          enterKeyHint={inputProps.multiline ? undefined : 'next'}
          // react-native-web does not read `submitBehavior`.
          blurOnSubmit={false}
          onSubmitEditing={inputProps.multiline ? undefined : () => inputs.focusNext(name)}
          {...inputProps}
          style={[styles.input, inputProps.style]}
          onFocus={() => {
            setFocusState('focused');
            hideSnackbar();
            onActivate?.();
          }}
          onBlur={() => {
            setFocusState('blurred');
            onCommit?.();
            onDeactivate?.();
          }}
        />
        {unitLabel ? (
          <Text
            aria-hidden
            size="caption"
            color="textMuted"
            numberOfLines={1}
            suppressHighlighting
            style={styles.unit}
            onPress={() => inputRef.current?.focus()}
          >
            {unitLabel}
          </Text>
        ) : null}
      </View>
      {props.hint !== undefined && (
        <Text size="caption" color="textMuted" testID={`hint-${testName}`} style={styles.hint}>
          {props.hint}
        </Text>
      )}
    </View>
  );
}

/** The label, box, unit and hint of a field. A field outside a `FieldRow` gets a row of its own. */
export function FieldInput(props: FieldInputProps): ReactNode {
  const inputBox = <InputBox {...props} />;
  return use(FieldRowContext) ? inputBox : <FieldRow>{inputBox}</FieldRow>;
}
