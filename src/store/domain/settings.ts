import { z } from 'zod';
import type { FluteFactors } from './flute';
import { createFieldSchemas } from './input/fieldSchemas';
import type { Unit } from './length';
import { RANGES } from './limits';
import type { NumberFormat } from './numberFormat';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  defaultUnit: Unit;
  currency: string;
  numberFormat: NumberFormat;
  defaultWastagePct: string;
  defaultMarginPct: string;
  fluteFactors: FluteFactors;
  theme: ThemePreference;
}

/** The settings that are typed rather than chosen. */
export type PricingDefaults = Pick<Settings, 'currency' | 'defaultWastagePct' | 'defaultMarginPct'>;

export function createPricingDefaultsSchema(
  numberFormat: NumberFormat,
): z.ZodType<PricingDefaults, PricingDefaults> {
  const fields = createFieldSchemas(numberFormat);
  const percentageSchema = fields.decimalText(RANGES.percentage);
  return z.object({
    // A digit next to an amount would read as part of it.
    currency: fields.lineText
      .min(1, 'Enter a symbol, such as ₹, $ or AED')
      .regex(/\D$/, 'A symbol cannot end in a digit'),
    defaultWastagePct: percentageSchema,
    defaultMarginPct: percentageSchema,
  });
}
