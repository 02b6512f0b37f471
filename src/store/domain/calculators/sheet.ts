import { z } from 'zod';
import {
  calculateBoard,
  calculateWeightKg,
  createBoardShape,
  createDefaultBoardValues,
  describeBoard,
  describeBoardPapers,
  omitHiddenLayers,
  type BoardInput,
  type BoardValues,
} from '../board';
import { applyCurrentBoardRates } from '../currentRates';
import { ZERO, type Decimal } from '../decimal';
import { describeCount } from '../format';
import { createFieldSchemas } from '../input/fieldSchemas';
import { listMissingBoardRates } from '../missingRates';
import { createPriceBreakdown, type BreakdownRow } from '../priceBreakdown';
import {
  calculatePrice,
  createDefaultPricingValues,
  createPricingShape,
  type Price,
  type PricedPiece,
  type PricingInput,
  type PricingValues,
} from '../pricing';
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
import { createPieceHeadline, createPricedLine } from './pricedPiece';

export const SHEET_TYPES = ['pad', 'stiffener'] as const;
type SheetType = (typeof SHEET_TYPES)[number];
export const SHEET_TYPE_LABELS: Record<SheetType, string> = { pad: 'Pad', stiffener: 'Stiffener' };

export type SheetCostName = 'paper' | 'wastage' | 'conversion' | 'margin';

interface SheetValues extends CommonValues, FlatSizeValues, BoardValues, PricingValues {
  type: SheetType;
}

interface SheetInput extends CommonValues, FlatSizeInput, BoardInput, PricingInput {
  type: SheetType;
}

interface SheetPrice extends Price {
  /** Rounded so that the rows add up to `unitPrice`. */
  breakdown: BreakdownRow<SheetCostName>[];
}

interface SheetResult {
  areaM2: Decimal;
  boardGsm: Decimal;
  pieceWeightKg: Decimal;
  totalWeightKg: Decimal;
  /** Null while a paper rate or the conversion cost is blank. */
  price: SheetPrice | null;
}

function calculateSheetPrice(piece: PricedPiece, input: PricingInput): SheetPrice | null {
  const price = calculatePrice(piece, input);
  if (!price) return null;
  const paperCost = piece.netAreaM2.times(piece.board.costPerM2 ?? ZERO);
  const costRows: BreakdownRow<SheetCostName>[] = [
    { name: 'paper', amount: paperCost },
    { name: 'wastage', amount: price.materialCost.minus(paperCost) },
    { name: 'conversion', amount: price.conversionCost },
  ];
  return { ...price, breakdown: createPriceBreakdown(costRows, price) };
}

function describeSheet(input: SheetInput): string {
  return `${SHEET_TYPE_LABELS[input.type]} ${describeFlatSize(input)}`;
}

export const sheetCalculator: Calculator<SheetValues, SheetInput, SheetResult> = {
  tool: 'sheet',
  listMissingRates: listMissingBoardRates,
  applyCurrentRates: applyCurrentBoardRates,

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    return z.transform(omitHiddenLayers<SheetValues>).pipe(
      z.object({
        ...createCommonShape(fields),
        ...createFlatSizeShape(fields),
        ...createBoardShape(fields),
        ...createPricingShape(fields),
        type: z.enum(SHEET_TYPES),
      }),
    );
  },

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      ...createDefaultFlatSizeValues(settings.defaultUnit),
      ...createDefaultBoardValues(settings.fluteFactors),
      ...createDefaultPricingValues(settings),
      type: 'pad',
    };
  },

  calculateResult(input) {
    const areaM2 = calculateFlatAreaM2(input);
    const board = calculateBoard(input);
    const pieceWeightKg = calculateWeightKg(areaM2, board.gsm);
    return {
      areaM2,
      boardGsm: board.gsm,
      pieceWeightKg,
      totalWeightKg: pieceWeightKg.times(input.quantity),
      price: calculateSheetPrice({ board, netAreaM2: areaM2 }, input),
    };
  },

  formatSummary(input, { price, pieceWeightKg }) {
    return {
      title: describeSheet(input),
      detail: `${describeBoard(input.layers)} · ${describeCount(input.quantity, 'piece', 'pieces')}`,
      headline: createPieceHeadline(price, pieceWeightKg, 'per piece'),
    };
  },

  createQuoteLine(input, { price }) {
    return createPricedLine(
      `${describeSheet(input)}, ${describeBoardPapers(input.layers)}`,
      price,
      input.quantity,
    );
  },
};
