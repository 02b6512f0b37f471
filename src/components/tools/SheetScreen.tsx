import type { ReactNode } from 'react';
import {
  SHEET_TYPE_LABELS,
  SHEET_TYPES,
  sheetCalculator,
  type SheetCostName,
} from '../../store/domain/calculators/sheet';
import { listMissingBoardRates } from '../../store/domain/missingRates';
import { OrderBarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { LayerFields, PlyField } from '../calculator/LayerFields';
import { PricingSection } from '../calculator/PricingSection';
import { ResultTile, ResultTiles } from '../calculator/ResultTiles';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { OptionField } from '../form/OptionField';
import { Card, CardHeader, Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';
import { FlatSizeFields } from './FlatSizeFields';
import { TOOL_CATALOG } from './toolCatalog';

const TYPE_OPTIONS = SHEET_TYPES.map((type) => ({ value: type, label: SHEET_TYPE_LABELS[type] }));

function SheetBarResult(): ReactNode {
  const { input, result } = useCalculatorResult(sheetCalculator) ?? {};
  return (
    <OrderBarResult
      pieceName="piece"
      quantity={input?.quantity}
      price={result?.price}
      missingRates={input && listMissingBoardRates(input)}
    />
  );
}

function WeightTiles(): ReactNode {
  const { formatSquareMetres, formatGsm, formatGrams, formatKilograms } = useFormatter();
  const result = useCalculatorResult(sheetCalculator)?.result;
  return (
    <ResultTiles>
      <ResultTile name="area" label="Area per piece" value={result && formatSquareMetres(result.areaM2)} />
      <ResultTile name="boardGsm" label="Board" value={result && formatGsm(result.boardGsm)} />
      <ResultTile
        name="pieceWeight"
        label="Weight per piece"
        value={result && formatGrams(result.pieceWeightKg)}
      />
      <ResultTile
        name="totalWeight"
        label="Total weight"
        value={result && formatKilograms(result.totalWeightKg)}
      />
    </ResultTiles>
  );
}

function PriceSection(): ReactNode {
  const { formatPrice } = useFormatter();
  const price = useCalculatorResult(sheetCalculator)?.result.price;

  function renderCost(name: SheetCostName, label: string): ReactNode {
    const amount = price?.breakdown.find((row) => row.name === name)?.amount;
    return (
      <ResultRow
        name={`breakdown.${name}`}
        label={label}
        value={amount && formatPrice(amount, price?.unitPrice)}
      />
    );
  }

  return (
    <Card>
      <CardHeader title="Price per piece" />
      {renderCost('paper', 'Paper')}
      {renderCost('wastage', 'Wastage')}
      {renderCost('conversion', 'Conversion')}
      {renderCost('margin', 'Margin (on cost)')}
      <Divider />
      <ResultRow name="breakdownTotal" label="Price" value={price && formatPrice(price.unitPrice)} isTotal />
    </Card>
  );
}

export function SheetScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={sheetCalculator}
      title={TOOL_CATALOG.sheet.title}
      barResult={<SheetBarResult />}
    >
      <Card>
        <CardHeader title="Size">
          <OptionField name="type" label="Type" options={TYPE_OPTIONS} />
        </CardHeader>
        <FlatSizeFields />
      </Card>
      <Card>
        <CardHeader title="Board">
          <PlyField />
        </CardHeader>
        <LayerFields />
      </Card>
      <PricingSection quantityUnitLabel="pieces" />
      <WeightTiles />
      <PriceSection />
    </CalculatorScreen>
  );
}
