import { Decimal } from '../decimal';
import { convertToMm, FRACTION_DENOMINATORS, type Length, type LengthUnit, type Unit } from '../length';
import { MAX_NUMERIC_TEXT_LENGTH } from '../limits';
import type { NumberFormat } from '../numberFormat';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal, TEXT_TOO_LONG } from './parseDecimal';
import { createFailure, type ParseFailure, type ParseResult } from './parseResult';

export interface LengthParseOptions {
  numberFormat: NumberFormat;
  /** The unit of a number that has neither a suffix nor a fraction. */
  unit: Unit;
}

export interface LengthTextParts {
  numberText: string;
  /** As typed, with its leading space; empty when there is none. */
  suffix: string;
  unit: LengthUnit;
}

const SUFFIX_PATTERN = / ?(?:(mm|cm)s?[.,]?|in(?:ch(?:es)?)?[.,]?|["”“″]|['’‘′]{2})$/i;
const UNSUPPORTED_UNIT_PATTERN = /^[\d., /-]*\d ?([a-z]+|['’′])$/i;
const FRACTION_PATTERN = /^(?:(\d+)( ?- ?| |[.,] ?))?(\d+) ?\/ ?(\d*)$/;

/** Splits normalized text into number and unit. It also accepts unfinished text, for the field's unit label. */
export function splitLengthText(text: string, defaultUnit: Unit): LengthTextParts {
  const match = SUFFIX_PATTERN.exec(text);
  if (!match) return { numberText: text, suffix: '', unit: text.includes('/') ? 'in' : defaultUnit };
  const metricUnit = match[1]?.toLowerCase() as LengthUnit | undefined;
  return { numberText: text.slice(0, match.index), suffix: match[0], unit: metricUnit ?? 'in' };
}

/** Returns the suffix that makes `numberText` read as `unit`; empty if it already does. */
export function getRequiredSuffix(numberText: string, unit: LengthUnit, defaultUnit: Unit): string {
  return splitLengthText(numberText, defaultUnit).unit === unit ? '' : ` ${unit}`;
}

/** Lists the mixed numbers that give `numerator`/`denominator` when their space is omitted. */
function listMixedNumbers(numerator: string, denominator: string): string[] {
  return [1, 2]
    .map((digitCount) => ({ whole: numerator.slice(0, -digitCount), part: numerator.slice(-digitCount) }))
    .filter(({ whole, part }) => whole !== '' && !part.startsWith('0') && Number(part) < Number(denominator))
    .map(({ whole, part }) => `${whole} ${part}/${denominator}`);
}

function createImproperFailure(corrections: string[]): ParseFailure {
  const message =
    corrections.length > 0
      ? `Did you mean ${corrections.join(' or ')}?`
      : 'The top of the fraction must be smaller than the bottom';
  return createFailure('improperFraction', message, corrections);
}

function parseFraction(match: RegExpExecArray): ParseResult<Decimal> {
  const [, whole, separator = '', numerator = '', denominator = ''] = match;
  if (!FRACTION_DENOMINATORS.includes(Number(denominator))) {
    return createFailure('invalidFraction', 'Use a fraction over 2, 4, 8, 16, 32 or 64');
  }
  if (Number(numerator) >= Number(denominator)) {
    return createImproperFailure(whole ? [] : listMixedNumbers(numerator, denominator));
  }
  const canonicalText = `${whole ?? ''} ${numerator}/${denominator}`.trim();
  if (/[.,]/.test(separator)) {
    return createFailure('invalidNumber', `Did you mean ${canonicalText}?`, [canonicalText]);
  }
  return { isValid: true, value: new Decimal(numerator).div(denominator).plus(whole ?? 0), canonicalText };
}

/** Parses the whole of `text` as a decimal or a fraction, with an optional unit suffix. */
export function parseLength(text: string, options: LengthParseOptions): ParseResult<Length> {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return TEXT_TOO_LONG;
  const { numberText, suffix, unit } = splitLengthText(normalizeNumericText(text), options.unit);
  if (numberText === '' && suffix !== '')
    return createFailure('invalidNumber', 'Enter a number before the unit');
  if (UNSUPPORTED_UNIT_PATTERN.test(numberText)) {
    return createFailure('invalidNumber', 'Use mm, cm or in as the unit');
  }

  const fractionMatch = FRACTION_PATTERN.exec(numberText);
  const result = fractionMatch ? parseFraction(fractionMatch) : parseDecimal(numberText, options);
  const canonicalSuffix = suffix.replace(/[.,]$/, '');
  if (!result.isValid) {
    return { ...result, corrections: result.corrections.map((correction) => correction + canonicalSuffix) };
  }
  return {
    isValid: true,
    value: { mm: convertToMm(result.value, unit), numberText: result.canonicalText, unit },
    canonicalText: result.canonicalText + canonicalSuffix,
  };
}
