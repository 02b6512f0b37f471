export const NUMBER_FORMATS = ['1,234,567.89', '12,34,567.89', '1.234.567,89'] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

/** The format of all numeric text in forms, storage and generated descriptions. */
export const CANONICAL_FORMAT: NumberFormat = '1,234,567.89';

const LAKH_REGION_CODES = ['IN', 'BD', 'NP', 'BT'];

export function selectNumberFormat(decimalSeparator: string | null, regionCode: string | null): NumberFormat {
  if (decimalSeparator === ',') return '1.234.567,89';
  return LAKH_REGION_CODES.includes(regionCode ?? '') ? '12,34,567.89' : '1,234,567.89';
}

export function getDecimalSeparator(numberFormat: NumberFormat): '.' | ',' {
  return numberFormat === '1.234.567,89' ? ',' : '.';
}

/** Converts `text` between canonical separators and those of `numberFormat`. It is its own inverse. */
export function swapSeparators(text: string, numberFormat: NumberFormat): string {
  if (getDecimalSeparator(numberFormat) === '.') return text;
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Writes a canonical number in `numberFormat`, with digit grouping. */
export function groupDigits(canonicalText: string, numberFormat: NumberFormat): string {
  const boundaryPattern = numberFormat === '12,34,567.89' ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const groupedText = canonicalText.replace(/\d+/, (digits) => digits.replace(boundaryPattern, ','));
  return swapSeparators(groupedText, numberFormat);
}

/** Rewrites the canonical numbers inside generated text (never user text) in `numberFormat`. */
export function localizeNumbers(text: string, numberFormat: NumberFormat): string {
  return text.replace(/\d+(,\d{3})*(\.\d+)?/g, (numberText) =>
    numberText.includes(',')
      ? groupDigits(numberText.replace(/,/g, ''), numberFormat)
      : swapSeparators(numberText, numberFormat),
  );
}
