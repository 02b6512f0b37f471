import { z } from 'zod';
import { createBoardShape, omitHiddenLayers, type BoardInput, type BoardValues, type Ply } from '../../board';
import {
  calculateSheetSize,
  createCartonSizeShape,
  type CartonSizeInput,
  type CartonSizeValues,
} from '../../cartonSize';
import { Decimal, ZERO } from '../../decimal';
import { createFieldSchemas } from '../../input/fieldSchemas';
import {
  convertFromMm,
  convertToMm,
  createDefaultEntry,
  UNITS,
  type Length,
  type LengthEntry,
  type Unit,
} from '../../length';
import { RANGES } from '../../limits';
import { localizeNumbers, type NumberFormat } from '../../numberFormat';
import { createPricingShape, type PricingInput, type PricingValues } from '../../pricing';
import { createCommonShape, type CommonValues } from '../calculator';

interface OptionalFields<TLength, TNumber> {
  /** One per ply, because a typed allowance belongs to the ply that it was typed for. */
  thicknessAllowances: Record<`ply${Ply}`, TLength>;
  lengthTrim: TLength;
  widthTrim: TLength;
  reelWidth: TLength;
  printingChargePerBox: TNumber;
  joiningChargePerBox: TNumber;
  otherChargePerBox: TNumber;
  setupChargePerOrder: TNumber;
  targetPrice: TNumber;
  otherQuantities: TNumber[];
}

export interface CartonValues
  extends CommonValues, CartonSizeValues, BoardValues, PricingValues, OptionalFields<LengthEntry, string> {
  pieceCount: '1' | '2';
  /** The reel width's own mm/in switch, for each position of the screen's switch. */
  reelUnits: Record<Unit, Unit>;
}

export interface CartonInput
  extends
    CommonValues,
    CartonSizeInput,
    BoardInput,
    PricingInput,
    Omit<OptionalFields<Length | null, Decimal | null>, 'thicknessAllowances'> {
  pieceCount: number;
  thicknessAllowance: Length | null;
}

const WIDEST_USUAL_REEL_MM = 3500;

export function createBlankAllowances(unit: Unit): CartonValues['thicknessAllowances'] {
  return { ply3: createDefaultEntry(unit), ply5: createDefaultEntry(unit), ply7: createDefaultEntry(unit) };
}

function omitHiddenFields(values: CartonValues): CartonValues {
  const thicknessAllowances = createBlankAllowances(values.unit);
  const key = `ply${values.ply}` as const;
  if (values.basis === 'internal') thicknessAllowances[key] = values.thicknessAllowances[key];
  return omitHiddenLayers({ ...values, thicknessAllowances });
}

function checkReelWidth(input: CartonInput, context: z.RefinementCtx, numberFormat: NumberFormat): void {
  const { reelWidth } = input;
  if (!reelWidth) return;
  const requiredMm = calculateSheetSize(input).sheetWidth.plus(input.widthTrim?.mm ?? ZERO);
  if (reelWidth.mm.gte(requiredMm)) return;
  // Rounded up, so that typing the figure from the message is accepted.
  const [mmText, inchText] = UNITS.map((unit) =>
    convertFromMm(requiredMm, unit).toDecimalPlaces(2, Decimal.ROUND_UP).toFixed(),
  );
  const reinterpretedMm = convertToMm(reelWidth.mm, 'in');
  const isPlausibleInInches =
    reelWidth.unit === 'mm' && reinterpretedMm.gte(requiredMm) && reinterpretedMm.lte(WIDEST_USUAL_REEL_MM);
  context.addIssue({
    code: 'custom',
    path: ['reelWidth'],
    message: localizeNumbers(
      `Too narrow: this box needs at least ${mmText} mm (${inchText} in)`,
      numberFormat,
    ),
    params: { corrections: isPlausibleInInches ? [`${reelWidth.numberText} in`] : [] },
  });
}

export function createCartonSchema(numberFormat: NumberFormat): z.ZodType<CartonInput, CartonValues> {
  const fields = createFieldSchemas(numberFormat);
  const allowanceSchema = fields.optionalLength(RANGES.allowance);
  const moneySchema = fields.optionalDecimal(RANGES.money);
  const objectSchema = z.object({
    ...createCartonSizeShape(fields),
    ...createBoardShape(fields),
    ...createPricingShape(fields),
    ...createCommonShape(fields),
    pieceCount: z.enum(['1', '2']).transform(Number),
    thicknessAllowances: z.object({ ply3: allowanceSchema, ply5: allowanceSchema, ply7: allowanceSchema }),
    lengthTrim: allowanceSchema,
    widthTrim: allowanceSchema,
    reelWidth: fields.optionalLength(RANGES.dimension),
    reelUnits: z.object({ mm: z.enum(UNITS), in: z.enum(UNITS) }),
    printingChargePerBox: moneySchema,
    joiningChargePerBox: moneySchema,
    otherChargePerBox: moneySchema,
    setupChargePerOrder: moneySchema,
    targetPrice: moneySchema,
    otherQuantities: z.array(fields.optionalDecimal(RANGES.quantity)),
  });
  return z
    .transform(omitHiddenFields)
    .pipe(objectSchema)
    .transform(({ thicknessAllowances, ...input }): CartonInput => ({
      ...input,
      thicknessAllowance: thicknessAllowances[`ply${input.ply}`],
    }))
    .superRefine((input, context) => checkReelWidth(input, context, numberFormat));
}
