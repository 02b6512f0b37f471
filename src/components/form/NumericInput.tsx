import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { isPaste } from '../../store/domain/input/fieldText';
import { applyKeypadEdit } from '../../store/domain/input/keypadEdit';
import type { Unit } from '../../store/domain/length';
import { MAX_NUMERIC_TEXT_LENGTH } from '../../store/domain/limits';
import { useFormatter } from '../ui/formatterContext';
import { FieldInput, type FieldProps } from './FieldInput';
import { useLiveFormContext } from './Form';
import { restoreFractionGaps } from './fractionGap';
import type { KeypadCommand, KeypadMode } from './keypadStore';
import { useCaret } from './useCaret';
import { useKeypadTarget } from './useKeypadTarget';
import { useNumericTextProps } from './useNumericTextProps';

interface NumericInputProps extends FieldProps {
  text: string;
  unitLabel: string;
  keypadMode: KeypadMode;
  switchUnit?: Unit;
  acceptsSize?: boolean;
  isUnfinished: boolean;
  messageOverride?: string;
  onChangeText: (text: string) => void;
  onCorrect: (canonicalText: string) => void;
  /** Runs on paste, blur and Next, and before a submit. */
  onCommit?: () => void;
}

/** A real `TextInput` that the keypad edits, where the screen has one. */
export function NumericInput({
  text,
  keypadMode,
  // Under 'in', a stray "/" in a field that is not a length gains no unit suffix.
  switchUnit = 'in',
  acceptsSize = false,
  isUnfinished,
  onChangeText,
  ...props
}: NumericInputProps): ReactNode {
  const { numberFormat } = useFormatter();
  const { inputs } = useLiveFormContext();
  const caret = useCaret(text);
  const textProps = useNumericTextProps(text);
  const [isSystemKeyboardRequested, setIsSystemKeyboardRequested] = useState(false);
  const [pastedText, setPastedText] = useState<string>();
  const keypad = useKeypadTarget({ name: props.name, mode: keypadMode, acceptsSize, runCommand });

  function runCommand(command: KeypadCommand): void {
    if (command.type === 'next') {
      props.onCommit?.();
      inputs.focusNext(props.name);
    } else if (command.type === 'openSystemKeyboard') {
      setIsSystemKeyboardRequested(true);
    } else {
      const previousState = caret.getEditState();
      const state = applyKeypadEdit(previousState, command, { numberFormat, unit: switchUnit });
      caret.applyEditState(state);
      // A key that changes nothing must not store a converted length's rounded display.
      if (command.type === 'insert' || state.text !== previousState.text) onChangeText(state.text);
    }
  }

  function acceptInputText(inputText: string): void {
    // One character past the limit is enough for the limit's message; a huge paste is not rendered.
    const nextText = restoreFractionGaps(inputText.slice(0, MAX_NUMERIC_TEXT_LENGTH + 1));
    caret.acceptText(nextText);
    onChangeText(nextText);
    if (!isPaste(text, nextText)) return;
    setPastedText(nextText);
    props.onCommit?.();
  }

  function activateField(): void {
    caret.setIsActive(true);
    if (!keypad || isSystemKeyboardRequested) return;
    keypad.connect();
    // On Android an open keyboard stays up when focus moves to an `inputMode="none"` field.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
  }

  function deactivateField(): void {
    caret.setIsActive(false);
    keypad?.disconnect();
    setIsSystemKeyboardRequested(false);
  }

  useEffect(() => {
    if (isSystemKeyboardRequested) KeyboardController.setFocusTo('current');
  }, [isSystemKeyboardRequested]);

  const systemInputMode = keypadMode === 'integer' ? 'numeric' : 'decimal';
  const keypadInputMode = isSystemKeyboardRequested ? 'text' : 'none';
  return (
    <FieldInput
      {...props}
      isUnfinished={isUnfinished && !(props.messageOverride && text === pastedText)}
      onActivate={activateField}
      onDeactivate={deactivateField}
      inputProps={{
        ...caret.inputProps,
        ...textProps,
        inputMode: keypad ? keypadInputMode : systemInputMode,
        autoCapitalize: 'none',
        autoCorrect: false,
        onChangeText: acceptInputText,
      }}
    />
  );
}
