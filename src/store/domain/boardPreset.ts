import { z } from 'zod';
import type { BoardValues, LayerValues, Ply } from './board';
import { applyCurrentBoardRates } from './currentRates';
import { createFieldSchemas } from './input/fieldSchemas';
import type { NumberFormat } from './numberFormat';
import type { Paper } from './paper';

export interface BoardPreset {
  id: string;
  name: string;
  ply: Ply;
  /** The active layers only. */
  layers: LayerValues[];
}

/** Replaces the layers that the preset defines, at the current rates of `papers`, and keeps the hidden ones. */
export function applyBoardPreset(
  { layers, fluteFactors }: BoardValues,
  preset: BoardPreset,
  papers: readonly Paper[],
): BoardValues {
  const board = {
    ply: preset.ply,
    layers: layers.map((layer, index) => preset.layers[index] ?? layer),
    fluteFactors,
  };
  return applyCurrentBoardRates(board, { papers, fluteFactors }).values;
}

export function createPresetNameSchema(
  numberFormat: NumberFormat,
  presets: readonly BoardPreset[],
): z.ZodType<{ name: string }, { name: string }> {
  return z.object({
    name: createFieldSchemas(numberFormat)
      .lineText.min(1, 'Enter a name')
      .refine((name) => presets.every((preset) => preset.name !== name), 'Another preset has this name'),
  });
}
