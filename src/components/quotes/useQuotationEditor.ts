import { useNavigation } from 'expo-router';
import noop from 'lodash/noop';
import { useDeferredValue, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { getLocalDate } from '../../store/domain/localDate';
import {
  openQuotation,
  type QuotationEditorState,
  type QuotationSources,
} from '../../store/domain/openQuotation';
import {
  hasSameValues,
  QUOTATION_STATUS_LABELS,
  type QuotationStatus,
  type QuotationValues,
} from '../../store/domain/quotation';
import { createQuotationSchema } from '../../store/domain/quotationSchema';
import { useSaveQuotation, useSetQuotationStatus } from '../../store/queries/quotationQueries';
import { useSettings } from '../../store/queries/settingsQueries';
import { createUuid } from '../../store/services/identifiers';
import { useLiveForm, type LiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';

export type QuotationForm = LiveForm<QuotationValues, QuotationValues>;

export interface QuotationController extends Pick<
  QuotationEditorState,
  'saved' | 'currency' | 'baselineValues' | 'refusalMessage'
> {
  id: string;
  form: QuotationForm;
  hasSaveFailed: boolean;
  /** Set while the user is asked whether an edit may return the quotation to draft. */
  draftConfirmation: { confirmSave: () => void; cancelSave: () => void } | null;
  /** Saves any changes, then calls `onSaved`. An unchanged quotation is not written, so it keeps its status. */
  saveChanges: (onSaved: () => void) => Promise<void>;
  markStatus: (status: QuotationStatus) => Promise<void>;
}

/** Owns the form of one quotation, and its saves and status changes. */
export function useQuotationEditor(id: string, sources: QuotationSources): QuotationController {
  const { numberFormat, currency: defaultCurrency } = useSettings();
  const navigation = useNavigation<{ setParams: (parameters: Record<string, string | undefined>) => void }>();
  // A store, so that the second tap of a double tap sees the first one's save before React has rendered it.
  const [stateStore] = useState(() =>
    createStore(() =>
      openQuotation(sources, {
        numberFormat,
        currency: defaultCurrency,
        today: getLocalDate(Date.now()),
        lineId: createUuid(),
      }),
    ),
  );
  const { saved, currency, baselineValues, refusalMessage, values: defaultValues } = useStore(stateStore);
  const schema = useMemo(() => createQuotationSchema(numberFormat), [numberFormat]);
  const form = useLiveForm({ schema, defaultValues });
  const [draftConfirmation, setDraftConfirmation] = useState<QuotationController['draftConfirmation']>(null);
  const saveMutation = useSaveQuotation();
  const statusMutation = useSetQuotationStatus();

  function requestDraftConfirmation(onSaved: () => void): void {
    const cancelSave = (): void => setDraftConfirmation(null);
    setDraftConfirmation({
      cancelSave,
      confirmSave() {
        cancelSave();
        void saveChanges(onSaved, true);
      },
    });
  }

  function saveChanges(onSaved: () => void, isDraftConfirmed = false): Promise<void> {
    return form.submit(async (output) => {
      const state = stateStore.getState();
      const { values } = form.store.getState();
      saveMutation.reset();
      statusMutation.reset();
      if (state.saved && hasSameValues(values, state.baselineValues)) return onSaved();
      if (state.saved && state.saved.status !== 'draft' && !isDraftConfirmed)
        return requestDraftConfirmation(onSaved);

      // `hasSaveFailed` reports a rejection.
      const item = await saveMutation
        .mutateAsync({ id, currency, values: output, isNew: !state.saved })
        .catch(() => null);
      if (!item) return;
      stateStore.setState({ saved: item, baselineValues: values, refusalMessage: undefined });
      navigation.setParams({ id, calculationId: undefined });
      onSaved();
    });
  }

  function writeStatus(status: QuotationStatus, onUndo?: () => void): void {
    // A callback passed to `mutate` would be dropped if Save or Share reset the mutation during the write.
    statusMutation.mutateAsync({ id, status }).then((item) => {
      stateStore.setState({ saved: item });
      showSnackbar(`Marked ${QUOTATION_STATUS_LABELS[status]}`, onUndo);
    }, noop);
  }

  return {
    id,
    form,
    saved,
    currency,
    refusalMessage,
    baselineValues,
    hasSaveFailed: saveMutation.isError || statusMutation.isError,
    draftConfirmation,
    saveChanges,
    markStatus: (status) =>
      saveChanges(() => {
        const previousStatus = stateStore.getState().saved?.status ?? 'draft';
        writeStatus(status, () => writeStatus(previousStatus));
      }),
  };
}

/** Deferred, because arming the leave guard re-renders the navigator, which would delay the total. */
export function useHasUnsavedChanges({ form, baselineValues }: QuotationController): boolean {
  return useDeferredValue(useStore(form.store, ({ values }) => !hasSameValues(values, baselineValues)));
}
