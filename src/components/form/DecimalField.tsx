import { memo, type ReactNode } from 'react';
import { canonicalizeDecimalText, isUnfinishedText } from '../../store/domain/input/fieldText';
import { useFormatter } from '../ui/formatterContext';
import type { FieldProps } from './FieldInput';
import { useFieldValue } from './Form';
import { NumericInput } from './NumericInput';
import { useTypedText } from './useTypedText';

interface DecimalFieldProps extends FieldProps {
  unitLabel: string;
  /** Must agree with the field's schema range. */
  isInteger?: boolean;
  /** Runs after the user changes the value. */
  onEdit?: () => void;
}

export const DecimalField = memo(function DecimalField({
  isInteger = false,
  onEdit,
  ...props
}: DecimalFieldProps): ReactNode {
  const { numberFormat } = useFormatter();
  const [value, setValue] = useFieldValue<string>(props.name);
  const [text, setTypedText] = useTypedText(value);

  function changeText(typedText: string): void {
    const canonicalText = canonicalizeDecimalText(typedText, { numberFormat, isInteger }, props.unitLabel);
    setTypedText(typedText, canonicalText);
    setValue(canonicalText);
    if (canonicalText !== value) onEdit?.();
  }

  return (
    <NumericInput
      {...props}
      text={text}
      keypadMode={isInteger ? 'integer' : 'decimal'}
      isUnfinished={isUnfinishedText(value)}
      onChangeText={changeText}
      onCorrect={setValue}
    />
  );
});

/** An amount in the active currency, optionally `per` a unit such as "kg". */
export function MoneyField({
  per,
  ...props
}: Omit<DecimalFieldProps, 'unitLabel'> & { per?: string }): ReactNode {
  const { currency } = useFormatter();
  return <DecimalField {...props} unitLabel={per ? `${currency}/${per}` : currency} />;
}
