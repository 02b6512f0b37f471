import { z } from 'zod';
import { calculateWeightKg } from '../board';
import { ZERO, type Decimal } from '../decimal';
import { createFieldSchemas } from '../input/fieldSchemas';
import { RANGES } from '../limits';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from './calculator';
import {
  calculateFlatAreaM2,
  createDefaultFlatSizeValues,
  createFlatSizeShape,
  describeFlatSize,
  type FlatSizeInput,
  type FlatSizeValues,
} from './flatSize';

interface ReelInput {
  reelWeight: Decimal;
  residualWeight: Decimal | null;
  gsm: Decimal;
}

type ReelToSheetsValues = CommonValues & FlatSizeValues & Record<keyof ReelInput, string>;
type ReelToSheetsInput = CommonValues & FlatSizeInput & ReelInput;

interface ReelToSheetsResult {
  netWeightKg: Decimal;
  sheetWeightKg: Decimal;
  sheetCount: Decimal;
}

export const reelToSheetsCalculator: Calculator<ReelToSheetsValues, ReelToSheetsInput, ReelToSheetsResult> = {
  tool: 'reelSheets',

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    return z
      .object({
        ...createCommonShape(fields),
        ...createFlatSizeShape(fields),
        reelWeight: fields.decimal(RANGES.weightKg),
        residualWeight: fields.optionalDecimal(RANGES.residualWeightKg),
        gsm: fields.decimal(RANGES.gsm),
      })
      .refine(({ reelWeight, residualWeight }) => reelWeight.gt(residualWeight ?? ZERO), {
        path: ['residualWeight'],
        error: 'Residual must be less than the reel weight',
      });
  },

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      ...createDefaultFlatSizeValues(settings.defaultUnit),
      reelWeight: '500',
      residualWeight: '',
      gsm: '120',
    };
  },

  calculateResult(input) {
    const netWeightKg = input.reelWeight.minus(input.residualWeight ?? ZERO);
    // sheetWeightKg is an exact product, so the only division is the one that is floored.
    const sheetWeightKg = calculateWeightKg(calculateFlatAreaM2(input), input.gsm);
    return { netWeightKg, sheetWeightKg, sheetCount: netWeightKg.divToInt(sheetWeightKg) };
  },

  formatSummary(input, { sheetCount }) {
    return {
      title: `${input.reelWeight.toFixed()} kg reel`,
      detail: `${input.gsm.toFixed()} GSM · ${describeFlatSize(input)}`,
      headline: {
        kind: 'count',
        value: sheetCount.toFixed(),
        caption: sheetCount.eq(1) ? 'sheet' : 'sheets',
      },
    };
  },
};
