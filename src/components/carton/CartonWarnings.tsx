import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import type { CartonInput, CartonValues } from '../../store/domain/calculators/carton/cartonSchema';
import {
  calculateSwapSaving,
  detectLikelyUnit,
  HIGH_WASTAGE_PCT,
  listZeroRateLayers,
  reinterpretSize,
  type SwapSaving,
  type UnitMismatch,
} from '../../store/domain/calculators/carton/cartonWarnings';
import { describeCartonSize } from '../../store/domain/cartonSize';
import type { Decimal } from '../../store/domain/decimal';
import { useCalculatorInput, useCalculatorResult } from '../calculator/useCalculatorResult';
import { useIsKeypadTarget } from '../form/keypadStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';

const MISMATCH_TEXTS = { mixed: 'mixes units', small: 'is a very small box', large: 'is a very large box' };

function UnitWarning({ input, reason, likelyUnit }: UnitMismatch & { input: CartonInput }): ReactNode {
  const { localizeText } = useFormatter();
  const { setValues } = useFormContext<CartonValues>();
  return (
    <Notice
      tone="warning"
      testID="warning-unit"
      message={`${localizeText(describeCartonSize(input))} ${MISMATCH_TEXTS[reason]}`}
    >
      <Button
        label={`Read as ${likelyUnit === 'in' ? 'inches' : likelyUnit}`}
        variant="plain"
        testID="action-reinterpretUnit"
        onPress={() => setValues(reinterpretSize(input, likelyUnit))}
      />
    </Notice>
  );
}

function SwapWarning({
  saving,
  unitPrice,
}: {
  saving: SwapSaving;
  unitPrice: Decimal | undefined;
}): ReactNode {
  const { formatPrice, formatPercentage } = useFormatter();
  const { getValues, setValue } = useFormContext<CartonValues>();
  const difference = saving.perBox ?? saving.paperPct;
  const amount = saving.perBox
    ? `${formatPrice(difference.abs(), unitPrice)} per box`
    : `${formatPercentage(difference.abs())} of the paper`;
  const nonZeroEffect = difference.gt(0) ? `saves ${amount}` : `adds ${amount} on this reel`;
  const effect = difference.isZero() ? 'costs the same' : nonZeroEffect;

  function swapSides(): void {
    const { length, width } = getValues();
    setValue('length', width);
    setValue('width', length);
    showSnackbar(`Swapped: ${effect}`);
  }

  return (
    <Notice
      tone="warning"
      testID="warning-swap"
      message="Width is greater than length"
      detail={`Swapping them ${effect}.`}
    >
      <Button label="Swap" variant="plain" testID="action-swapSides" onPress={swapSides} />
    </Notice>
  );
}

export function SizeWarnings(): ReactNode {
  const evaluation = useCalculatorResult(cartonCalculator);
  // A length is shorter than the width until its last digit is typed.
  const isTypingLength = useIsKeypadTarget('length');
  if (!evaluation) return null;
  const { input, result } = evaluation;
  const mismatch = detectLikelyUnit(input);
  if (mismatch) return <UnitWarning input={input} {...mismatch} />;
  const saving = isTypingLength ? null : calculateSwapSaving(input, result);
  return saving && <SwapWarning saving={saving} unitPrice={result.price?.unitPrice} />;
}

export function ZeroRateWarning(): ReactNode {
  const input = useCalculatorInput<CartonInput>();
  const layerLabels = input ? listZeroRateLayers(input) : [];
  if (layerLabels.length === 0) return null;
  return (
    <Notice
      tone="warning"
      testID="warning-zeroRate"
      message={`Rate is zero: ${layerLabels.join(', ')}`}
      detail="That paper is left out of the price."
    />
  );
}

export function PricingWarnings(): ReactNode {
  const input = useCalculatorInput<CartonInput>();
  return (
    <>
      {input?.wastagePct.gt(HIGH_WASTAGE_PCT) && (
        <Notice
          tone="warning"
          testID="warning-wastage"
          message={`Wastage is over ${HIGH_WASTAGE_PCT}%`}
          detail="Check the figure. Trim is charged separately."
        />
      )}
      {input?.conversionCostPerKg?.isZero() && (
        <Notice tone="warning" testID="warning-zeroConversion" message="Conversion cost is zero" />
      )}
    </>
  );
}
