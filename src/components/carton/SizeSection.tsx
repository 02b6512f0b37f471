import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Ply } from '../../store/domain/board';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { DEFAULT_THICKNESS_ALLOWANCE_MM, type Basis } from '../../store/domain/cartonSize';
import { formatTapeInches, type Unit } from '../../store/domain/length';
import { CartonSizeFields } from '../calculator/CartonSizeFields';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { LengthField } from '../form/LengthField';
import { Card } from '../ui/Card';
import { ResultText } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { createStylesHook } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';
import { SizeWarnings } from './CartonWarnings';

function ThicknessAllowanceField(): ReactNode {
  const { formatLengthNumber, formatLengths } = useFormatter();
  const [ply] = useFieldValue<Ply>('ply');
  const [unit] = useFieldValue<Unit>('unit');
  const defaultMm = DEFAULT_THICKNESS_ALLOWANCE_MM[ply];
  return (
    <LengthField
      key={ply}
      name={`thicknessAllowances.ply${ply}`}
      testName="thicknessAllowance"
      label="Thickness"
      placeholder={formatLengthNumber(defaultMm, unit)}
      hint={`${ply}-ply: ${formatLengths([defaultMm], 'mm')}`}
    />
  );
}

/** A read-only result that takes the width of two size fields. */
function InlineResult({
  label,
  name,
  value,
  detail,
}: {
  label: string;
  name: string;
  value: string | undefined;
  detail: string | undefined;
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.result, { flexBasis: 160 * fontScale }]}>
      <Text size="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.box}>
        <ResultText name={name} value={value} weight="semibold" />
      </View>
      <Text size="caption" color="textMuted">
        {detail ?? ' '}
      </Text>
    </View>
  );
}

function SheetPreview(): ReactNode {
  const { formatLengths, formatGrams } = useFormatter();
  const { input, result } = useCalculatorResult(cartonCalculator) ?? {};
  const sides = result && [result.size.sheetLength, result.size.sheetWidth];
  return (
    <InlineResult
      label={input?.pieceCount === 2 ? 'Sheet, 2 per box' : 'Sheet'}
      name="sheetPreview"
      value={
        sides && (input?.unit === 'in' ? `${formatTapeInches(...sides)} in` : formatLengths(sides, 'mm'))
      }
      detail={result && `${formatGrams(result.boxWeightKg)} per box`}
    />
  );
}

function OuterSize(): ReactNode {
  const { formatLengths } = useFormatter();
  const { input, result } = useCalculatorResult(cartonCalculator) ?? {};
  const sides = result && [result.size.outerLength, result.size.outerWidth, result.size.outerHeight];
  return (
    <InlineResult
      label="Outer size"
      name="outerSize"
      value={sides && input && formatLengths(sides, input.unit)}
      detail={sides && input?.unit === 'in' ? `${formatTapeInches(...sides)} in` : 'Adds 2 × thickness'}
    />
  );
}

export function SizeSection(): ReactNode {
  const [basis] = useFieldValue<Basis>('basis');
  return (
    <Card>
      <CartonSizeFields>
        <SheetPreview />
      </CartonSizeFields>
      {basis === 'internal' && (
        <FieldRow>
          <ThicknessAllowanceField />
          <OuterSize />
        </FieldRow>
      )}
      <SizeWarnings />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  result: { flexGrow: 2, flexShrink: 1, gap: spacing.xs },
  box: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
