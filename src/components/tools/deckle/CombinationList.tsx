import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  measureCombination,
  type Combination,
  type DeckleResult,
} from '../../../store/domain/calculators/deckle/deckleSearch';
import { Decimal } from '../../../store/domain/decimal';
import { formatTapeInches, type Unit } from '../../../store/domain/length';
import { useFieldValue } from '../../form/Form';
import { Card, CardHeader } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ResultText } from '../../ui/ResultText';
import { ListScrollArea } from '../../ui/ScrollArea';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/formatterContext';
import { spacing } from '../../ui/tokens';
import { useDeckleResult } from './useDeckleResult';

const captionProps = { size: 'caption', color: 'textMuted' } as const;

/** Knives are set with a tape measure, so fractional inches are also shown as fractions. */
function TapeWidths({ widthsMm }: Pick<Combination, 'widthsMm'>): ReactNode {
  // En spaces keep the gap between widths wider than the gap inside a mixed number.
  const text = widthsMm.map((mm) => formatTapeInches(mm)).join(' \u2002+\u2002 ');
  return text.includes('/') && <Text size="caption">{`${text} in`}</Text>;
}

const CombinationRow = memo(function CombinationRow({
  combination,
  index,
}: {
  combination: Combination;
  index: number;
}): ReactNode {
  const { formatLengthNumber, formatLengths, formatPercentage } = useFormatter();
  const [unit] = useFieldValue<Unit>('unit');
  const { usedMm, trimMm, trimPct } = measureCombination(combination);
  const widthsText = combination.widthsMm.map((mm) => formatLengthNumber(mm, unit)).join(' + ');
  const renderLength = (name: string, label: string, mm: Decimal): ReactNode => (
    <Text {...captionProps}>
      {`${label} `}
      <ResultText
        {...captionProps}
        name={`combinations.${index}.${name}`}
        value={formatLengths([mm], unit)}
      />
    </Text>
  );
  return (
    <Card style={styles.item}>
      <View style={styles.line}>
        <ResultText name={`combinations.${index}.widths`} value={`${widthsText} ${unit}`} weight="semibold" />
        <ResultText
          name={`combinations.${index}.trimPct`}
          value={formatPercentage(trimPct)}
          weight="semibold"
          color="primary"
        />
      </View>
      {unit === 'in' && <TapeWidths widthsMm={combination.widthsMm} />}
      <View style={styles.line}>
        <Text {...captionProps}>
          {renderLength('reelWidth', 'Reel', combination.reelWidthMm)}
          {' · '}
          {renderLength('used', 'Used', usedMm)}
        </Text>
        {renderLength('trim', 'Trim', trimMm)}
      </View>
    </Card>
  );
});

function renderCombination({ item, index }: ListRenderItemInfo<Combination>): ReactElement {
  return <CombinationRow combination={item} index={index} />;
}

function ListHeading({ result }: { result: DeckleResult | null }): ReactNode {
  const { formatCount } = useFormatter();
  const isCapped = result !== null && result.combinationCount > result.combinations.length;
  return (
    <View style={styles.heading}>
      <CardHeader title="Combinations">
        <Text {...captionProps}>
          {isCapped
            ? `Best ${result.combinations.length} of ${formatCount(new Decimal(result.combinationCount))}`
            : 'Least trim first'}
        </Text>
      </CardHeader>
      {!result && <Notice tone="info" message="Complete the fields above to list the combinations" />}
      {result?.combinationCount === 0 && (
        <Notice
          tone="warning"
          message="No combination fits these widths"
          detail="Add a wider reel or a narrower width, or lower the minimum trim."
        />
      )}
    </View>
  );
}

/** The scroll container of the deckle screen: the form in `children`, then the combinations. */
export function CombinationList({ children }: PropsWithChildren): ReactNode {
  const result = useDeckleResult();
  return (
    <ListScrollArea data={result?.combinations ?? []} renderItem={renderCombination}>
      {children}
      <ListHeading result={result} />
    </ListScrollArea>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: -spacing.sm },
  item: { gap: 2, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
