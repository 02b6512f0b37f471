import type { ReactNode } from 'react';
import { PLANT_PLIES, plantCostingCalculator } from '../../store/domain/calculators/plantCosting';
import type { Decimal } from '../../store/domain/decimal';
import { BarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { CartonSizeFields } from '../calculator/CartonSizeFields';
import { LayerFields, PlyField, useLayerLabels } from '../calculator/LayerFields';
import { ResultTable } from '../calculator/ResultTable';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { Card, CardHeader, Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';
import { TOOL_CATALOG } from './toolCatalog';

function PlantBarResult(): ReactNode {
  const { formatPrice } = useFormatter();
  const { input, result } = useCalculatorResult(plantCostingCalculator) ?? {};
  return (
    <BarResult
      name="unitPrice"
      label="Final price"
      value={result?.price && formatPrice(result.price.unitPrice)}
      suffix="/ box"
      missingRates={input && plantCostingCalculator.listMissingRates?.(input)}
    />
  );
}

function AdditionsSection(): ReactNode {
  const chargeProps = { per: 'box', placeholder: 'Optional', minWidth: 120 };
  return (
    <Card>
      <CardHeader title="Additions" />
      <FieldRow>
        <MoneyField name="overheadCostPerKg" label="Overhead per kg" per="kg" minWidth={120} />
        <MoneyField {...chargeProps} name="printingChargePerBox" label="Printing" />
      </FieldRow>
      <FieldRow>
        <MoneyField {...chargeProps} name="joiningChargePerBox" label="Stitching or gluing" />
        <DecimalField name="profitPct" label="Profit (on cost)" unitLabel="%" minWidth={120} />
      </FieldRow>
    </Card>
  );
}

function LayerTableSection(): ReactNode {
  const { formatPlain, formatFixed, formatGsm, formatGrams, formatPrice, formatLengths } = useFormatter();
  const { input, result } = useCalculatorResult(plantCostingCalculator) ?? {};
  const { size, board, price, layerWeightsKg, boxWeightKg } = result ?? {};
  const columns = [
    { name: 'gsm', heading: 'GSM', values: board?.layers.map((layer) => formatPlain(layer.effectiveGsm)) },
    {
      name: 'weight',
      heading: 'Grams',
      values: layerWeightsKg?.map((weightKg) => formatFixed(weightKg.times(1000), 1)),
    },
    {
      name: 'cost',
      heading: 'Cost',
      values: price?.layerCosts.map((cost) => formatPrice(cost, price.unitPrice)),
    },
  ];
  return (
    <Card>
      <CardHeader title="Paper per box" />
      <ResultTable name="layers" labelHeading="Layer" rowLabels={useLayerLabels()} columns={columns} />
      <Divider />
      <ResultRow
        name="sheetSize"
        label="Sheet size"
        value={size && input && formatLengths([size.sheetLength, size.sheetWidth], input.unit)}
      />
      <ResultRow name="boardGsm" label="Board, after take-up" value={board && formatGsm(board.gsm)} />
      <ResultRow name="boxWeight" label="Box weight" value={boxWeightKg && formatGrams(boxWeightKg)} />
    </Card>
  );
}

function PriceSection(): ReactNode {
  const { formatPrice } = useFormatter();
  const price = useCalculatorResult(plantCostingCalculator)?.result.price;
  const formatCost = (amount: Decimal | undefined): string | undefined =>
    amount && formatPrice(amount, price?.unitPrice);
  return (
    <Card>
      <CardHeader title="Price per box" />
      <ResultRow name="materialCost" label="Paper subtotal" value={formatCost(price?.costs.material)} />
      <ResultRow name="overheadCost" label="Overhead" value={formatCost(price?.costs.overhead)} />
      <ResultRow name="printingCost" label="Printing" value={formatCost(price?.costs.printing)} />
      <ResultRow name="joiningCost" label="Stitching or gluing" value={formatCost(price?.costs.joining)} />
      <ResultRow name="profit" label="Profit (on cost)" value={formatCost(price?.profit)} />
      {price && !price.rounding.isZero() && (
        <ResultRow name="rounding" label="Rounding" value={formatCost(price.rounding)} />
      )}
      <Divider />
      <ResultRow name="breakdownTotal" label="Final price" value={formatCost(price?.unitPrice)} isTotal />
    </Card>
  );
}

export function PlantCostingScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={plantCostingCalculator}
      title={TOOL_CATALOG.plant.title}
      barResult={<PlantBarResult />}
    >
      <Card>
        <CartonSizeFields />
      </Card>
      <Card>
        <CardHeader title="Board">
          <PlyField plies={PLANT_PLIES} />
        </CardHeader>
        <LayerFields />
      </Card>
      <AdditionsSection />
      <LayerTableSection />
      <PriceSection />
    </CalculatorScreen>
  );
}
