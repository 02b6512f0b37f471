import { z } from 'zod';
import {
  calculateBoard,
  calculateWeightKg,
  createFluteFactorsSchema,
  describeBoardPapers,
  type Board,
  type BoardInput,
  type LayerInput,
} from '../board';
import { applyCurrentFluteFactors } from '../currentRates';
import { Decimal, roundDecimal } from '../decimal';
import { FLUTES, type Flute, type FluteFactors } from '../flute';
import { createFieldSchemas } from '../input/fieldSchemas';
import { calculateAreaM2, createDefaultEntry, describeSize, type Length, type LengthEntry } from '../length';
import { RANGES } from '../limits';
import { groupDigits, type NumberFormat } from '../numberFormat';
import type { Price } from '../pricing';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from './calculator';
import { createPricedLine } from './pricedPiece';
import { calculateSinglePiecePrice } from './singlePiece';

/** `rollLength` is in metres and `reelWeight` in kilograms. */
type RollExtent = { mode: 'gsm'; rollLength: Decimal } | { mode: 'reelWeight'; reelWeight: Decimal };
export type RollMode = RollExtent['mode'];

interface RollNumbers {
  linerGsm: Decimal;
  fluteGsm: Decimal;
  linerRatePerKg: Decimal | null;
  fluteRatePerKg: Decimal | null;
  residualWeight: Decimal;
  conversionCostPerKg: Decimal | null;
  marginPct: Decimal;
}

interface RollValues extends CommonValues, Record<keyof RollNumbers, string> {
  mode: RollMode;
  flute: Flute;
  fluteFactors: FluteFactors;
  width: LengthEntry;
  rollLength: string;
  reelWeight: string;
}

type RollInput = CommonValues &
  RollExtent &
  RollNumbers &
  Pick<BoardInput, 'fluteFactors'> & { flute: Flute; width: Length };

/** GSMs and weights are rounded as displayed: plain + fluted = combined, and gross − residual = net. */
interface RollResult {
  plainGsm: Decimal;
  flutedGsm: Decimal;
  combinedGsm: Decimal;
  grossWeightKg: Decimal;
  residualWeightKg: Decimal;
  netWeightKg: Decimal;
  runningMetres: Decimal;
  /** Both prices are null while a paper rate or the conversion cost is blank. */
  kilogramPrice: Price | null;
  rollPrice: Price | null;
}

const MM_PER_METRE = new Decimal(1000);

function listLayers(input: RollInput): LayerInput[] {
  return [
    { flute: null, gsm: input.linerGsm, ratePerKg: input.linerRatePerKg },
    { flute: input.flute, gsm: input.fluteGsm, ratePerKg: input.fluteRatePerKg },
  ];
}

function measureRoll(input: RollInput): { board: Board; metreWeightKg: Decimal; grossWeightKg: Decimal } {
  const board = calculateBoard({ layers: listLayers(input), fluteFactors: input.fluteFactors });
  const metreWeightKg = calculateWeightKg(calculateAreaM2(MM_PER_METRE, input.width.mm), board.gsm);
  const grossWeightKg = input.mode === 'gsm' ? metreWeightKg.times(input.rollLength) : input.reelWeight;
  return { board, metreWeightKg, grossWeightKg };
}

function checkResidualWeight(input: RollInput, context: z.RefinementCtx, numberFormat: NumberFormat): void {
  const { grossWeightKg } = measureRoll(input);
  if (input.residualWeight.lt(grossWeightKg)) return;
  // Rounded down, so that any residual below the figure in the message is accepted.
  const weightText = groupDigits(grossWeightKg.toFixed(3, Decimal.ROUND_DOWN), numberFormat);
  const limit = input.mode === 'gsm' ? `the roll weight, ${weightText} kg` : 'the reel weight';
  context.addIssue({
    code: 'custom',
    path: ['residualWeight'],
    message: `Residual must be less than ${limit}`,
  });
}

