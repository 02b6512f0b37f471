import { createContext, useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLiveFormContext } from '../form/Form';

export const CalculatorInputContext = createContext<unknown>(null);

/**
 * Supplies the form's validated input to the results in `children`. With `isDeferred` they render after the field and
 * the result bar, in a pass that the next key can interrupt.
 */
export function CalculatorInputProvider({
  isDeferred = false,
  children,
}: PropsWithChildren<{ isDeferred?: boolean }>): ReactNode {
  const input = useStore(useLiveFormContext().store, (state) => state.output);
  const deferredInput = useDeferredValue(input);
  return (
    <CalculatorInputContext value={isDeferred ? deferredInput : input}>{children}</CalculatorInputContext>
  );
}
