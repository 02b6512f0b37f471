import minBy from 'lodash/minBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { calculatePercentage, sumDecimals, type Decimal } from '../../decimal';

const MAX_LISTED_COMBINATIONS = 500;

export interface DeckleProblem {
  reelWidthsMm: readonly Decimal[];
  orderWidthsMm: readonly Decimal[];
  minimumTrimMm: Decimal;
  /** The most widths in one combination; the fewest is 2. */
  knifeCount: number;
}

export interface Combination {
  reelWidthMm: Decimal;
  /** Widest first. */
  widthsMm: Decimal[];
}

export interface DeckleResult {
  /** Every combination that fits, listed or not. */
  combinationCount: number;
  /** The best `MAX_LISTED_COMBINATIONS`, best first. */
  combinations: Combination[];
}

/** `scaled` is `mm` times a power of ten that makes every length of the problem an integer. */
interface ScaledWidth {
  mm: Decimal;
  scaled: bigint;
}

/** A multiset of ordered widths, as its narrowest width and the set of the others. */
interface WidthSet {
  scaledTotal: bigint;
  lastWidthMm: Decimal;
  lastIndex: number;
  prefix: WidthSet | null;
  /** Orders sets with equal totals: fewer widths first, then wider widths first. */
  rank: number;
}

function createScaler(lengthsMm: readonly Decimal[]): (mm: Decimal) => bigint {
  const decimalPlaces = Math.max(...lengthsMm.map((mm) => mm.decimalPlaces()));
  return (mm) => BigInt(mm.toFixed(decimalPlaces).replace('.', ''));
}

/** Returns each distinct width once, widest first. */
function listDistinctWidths(
  widthsMm: readonly Decimal[],
  scaleLength: (mm: Decimal) => bigint,
): ScaledWidth[] {
  return uniqBy(widthsMm, (mm) => mm.toFixed())
    .sort((left, right) => right.comparedTo(left))
    .map((mm) => ({ mm, scaled: scaleLength(mm) }));
}

/** Returns every multiset of 2 to `knifeCount` widths, greatest total first. */
function listWidthSets(widths: readonly ScaledWidth[], knifeCount: number): WidthSet[] {
  const sets: WidthSet[] = [];
  let prefixes: (WidthSet | null)[] = [null];
  for (let size = 1; size <= knifeCount; size++) {
    const startIndex = sets.length;
    for (const prefix of prefixes) {
      widths.forEach(({ mm, scaled }, index) => {
        if (prefix && index < prefix.lastIndex) return;
        const scaledTotal = prefix ? prefix.scaledTotal + scaled : scaled;
        sets.push({ scaledTotal, lastWidthMm: mm, lastIndex: index, prefix, rank: sets.length });
      });
    }
    prefixes = sets.slice(startIndex);
  }
  return sets.slice(widths.length).sort((left, right) => {
    if (left.scaledTotal === right.scaledTotal) return left.rank - right.rank;
    return left.scaledTotal > right.scaledTotal ? -1 : 1;
  });
}

/** Binary search for the first of `sets` whose total is at most `scaledCapacity`. */
function findFirstFittingIndex(sets: readonly WidthSet[], scaledCapacity: bigint): number {
  return sortedIndexBy<Pick<WidthSet, 'scaledTotal'>>(
    sets,
    { scaledTotal: scaledCapacity },
    (set) => -set.scaledTotal,
  );
}

function listWidths(set: WidthSet | null): Decimal[] {
  return set ? [...listWidths(set.prefix), set.lastWidthMm] : [];
}

/**
 * Lists the combinations with the least trim. The sets are sorted once for all reels: those that fit a reel are
 * then a suffix of that list, already in trim order. The suffix lengths give the count, and merging the suffixes
 * gives the best combinations without building the others.
 */
export function searchCombinations({
  reelWidthsMm,
  orderWidthsMm,
  minimumTrimMm,
  knifeCount,
}: DeckleProblem): DeckleResult {
  const scaleLength = createScaler([...reelWidthsMm, ...orderWidthsMm, minimumTrimMm]);
  const sets = listWidthSets(listDistinctWidths(orderWidthsMm, scaleLength), knifeCount);
  const cursors = listDistinctWidths(reelWidthsMm, scaleLength).map((reel) => ({
    reel,
    index: findFirstFittingIndex(sets, reel.scaled - scaleLength(minimumTrimMm)),
  }));
  const combinationCount = sumBy(cursors, (cursor) => sets.length - cursor.index);

  const combinations: Combination[] = [];
  while (combinations.length < MAX_LISTED_COMBINATIONS) {
    // minBy skips undefined and returns the first of equal trims, which is the wider reel.
    const cursor = minBy(cursors, ({ reel, index }) => sets[index] && reel.scaled - sets[index].scaledTotal);
    if (!cursor) break;
    combinations.push({ reelWidthMm: cursor.reel.mm, widthsMm: listWidths(sets[cursor.index] ?? null) });
    cursor.index++;
  }
  return { combinationCount, combinations };
}

export function measureCombination({
  reelWidthMm,
  widthsMm,
}: Combination): Record<'usedMm' | 'trimMm' | 'trimPct', Decimal> {
  const usedMm = sumDecimals(widthsMm);
  const trimMm = reelWidthMm.minus(usedMm);
  return { usedMm, trimMm, trimPct: calculatePercentage(trimMm, reelWidthMm) };
}
