import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { jsonTextSchema } from '../domain/storedText';

/**
 * Returns `fallback` for an absent or invalid value, and leaves that value in storage.
 * A failed read rejects, so that no caller mistakes `fallback` for the stored value and writes it back.
 */
export async function readPreference<TValue>(
  key: string,
  schema: z.ZodType<TValue>,
  fallback: TValue,
): Promise<TValue> {
  const result = jsonTextSchema.pipe(schema).safeParse(await AsyncStorage.getItem(key));
  return result.success ? result.data : fallback;
}

/** Writes `entries` in one native call, which is one transaction on Android. */
export function writePreferences(entries: readonly [key: string, value: unknown][]): Promise<void> {
  return AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

export function writePreference(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function writePreferenceIfAbsent(key: string, value: unknown): Promise<void> {
  if ((await AsyncStorage.getItem(key)) === null) await writePreference(key, value);
}
