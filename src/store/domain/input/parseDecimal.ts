import { Decimal } from '../decimal';
import { MAX_NUMERIC_TEXT_LENGTH } from '../limits';
import { getDecimalSeparator, type NumberFormat } from '../numberFormat';
import { normalizeNumericText } from './normalizeNumericText';
import { createFailure, type ParseFailure, type ParseResult } from './parseResult';

export interface DecimalParseOptions {
  numberFormat: NumberFormat;
  isInteger?: boolean;
}

export const TEXT_TOO_LONG = createFailure('outOfRange', `Use at most ${MAX_NUMERIC_TEXT_LENGTH} characters`);

const ARABIC_DECIMAL_SEPARATOR = '٫';
const AMBIGUOUS_PATTERN = /^(?!0+\D)\d{1,3}[.,]\d{3}$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([., ٬])\d{3}(\1\d{3})*$/;
const LAKH_PATTERN = /^[1-9]\d?([., ٬])(\d{2}\1)+\d{3}$/;

/** Returns the index of the decimal separator, or the text length when every separator is grouping. */
function findDecimalIndex(text: string): number {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return text.indexOf(ARABIC_DECIMAL_SEPARATOR);
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isUnique = lastIndex >= 0 && text.indexOf(text.charAt(lastIndex)) === lastIndex;
  return isUnique ? lastIndex : text.length;
}

function canonicalizeUnsignedText(text: string, options: DecimalParseOptions): string | ParseFailure {
  if (/[^\d., ٫٬]/.test(text) || !/\d/.test(text)) {
    return createFailure('invalidNumber', 'Enter a number, without letters or symbols');
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    const integerText = text.replace(/[.,]/, '');
    if (options.isInteger) return integerText;
    if (!text.includes(getDecimalSeparator(options.numberFormat))) {
      const readings = [integerText, new Decimal(text.replace(',', '.')).toFixed()];
      return createFailure('ambiguousSeparator', `${readings.join(' or ')}?`, readings);
    }
  }
  const decimalIndex = findDecimalIndex(text);
  const integerPart = text.slice(0, decimalIndex);
  const fractionPart = text.slice(decimalIndex + 1);
  const isWellGrouped = [/^\d*$/, THOUSANDS_PATTERN, LAKH_PATTERN].some((pattern) =>
    pattern.test(integerPart),
  );
  // In an integer field, "50,00" and "1000,000" are mistyped digit groups, not 50 and 1000.
  const isDecimalSeparator = [getDecimalSeparator(options.numberFormat), ARABIC_DECIMAL_SEPARATOR].includes(
    text.charAt(decimalIndex),
  );
  const hasMistypedGroup = options.isInteger && fractionPart.length > (isDecimalSeparator ? 2 : 0);
  if (!isWellGrouped || hasMistypedGroup || /\D/.test(fractionPart)) {
    return createFailure('invalidNumber', 'Check the points, commas and spaces in this number');
  }
  const integerDigits = integerPart.replace(/\D|^0+/g, '') || '0';
  return fractionPart ? `${integerDigits}.${fractionPart}` : integerDigits;
}

/** Parses the whole of `text` as a non-negative number. */
export function parseDecimal(text: string, options: DecimalParseOptions): ParseResult<Decimal> {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return TEXT_TOO_LONG;
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return createFailure('required', 'Enter a value');
  if (/^- ?[.,٫]?\d/.test(normalizedText)) return createFailure('outOfRange', 'Cannot be negative');

  const canonicalText = canonicalizeUnsignedText(normalizedText, options);
  if (typeof canonicalText !== 'string') return canonicalText;

  const value = new Decimal(canonicalText);
  if (!options.isInteger) return { isValid: true, value, canonicalText };
  if (!value.isInteger()) return createFailure('invalidNumber', 'Enter a whole number');
  return { isValid: true, value, canonicalText: value.toFixed() };
}
