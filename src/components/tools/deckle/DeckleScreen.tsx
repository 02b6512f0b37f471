import type { ReactNode } from 'react';
import { deckleCalculator, KNIFE_COUNTS } from '../../../store/domain/calculators/deckle/deckle';
import { measureCombination } from '../../../store/domain/calculators/deckle/deckleSearch';
import { Decimal } from '../../../store/domain/decimal';
import { BarResult } from '../../calculator/BarResult';
import { CalculatorScreen } from '../../calculator/CalculatorScreen';
import { LengthField } from '../../form/LengthField';
import { OptionField } from '../../form/OptionField';
import { Card, CardHeader } from '../../ui/Card';
import { useFormatter } from '../../ui/formatterContext';
import { TOOL_CATALOG } from '../toolCatalog';
import { CombinationList } from './CombinationList';
import { WidthListSection } from './WidthListSection';
import { useDeckleResult } from './useDeckleResult';

const KNIFE_OPTIONS = KNIFE_COUNTS.map((count) => ({ value: count, label: `${count} knives` }));

function DeckleBarResult(): ReactNode {
  const { formatCount, formatPercentage } = useFormatter();
  const result = useDeckleResult();
  const bestCombination = result?.combinations[0];
  return (
    <BarResult
      name="combinationCount"
      value={result && formatCount(new Decimal(result.combinationCount))}
      suffix={result?.combinationCount === 1 ? 'combination' : 'combinations'}
      label={`Least trim ${bestCombination ? formatPercentage(measureCombination(bestCombination).trimPct) : '—'}`}
    />
  );
}

export function DeckleScreen(): ReactNode {
  return (
    <CalculatorScreen
      calculator={deckleCalculator}
      title={TOOL_CATALOG.deckle.title}
      barResult={<DeckleBarResult />}
      ScrollContainer={CombinationList}
    >
      <WidthListSection name="reelWidths" title="Reel widths" addButtonTestId="action-addReelWidth" />
      <WidthListSection name="orderWidths" title="Ordered widths" addButtonTestId="action-addOrderWidth" />
      <Card>
        <CardHeader title="Slitter">
          <OptionField name="knifeCount" label="Knives" options={KNIFE_OPTIONS} />
        </CardHeader>
        <LengthField name="minimumTrim" label="Minimum trim" />
      </Card>
    </CalculatorScreen>
  );
}
