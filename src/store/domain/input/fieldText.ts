import escapeRegExp from 'lodash/escapeRegExp';
import { formatPlainDecimal } from '../format';
import { convertFromMm, type LengthEntry, type Unit } from '../length';
import { MAX_NUMERIC_TEXT_LENGTH } from '../limits';
import { CANONICAL_FORMAT, swapSeparators, type NumberFormat } from '../numberFormat';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal, type DecimalParseOptions } from './parseDecimal';
import { getRequiredSuffix, parseLength, splitLengthText, type LengthParseOptions } from './parseLength';

/** Invalid text keeps its defect in the canonical format, so the schema reports the same error. */
function canonicalizeInvalidText(text: string, numberFormat: NumberFormat): string {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return text;
  return swapSeparators(normalizeNumericText(text), numberFormat);
}

/** Removes the field's own unit from pasted text: "15%", "150 gsm", "₹40/kg", "Rs.40". */
function removeUnitLabel(text: string, unitLabel: string): string {
  const [symbol, divisor] = unitLabel.split('/').map(escapeRegExp);
  if (!symbol || text.length > MAX_NUMERIC_TEXT_LENGTH) return text;
  const prefix = /[a-z]$/i.test(symbol) ? `${symbol}\\.?` : symbol;
  const suffix = divisor ? `(${symbol})?\\s*(/\\s*${divisor})?` : symbol;
  const numberText = text.replace(new RegExp(`^\\s*${prefix}|(?<![a-z])${suffix}\\s*$`, 'gi'), '');
  return numberText.trim() === '' ? text : numberText;
}

/** Converts typed text to the canonical text that forms and storage hold. */
export function canonicalizeDecimalText(text: string, options: DecimalParseOptions, unitLabel = ''): string {
  const numberText = removeUnitLabel(text, unitLabel);
  const result = parseDecimal(numberText, options);
  return result.isValid ? result.canonicalText : canonicalizeInvalidText(numberText, options.numberFormat);
}

/** Converts typed text to the entry that forms and storage hold. */
export function createLengthEntry(text: string, options: LengthParseOptions): LengthEntry {
  const result = parseLength(text, options);
  return {
    text: result.isValid ? result.canonicalText : canonicalizeInvalidText(text, options.numberFormat),
    unit: options.unit,
  };
}

/** Returns the canonical text that a field shows for `entry` while the switch is on `displayUnit`. The result is never stored. */
export function convertEntryForDisplay(entry: LengthEntry, displayUnit: Unit): string {
  if (entry.unit === displayUnit || entry.text === '') return entry.text;
  const result = parseLength(entry.text, { numberFormat: CANONICAL_FORMAT, unit: entry.unit });
  if (!result.isValid) {
    // Invalid text cannot be converted. The suffix keeps its unit when the user corrects it.
    const typedUnit = splitLengthText(entry.text, entry.unit).unit;
    return entry.text + getRequiredSuffix(entry.text, typedUnit, displayUnit);
  }
  const { mm, numberText, unit } = result.value;
  const isAlreadyInUnit = unit === displayUnit && splitLengthText(numberText, displayUnit).unit === unit;
  return isAlreadyInUnit ? numberText : formatPlainDecimal(convertFromMm(mm, displayUnit));
}

const UNFINISHED_PATTERNS = [
  /^0*[.,]?0*$/,
  /^\d+ ?[ -] ?\d{0,2}$/,
  /^[\d -]+\/[136]?$/,
  /^[\d.,/ -]+(m|c|i|inc|inche|['’])$/i,
  /^\d{1,3}(([., ]\d{2,3})+[., ]|,)\d{0,2}$/,
];

/** Tells whether more keys can still turn canonical `text` into a valid value. */
export function isUnfinishedText(text: string): boolean {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return false;
  const { numberText } = splitLengthText(text, 'mm');
  return UNFINISHED_PATTERNS.some((pattern) => pattern.test(numberText));
}

/** Tells whether one edit inserted several characters. `TextInput` has no paste event. */
export function isPaste(previousText: string, nextText: string): boolean {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let sharedLength = 0;
  while (sharedLength < maxSharedLength && previousText[sharedLength] === nextText[sharedLength])
    sharedLength++;
  for (
    let index = -1;
    sharedLength < maxSharedLength && previousText.at(index) === nextText.at(index);
    index--
  )
    sharedLength++;
  return nextText.length - sharedLength > 1;
}
