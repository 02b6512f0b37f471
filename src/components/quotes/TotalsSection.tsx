import { createContext, memo, use, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { QuotationTotals } from '../../store/domain/quotation';
import { createLiveTotalsCalculator } from '../../store/domain/quotationSchema';
import { ResultRow } from '../calculator/ResultRow';
import { ResultText } from '../calculator/ResultText';
import { DecimalField } from '../form/DecimalField';
import { Card, CardHeader, Divider } from '../ui/Card';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import type { QuotationForm } from './useQuotationEditor';

const TotalsContext = createContext<QuotationTotals | null>(null);

/** Calculates the totals once per edit, for the section and the bar. */
export function TotalsProvider({ form, children }: PropsWithChildren<{ form: QuotationForm }>): ReactNode {
  const [calculateLiveTotals] = useState(createLiveTotalsCalculator);
  const values = useStore(form.store, (state) => state.values);
  const totals = useMemo(() => calculateLiveTotals(values), [calculateLiveTotals, values]);
  return <TotalsContext value={totals}>{children}</TotalsContext>;
}

function useAmountText(name: keyof QuotationTotals): string | null {
  const totals = use(TotalsContext);
  const { formatAmount } = useFormatter();
  return totals && formatAmount(totals[name]);
}

function TotalRows(): ReactNode {
  return (
    <>
      <ResultRow name="subtotal" label="Subtotal" value={useAmountText('subtotal')} />
      <ResultRow name="tax" label="Tax" value={useAmountText('tax')} />
      <Divider />
      <ResultRow name="grandTotal" label="Total" isTotal value={useAmountText('total')} />
    </>
  );
}

export const TotalsSection = memo(function TotalsSection(): ReactNode {
  return (
    <Card>
      <CardHeader title="Tax and total" />
      <DecimalField name="taxPct" label="Tax rate" unitLabel="%" placeholder="0" />
      <TotalRows />
    </Card>
  );
});

export function BarTotal(): ReactNode {
  return (
    <>
      <ResultText
        name="total"
        value={useAmountText('total')}
        size="title"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      />
      <Text size="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Total
      </Text>
    </>
  );
}
