import { useState, type ReactNode } from 'react';
import { useFindDraftCurrency } from '../../store/queries/quotationEditorQueries';
import { BarButton } from '../ui/ActionBar';
import { DraftPicker } from './DraftPicker';
import { NEW_QUOTATION_ID, openEditor } from './quotationRoutes';

interface AddToQuoteButtonProps {
  saveForQuote: (onSaved: (calculationId: string) => unknown) => Promise<void>;
}

/** Offers the drafts in the calculation's currency, or opens a new quotation when there is none. */
export function AddToQuoteButton({ saveForQuote }: AddToQuoteButtonProps): ReactNode {
  const findDraftCurrency = useFindDraftCurrency();
  const [choice, setChoice] = useState<{ calculationId: string; currency: string } | null>(null);

  async function chooseQuotation(calculationId: string): Promise<void> {
    // The editor reads the same tables, and reports a failed read.
    const currency = await findDraftCurrency.mutateAsync(calculationId).catch(() => null);
    if (currency === null) openEditor(NEW_QUOTATION_ID, calculationId);
    else setChoice({ calculationId, currency });
  }

  return (
    <>
      <BarButton
        label="Add to Quote"
        variant="primary"
        testID="action-addToQuote"
        onPress={() => saveForQuote(chooseQuotation)}
      />
      {choice && (
        <DraftPicker
          currency={choice.currency}
          onClose={() => setChoice(null)}
          onPick={(quotationId) => {
            setChoice(null);
            openEditor(quotationId, choice.calculationId);
          }}
        />
      )}
    </>
  );
}
