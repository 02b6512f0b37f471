import { Decimal, roundDecimal } from './decimal';
import { convertFromMm, type LengthUnit } from './length';
import { getPriceDecimalPlaces } from './money';
import {
  CANONICAL_FORMAT,
  groupDigits,
  localizeNumbers,
  swapSeparators,
  type NumberFormat,
} from './numberFormat';

export const FIGURE_KINDS = [
  'unitPrice',
  'amount',
  'kilograms',
  'grams',
  'gsm',
  'count',
  'percentage',
] as const;

/** A stored number that can be shown in any number format. A `grams` figure holds its value in kilograms. */
export interface Figure {
  kind: (typeof FIGURE_KINDS)[number];
  value: string;
}

export interface Formatter {
  numberFormat: NumberFormat;
  currency: string;
  /** Grouped, with exactly `decimalPlaces` decimals. */
  formatFixed: (value: Decimal, decimalPlaces: number) => string;
  /** Up to 2 decimals, with no trailing zeros and no grouping. */
  formatPlain: (value: Decimal) => string;
  formatCount: (count: Decimal) => string;
  formatAmount: (amount: Decimal) => string;
  /** Uses the decimals of `unitPrice`, so that a per-piece cost lines up with its price. */
  formatPrice: (amount: Decimal, unitPrice?: Decimal) => string;
  /** A typed rate or price, unrounded: at least 2 decimals, and every decimal that it has. */
  formatRate: (rate: Decimal) => string;
  formatGrams: (weightKg: Decimal) => string;
  formatKilograms: (weightKg: Decimal) => string;
  formatSquareMetres: (areaM2: Decimal) => string;
  formatMetres: (metres: Decimal) => string;
  formatGsm: (gsm: Decimal) => string;
  formatPercentage: (percentage: Decimal) => string;
  formatLengthNumber: (mm: Decimal, unit: LengthUnit) => string;
  /** One or more lengths with one trailing unit: "1435 × 550 mm". */
  formatLengths: (lengthsMm: Decimal[], unit: LengthUnit) => string;
  formatFigure: (figure: Figure) => string;
  /** Rewrites the canonical numbers in generated text. */
  localizeText: (text: string) => string;
}

/** Canonical text with up to 2 decimals. */
export function formatPlainDecimal(value: Decimal): string {
  return roundDecimal(value, 2).toFixed();
}

/** Canonical text such as "1 box" or "1,000 boxes". */
export function describeCount(count: Decimal | number, singular: string, plural: string): string {
  const countText = count.toFixed();
  return `${groupDigits(countText, CANONICAL_FORMAT)} ${countText === '1' ? singular : plural}`;
}

export function createFormatter(numberFormat: NumberFormat, currency: string): Formatter {
  const currencyPrefix = /[a-z.]$/i.test(currency) ? `${currency}\u00a0` : currency;
  const formatFixed: Formatter['formatFixed'] = (value, decimalPlaces) =>
    groupDigits(roundDecimal(value, decimalPlaces).toFixed(decimalPlaces), numberFormat);
  const formatPlain: Formatter['formatPlain'] = (value) =>
    swapSeparators(formatPlainDecimal(value), numberFormat);
  const formatMoney: Formatter['formatFixed'] = (amount, decimalPlaces) =>
    formatFixed(amount, decimalPlaces).replace(/^-?/, (sign) => sign + currencyPrefix);

  const formatter: Formatter = {
    numberFormat,
    currency,
    formatFixed,
    formatPlain,
    formatCount: (count) => formatFixed(count, 0),
    formatAmount: (amount) => formatMoney(amount, 2),
    formatPrice: (amount, unitPrice = amount) => formatMoney(amount, getPriceDecimalPlaces(unitPrice)),
    formatRate: (rate) => formatMoney(rate, Math.max(2, rate.decimalPlaces())),
    formatGrams: (weightKg) => `${formatFixed(weightKg.times(1000), 1)} g`,
    formatKilograms: (weightKg) => `${formatFixed(weightKg, 3)} kg`,
    formatSquareMetres: (areaM2) => `${formatFixed(areaM2, 4)} m²`,
    formatMetres: (metres) => `${formatFixed(metres, 1)} m`,
    formatGsm: (gsm) => `${formatPlain(gsm)} GSM`,
    formatPercentage: (percentage) => `${formatPlain(percentage)}%`,
    formatLengthNumber: (mm, unit) => formatPlain(convertFromMm(mm, unit)),
    formatLengths: (lengthsMm, unit) =>
      `${lengthsMm.map((mm) => formatter.formatLengthNumber(mm, unit)).join(' × ')} ${unit}`,
    formatFigure: ({ kind, value }) => figureFormatters[kind](new Decimal(value)),
    localizeText: (text) => localizeNumbers(text, numberFormat),
  };
  const figureFormatters: Record<Figure['kind'], (value: Decimal) => string> = {
    unitPrice: formatter.formatPrice,
    amount: formatter.formatAmount,
    kilograms: formatter.formatKilograms,
    grams: formatter.formatGrams,
    gsm: formatter.formatGsm,
    count: formatter.formatCount,
    percentage: formatter.formatPercentage,
  };
  return formatter;
}
