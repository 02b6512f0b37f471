import { ZERO, type Decimal } from '../decimal';
import { convertFromMm, formatMixedNumber, type LengthUnit } from '../length';
import { normalizeNumericText } from './normalizeNumericText';
import { getRequiredSuffix, parseLength, splitLengthText, type LengthParseOptions } from './parseLength';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditState {
  text: string;
  selection: TextSelection;
}

export type KeypadEdit =
  | { type: 'insert'; text: string }
  | { type: 'backspace' }
  | { type: 'clear' }
  | { type: 'setFraction'; fraction: string }
  | { type: 'addSixteenth' }
  | { type: 'setUnit'; unit: LengthUnit };

function createState(textBeforeCaret: string, textAfterCaret = ''): EditState {
  const caretIndex = textBeforeCaret.length;
  return { text: textBeforeCaret + textAfterCaret, selection: { start: caretIndex, end: caretIndex } };
}

/** Backspace deletes a unit, a fraction or a size separator whole, as one key entered it. */
const LAST_TOKEN_PATTERN = /(\s?(mm|cm|in)|\s?\d+\/\d+|\s×\s|[^])$/i;

function hasDigit(text: string): boolean {
  return /\d/.test(normalizeNumericText(text));
}

function deleteBackward({ text, selection }: EditState, options: LengthParseOptions): EditState {
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);
  const isAtNumberEnd = !hasDigit(textAfter);
  const hasSelection = selection.start !== selection.end;
  const remainingText = hasSelection
    ? textBefore
    : textBefore.replace(isAtNumberEnd ? LAST_TOKEN_PATTERN : /[^]$/, '');
  // A unit that follows the caret is deleted with the last digit.
  if (remainingText === '' && isAtNumberEnd) return createState('');
  // Deleting its fraction must not turn inches into millimetres.
  const endsInFraction = textAfter === '' && /\/\d+$/.test(text);
  return createState(
    remainingText,
    endsInFraction ? getRequiredSuffix(remainingText, 'in', options.unit) : textAfter,
  );
}

/** Replaces the last value in `text`, which can be a whole size, with a function of its inches. */
function replaceLastInches(
  text: string,
  options: LengthParseOptions,
  formatValue: (inches: Decimal) => string,
): EditState {
  const [, precedingText = '', lastText = ''] = /^([^]*[x×*]\s?)?([^]*)$/i.exec(text) ?? [];
  const { numberText } = splitLengthText(normalizeNumericText(lastText), 'in');
  const result = parseLength(numberText, { ...options, unit: 'in' });
  if (!result.isValid && result.code !== 'required') return createState(text);
  const nextText = formatValue(result.isValid ? convertFromMm(result.value.mm, 'in') : ZERO);
  return createState(precedingText + nextText, getRequiredSuffix(nextText, 'in', options.unit));
}

export function applyKeypadEdit(
  { text, selection }: EditState,
  edit: KeypadEdit,
  options: LengthParseOptions,
): EditState {
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);
  const isNumberSelected = !hasDigit(textBefore + textAfter);
  switch (edit.type) {
    case 'insert': {
      // A key that replaces the whole value keeps the unit that the field was showing.
      const shownUnit = splitLengthText(normalizeNumericText(text), options.unit).unit;
      const isReplacing = textBefore + textAfter === '';
      return createState(
        textBefore + edit.text,
        isReplacing ? getRequiredSuffix(edit.text, shownUnit, options.unit) : textAfter,
      );
    }
    case 'backspace':
      return deleteBackward({ text, selection }, options);
    case 'clear':
      return createState('');
    case 'setFraction':
      return replaceLastInches(isNumberSelected ? '' : text, options, (inches) =>
        inches.lt(1) ? edit.fraction : `${inches.floor().toFixed()} ${edit.fraction}`,
      );
    case 'addSixteenth':
      return replaceLastInches(text, options, (inches) => {
        const isExactFraction = inches.times(64).isInteger();
        return formatMixedNumber(
          (isExactFraction ? inches : inches.times(16).floor().div(16)).plus('0.0625'),
        );
      });
    case 'setUnit': {
      // The number stays selected or keeps the caret, so the unit can be chosen before or after the digits.
      const { numberText } = splitLengthText(normalizeNumericText(text), options.unit);
      return {
        text: numberText + getRequiredSuffix(numberText, edit.unit, options.unit),
        selection: { start: isNumberSelected ? 0 : numberText.length, end: numberText.length },
      };
    }
  }
}
