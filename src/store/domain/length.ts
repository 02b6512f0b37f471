import { Decimal, roundDecimal } from './decimal';

/** The positions of the mm/in switch. */
export const UNITS = ['mm', 'in'] as const;
export type Unit = (typeof UNITS)[number];
export type LengthUnit = Unit | 'cm';

/** A length as entered: canonical text, and the switch position at the time. A suffix or fraction overrides `unit`. */
export interface LengthEntry {
  text: string;
  unit: Unit;
}

/** A parsed length, with the number and unit that it was entered in. */
export interface Length {
  mm: Decimal;
  numberText: string;
  unit: LengthUnit;
}

export const FRACTION_DENOMINATORS: readonly number[] = [2, 4, 8, 16, 32, 64];

/** Matches the space between the whole part and the fraction of a mixed number. */
export const FRACTION_SPACE_PATTERN = /(?<=\d) (?=\d+\/\d)/;

const MM_PER_UNIT: Record<LengthUnit, Decimal> = {
  mm: new Decimal(1),
  cm: new Decimal(10),
  in: new Decimal('25.4'),
};

export function convertToMm(value: Decimal, unit: LengthUnit): Decimal {
  return value.times(MM_PER_UNIT[unit]);
}

export function convertFromMm(mm: Decimal, unit: LengthUnit): Decimal {
  return mm.div(MM_PER_UNIT[unit]);
}

export function getOtherUnit(unit: LengthUnit): Unit {
  return unit === 'in' ? 'mm' : 'in';
}

/** Creates a default entry that is a round figure in either unit; blank when the texts are omitted. */
export function createDefaultEntry(unit: Unit, mmText = '', inchText = ''): LengthEntry {
  return { text: unit === 'mm' ? mmText : inchText, unit };
}

/** Formats a multiple of 1/64 in lowest terms: "9 1/2", "3/8", "12". */
export function formatMixedNumber(value: Decimal): string {
  const whole = value.floor();
  const remainder = value.minus(whole);
  if (remainder.isZero()) return whole.toFixed();
  const denominator = FRACTION_DENOMINATORS.find((candidate) => remainder.times(candidate).isInteger()) ?? 64;
  const fraction = `${remainder.times(denominator).toFixed(0)}/${denominator}`;
  return whole.isZero() ? fraction : `${whole.toFixed()} ${fraction}`;
}

/** Formats lengths as tape-measure inches: exact to 1/64, otherwise the nearest 1/16 after one leading "≈". */
export function formatTapeInches(...lengthsMm: Decimal[]): string {
  const readings = lengthsMm.map((mm) => {
    const inches = convertFromMm(mm, 'in');
    const isExact = inches.times(64).isInteger();
    return { isExact, text: formatMixedNumber(isExact ? inches : roundDecimal(inches.times(16), 0).div(16)) };
  });
  const prefix = readings.every((reading) => reading.isExact) ? '' : '≈ ';
  return prefix + readings.map((reading) => reading.text).join(' × ');
}

/** Describes a size as it was entered: "400 × 300 × 250 mm", or "400 mm × 12 in" for mixed units. */
export function describeSize(lengths: readonly Length[]): string {
  const isUniform = new Set(lengths.map((length) => length.unit)).size === 1;
  return lengths
    .map(({ numberText, unit }, index) =>
      isUniform && index < lengths.length - 1 ? numberText : `${numberText} ${unit}`,
    )
    .join(' × ');
}

export function calculateAreaM2(lengthMm: Decimal, widthMm: Decimal): Decimal {
  return lengthMm.times(widthMm).times('0.000001');
}
