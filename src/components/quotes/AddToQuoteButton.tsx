import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BarButton } from '../ui/ActionBar';

interface AddToQuoteButtonProps {
  saveForQuote: (onSaved: (calculationId: string) => unknown) => Promise<void>;
}

export function AddToQuoteButton({ saveForQuote }: AddToQuoteButtonProps): ReactNode {
  const openQuotation = (calculationId: string): void =>
    router.push({ pathname: '/quotes/new', params: { calculationId } });
  return (
    <BarButton
      label="Add to Quote"
      variant="primary"
      testID="action-addToQuote"
      onPress={() => saveForQuote(openQuotation)}
    />
  );
}
