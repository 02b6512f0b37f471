import type { ReactNode } from 'react';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { listMissingBoardRates } from '../../store/domain/missingRates';
import { OrderBarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { PricingSection } from '../calculator/PricingSection';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { BoardSection } from './BoardSection';
import { PricingWarnings } from './CartonWarnings';
import { ChargesSection } from './ChargesSection';
import { LayerTableSection } from './LayerTableSection';
import { OtherQuantitiesSection } from './OtherQuantitiesSection';
import { PriceBreakdownSection } from './PriceBreakdownSection';
import { SheetSection } from './SheetSection';
import { SizeSection } from './SizeSection';
import { TargetPriceSection } from './TargetPriceSection';
import { TrimSection } from './TrimSection';
import { WeightsSection } from './WeightsSection';

function CartonBarResult(): ReactNode {
  const { input, result } = useCalculatorResult(cartonCalculator) ?? {};
  return (
    <OrderBarResult
      pieceName="box"
      quantity={input?.quantity}
      price={result?.price}
      missingRates={input && listMissingBoardRates(input)}
    />
  );
}

export function CartonScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={cartonCalculator}
      title="Carton cost"
      barResult={<CartonBarResult />}
      unsavedEdits="keepDraft"
    >
      <SizeSection />
      <BoardSection />
      <PricingSection quantityUnitLabel="boxes">
        <PricingWarnings />
      </PricingSection>
      <TrimSection />
      <ChargesSection />
      <SheetSection />
      <WeightsSection />
      <PriceBreakdownSection />
      <TargetPriceSection />
      <OtherQuantitiesSection />
      <LayerTableSection />
    </CalculatorScreen>
  );
}
