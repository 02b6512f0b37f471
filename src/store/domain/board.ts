import { z } from 'zod';
import { sumDecimals, type Decimal } from './decimal';
import { FLUTES, mapFlutes, type Flute, type FluteFactors } from './flute';
import type { FieldSchemas, SchemaShape } from './input/fieldSchemas';
import { RANGES } from './limits';

export const PLIES = ['3', '5', '7'] as const;
export type Ply = (typeof PLIES)[number];

export interface LayerValues {
  /** Null for a liner. */
  flute: Flute | null;
  gsm: string;
  ratePerKg: string;
  /** The listed paper that supplies `gsm` and `ratePerKg`; null once either is typed over. */
  paperId: string | null;
}

export interface BoardValues {
  ply: Ply;
  /** Always seven, top liner first, so that changing `ply` loses no layer. */
  layers: LayerValues[];
  fluteFactors: FluteFactors;
}

export interface LayerInput {
  flute: Flute | null;
  gsm: Decimal;
  ratePerKg: Decimal | null;
}

export interface BoardInput {
  ply: Ply;
  layers: LayerInput[];
  fluteFactors: Record<Flute, Decimal>;
}

export interface BoardLayer {
  flute: Flute | null;
  /** GSM after take-up. */
  effectiveGsm: Decimal;
  costPerM2: Decimal | null;
}

export interface Board {
  layers: BoardLayer[];
  gsm: Decimal;
  /** Null while any layer's rate is blank. */
  costPerM2: Decimal | null;
}

const DEFAULT_FLUTE_SEQUENCE = [null, 'B', null, 'C', null, 'A', null] as const;

export function createDefaultBoardValues(fluteFactors: FluteFactors): BoardValues {
  const layers = DEFAULT_FLUTE_SEQUENCE.map((flute) => ({
    flute,
    gsm: flute ? '120' : '150',
    ratePerKg: '',
    paperId: null,
  }));
  return { ply: '3', layers, fluteFactors };
}

export function getActiveLayers({ ply, layers }: Pick<BoardValues, 'ply' | 'layers'>): LayerValues[] {
  return layers.slice(0, Number(ply));
}

/** Drops the layers that the ply hides, so that they are neither validated nor priced. */
export function omitHiddenLayers<TValues extends BoardValues>(values: TValues): TValues {
  return { ...values, layers: getActiveLayers(values) };
}

export function createFluteFactorsSchema(
  fields: FieldSchemas,
): z.ZodType<Record<Flute, Decimal>, FluteFactors> {
  return z.object(mapFlutes(() => fields.decimal(RANGES.fluteFactor)));
}

export function createBoardShape(fields: FieldSchemas): SchemaShape<BoardValues, BoardInput> {
  const layerSchema = z.object({
    flute: z.enum(FLUTES).nullable(),
    gsm: fields.decimal(RANGES.gsm),
    ratePerKg: fields.optionalDecimal(RANGES.money),
    paperId: z.string().nullable(),
  });
  return { ply: z.enum(PLIES), layers: z.array(layerSchema), fluteFactors: createFluteFactorsSchema(fields) };
}

export function calculateWeightKg(areaM2: Decimal, gsm: Decimal): Decimal {
  return areaM2.times(gsm).times('0.001');
}

export function calculateBoard(input: Omit<BoardInput, 'ply'>): Board {
  const layers = input.layers.map(({ flute, gsm, ratePerKg }) => {
    const effectiveGsm = flute ? gsm.times(input.fluteFactors[flute]) : gsm;
    return { flute, effectiveGsm, costPerM2: ratePerKg && effectiveGsm.times(ratePerKg).times('0.001') };
  });
  const costs = layers.map((layer) => layer.costPerM2);
  return {
    layers,
    gsm: sumDecimals(layers.map((layer) => layer.effectiveGsm)),
    costPerM2: costs.every((cost) => cost !== null) ? sumDecimals(costs) : null,
  };
}

/** Describes the active layers as "5-ply BC". */
export function describeBoard(layers: readonly { flute: Flute | null }[]): string {
  return `${layers.length}-ply ${layers.map((layer) => layer.flute ?? '').join('')}`;
}

/** Names a layer by its position: "Top liner", "Flute 2", "Middle liner", "Inner liner". */
export function getLayerLabel(index: number, layerCount: number): string {
  if (index === 0) return 'Top liner';
  if (index === layerCount - 1) return 'Inner liner';
  if (index % 2 === 1) return layerCount > 3 ? `Flute ${(index + 1) / 2}` : 'Flute';
  return layerCount > 5 ? `Middle liner ${index / 2}` : 'Middle liner';
}

/** Describes a board for a customer: "3-ply B flute, 150/120/150 GSM". */
export function describeBoardPapers(layers: readonly LayerInput[]): string {
  return `${describeBoard(layers)} flute, ${layers.map((layer) => layer.gsm.toFixed()).join('/')} GSM`;
}
