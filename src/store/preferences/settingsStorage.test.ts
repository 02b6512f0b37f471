import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { DEFAULT_FLUTE_FACTORS } from '../domain/flute';
import { readSettings, writeSettings } from './settingsStorage';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ currencySymbol: '€', decimalSeparator: ',', regionCode: 'DE' }]),
}));

/** Every value differs from its default. */
const STORED_SETTINGS = {
  defaultUnit: 'in',
  currency: 'AED',
  numberFormat: '12,34,567.89',
  defaultWastagePct: '7.5',
  defaultMarginPct: '22',
  fluteFactors: { A: '1.55', B: '1.4', C: '1.48', E: '1.3' },
  theme: 'dark',
};
const INVALID_TEXTS = ['{"unterminated', 'null', '42', '[]'];

const readStoredEntries = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

test('the currency and number format start from the region, and stay when it changes', async () => {
  getLocales.mockReturnValueOnce([{ currencySymbol: '₹', decimalSeparator: '.', regionCode: 'IN' }]);
  const settings = await readSettings();
  expect(settings).toMatchObject({
    currency: '₹',
    numberFormat: '12,34,567.89',
    defaultUnit: 'mm',
    theme: 'system',
  });
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings.currency', 'settings.numberFormat']);
  expect(await readSettings()).toEqual(settings);
});

test.each([
  ...Object.keys(STORED_SETTINGS).flatMap((name) => INVALID_TEXTS.map((text) => [name, text])),
  ['defaultMarginPct', '"501"'],
  ['defaultWastagePct', '"1e2"'],
  ['theme', '"sepia"'],
])('%s stored as %s falls back alone and stays in storage', async (name, text) => {
  const defaults = await readSettings();
  await writeSettings(STORED_SETTINGS);
  await AsyncStorage.setItem(`settings.${name}`, text);
  expect(await readSettings()).toEqual({ ...STORED_SETTINGS, [name]: defaults[name] });
  expect(await AsyncStorage.getItem(`settings.${name}`)).toBe(text);
});

test('one invalid flute factor falls back alone', async () => {
  await writeSettings({ fluteFactors: { ...STORED_SETTINGS.fluteFactors, C: '9' } });
  expect((await readSettings()).fluteFactors).toEqual({
    ...STORED_SETTINGS.fluteFactors,
    C: DEFAULT_FLUTE_FACTORS.C,
  });
});

test('a failed read rejects instead of returning defaults', async () => {
  await writeSettings(STORED_SETTINGS);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'));
  await expect(readSettings()).rejects.toThrow('Read failed');
  expect(await readSettings()).toEqual(STORED_SETTINGS);
});

test('a write stores only the changed keys, and a failed write stores none', async () => {
  await writeSettings({ theme: 'dark' });
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Write failed'));
  await expect(writeSettings({ currency: '€', defaultMarginPct: '9' })).rejects.toThrow('Write failed');
  expect(await readStoredEntries()).toEqual([['settings.theme', '"dark"']]);
});
