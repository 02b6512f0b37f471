import { createContext, use, useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { useStore, type StoreApi } from 'zustand';
import type { InputRegistry } from './inputRegistry';
import type { LiveForm, LiveFormState } from './useLiveForm';

type UntypedFormState = LiveFormState<unknown, unknown>;

interface LiveFormContextValue {
  store: Pick<StoreApi<UntypedFormState>, 'getState' | 'getInitialState' | 'subscribe'>;
  inputs: InputRegistry;
}

const LiveFormContext = createContext<LiveFormContextValue | null>(null);

/** Connects the fields in `children` to `form` by their dotted names. */
export function Form<TValues extends FieldValues, TOutput>({
  form,
  children,
}: PropsWithChildren<{ form: LiveForm<TValues, TOutput> }>): ReactNode {
  return (
    <FormProvider {...form.methods}>
      <LiveFormContext value={form}>{children}</LiveFormContext>
    </FormProvider>
  );
}

export function useLiveFormContext(): LiveFormContextValue {
  const form = use(LiveFormContext);
  if (!form) throw new Error('useLiveFormContext requires a Form ancestor');
  return form;
}

/** Re-renders only when the selected primitive changes. */
export function useLiveFormState<TSelection extends string | boolean | undefined>(
  selectState: (state: UntypedFormState) => TSelection,
): TSelection {
  return useStore(useLiveFormContext().store, selectState);
}

/** Reads and writes the form value at `name`. `compute` makes `useWatch` skip structurally equal values. */
export function useFieldValue<TValue>(name: string): [TValue, (value: TValue) => void] {
  const { setValue } = useFormContext();
  const value = useWatch({ name, compute: (fieldValue: TValue) => fieldValue });
  return [value, useCallback((nextValue: TValue) => setValue<string>(name, nextValue), [name, setValue])];
}
