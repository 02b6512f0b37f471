import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import {
  calculateBoard,
  calculateWeightKg,
  createBoardShape,
  createDefaultBoardValues,
  describeBoard,
  omitHiddenLayers,
  type Board,
  type BoardInput,
  type BoardValues,
} from '../board';
import {
  calculateSheetSize,
  createCartonSizeShape,
  createDefaultCartonSizeValues,
  describeCarton,
  describeCartonSize,
  type CartonSizeInput,
  type CartonSizeValues,
  type SheetSize,
} from '../cartonSize';
import { applyCurrentBoardRates } from '../currentRates';
import { roundDecimal, sumDecimals, ZERO, type Decimal } from '../decimal';
import { createFieldSchemas } from '../input/fieldSchemas';
import { RANGES } from '../limits';
import { listMissingLayerRates } from '../missingRates';
import { getPriceDecimalPlaces } from '../money';
import { roundToTotal } from '../priceBreakdown';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from './calculator';
import { createPieceHeadline, createPricedLine } from './pricedPiece';
import { calculateSinglePiecePrice } from './singlePiece';

export const PLANT_PLIES = ['3', '5'] as const;

/** Grams are shown with 1 decimal, which is 4 decimals of a kilogram. */
const WEIGHT_DECIMAL_PLACES = 4;

interface AdditionsInput {
  overheadCostPerKg: Decimal | null;
  printingChargePerBox: Decimal | null;
  joiningChargePerBox: Decimal | null;
  profitPct: Decimal;
}

type PlantValues = CommonValues & CartonSizeValues & BoardValues & Record<keyof AdditionsInput, string>;
type PlantInput = CommonValues & CartonSizeInput & BoardInput & AdditionsInput;

/** Rounded amounts per box. `costs`, `rounding` and `profit` add up to `unitPrice`. */
interface PlantPrice {
  /** They add up to `costs.material`. */
  layerCosts: Decimal[];
  costs: Record<'material' | 'overhead' | 'printing' | 'joining', Decimal>;
  /** The rounded unit cost minus the sum of `costs`. Each cost is a result in itself, so none absorbs this. */
  rounding: Decimal;
  profit: Decimal;
  unitPrice: Decimal;
}

interface PlantResult {
  size: SheetSize;
  board: Board;
  boxWeightKg: Decimal;
  /** Rounded so that they add up to the displayed box weight. */
  layerWeightsKg: Decimal[];
  /** Null while a paper rate or the overhead is blank. */
  price: PlantPrice | null;
}

function roundAddends(addends: readonly Decimal[], decimalPlaces: number): Decimal[] {
  const rows = addends.map((amount) => ({ amount }));
  const roundedTotal = roundDecimal(sumDecimals(addends), decimalPlaces);
  return roundToTotal(rows, roundedTotal, decimalPlaces).map((row) => row.amount);
}

function calculatePlantPrice(input: PlantInput, board: Board, areaM2: Decimal): PlantPrice | null {
  const printing = input.printingChargePerBox ?? ZERO;
  const joining = input.joiningChargePerBox ?? ZERO;
  const price = calculateSinglePiecePrice(
    { board, netAreaM2: areaM2, chargesPerPiece: printing.plus(joining) },
    { conversionCostPerKg: input.overheadCostPerKg, marginPct: input.profitPct },
  );
  if (!price) return null;

  const { unitPrice, materialCost: material, conversionCost: overhead } = price;
  const decimalPlaces = getPriceDecimalPlaces(unitPrice);
  const costs = mapValues({ material, overhead, printing, joining }, (cost) =>
    roundDecimal(cost, decimalPlaces),
  );
  const roundedUnitCost = roundDecimal(price.unitCost, decimalPlaces);
  const layerCosts = board.layers.map((layer) => areaM2.times(layer.costPerM2 ?? ZERO));
  return {
    layerCosts: roundAddends(layerCosts, decimalPlaces),
    costs,
    rounding: roundedUnitCost.minus(sumDecimals(Object.values(costs))),
    profit: unitPrice.minus(roundedUnitCost),
    unitPrice,
  };
}

export const plantCostingCalculator: Calculator<PlantValues, PlantInput, PlantResult> = {
  tool: 'plant',
  applyCurrentRates: applyCurrentBoardRates,

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    const boardShape = createBoardShape(fields);
    const moneySchema = fields.optionalDecimal(RANGES.money);
    return z.transform(omitHiddenLayers<PlantValues>).pipe(
      z.object({
        ...createCommonShape(fields),
        ...createCartonSizeShape(fields),
        ...boardShape,
        ply: boardShape.ply.pipe(z.enum(PLANT_PLIES)),
        overheadCostPerKg: moneySchema,
        printingChargePerBox: moneySchema,
        joiningChargePerBox: moneySchema,
        profitPct: fields.decimal(RANGES.percentage),
      }),
    );
  },

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      ...createDefaultCartonSizeValues(settings.defaultUnit),
      ...createDefaultBoardValues(settings.fluteFactors),
      overheadCostPerKg: '',
      printingChargePerBox: '',
      joiningChargePerBox: '',
      profitPct: settings.defaultMarginPct,
    };
  },

  calculateResult(input) {
    const size = calculateSheetSize(input);
    const board = calculateBoard(input);
    const layerWeightsKg = board.layers.map((layer) => calculateWeightKg(size.boxAreaM2, layer.effectiveGsm));
    return {
      size,
      board,
      boxWeightKg: calculateWeightKg(size.boxAreaM2, board.gsm),
      layerWeightsKg: roundAddends(layerWeightsKg, WEIGHT_DECIMAL_PLACES),
      price: calculatePlantPrice(input, board, size.boxAreaM2),
    };
  },

  listMissingRates({ layers, overheadCostPerKg }) {
    const layerRates = listMissingLayerRates(layers);
    return overheadCostPerKg
      ? layerRates
      : [...layerRates, { fieldName: 'overheadCostPerKg', label: 'overhead' }];
  },

  formatSummary(input, { price, boxWeightKg }) {
    return {
      title: describeCartonSize(input),
      detail: `${describeBoard(input.layers)} · ${input.basis}`,
      headline: createPieceHeadline(price, boxWeightKg, 'per box'),
    };
  },

  createQuoteLine: (input, { price }) => createPricedLine(describeCarton(input), price),
};
