import pick from 'lodash/pick';
import { createDefaultBoardValues, describeBoard } from '../../board';
import { createDefaultCartonSizeValues, describeCarton, describeCartonSize } from '../../cartonSize';
import { applyCurrentBoardRates } from '../../currentRates';
import { describeCount } from '../../format';
import { createDefaultEntry } from '../../length';
import { listMissingBoardRates } from '../../missingRates';
import { createDefaultPricingValues } from '../../pricing';
import { createDefaultCommonValues, type Calculator } from '../calculator';
import { createPieceHeadline, createPricedLine } from '../pricedPiece';
import { calculateCarton, type CartonResult } from './cartonResult';
import {
  createBlankAllowances,
  createCartonSchema,
  type CartonInput,
  type CartonValues,
} from './cartonSchema';

export const cartonCalculator: Calculator<CartonValues, CartonInput, CartonResult> = {
  tool: 'carton',
  createSchema: createCartonSchema,
  calculateResult: calculateCarton,
  listMissingRates: listMissingBoardRates,
  applyCurrentRates: applyCurrentBoardRates,

  createDefaultValues(settings, lastSavedValues) {
    const unit = settings.defaultUnit;
    return {
      ...createDefaultCommonValues(settings),
      ...createDefaultCartonSizeValues(unit),
      ...createDefaultBoardValues(settings.fluteFactors),
      ...createDefaultPricingValues(settings),
      ...pick(lastSavedValues, 'ply', 'layers', 'conversionCostPerKg'),
      pieceCount: '1',
      thicknessAllowances: createBlankAllowances(unit),
      lengthTrim: createDefaultEntry(unit),
      widthTrim: createDefaultEntry(unit),
      reelWidth: createDefaultEntry(unit),
      reelUnits: { mm: 'mm', in: 'in' },
      printingChargePerBox: '',
      joiningChargePerBox: '',
      otherChargePerBox: '',
      setupChargePerOrder: '',
      targetPrice: '',
      otherQuantities: ['', '', ''],
    };
  },

  formatSummary(input, { price, boxWeightKg }) {
    return {
      title: describeCartonSize(input),
      detail: [describeBoard(input.layers), input.basis, describeCount(input.quantity, 'box', 'boxes')].join(
        ' · ',
      ),
      headline: createPieceHeadline(price, boxWeightKg, 'per box'),
    };
  },

  createQuoteLine(input, { price }) {
    return createPricedLine(describeCarton(input), price, input.quantity);
  },
};
