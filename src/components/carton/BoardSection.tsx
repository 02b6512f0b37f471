import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBoard } from '../../store/domain/board';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { LayerFields, PlyField } from '../calculator/LayerFields';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { Card, CardHeader } from '../ui/Card';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';
import { BoardPresetButton } from './BoardPresetButton';
import { ZeroRateWarning } from './CartonWarnings';

function BoardSummary(): ReactNode {
  const { formatGsm } = useFormatter();
  const result = useCalculatorResult(cartonCalculator)?.result;
  return (
    <Text color="textMuted">
      {result ? `${describeBoard(result.layers)} · ${formatGsm(result.boardGsm)}` : '—'}
    </Text>
  );
}

export function BoardSection(): ReactNode {
  return (
    <Card>
      <CardHeader title="Board">
        <PlyField />
      </CardHeader>
      <LayerFields />
      <ZeroRateWarning />
      <View style={styles.footer}>
        <BoardSummary />
        <BoardPresetButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
