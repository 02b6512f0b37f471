import memoize from 'lodash/memoize';
import { createContext, memo, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createLiveTotalsCalculator } from '../../store/domain/liveTotals';
import type { QuotationTotals, QuotationValues } from '../../store/domain/quotation';
import { DecimalField } from '../form/DecimalField';
import { useLiveFormState } from '../form/Form';
import { Card, CardHeader, Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { ResultText } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';

type TotalsSelector = (values: QuotationValues) => QuotationTotals | null;

/** Holds a stable function: a context value that changed on each key would make React visit every line. */
const TotalsContext = createContext<TotalsSelector>(() => null);

function createTotalsSelector(): TotalsSelector {
  return Object.assign(memoize(createLiveTotalsCalculator()), { cache: new WeakMap() });
}

/** Calculates the totals once per edit, for the section and the bar. */
export function TotalsProvider({ children }: PropsWithChildren): ReactNode {
  const [selectTotals] = useState(createTotalsSelector);
  return <TotalsContext value={selectTotals}>{children}</TotalsContext>;
}

function useAmountText(name: keyof QuotationTotals): string | undefined {
  const selectTotals = use(TotalsContext);
  const { formatAmount } = useFormatter();
  return useLiveFormState(({ values }) => {
    const totals = selectTotals(values as QuotationValues);
    return totals ? formatAmount(totals[name]) : undefined;
  });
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
