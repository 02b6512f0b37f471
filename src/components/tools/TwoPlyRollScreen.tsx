import type { ReactNode } from 'react';
import { twoPlyRollCalculator, type RollMode } from '../../store/domain/calculators/twoPlyRoll';
import { FLUTES, type Flute } from '../../store/domain/flute';
import type { Price } from '../../store/domain/pricing';
import { BarResult } from '../calculator/BarResult';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { LengthField } from '../form/LengthField';
import { OptionField } from '../form/OptionField';
import { Card, CardHeader, Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import type { Option } from '../ui/SegmentedControl';
import { useFormatter } from '../ui/formatterContext';
import { TOOL_CATALOG } from './toolCatalog';

const MODE_OPTIONS: Option<RollMode>[] = [
  { value: 'gsm', label: 'GSM' },
  { value: 'reelWeight', label: 'Reel weight' },
];

const FLUTE_OPTIONS = FLUTES.map((flute) => ({ value: flute, label: flute }));

function RollBarResult(): ReactNode {
  const { formatPrice } = useFormatter();
  const { input, result } = useCalculatorResult(twoPlyRollCalculator) ?? {};
  return (
    <BarResult
      name="pricePerRoll"
      label="Price per roll"
      value={result?.rollPrice && formatPrice(result.rollPrice.unitPrice)}
      missingRates={input && twoPlyRollCalculator.listMissingRates?.(input)}
    />
  );
}

function WeightResults({ mode }: { mode: RollMode }): ReactNode {
  const { formatKilograms, formatMetres } = useFormatter();
  const result = useCalculatorResult(twoPlyRollCalculator)?.result;
  return (
    <>
      <ResultRow
        name="grossWeight"
        label="Gross weight"
        value={result && formatKilograms(result.grossWeightKg)}
      />
      <ResultRow
        name="residualWeight"
        label="Less residual"
        value={result && formatKilograms(result.residualWeightKg)}
      />
      <Divider />
      <ResultRow
        name="netWeight"
        label="Net weight"
        value={result && formatKilograms(result.netWeightKg)}
        isTotal
      />
      {mode === 'reelWeight' && (
        <ResultRow
          name="runningMetres"
          label="Running metres"
          value={result && formatMetres(result.runningMetres)}
        />
      )}
    </>
  );
}

function GsmResults(): ReactNode {
  const { formatGsm } = useFormatter();
  const result = useCalculatorResult(twoPlyRollCalculator)?.result;
  return (
    <>
      <ResultRow name="plainGsm" label="Plain" value={result && formatGsm(result.plainGsm)} />
      <ResultRow
        name="flutedGsm"
        label="Fluted, after take-up"
        value={result && formatGsm(result.flutedGsm)}
      />
      <Divider />
      <ResultRow
        name="combinedGsm"
        label="Combined"
        value={result && formatGsm(result.combinedGsm)}
        isTotal
      />
    </>
  );
}

function PriceResults(): ReactNode {
  const { formatPrice } = useFormatter();
  const { kilogramPrice, rollPrice } = useCalculatorResult(twoPlyRollCalculator)?.result ?? {};
  const formatCost = (price: Price): string => formatPrice(price.unitCost, price.unitPrice);
  return (
    <>
      <ResultRow name="costPerKg" label="Cost per kg" value={kilogramPrice && formatCost(kilogramPrice)} />
      <ResultRow name="costPerRoll" label="Cost per roll" value={rollPrice && formatCost(rollPrice)} />
      <Divider />
      <ResultRow
        name="pricePerKg"
        label="Price per kg"
        value={kilogramPrice && formatPrice(kilogramPrice.unitPrice)}
      />
      <ResultRow
        name="breakdownTotal"
        label="Price per roll"
        value={rollPrice && formatPrice(rollPrice.unitPrice)}
        isTotal
      />
    </>
  );
}

function RollSection(): ReactNode {
  const [mode] = useFieldValue<RollMode>('mode');
  return (
    <Card>
      <CardHeader title="Roll">
        <OptionField name="mode" label="Calculate from" options={MODE_OPTIONS} />
      </CardHeader>
      <LengthField name="width" label="Width" />
      <FieldRow>
        {mode === 'gsm' && (
          <DecimalField name="rollLength" label="Roll length" unitLabel="m" minWidth={110} />
        )}
        {mode === 'reelWeight' && (
          <DecimalField name="reelWeight" label="Reel weight" unitLabel="kg" minWidth={110} />
        )}
        <DecimalField name="residualWeight" label="Residual weight" unitLabel="kg" minWidth={110} />
      </FieldRow>
      <WeightResults mode={mode} />
    </Card>
  );
}

function BoardSection(): ReactNode {
  const [flute] = useFieldValue<Flute>('flute');
  return (
    <Card>
      <CardHeader title="Board">
        <OptionField name="flute" label="Flute" options={FLUTE_OPTIONS} />
      </CardHeader>
      <FieldRow>
        <DecimalField name="linerGsm" label="Liner" unitLabel="GSM" minWidth={110} />
        <MoneyField name="linerRatePerKg" label="Liner rate" per="kg" minWidth={110} />
      </FieldRow>
      <FieldRow>
        <DecimalField name="fluteGsm" label={`${flute} flute`} unitLabel="GSM" minWidth={110} />
        <MoneyField name="fluteRatePerKg" label={`${flute} flute rate`} per="kg" minWidth={110} />
      </FieldRow>
      <GsmResults />
    </Card>
  );
}

export function TwoPlyRollScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={twoPlyRollCalculator}
      title={TOOL_CATALOG.roll2ply.title}
      barResult={<RollBarResult />}
    >
      <RollSection />
      <BoardSection />
      <Card>
        <CardHeader title="Pricing" />
        <FieldRow>
          <MoneyField name="conversionCostPerKg" label="Conversion cost per kg" per="kg" minWidth={110} />
          <DecimalField name="marginPct" label="Margin (on cost)" unitLabel="%" minWidth={110} />
        </FieldRow>
        <PriceResults />
      </Card>
    </CalculatorScreen>
  );
}
