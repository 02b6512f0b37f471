import { z } from 'zod';
import { Decimal } from '../decimal';
import { createFieldSchemas } from '../input/fieldSchemas';
import { createDefaultEntry, describeSize, type Length, type LengthEntry } from '../length';
import { RANGES } from '../limits';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from './calculator';

interface ReelFields<TLength, TNumber> extends CommonValues {
  outerDiameter: TLength;
  coreDiameter: TLength;
  width: TLength;
  /** In g/cm³. */
  density: TNumber;
}

type ReelDiameterValues = ReelFields<LengthEntry, string>;
type ReelDiameterInput = ReelFields<Length, Decimal>;

interface ReelDiameterResult {
  reelWeightKg: Decimal;
}

const QUARTER_PI = Decimal.acos(-1).div(4);
const LITRES_PER_MM3 = '0.000001';

export const reelDiameterCalculator: Calculator<ReelDiameterValues, ReelDiameterInput, ReelDiameterResult> = {
  tool: 'reelDiameter',

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    const dimensionSchema = fields.length(RANGES.dimension);
    return z
      .object({
        ...createCommonShape(fields),
        outerDiameter: dimensionSchema,
        coreDiameter: dimensionSchema,
        width: dimensionSchema,
        density: fields.decimal(RANGES.density),
      })
      .refine(({ outerDiameter, coreDiameter }) => coreDiameter.mm.lt(outerDiameter.mm), {
        path: ['coreDiameter'],
        error: 'Core must be smaller than the outer diameter',
      });
  },

  createDefaultValues(settings) {
    const unit = settings.defaultUnit;
    return {
      ...createDefaultCommonValues(settings),
      outerDiameter: createDefaultEntry(unit, '1000', '40'),
      coreDiameter: createDefaultEntry(unit, '100', '4'),
      width: createDefaultEntry(unit, '1000', '40'),
      density: '0.7',
    };
  },

  calculateResult({ outerDiameter, coreDiameter, width, density }) {
    const crossSectionMm2 = outerDiameter.mm.pow(2).minus(coreDiameter.mm.pow(2)).times(QUARTER_PI);
    const volumeLitres = crossSectionMm2.times(width.mm).times(LITRES_PER_MM3);
    // 1 g/cm³ is 1 kg per litre.
    return { reelWeightKg: volumeLitres.times(density) };
  },

  formatSummary({ outerDiameter, coreDiameter, width }, { reelWeightKg }) {
    return {
      title: `${describeSize([outerDiameter])} diameter reel`,
      detail: `${describeSize([width])} wide · ${describeSize([coreDiameter])} core`,
      headline: { kind: 'kilograms', value: reelWeightKg.toFixed(), caption: 'estimated' },
    };
  },
};
