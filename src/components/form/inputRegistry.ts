import { Keyboard, type TextInput } from 'react-native';

interface RegisteredInput {
  name: string;
  input: TextInput;
  focusInput: () => void;
  /** Applies text that waits for the end of editing, such as a whole size. */
  commitText: () => void;
}

/** The mounted inputs of one form. */
export interface InputRegistry {
  /** Returns the function that unregisters `entry`. */
  registerInput: (entry: RegisteredInput) => () => void;
  /** Focuses the input after `name` in reading order, or ends editing after the last. */
  focusNext: (name: string) => void;
  /** Focuses whichever of `names` is first in reading order. */
  focusFirst: (names: readonly string[]) => void;
  finishEditing: () => void;
}

/** The `compareDocumentPosition` flag for a node that comes later. */
const DOCUMENT_POSITION_FOLLOWING = 4;

export function createInputRegistry(): InputRegistry {
  const entries = new Set<RegisteredInput>();

  // Mount order is not reading order once a section or layer has been added in the middle.
  function listInReadingOrder(): RegisteredInput[] {
    return [...entries].sort((left, right) =>
      left.input.compareDocumentPosition(right.input) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1,
    );
  }

  return {
    registerInput(entry) {
      entries.add(entry);
      return () => entries.delete(entry);
    },
    focusNext(name) {
      const orderedEntries = listInReadingOrder();
      const nextEntry = orderedEntries[orderedEntries.findIndex((entry) => entry.name === name) + 1];
      if (nextEntry) nextEntry.focusInput();
      else Keyboard.dismiss();
    },
    focusFirst(names) {
      listInReadingOrder()
        .find((entry) => names.includes(entry.name))
        ?.focusInput();
    },
    finishEditing() {
      // A phone reports the blur asynchronously, which is too late for a submit.
      entries.forEach((entry) => entry.commitText());
      Keyboard.dismiss();
    },
  };
}
