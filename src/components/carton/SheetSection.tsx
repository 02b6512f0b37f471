import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import type { CartonResult } from '../../store/domain/calculators/carton/cartonResult';
import type { CartonInput } from '../../store/domain/calculators/carton/cartonSchema';
import { describeCount, type Formatter } from '../../store/domain/format';
import { describeSize, formatTapeInches } from '../../store/domain/length';
import { LengthResultRow } from '../calculator/LengthResultRow';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { useFieldValue } from '../form/Form';
import { Card, CardHeader } from '../ui/Card';
import { ResultText } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';
import { BlankDiagram } from './BlankDiagram';

function describeCutting(input: CartonInput, { cuttingPlan }: CartonResult, formatter: Formatter): string {
  const { upsCount, trimPct } = cuttingPlan;
  const descriptions = [
    `${describeCount(input.pieceCount, 'sheet', 'sheets')} per box`,
    upsCount &&
      input.reelWidth &&
      formatter.localizeText(
        `${describeCount(upsCount, 'up', 'ups')} on a ${describeSize([input.reelWidth])} reel`,
      ),
    trimPct.gt(0) && `${formatter.formatPercentage(trimPct)} trim`,
  ];
  return descriptions.filter(Boolean).join(' · ');
}

export function SheetSection(): ReactNode {
  const formatter = useFormatter();
  const evaluation = useCalculatorResult(cartonCalculator);
  const isInches = useFieldValue('unit')[0] === 'in';
  const sides = evaluation && [evaluation.result.size.sheetLength, evaluation.result.size.sheetWidth];
  const sizeMm = { name: 'sheetSizeMm', value: sides && formatter.formatLengths(sides, 'mm') };
  const sizeInches = { name: 'sheetSizeIn', value: sides && formatter.formatLengths(sides, 'in') };
  return (
    <Card>
      <View>
        <CardHeader title="Sheet size">
          <ResultText {...(isInches ? sizeInches : sizeMm)} size="heading" weight="semibold" />
        </CardHeader>
        <View style={styles.otherUnits}>
          <ResultText {...(isInches ? sizeMm : sizeInches)} size="caption" color="textMuted" />
          <ResultText
            name="sheetSizeFraction"
            value={sides && `${formatTapeInches(...sides)} in`}
            size="caption"
            color="textMuted"
          />
        </View>
      </View>
      <BlankDiagram evaluation={evaluation} />
      <Text size="caption" color="textMuted">
        {evaluation ? describeCutting(evaluation.input, evaluation.result, formatter) : '—'}
      </Text>
      <LengthResultRow label="Joint" name="joint" lengthMm={evaluation?.input.joint.mm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  otherUnits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
});
