import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import { z } from 'zod';
import { DEFAULT_FLUTE_FACTORS, mapFlutes } from '../domain/flute';
import { UNITS } from '../domain/length';
import { RANGES } from '../domain/limits';
import { NUMBER_FORMATS, selectNumberFormat } from '../domain/numberFormat';
import { THEME_PREFERENCES, type Settings } from '../domain/settings';
import { createStoredNumberSchema } from '../domain/storedText';
import { readPreference, writePreferenceIfAbsent, writePreferences } from './preferenceStorage';

const percentageSchema = createStoredNumberSchema(RANGES.percentage);
const fluteFactorsSchema = z.object(
  mapFlutes((flute) => createStoredNumberSchema(RANGES.fluteFactor).catch(DEFAULT_FLUTE_FACTORS[flute])),
);

function readSetting<TName extends keyof Settings>(
  name: TName,
  schema: z.ZodType<Settings[TName]>,
  fallback: Settings[TName],
): Promise<Settings[TName]> {
  return readPreference(`settings.${name}`, schema, fallback);
}

export async function readSettings(): Promise<Settings> {
  const [{ currencySymbol, decimalSeparator, regionCode }] = getLocales();
  const settings: Settings = {
    defaultUnit: await readSetting('defaultUnit', z.enum(UNITS), 'mm'),
    currency: await readSetting('currency', z.string(), currencySymbol ?? '$'),
    numberFormat: await readSetting(
      'numberFormat',
      z.enum(NUMBER_FORMATS),
      selectNumberFormat(decimalSeparator, regionCode),
    ),
    defaultWastagePct: await readSetting('defaultWastagePct', percentageSchema, '5'),
    defaultMarginPct: await readSetting('defaultMarginPct', percentageSchema, '15'),
    fluteFactors: await readSetting('fluteFactors', fluteFactorsSchema, DEFAULT_FLUTE_FACTORS),
    theme: await readSetting('theme', z.enum(THEME_PREFERENCES), 'system'),
  };
  // Stored once, so that a later change of region relabels no rate. After a failure the next launch tries again.
  for (const name of ['currency', 'numberFormat'] as const) {
    await writePreferenceIfAbsent(`settings.${name}`, settings[name]).catch(noop);
  }
  return settings;
}

/** Writes only the keys in `changes`. */
export function writeSettings(changes: Partial<Settings>): Promise<void> {
  return writePreferences(Object.entries(changes).map(([name, value]) => [`settings.${name}`, value]));
}
