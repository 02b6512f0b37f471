import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createCalculationContent } from '../../store/domain/calculators/calculationContent';
import type { Calculator, CommonValues } from '../../store/domain/calculators/calculator';
import {
  createNewOrigin,
  detectRepricing,
  hasSameContent,
  repriceValues,
  type CalculatorState,
  type FormOrigin,
} from '../../store/domain/calculators/openCalculator';
import type { Paper } from '../../store/domain/paper';
import { useSaveCalculation } from '../../store/queries/calculationQueries';
import { useSettings } from '../../store/queries/settingsQueries';
import { createUuid } from '../../store/services/identifiers';
import { useLiveForm, type LiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';

export interface CalculatorController<TValues extends CommonValues> {
  form: LiveForm<TValues, CommonValues>;
  origin: FormOrigin<TValues>;
  currency: string;
  hasSaveFailed: boolean;
  /** True while the user is asked to choose between Update and Save as new. */
  isChoosingSaveMode: boolean;
  /** Tells whether `values` hold an edit that leaving the screen would lose. */
  hasEdits: (values: TValues) => boolean;
  saveCalculation: (mode?: 'update' | 'new') => Promise<void>;
  cancelSave: () => void;
  /** Passes `onSaved` the id of a record with the price on screen, or focuses the first missing rate. */
  saveForQuote: (onSaved: (calculationId: string) => unknown) => Promise<void>;
  resetForm: () => void;
  toggleSavedRates: () => void;
}

/** Owns the form of one tool, and its save, reset and repricing. */
export function useCalculator<TValues extends CommonValues>(
  calculator: Calculator<TValues, CommonValues, unknown>,
  initialState: CalculatorState<TValues>,
  papers: readonly Paper[],
): CalculatorController<TValues> {
  const settings = useSettings();
  const schema = useMemo(
    () => calculator.createSchema(settings.numberFormat),
    [calculator, settings.numberFormat],
  );
  const form = useLiveForm({ schema, defaultValues: initialState.values, shouldShowBlankErrors: true });
  // A store, so that the second tap of a double tap sees the first one's save before React has rendered it.
  const [originStore] = useState(() => createStore(() => initialState.origin));
  const origin = useStore(originStore);
  const [isChoosingSaveMode, setIsChoosingSaveMode] = useState(false);
  const saveMutation = useSaveCalculation();

  const currency = origin.isShowingSavedRates && origin.saved ? origin.saved.currency : settings.currency;
  const getValues = (): TValues => form.store.getState().values;
  const applyRates = (values: TValues): TValues =>
    repriceValues(calculator, values, { papers, fluteFactors: settings.fluteFactors }).values;

  function hasEdits(values: TValues): boolean {
    const { saved, defaultValues } = originStore.getState();
    const baselines = saved ? [saved.values, applyRates(saved.values)] : [defaultValues];
    return !baselines.some((baseline) => hasSameContent(values, baseline));
  }

  function replaceState(state: CalculatorState<TValues>, undoMessage?: string): void {
    const previousState = { values: getValues(), origin: originStore.getState() };
    originStore.setState(state.origin);
    form.methods.reset(state.values);
    saveMutation.reset();
    if (undoMessage) showSnackbar(undoMessage, () => replaceState(previousState));
  }

  /** Resolves to false when the write fails; `hasSaveFailed` then reports it. */
  async function writeRecord(input: CommonValues, id: string): Promise<boolean> {
    const values = getValues();
    const record = { ...createCalculationContent(calculator, values, input), id, currency };
    try {
      await saveMutation.mutateAsync(record);
    } catch {
      return false;
    }
    const defaultValues = applyRates(calculator.createDefaultValues(settings, values));
    const repricing = origin.isShowingSavedRates
      ? detectRepricing(calculator, record, papers, settings)
      : null;
    const saved = { id, values, currency, quoteLine: record.quoteLine };
    originStore.setState({
      ...createNewOrigin(defaultValues),
      saved,
      repricing,
      isShowingSavedRates: repricing !== null,
    });
    return true;
  }

  return {
    form,
    origin,
    currency,
    hasEdits,
    hasSaveFailed: saveMutation.isError,
    isChoosingSaveMode,
    cancelSave: () => setIsChoosingSaveMode(false),

    saveCalculation: (mode) =>
      form.submit(async (input) => {
        const { saved } = originStore.getState();
        if (saved && !mode) {
          const isUnchanged = isEqual(getValues(), saved.values) && currency === saved.currency;
          return isUnchanged ? showSnackbar('Saved in History') : setIsChoosingSaveMode(true);
        }
        setIsChoosingSaveMode(false);
        const isUpdate = saved && mode === 'update';
        if (await writeRecord(input, isUpdate ? saved.id : createUuid()))
          showSnackbar(isUpdate ? 'Updated in History' : 'Saved in History');
      }),

    saveForQuote: (onSaved) =>
      form.submit(async (input) => {
        const missingRates = calculator.listMissingRates?.(input) ?? [];
        if (missingRates.length > 0)
          return form.inputs.focusFirst(missingRates.map((rate) => rate.fieldName));
        const { saved } = originStore.getState();
        const { quoteLine } = createCalculationContent(calculator, getValues(), input);
        const hasSavedPrice = saved?.currency === currency && isEqual(saved.quoteLine, quoteLine);
        if (hasSavedPrice && hasSameContent(getValues(), saved.values)) return onSaved(saved.id);
        const id = createUuid();
        if (await writeRecord(input, id)) await onSaved(id);
      }),

    resetForm() {
      replaceState(
        { values: origin.defaultValues, origin: createNewOrigin(origin.defaultValues) },
        'Form reset',
      );
    },

    toggleSavedRates() {
      if (!origin.saved) return;
      const nextOrigin = { ...origin, isShowingSavedRates: !origin.isShowingSavedRates };
      if (origin.isShowingSavedRates)
        return replaceState({ values: applyRates(getValues()), origin: nextOrigin });
      replaceState(
        { values: origin.saved.values, origin: nextOrigin },
        hasEdits(getValues()) ? 'Your changes were replaced' : undefined,
      );
    },
  };
}

export function useHasEdits<TValues extends CommonValues>({
  form,
  hasEdits,
}: CalculatorController<TValues>): boolean {
  return useStore(form.store, ({ values }) => hasEdits(values));
}
