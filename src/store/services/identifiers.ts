import { getRandomBytes, randomUUID } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** For calculations, quotations and quotation lines. */
export function createUuid(): string {
  return randomUUID();
}

/** For the company profile, papers and board presets. Hermes has no `crypto.getRandomValues` for nanoid to use. */
export const createTextId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
