import type { PropsWithChildren, ReactNode } from 'react';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { Card, CardHeader } from '../ui/Card';

/** The fields of `PricingValues`. `children` are warnings. */
export function PricingSection({
  quantityUnitLabel,
  children,
}: PropsWithChildren<{ quantityUnitLabel: string }>): ReactNode {
  return (
    <Card>
      <CardHeader title="Order and pricing" />
      <FieldRow>
        <DecimalField
          name="quantity"
          label="Quantity"
          unitLabel={quantityUnitLabel}
          isInteger
          minWidth={110}
        />
        <DecimalField name="wastagePct" label="Wastage" unitLabel="%" minWidth={110} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="conversionCostPerKg" label="Conversion cost per kg" per="kg" minWidth={110} />
        <DecimalField name="marginPct" label="Margin (on cost)" unitLabel="%" minWidth={110} />
      </FieldRow>
      {children}
    </Card>
  );
}
