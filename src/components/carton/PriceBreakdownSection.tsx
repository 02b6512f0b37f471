import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import type { CartonCostName, CartonPrice } from '../../store/domain/calculators/carton/cartonPrice';
import type { Decimal } from '../../store/domain/decimal';
import { ResultTile, ResultTiles } from '../calculator/ResultTiles';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { Card, CardHeader, Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { chartColors } from '../ui/colors';
import { useFormatter } from '../ui/formatterContext';
import { createStylesHook } from '../ui/theme';

const ROW_STYLES: Record<CartonCostName, { label: string; color: string }> = {
  paper: { label: 'Paper in the box', color: chartColors.kraft },
  trim: { label: 'Trim', color: chartColors.brown },
  wastage: { label: 'Wastage', color: chartColors.coral },
  conversion: { label: 'Conversion', color: chartColors.blue },
  printing: { label: 'Printing', color: chartColors.violet },
  joining: { label: 'Stitching or gluing', color: chartColors.olive },
  other: { label: 'Other charges', color: chartColors.grey },
  setup: { label: 'Set-up', color: chartColors.rose },
  margin: { label: 'Margin (on cost)', color: chartColors.teal },
};

/** Keeps the last priced rows while there is no price, so that the fields below do not move during typing. */
function useRowNames(price: CartonPrice | null | undefined): CartonCostName[] {
  const [rowNames, setRowNames] = useState<CartonCostName[]>(['paper', 'wastage', 'conversion', 'margin']);
  const currentNames = price?.breakdown.map((row) => row.name) ?? rowNames;
  if (currentNames.join() !== rowNames.join()) setRowNames(currentNames);
  return currentNames;
}

export function PriceBreakdownSection(): ReactNode {
  const styles = useStyles();
  const { formatPrice, formatAmount, formatPercentage } = useFormatter();
  const { input, result } = useCalculatorResult(cartonCalculator) ?? {};
  const price = result?.price;
  const rowNames = useRowNames(price);
  const formatCost = (amount: Decimal | undefined): string | undefined =>
    amount && formatPrice(amount, price?.unitPrice);
  const percentages: Partial<Record<CartonCostName, Decimal>> = {
    wastage: input?.wastagePct,
    margin: input?.marginPct,
  };

  return (
    <>
      <Card>
        <CardHeader title="Price per box" />
        <View aria-hidden style={[styles.bar, !price && styles.emptyBar]}>
          {price?.breakdown.map(({ name, amount }) => (
            <View
              key={name}
              style={{
                flexGrow: Math.max(0, amount.toNumber()) * 10_000,
                minWidth: 2,
                backgroundColor: ROW_STYLES[name].color,
              }}
            />
          ))}
        </View>
        {rowNames.map((name) => (
          <ResultRow
            key={name}
            name={`breakdown.${name}`}
            label={
              percentages[name]
                ? `${ROW_STYLES[name].label} ${formatPercentage(percentages[name])}`
                : ROW_STYLES[name].label
            }
            swatchColor={ROW_STYLES[name].color}
            value={formatCost(price?.breakdown.find((row) => row.name === name)?.amount)}
          />
        ))}
        <Divider />
        <ResultRow label="Price" name="breakdownTotal" value={formatCost(price?.unitPrice)} isTotal />
        <ResultRow label="Price per kg" name="pricePerKg" value={price && formatPrice(price.pricePerKg)} />
      </Card>
      <ResultTiles>
        <ResultTile label="Material cost" name="materialCost" value={formatCost(price?.materialCost)} />
        <ResultTile label="Conversion cost" name="conversionCost" value={formatCost(price?.conversionCost)} />
        <ResultTile
          label="Profit on order"
          name="orderProfit"
          value={price && formatAmount(price.orderProfit)}
        />
        <ResultTile
          label="Margin in price"
          name="marginSharePct"
          value={price?.marginSharePct && formatPercentage(price.marginSharePct)}
        />
      </ResultTiles>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.surfaceMuted },
}));
