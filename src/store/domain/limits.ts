export const MAX_NUMERIC_TEXT_LENGTH = 64;
export const MAX_LINE_TEXT_LENGTH = 200;
export const MAX_MULTILINE_TEXT_LENGTH = 4000;

export interface NumericRange {
  minimum: string;
  maximum: string;
  isMinimumExclusive?: boolean;
  /** 0 makes the field an integer field. */
  maxDecimalPlaces?: number;
  /** Follows the limit in a message, with its leading space if it has one. */
  unitSuffix?: string;
}

export const RANGES = {
  dimension: { minimum: '0', isMinimumExclusive: true, maximum: '20000', unitSuffix: ' mm' },
  allowance: { minimum: '0', maximum: '500', unitSuffix: ' mm' },
  gsm: { minimum: '0', isMinimumExclusive: true, maximum: '5000', unitSuffix: ' GSM' },
  burstFactor: { minimum: '0', isMinimumExclusive: true, maximum: '500', unitSuffix: ' BF' },
  fluteFactor: { minimum: '1', maximum: '3' },
  density: { minimum: '0.1', maximum: '2', unitSuffix: ' g/cm³' },
  quantity: { minimum: '1', maximum: '100000000', maxDecimalPlaces: 0 },
  money: { minimum: '0', maximum: '1000000000', maxDecimalPlaces: 4 },
  weightKg: { minimum: '0', isMinimumExclusive: true, maximum: '100000', unitSuffix: ' kg' },
  weightGrams: { minimum: '0', isMinimumExclusive: true, maximum: '100000000', unitSuffix: ' g' },
  residualWeightKg: { minimum: '0', maximum: '100000', unitSuffix: ' kg' },
  rollLength: { minimum: '0', isMinimumExclusive: true, maximum: '1000000', unitSuffix: ' m' },
  percentage: { minimum: '0', maximum: '500', unitSuffix: '%' },
  validityDays: { minimum: '1', maximum: '365', maxDecimalPlaces: 0 },
} satisfies Record<string, NumericRange>;
