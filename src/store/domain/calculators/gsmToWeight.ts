import { z } from 'zod';
import { calculateWeightKg } from '../board';
import type { Decimal } from '../decimal';
import { describeCount } from '../format';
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

interface BatchFields<TNumber> {
  gsm: TNumber;
  sheetCount: TNumber;
}

type GsmToWeightValues = CommonValues & FlatSizeValues & BatchFields<string>;
type GsmToWeightInput = CommonValues & FlatSizeInput & BatchFields<Decimal>;

interface GsmToWeightResult {
  areaM2: Decimal;
  sheetWeightKg: Decimal;
  batchWeightKg: Decimal;
}

export const gsmToWeightCalculator: Calculator<GsmToWeightValues, GsmToWeightInput, GsmToWeightResult> = {
  tool: 'gsmWeight',

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    return z.object({
      ...createCommonShape(fields),
      ...createFlatSizeShape(fields),
      gsm: fields.decimal(RANGES.gsm),
      sheetCount: fields.decimal(RANGES.quantity),
    });
  },

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      ...createDefaultFlatSizeValues(settings.defaultUnit),
      gsm: '120',
      sheetCount: '1000',
    };
  },

  calculateResult(input) {
    const areaM2 = calculateFlatAreaM2(input);
    const sheetWeightKg = calculateWeightKg(areaM2, input.gsm);
    return { areaM2, sheetWeightKg, batchWeightKg: sheetWeightKg.times(input.sheetCount) };
  },

  formatSummary(input, { batchWeightKg }) {
    return {
      title: describeFlatSize(input),
      detail: `${input.gsm.toFixed()} GSM · ${describeCount(input.sheetCount, 'sheet', 'sheets')}`,
      headline: { kind: 'kilograms', value: batchWeightKg.toFixed(), caption: 'batch weight' },
    };
  },
};
