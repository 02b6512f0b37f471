import get from 'lodash/get';
import upperFirst from 'lodash/upperFirst';
import { useCallback, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { showSnackbar } from '../ui/Snackbar';
import { useLiveFormContext } from './Form';

interface Removal {
  index: number;
  entry: unknown;
}

/**
 * Returns a function that removes an entry from the list at `name` and offers Undo. Removals with no edit between them
 * share one Undo, because the second tap of a double tap removes the next entry.
 */
export function useListRemoval(name: string, entryName: string): (index: number) => void {
  const { store, inputs } = useLiveFormContext();
  const { setValue } = useFormContext();
  const undoStateRef = useRef<{ removals: Removal[]; valuesAfter: unknown } | null>(null);

  return useCallback(
    (index) => {
      const copyEntries = (): unknown[] => [...get(store.getState().values, name, [])];
      // Fields are bound by index, so a focused field would go on to edit another entry.
      inputs.finishEditing();
      const undoState = undoStateRef.current;
      const entries = copyEntries();
      const [entry] = entries.splice(index, 1);
      const earlierRemovals =
        undoState && undoState.valuesAfter === store.getState().values ? undoState.removals : [];
      const removals = [{ index, entry }, ...earlierRemovals];
      setValue(name, entries);
      undoStateRef.current = { removals, valuesAfter: store.getState().values };

      const subject =
        removals.length === 1 ? `${upperFirst(entryName)} ${index + 1}` : `${removals.length} ${entryName}s`;
      showSnackbar(`${subject} removed`, () => {
        const restoredEntries = copyEntries();
        for (const removal of removals) restoredEntries.splice(removal.index, 0, removal.entry);
        setValue(name, restoredEntries);
      });
    },
    [store, inputs, setValue, name, entryName],
  );
}
