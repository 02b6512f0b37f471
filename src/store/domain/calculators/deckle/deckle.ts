import { z } from 'zod';
import { describeCount } from '../../format';
import { createFieldSchemas, type FieldSchemas } from '../../input/fieldSchemas';
import { createDefaultEntry, describeSize, type Length, type LengthEntry } from '../../length';
import { RANGES } from '../../limits';
import {
  createCommonShape,
  createDefaultCommonValues,
  type Calculator,
  type CommonValues,
} from '../calculator';
import { measureCombination, searchCombinations, type DeckleResult } from './deckleSearch';

export const KNIFE_COUNTS = ['2', '3'] as const;

export const WIDTH_LISTS = {
  reelWidths: { maxCount: 20, entryName: 'reel width' },
  orderWidths: { maxCount: 40, entryName: 'ordered width' },
} as const;
export type WidthListName = keyof typeof WIDTH_LISTS;

interface DeckleFields<TLength> extends CommonValues, Record<WidthListName, TLength[]> {
  knifeCount: (typeof KNIFE_COUNTS)[number];
  minimumTrim: TLength;
}

export type DeckleValues = DeckleFields<LengthEntry>;
export type DeckleInput = DeckleFields<Length>;

export function describeListLimit(name: WidthListName): string {
  return `Use at most ${WIDTH_LISTS[name].maxCount} ${WIDTH_LISTS[name].entryName}s`;
}

function createListSchema(name: WidthListName, fields: FieldSchemas): z.ZodType<Length[], LengthEntry[]> {
  return z
    .array(fields.length(RANGES.dimension))
    .min(1)
    .max(WIDTH_LISTS[name].maxCount, describeListLimit(name));
}

export const deckleCalculator: Calculator<DeckleValues, DeckleInput, DeckleResult> = {
  tool: 'deckle',

  createSchema(numberFormat) {
    const fields = createFieldSchemas(numberFormat);
    return z.object({
      ...createCommonShape(fields),
      reelWidths: createListSchema('reelWidths', fields),
      orderWidths: createListSchema('orderWidths', fields),
      knifeCount: z.enum(KNIFE_COUNTS),
      minimumTrim: fields.length(RANGES.allowance),
    });
  },

  createDefaultValues(settings) {
    const unit = settings.defaultUnit;
    return {
      ...createDefaultCommonValues(settings),
      reelWidths: [createDefaultEntry(unit, '1600', '64')],
      orderWidths: [createDefaultEntry(unit, '750', '30'), createDefaultEntry(unit, '820', '33')],
      knifeCount: '2',
      minimumTrim: createDefaultEntry(unit, '20', '3/4'),
    };
  },

  calculateResult({ reelWidths, orderWidths, minimumTrim, knifeCount }) {
    return searchCombinations({
      reelWidthsMm: reelWidths.map((width) => width.mm),
      orderWidthsMm: orderWidths.map((width) => width.mm),
      minimumTrimMm: minimumTrim.mm,
      knifeCount: Number(knifeCount),
    });
  },

  formatSummary(
    { reelWidths, orderWidths, knifeCount },
    { combinationCount, combinations: [bestCombination] },
  ) {
    const reels = reelWidths.length === 1 ? `${describeSize(reelWidths)} reel` : `${reelWidths.length} reels`;
    return {
      title: `${reels}, ${describeCount(orderWidths.length, 'width', 'widths')}`,
      detail: `${knifeCount} knives · ${describeCount(combinationCount, 'combination', 'combinations')}`,
      headline: bestCombination
        ? {
            kind: 'percentage',
            value: measureCombination(bestCombination).trimPct.toFixed(),
            caption: 'least trim',
          }
        : { kind: 'count', value: '0', caption: 'combinations' },
    };
  },
};
