import type { ReactNode } from 'react';
import type { CommonValues } from '../../store/domain/calculators/calculator';
import { useSettings } from '../../store/queries/settingsQueries';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useFormatter } from '../ui/formatterContext';
import { useHasEdits, type CalculatorController } from './useCalculator';

function RepricingNotice<TValues extends CommonValues>({
  controller,
}: {
  controller: CalculatorController<TValues>;
}): ReactNode {
  const { saved, repricing, isShowingSavedRates } = controller.origin;
  const hasEdits = useHasEdits(controller);
  const savedFormatter = useFormatter(saved?.currency);
  const { currency, formatFigure, localizeText } = useFormatter(useSettings().currency);

  if (!saved || !repricing) return null;

  const savedFigure = savedFormatter.formatFigure(repricing.savedHeadline);
  const currentFigure = formatFigure(repricing.currentHeadline);
  const changes = repricing.changes.map(
    ({ subject, savedValue, currentValue }) =>
      `${subject}: ${localizeText(savedValue)} → ${localizeText(currentValue)}`,
  );
  if (saved.currency !== currency)
    changes.push(`Currency symbol: ${saved.currency} → ${currency}, not converted`);
  return (
    <Notice
      tone={isShowingSavedRates ? 'warning' : 'info'}
      testID="notice-repricing"
      message={
        isShowingSavedRates
          ? "Showing the saved rates, not today's"
          : `Saved at ${savedFigure}. On today's rates${hasEdits ? ', before your edits' : ''}: ${currentFigure}.`
      }
      detail={changes.join('\n')}
    >
      <Button
        label={isShowingSavedRates ? "Use today's rates" : 'Show as saved'}
        variant="plain"
        testID={isShowingSavedRates ? 'action-useCurrentRates' : 'action-showAsSaved'}
        onPress={controller.toggleSavedRates}
      />
    </Notice>
  );
}

/** Explains values that are neither the defaults nor the record as saved: a restored draft, or current rates. */
export function OriginNotice<TValues extends CommonValues>({
  controller,
}: {
  controller: CalculatorController<TValues>;
}): ReactNode {
  const { repricing, isDraftRestored } = controller.origin;
  if (isDraftRestored) {
    return (
      <Notice tone="info" testID="notice-draft" message="Unsaved draft restored">
        <Button label="Start new" variant="plain" testID="action-startNew" onPress={controller.resetForm} />
      </Notice>
    );
  }
  // `RepricingNotice` compares the whole form on each key, so it is mounted only when it is shown.
  return repricing && <RepricingNotice controller={controller} />;
}
