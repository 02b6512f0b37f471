import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Tool } from '../../store/domain/calculation';
import type { CommonValues } from '../../store/domain/calculators/calculator';
import { saveDraft } from '../../store/queries/calculationQueries';
import { Notice } from '../ui/Notice';
import type { CalculatorController } from './useCalculator';

const DRAFT_DELAY_MS = 300;

/** Keeps the tool's stored draft equal to the unsaved form values, and reports when it cannot. */
export function DraftWriter<TValues extends CommonValues>({
  tool,
  controller,
}: {
  tool: Tool;
  controller: CalculatorController<TValues>;
}): ReactNode {
  const { store } = controller.form;
  const [hasFailed, setHasFailed] = useState(false);
  const writeDraft = useEffectEvent(() => {
    const { values } = store.getState();
    saveDraft(tool, controller.hasEdits(values) ? values : null).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  });

  useEffect(() => {
    const scheduleWrite = debounce(() => writeDraft(), DRAFT_DELAY_MS);
    const unsubscribe = store.subscribe(scheduleWrite);
    const appStateSubscription = AppState.addEventListener('change', () => scheduleWrite.flush());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      scheduleWrite.flush();
    };
  }, [store]);

  const { saved } = controller.origin;
  useEffect(() => {
    if (saved) writeDraft();
  }, [saved]);

  return (
    hasFailed && (
      <Notice
        tone="warning"
        testID="error-draft"
        message="Could not keep a draft. Save before you leave this screen."
      />
    )
  );
}
