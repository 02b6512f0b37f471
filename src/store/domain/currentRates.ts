import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { getActiveLayers, type BoardValues, type LayerValues } from './board';
import { Decimal } from './decimal';
import type { Flute, FluteFactors } from './flute';
import type { Paper } from './paper';

export interface CurrentRates {
  fluteFactors: FluteFactors;
  papers: readonly Paper[];
}

export interface RepricedValues<TValues> {
  values: TValues;
  changes: RateChange[];
}

/** `subject` can hold user text; the two values are canonical numbers. */
export interface RateChange {
  subject: string;
  savedValue: string;
  currentValue: string;
}

function isEffectiveChange({ savedValue, currentValue }: RateChange): boolean {
  return !new Decimal(savedValue).eq(currentValue);
}

export function linkPaper(layer: LayerValues, paper: Paper): LayerValues {
  return { ...layer, gsm: paper.gsm, ratePerKg: paper.ratePerKg, paperId: paper.id };
}

/** Replaces the flute factors, and lists the changes among `usedFlutes`. */
export function applyCurrentFluteFactors<TValues extends { fluteFactors: FluteFactors }>(
  values: TValues,
  usedFlutes: readonly Flute[],
  { fluteFactors }: CurrentRates,
): RepricedValues<TValues> {
  const changes = [...new Set(usedFlutes)].map((flute) => ({
    subject: `${flute} flute factor`,
    savedValue: values.fluteFactors[flute],
    currentValue: fluteFactors[flute],
  }));
  return { values: { ...values, fluteFactors }, changes: changes.filter(isEffectiveChange) };
}

/** Moves a board to the current flute factors and paper list. A layer whose paper was deleted keeps its figures. */
export function applyCurrentBoardRates<TValues extends BoardValues>(
  values: TValues,
  rates: CurrentRates,
): RepricedValues<TValues> {
  const findPaper = (layer: LayerValues): Paper | undefined =>
    rates.papers.find(({ id }) => id === layer.paperId);
  const layers = values.layers.map((layer) => {
    const paper = findPaper(layer);
    return paper ? linkPaper(layer, paper) : layer;
  });
  const activeLayers = getActiveLayers(values);
  const paperChanges = activeLayers.flatMap((layer) => {
    const paper = findPaper(layer);
    if (!paper) return [];
    return [
      { subject: `${paper.name} rate`, savedValue: layer.ratePerKg, currentValue: paper.ratePerKg },
      { subject: `${paper.name} GSM`, savedValue: layer.gsm, currentValue: paper.gsm },
    ].filter(isEffectiveChange);
  });
  const usedFlutes = activeLayers.flatMap((layer) => layer.flute ?? []);
  const repriced = applyCurrentFluteFactors({ ...values, layers }, usedFlutes, rates);
  return { values: repriced.values, changes: [...uniqWith(paperChanges, isEqual), ...repriced.changes] };
}
