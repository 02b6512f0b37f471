import { ZERO, type Decimal } from '../decimal';
import { convertFromMm, formatMixedNumber, type LengthUnit } from '../length';
import { normalizeNumericText } from './normalizeNumericText';
import { parseLength, splitLengthText, type LengthParseOptions } from './parseLength';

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

/** Replaces the last value in `text`, which can be a whole size, with a function of its inches. */
function replaceLastInches(
  text: string,
  options: LengthParseOptions,
  formatValue: (inches: Decimal) => string,
): EditState {
  const [, precedingText = '', lastText = ''] = /^([^]*[x×*] ?)?([^]*)$/i.exec(text) ?? [];
  const { numberText } = splitLengthText(normalizeNumericText(lastText), 'in');
  const result = parseLength(numberText, { ...options, unit: 'in' });
  if (!result.isValid && result.code !== 'required') return createState(text);
  const nextText = formatValue(result.isValid ? convertFromMm(result.value.mm, 'in') : ZERO);
  // A whole number needs a suffix to stay in inches on a millimetre screen.
  const suffix = splitLengthText(nextText, options.unit).unit === 'in' ? '' : ' in';
  return createState(precedingText + nextText + suffix);
}

export function applyKeypadEdit(
  { text, selection }: EditState,
  edit: KeypadEdit,
  options: LengthParseOptions,
): EditState {
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);
  switch (edit.type) {
    case 'insert':
      return createState(textBefore + edit.text, textAfter);
    case 'backspace':
      if (selection.start !== selection.end) return createState(textBefore, textAfter);
      return createState(
        textAfter ? textBefore.slice(0, -1) : textBefore.replace(LAST_TOKEN_PATTERN, ''),
        textAfter,
      );
    case 'clear':
      return createState('');
    case 'setFraction':
      return replaceLastInches(textBefore + textAfter === '' ? '' : text, options, (inches) =>
        inches.lt(1) ? edit.fraction : `${inches.floor().toFixed()} ${edit.fraction}`,
      );
    case 'addSixteenth':
      return replaceLastInches(text, options, (inches) => {
        const isOnTape = inches.times(64).isInteger();
        return formatMixedNumber((isOnTape ? inches : inches.times(16).floor().div(16)).plus('0.0625'));
      });
    case 'setUnit': {
      const { numberText } = splitLengthText(normalizeNumericText(text), options.unit);
      const needsSuffix = numberText !== '' && splitLengthText(numberText, options.unit).unit !== edit.unit;
      return createState(needsSuffix ? `${numberText} ${edit.unit}` : numberText);
    }
  }
}
