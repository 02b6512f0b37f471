import { zodResolver } from '@hookform/resolvers/zod';
import { Mutex } from 'async-mutex';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { collectFieldErrors, type FieldError } from '../../store/domain/input/fieldSchemas';
import { createInputRegistry, type InputRegistry } from './inputRegistry';

export interface LiveFormState<TValues, TOutput> {
  values: TValues;
  /** Null while any field is invalid. */
  output: TOutput | null;
  errors: Record<string, FieldError>;
  /** True from a rejected submit until the next edit. */
  isSubmitRejected: boolean;
  /** False while untouched blank fields show no error. */
  shouldShowBlankErrors: boolean;
}

export interface LiveForm<TValues extends FieldValues, TOutput> {
  methods: UseFormReturn<TValues, unknown, TOutput>;
  store: StoreApi<LiveFormState<TValues, TOutput>>;
  inputs: InputRegistry;
  /** Calls `onValid` with the parsed current values, or focuses the first invalid field. Ignored while one is running. */
  submit: (onValid: (output: TOutput) => unknown) => Promise<void>;
}

interface LiveFormOptions<TValues, TOutput> {
  /** Must keep its identity between renders. */
  schema: z.ZodType<TOutput, TValues>;
  defaultValues: TValues;
  shouldShowBlankErrors?: boolean;
}

function evaluateValues<TValues, TOutput>(
  schema: z.ZodType<TOutput, TValues>,
  values: TValues,
): Omit<LiveFormState<TValues, TOutput>, 'shouldShowBlankErrors'> {
  const { data, error } = schema.safeParse(values);
  return {
    values,
    output: data ?? null,
    errors: collectFieldErrors(error?.issues ?? []),
    isSubmitRejected: false,
  };
}

/**
 * A form that is parsed once, synchronously, on every change. The outcome is held in `store`, so a key press
 * re-renders only the components that select what it changed. Numeric values are canonical text.
 */
export function useLiveForm<TValues extends FieldValues, TOutput>({
  schema,
  defaultValues,
  shouldShowBlankErrors = false,
}: LiveFormOptions<TValues, TOutput>): LiveForm<TValues, TOutput> {
  const methods = useForm<TValues, unknown, TOutput>({
    defaultValues: defaultValues as DefaultValues<TValues>,
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
  });
  const [store] = useState(() =>
    createStore<LiveFormState<TValues, TOutput>>(() => ({
      ...evaluateValues(schema, defaultValues),
      shouldShowBlankErrors,
    })),
  );
  const [inputs] = useState(createInputRegistry);
  const [submitMutex] = useState(() => new Mutex());

  useLayoutEffect(
    () =>
      methods.subscribe({
        formState: { values: true },
        callback: ({ values }) => store.setState(evaluateValues(schema, values)),
      }),
    [methods, schema, store],
  );

  return useMemo(() => {
    function rejectSubmit(): void {
      store.setState({ isSubmitRejected: true, shouldShowBlankErrors: true });
      inputs.focusFirst(Object.keys(store.getState().errors));
    }
    async function submit(onValid: (output: TOutput) => unknown): Promise<void> {
      if (submitMutex.isLocked()) return;
      inputs.finishEditing();
      await submitMutex.runExclusive(() => methods.handleSubmit((output) => onValid(output), rejectSubmit)());
    }
    return { methods, store, inputs, submit };
  }, [methods, store, inputs, submitMutex]);
}
