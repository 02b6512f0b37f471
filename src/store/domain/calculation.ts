import { z } from 'zod';
import { FIGURE_KINDS } from './format';
import type { Unit } from './length';
import { localizeNumbers, type NumberFormat } from './numberFormat';
import { decimalTextSchema } from './storedText';

/** Stored identifiers. */
export const TOOLS = [
  'carton',
  'sheet',
  'roll2ply',
  'plant',
  'gsm',
  'gsmWeight',
  'reelSheets',
  'reelDiameter',
  'deckle',
] as const;
export type Tool = (typeof TOOLS)[number];

/** The version of the `inputs`, `outputs` and `summary` JSON. */
export const CALCULATION_FORMAT_VERSION = 1;

export const summarySchema = z.object({
  title: z.string(),
  detail: z.string(),
  headline: z.object({ kind: z.enum(FIGURE_KINDS), value: decimalTextSchema, caption: z.string() }),
});

/** What a list row shows of a calculation. `title` and `detail` are generated text with canonical numbers. */
export type CalculationSummary = z.infer<typeof summarySchema>;

export const pricedLineSchema = z.object({
  description: z.string(),
  quantity: decimalTextSchema,
  unitPrice: decimalTextSchema,
});

/** What a priced calculation contributes to a quotation. All three members hold canonical numbers. */
export type PricedLine = z.infer<typeof pricedLineSchema>;

/** A saved calculation without its inputs and outputs. */
export interface CalculationListItem {
  id: string;
  tool: Tool;
  /** The user's own title; blank means `summary.title`. */
  title: string;
  customer: string;
  currency: string;
  summary: CalculationSummary;
  /** Null for a calculation without a price. */
  quoteLine: PricedLine | null;
  updatedAt: number;
}

export interface Calculation extends CalculationListItem {
  unit: Unit;
  inputs: unknown;
  outputs: unknown;
}

export type CalculationContent = Omit<Calculation, 'updatedAt'>;

export function getCalculationTitle(
  { title, summary }: Pick<Calculation, 'title' | 'summary'>,
  numberFormat: NumberFormat,
): string {
  return title || localizeNumbers(summary.title, numberFormat);
}