function createRollSchema(numberFormat: NumberFormat): z.ZodType<RollInput, RollValues> {
  const fields = createFieldSchemas(numberFormat);
  const moneySchema = fields.optionalDecimal(RANGES.money);
  const sharedShape = {
    ...createCommonShape(fields),
    flute: z.enum(FLUTES),
    fluteFactors: createFluteFactorsSchema(fields),
    width: fields.length(RANGES.dimension),
    linerGsm: fields.decimal(RANGES.gsm),
    fluteGsm: fields.decimal(RANGES.gsm),
    linerRatePerKg: moneySchema,
    fluteRatePerKg: moneySchema,
    residualWeight: fields.decimal(RANGES.residualWeightKg),
    conversionCostPerKg: moneySchema,
    marginPct: fields.decimal(RANGES.percentage),
    // Each mode validates its own one of these two.
    rollLength: z.string(),
    reelWeight: z.string(),
  };
  return z
    .discriminatedUnion('mode', [
      z.object({ ...sharedShape, mode: z.literal('gsm'), rollLength: fields.decimal(RANGES.rollLength) }),
      z.object({
        ...sharedShape,
        mode: z.literal('reelWeight'),
        reelWeight: fields.decimal(RANGES.weightKg),
      }),
    ])
    .superRefine((input, context) => checkResidualWeight(input, context, numberFormat));
}

function calculateRoll(input: RollInput): RollResult {
  const { board, metreWeightKg, grossWeightKg } = measureRoll(input);
  const netWeightKg = grossWeightKg.minus(input.residualWeight);
  const priceWeight = (weightKg: Decimal): Price | null =>
    calculateSinglePiecePrice({ board, netAreaM2: weightKg.times(1000).div(board.gsm) }, input);
  const rounded = {
    flutedGsm: roundDecimal(board.gsm.minus(input.linerGsm), 2),
    combinedGsm: roundDecimal(board.gsm, 2),
    grossWeightKg: roundDecimal(grossWeightKg, 3),
    netWeightKg: roundDecimal(netWeightKg, 3),
  };
  return {
    ...rounded,
    plainGsm: rounded.combinedGsm.minus(rounded.flutedGsm),
    residualWeightKg: rounded.grossWeightKg.minus(rounded.netWeightKg),
    runningMetres: netWeightKg.div(metreWeightKg),
    kilogramPrice: priceWeight(new Decimal(1)),
    rollPrice: priceWeight(netWeightKg),
  };
}

/** A residual is not sold, so a roll that has one is described by its net weight and not by its full length. */
function describeRollSize(input: RollInput, { netWeightKg }: RollResult): string {
  const width = describeSize([input.width]);
  return input.mode === 'gsm' && input.residualWeight.isZero()
    ? `${width} × ${input.rollLength.toFixed()} m`
    : `${width} wide, ${netWeightKg.toFixed()} kg net`;
}

export const twoPlyRollCalculator: Calculator<RollValues, RollInput, RollResult> = {
  tool: 'roll2ply',
  createSchema: createRollSchema,
  calculateResult: calculateRoll,
  applyCurrentRates: (values, rates) => applyCurrentFluteFactors(values, [values.flute], rates),

  createDefaultValues(settings) {
    return {
      ...createDefaultCommonValues(settings),
      mode: 'gsm',
      flute: 'B',
      fluteFactors: settings.fluteFactors,
      width: createDefaultEntry(settings.defaultUnit, '1000', '40'),
      rollLength: '100',
      reelWeight: '50',
      residualWeight: '0',
      linerGsm: '150',
      fluteGsm: '120',
      linerRatePerKg: '',
      fluteRatePerKg: '',
      conversionCostPerKg: '',
      marginPct: settings.defaultMarginPct,
    };
  },

  listMissingRates(input) {
    const rates = [
      { fieldName: 'linerRatePerKg', label: input.fluteRatePerKg ? 'the liner rate' : 'paper rates' },
      { fieldName: 'fluteRatePerKg', label: input.linerRatePerKg ? 'the flute rate' : 'paper rates' },
      { fieldName: 'conversionCostPerKg', label: 'conversion cost' },
    ] as const;
    return rates.filter(({ fieldName }) => !input[fieldName]);
  },

  formatSummary(input, result) {
    return {
      title: describeRollSize(input, result),
      detail: describeBoardPapers(listLayers(input)),
      headline: result.rollPrice
        ? { kind: 'unitPrice', value: result.rollPrice.unitPrice.toFixed(), caption: 'per roll' }
        : { kind: 'kilograms', value: result.netWeightKg.toFixed(), caption: 'net weight' },
    };
  },

  createQuoteLine(input, result) {
    const description = `Roll ${describeRollSize(input, result)}, ${describeBoardPapers(listLayers(input))}`;
    return createPricedLine(description, result.rollPrice);
  },
};
