import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Decimal } from '../../store/domain/decimal';
import { describeMissingRates, type MissingRate } from '../../store/domain/missingRates';
import { useLiveFormContext, useLiveFormState } from '../form/Form';
import { useIsKeypadTarget } from '../form/keypadStore';
import { Pressable } from '../ui/Pressable';
import { ResultText, type ResultProps } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../ui/tokens';

interface BarResultProps extends ResultProps, PropsWithChildren {
  /** Follows the value: "/ box". */
  suffix?: string;
  /** Names the value, on the second line. */
  label?: string;
  missingRates?: readonly MissingRate[];
}

const captionProps = {
  size: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

/** The main result in the bar. Without one it says what is needed, and a tap leads to that field. */
export function BarResult({
  name,
  value,
  suffix,
  label,
  missingRates = [],
  children,
}: BarResultProps): ReactNode {
  const { inputs, store } = useLiveFormContext();
  const invalidName = useLiveFormState(({ errors }) => Object.keys(errors)[0]);
  const isTyping = useIsKeypadTarget(invalidName ?? '');
  const errorPrompt = invalidName && !isTyping ? 'Correct the marked field' : undefined;
  const prompt = missingRates.length > 0 ? describeMissingRates(missingRates) : errorPrompt;
  const figure = (
    <>
      <View style={styles.line}>
        <ResultText
          name={name}
          value={value}
          size={prompt ? 'caption' : 'display'}
          weight="semibold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.value}
        />
        {suffix && value && <Text {...captionProps}>{suffix}</Text>}
      </View>
      <View style={styles.line}>
        {label && !prompt && <Text {...captionProps}>{label}</Text>}
        {children}
      </View>
    </>
  );
  if (!prompt && !invalidName) return figure;

  const focusBlockingField = (): void =>
    inputs.focusFirst([
      ...Object.keys(store.getState().errors),
      ...missingRates.map((rate) => rate.fieldName),
    ]);
  return (
    <Pressable testID="action-completeForm" onPress={focusBlockingField} style={styles.promptButton}>
      <View>{figure}</View>
      {prompt && (
        <Text {...captionProps} testID="prompt-price" color="primary" weight="medium" style={styles.prompt}>
          {prompt}
        </Text>
      )}
    </Pressable>
  );
}

interface OrderBarResultProps {
  /** "box" or "piece". */
  pieceName: string;
  quantity: Decimal | undefined;
  price: { unitPrice: Decimal; total: Decimal } | null | undefined;
  missingRates: readonly MissingRate[] | undefined;
}

/** The unit price and order total of a tool that prices a quantity. */
export function OrderBarResult({ pieceName, quantity, price, missingRates }: OrderBarResultProps): ReactNode {
  const { formatPrice, formatAmount, formatCount } = useFormatter();
  return (
    <BarResult
      name="unitPrice"
      value={price && formatPrice(price.unitPrice)}
      suffix={`/ ${pieceName}`}
      missingRates={missingRates}
    >
      {price && quantity && <Text {...captionProps}>{`${formatCount(quantity)} ·`}</Text>}
      <ResultText
        {...captionProps}
        name="total"
        value={price && formatAmount(price.total)}
        style={styles.value}
      />
    </BarResult>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  value: { maxWidth: '100%' },
  promptButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prompt: { flexGrow: 1, width: 88 },
});
