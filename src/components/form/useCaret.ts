import isEqual from 'lodash/isEqual';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { EditState, TextSelection } from '../../store/domain/input/keypadEdit';

interface Caret {
  /** The latest text and selection, including edits that have not rendered yet. */
  getEditState: () => EditState;
  /** Records an edit made by the app, and moves the input's selection to match. */
  applyEditState: (state: EditState) => void;
  /** Records text from the input itself, which has placed its own caret. */
  acceptText: (text: string) => void;
  /** Selects all text when the field becomes active; does nothing if it already is. */
  setIsActive: (isActive: boolean) => void;
  inputProps: TextInputProps;
}

/**
 * Tracks the selection of an input that both the keypad and the platform edit. It replaces `selectTextOnFocus`, which
 * acts late (on Android's next layout, in react-native-web's timer), so that a second key could replace the first.
 */
export function useCaret(text: string): Caret {
  const editStateRef = useRef<EditState>({ text, selection: { start: 0, end: text.length } });
  const isActiveRef = useRef(false);
  // Selection events lag behind fast taps. Until the input reports the requested selection, its events are stale.
  const isAwaitingSelectionRef = useRef(false);
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyEditState(state: EditState): void {
    isAwaitingSelectionRef.current ||= !isEqual(state.selection, editStateRef.current.selection);
    editStateRef.current = state;
    setRequestedSelection(state.selection);
  }

  function releaseSelection(): void {
    isAwaitingSelectionRef.current = false;
    setRequestedSelection(undefined);
  }

  useLayoutEffect(() => {
    if (text === editStateRef.current.text) return;
    // The form replaced the text (unit switch, whole size, correction), so the next key starts over.
    const state = { text, selection: { start: 0, end: text.length } };
    if (isActiveRef.current) applyEditState(state);
    else editStateRef.current = state;
  }, [text]);

  return {
    getEditState: () => editStateRef.current,
    applyEditState,
    acceptText(nextText) {
      editStateRef.current = { ...editStateRef.current, text: nextText };
      releaseSelection();
    },
    setIsActive(isActive) {
      if (isActive === isActiveRef.current) return;
      isActiveRef.current = isActive;
      if (!isActive) return releaseSelection();
      const currentText = editStateRef.current.text;
      applyEditState({ text: currentText, selection: { start: 0, end: currentText.length } });
      isAwaitingSelectionRef.current = currentText !== '';
    },
    inputProps: {
      selection: requestedSelection,

      onKeyPress: releaseSelection,
      onTouchStart: releaseSelection,
      onSelectionChange({ nativeEvent: { selection } }) {
        const expectedSelection = editStateRef.current.selection;
        if (isEqual(selection, expectedSelection)) {
          isAwaitingSelectionRef.current = false;
        } else if (isAwaitingSelectionRef.current) {
          setRequestedSelection({ ...expectedSelection });
        } else {
          editStateRef.current = { ...editStateRef.current, selection };
          releaseSelection();
        }
      },
    },
  };
}
