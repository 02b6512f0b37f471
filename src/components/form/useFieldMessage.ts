import { use, useEffectEvent, useLayoutEffect } from 'react';
import type { FieldError } from '../../store/domain/input/fieldSchemas';
import { FieldRowContext } from './FieldRow';
import { useLiveFormState } from './Form';

export interface FieldMessageOptions {
  name: string;
  label: string;
  testName: string;
  focusState: 'untouched' | 'focused' | 'blurred';
  isBlank: boolean;
  /** More keys can still make the text valid, so its message waits for blur. */
  isUnfinished?: boolean;
  /** Replaces the schema's message. It must name the field itself. */
  messageOverride?: string;
  onCorrect?: (canonicalText: string) => void;
}

/** Shows the field's error in its row once it is due, and returns whether it is shown. */
export function useFieldMessage({
  name,
  label,
  testName,
  focusState,
  isBlank,
  isUnfinished,
  messageOverride,
  onCorrect,
}: FieldMessageOptions): boolean {
  const row = use(FieldRowContext);
  const isFocused = focusState === 'focused';
  // Every parse creates new error objects; as JSON, an unchanged error causes no render.
  const errorJson = useLiveFormState(({ errors, isSubmitRejected, shouldShowBlankErrors }) => {
    const isBeingTyped = isFocused && (isBlank || isUnfinished) && !isSubmitRejected;
    const isAwaitingEntry = focusState === 'untouched' && isBlank && !shouldShowBlankErrors;
    return errors[name] && !isBeingTyped && !isAwaitingEntry ? JSON.stringify(errors[name]) : undefined;
  });
  const applyCorrection = useEffectEvent((canonicalText: string) => onCorrect?.(canonicalText));

  useLayoutEffect(() => {
    if (!errorJson) return;
    const testID = `error-${testName}`;
    if (messageOverride) return row?.showMessage({ testID, message: messageOverride }, isFocused);
    const error: FieldError = JSON.parse(errorJson);
    return row?.showMessage(
      { ...error, testID, label, onCorrect: (text) => applyCorrection(text) },
      isFocused,
    );
  }, [row, errorJson, messageOverride, testName, label, isFocused]);

  return errorJson !== undefined;
}
