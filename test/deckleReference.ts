import range from 'lodash/range';

/**
 * The brute-force reference for the deckle search: builds every candidate that fits, then sorts them all.
 * Lengths are integers in any one unit, either all numbers or all bigints.
 */
export function enumerateCombinations({ reelWidths, orderWidths, minimumTrim, knifeCount }) {
  const widths = [...new Set(orderWidths)];
  const widthSets = [];
  for (const first of widths) {
    for (const second of widths.filter((width) => width <= first)) {
      widthSets.push([first, second]);
      if (knifeCount < 3) continue;
      for (const third of widths.filter((width) => width <= second)) widthSets.push([first, second, third]);
    }
  }
  const compareWidths = (left, right) => {
    const index = left.findIndex((width, widthIndex) => width !== right[widthIndex]);
    return index < 0 ? 0 : right[index] - left[index];
  };
  return [...new Set(reelWidths)]
    .flatMap((reelWidth) =>
      widthSets.map((widthSet) => ({
        reelWidth,
        widths: widthSet,
        trim: widthSet.reduce((remainder, width) => remainder - width, reelWidth),
      })),
    )
    .filter(({ trim }) => trim >= minimumTrim)
    .sort((left, right) =>
      Number(
        left.trim - right.trim ||
          right.reelWidth - left.reelWidth ||
          left.widths.length - right.widths.length ||
          compareWidths(left.widths, right.widths),
      ),
    );
}

/** A 3-knife problem in millimetres with distinct, irregular widths, in which every candidate fits. */
export function createDeckleProblem(reelCount, widthCount) {
  return {
    reelWidths: range(reelCount).map((index) => 1900 + ((index * 337) % 701)),
    orderWidths: range(widthCount).map((index) => 200 + ((index * index * 37) % 419)),
    minimumTrim: 20,
    knifeCount: 3,
  };
}

/** Converts a problem in millimetres to the options and fields of a calculator case. */
export function createDeckleCase({ reelWidths, orderWidths, minimumTrim, knifeCount }) {
  const listFields = (name, widths) => widths.map((width, index) => [`${name}.${index}`, String(width)]);
  return {
    tool: 'deckle',
    options: { unit: 'mm', knifeCount: String(knifeCount) },
    fields: Object.fromEntries([
      ...listFields('reelWidths', reelWidths),
      ...listFields('orderWidths', orderWidths),
      ['minimumTrim', String(minimumTrim)],
    ]),
  };
}
