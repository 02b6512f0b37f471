import { calculateBoard, calculateWeightKg, type Board } from '../../board';
import { calculateSheetSize, type SheetSize } from '../../cartonSize';
import { addPercentage, calculatePercentage, ZERO, type Decimal } from '../../decimal';
import type { Flute } from '../../flute';
import { calculateAreaM2 } from '../../length';
import { calculateCartonPrice, type CartonPrice } from './cartonPrice';
import type { CartonInput } from './cartonSchema';

/** How the blank is cut from the reel. Lengths are in millimetres. */
export interface CuttingPlan {
  cutLength: Decimal;
  chargedWidth: Decimal;
  /** Null without a reel width. */
  upsCount: Decimal | null;
  cutAreaM2: Decimal;
  trimPct: Decimal;
}

export interface CartonLayer {
  flute: Flute | null;
  effectiveGsm: Decimal;
  costPerBox: Decimal | null;
  orderWeightKg: Decimal;
}

export interface CartonResult {
  size: SheetSize;
  cuttingPlan: CuttingPlan;
  boardGsm: Decimal;
  layers: CartonLayer[];
  boxWeightKg: Decimal;
  totalBoxWeightKg: Decimal;
  rollWeightKg: Decimal;
  /** Null while a paper rate or the conversion cost is blank. */
  price: CartonPrice | null;
}

function calculateCuttingPlan(input: CartonInput, size: SheetSize): CuttingPlan {
  const widthTrim = input.widthTrim?.mm ?? ZERO;
  const reelWidth = input.reelWidth?.mm ?? null;
  const cutLength = size.sheetLength.plus(input.lengthTrim?.mm ?? ZERO);
  const upsCount = reelWidth && reelWidth.minus(widthTrim).divToInt(size.sheetWidth);
  const chargedWidth = reelWidth && upsCount ? reelWidth.div(upsCount) : size.sheetWidth.plus(widthTrim);
  const cutAreaM2 = calculateAreaM2(cutLength, chargedWidth).times(input.pieceCount);
  const trimPct = calculatePercentage(cutAreaM2.minus(size.boxAreaM2), cutAreaM2);
  return { cutLength, chargedWidth, upsCount, cutAreaM2, trimPct };
}

function calculateLayers(board: Board, paperAreaM2: Decimal, orderAreaM2: Decimal): CartonLayer[] {
  return board.layers.map(({ flute, effectiveGsm, costPerM2 }) => ({
    flute,
    effectiveGsm,
    costPerBox: costPerM2 && paperAreaM2.times(costPerM2),
    orderWeightKg: calculateWeightKg(orderAreaM2, effectiveGsm),
  }));
}

export function calculateCarton(input: CartonInput): CartonResult {
  const size = calculateSheetSize(input);
  const board = calculateBoard(input);
  const cuttingPlan = calculateCuttingPlan(input, size);
  const paperAreaM2 = addPercentage(cuttingPlan.cutAreaM2, input.wastagePct);
  const orderAreaM2 = paperAreaM2.times(input.quantity);
  const boxWeightKg = calculateWeightKg(size.boxAreaM2, board.gsm);
  return {
    size,
    cuttingPlan,
    boardGsm: board.gsm,
    layers: calculateLayers(board, paperAreaM2, orderAreaM2),
    boxWeightKg,
    totalBoxWeightKg: boxWeightKg.times(input.quantity),
    rollWeightKg: calculateWeightKg(orderAreaM2, board.gsm),
    price: calculateCartonPrice(input, {
      board,
      netAreaM2: size.boxAreaM2,
      cutAreaM2: cuttingPlan.cutAreaM2,
    }),
  };
}
