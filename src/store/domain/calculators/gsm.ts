import { z } from 'zod';
import type { Decimal } from '../decimal';
import { createFieldSchemas } from '../input/fieldSchemas';
import { createDefaultEntry } from '../length';
import { RANGES } from '../limits';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from './calculator';
import {
  calculateFlatAreaM2,
  createFlatSizeShape,
  describeFlatSize,
  type FlatSizeInput,
  type FlatSizeValues,
} from './flatSize';

interface GsmValues extends CommonValues, FlatSizeValues {
  sampleWeight: string;
}

interface GsmInput extends CommonValues, FlatSizeInput {
  /** In grams. */
  sampleWeight: Decimal;
}

interface GsmResult {
  areaM2: Decimal;
  gsm: Decimal;
}

export const gsmCalculator: Calculator<GsmValues, GsmInput, GsmResult> = {
  tool: 'gsm',

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    return z.object({
      ...createCommonShape(fields),
      ...createFlatSizeShape(fields),
      sampleWeight: fields.decimal(RANGES.weightGrams),
    });
  },

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      length: createDefaultEntry(settings.defaultUnit, '100', '4'),
      width: createDefaultEntry(settings.defaultUnit, '100', '4'),
      sampleWeight: '1.5',
    };
  },

  calculateResult(input) {
    const areaM2 = calculateFlatAreaM2(input);
    return { areaM2, gsm: input.sampleWeight.div(areaM2) };
  },

  formatSummary(input, { gsm }) {
    return {
      title: `${describeFlatSize(input)} sample`,
      detail: `${input.sampleWeight.toFixed()} g`,
      headline: { kind: 'gsm', value: gsm.toFixed(), caption: 'measured' },
    };
  },
};
