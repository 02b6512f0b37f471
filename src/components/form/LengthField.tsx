import { memo, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Formatter } from '../../store/domain/format';
import {
  convertEntryForDisplay,
  createLengthEntry,
  isUnfinishedText,
} from '../../store/domain/input/fieldText';
import { parseLength, splitLengthText } from '../../store/domain/input/parseLength';
import { parseSize, type DimensionName } from '../../store/domain/input/parseSize';
import { getOtherUnit, type LengthEntry, type LengthUnit, type Unit } from '../../store/domain/length';
import { CANONICAL_FORMAT } from '../../store/domain/numberFormat';
import { useFormatter } from '../ui/formatterContext';
import type { FieldProps } from './FieldInput';
import { useFieldValue } from './Form';
import { NumericInput } from './NumericInput';
import { useTypedText } from './useTypedText';

interface LengthFieldProps extends FieldProps {
  /** The form value that holds this field's mm/in switch. */
  unitName?: string;
  /** The fields that a whole size entered here fills, this one first. */
  sizeNames?: readonly DimensionName[];
}

function formatInOtherUnit(entry: LengthEntry, shownUnit: LengthUnit, formatter: Formatter): string {
  const result = parseLength(entry.text, { numberFormat: CANONICAL_FORMAT, unit: entry.unit });
  return result.isValid ? formatter.formatLengths([result.value.mm], getOtherUnit(shownUnit)) : '';
}

/** A length that is stored as entered and shown in the unit of the switch, with the other unit below it. */
export const LengthField = memo(function LengthField({
  unitName = 'unit',
  sizeNames,
  ...props
}: LengthFieldProps): ReactNode {
  const formatter = useFormatter();
  const { getValues, setValue } = useFormContext<Record<string, LengthEntry>>();
  const [switchUnit] = useFieldValue<Unit>(unitName);
  const [entry, setEntry] = useFieldValue<LengthEntry>(props.name);
  const shownText = convertEntryForDisplay(entry, switchUnit);
  const [text, setTypedText] = useTypedText(shownText);
  const shownUnit = splitLengthText(shownText, switchUnit).unit;

  function parseEntryAsSize({ text: sizeText, unit }: LengthEntry): ReturnType<typeof parseSize> {
    return sizeNames ? parseSize(sizeText, sizeNames, { numberFormat: CANONICAL_FORMAT, unit }) : null;
  }

  function distributeSize(): void {
    const size = parseEntryAsSize(getValues(props.name));
    if (size?.isValid) size.entries.forEach(([name, dimensionEntry]) => setValue(name, dimensionEntry));
  }

  function changeText(typedText: string): void {
    const nextEntry = createLengthEntry(typedText, {
      numberFormat: formatter.numberFormat,
      unit: switchUnit,
    });
    setTypedText(typedText, nextEntry.text);
    setEntry(nextEntry);
  }

  const size = parseEntryAsSize(entry);
  return (
    <NumericInput
      {...props}
      text={text}
      unitLabel={shownUnit}
      switchUnit={switchUnit}
      keypadMode={shownUnit}
      acceptsSize={sizeNames !== undefined}
      hint={entry.text === '' ? (props.hint ?? '') : formatInOtherUnit(entry, shownUnit, formatter)}
      isUnfinished={size !== null || isUnfinishedText(entry.text)}
      messageOverride={size?.isValid === false ? formatter.localizeText(size.message) : undefined}
      onChangeText={changeText}
      onCorrect={(canonicalText) => setEntry({ text: canonicalText, unit: entry.unit })}
      onCommit={sizeNames && distributeSize}
    />
  );
});
