import { getLayerLabel, type LayerInput } from './board';
import type { Decimal } from './decimal';

/** A blank money field that keeps the price from being calculated. */
export interface MissingRate {
  fieldName: string;
  /** Lower case, to follow "Enter". */
  label: string;
}

export function listMissingLayerRates(layers: readonly LayerInput[]): MissingRate[] {
  const indexes = layers.flatMap((layer, index) => (layer.ratePerKg ? [] : index));
  return indexes.map((index) => ({
    fieldName: `layers.${index}.ratePerKg`,
    label:
      indexes.length > 1 ? 'paper rates' : `the ${getLayerLabel(index, layers.length).toLowerCase()} rate`,
  }));
}

export function listMissingBoardRates(input: {
  layers: LayerInput[];
  conversionCostPerKg: Decimal | null;
}): MissingRate[] {
  const layerRates = listMissingLayerRates(input.layers);
  if (input.conversionCostPerKg) return layerRates;
  return [...layerRates, { fieldName: 'conversionCostPerKg', label: 'conversion cost' }];
}

export function describeMissingRates(missingRates: readonly MissingRate[]): string {
  return `Enter ${[...new Set(missingRates.map((rate) => rate.label))].join(' and ')}`;
}
