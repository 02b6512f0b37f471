import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';
import { normalizeNumericText } from './input/normalizeNumericText';

const DIMENSION_SEPARATOR_PATTERN = /(\d(?: ?(?:mm|cm|in|"))?) ?[x×*] ?(?=\d|$)/g;

/**
 * Folds letter case in any script and removes Latin accents; SQLite folds ASCII case only.
 * The round trip through upper case maps "ß" to "ss"; the final sigma is positional, so it is unified.
 */
function foldText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reduces every notation of a size to one: "400 × 300,5 mm" and "400*300.5mm" both become "400x300.5mm". */
function foldSizeNotation(text: string): string {
  return foldText(normalizeNumericText(text))
    .replace(DIMENSION_SEPARATOR_PATTERN, '$1x')
    .replace(/(\d) (?=(mm|cm|in)(\b|x))/g, '$1')
    .replace(/(\d)-(?=\d+\/\d)/g, '$1 ')
    .replace(/(\d),(?=\d|$)/g, '$1.');
}

/**
 * Returns the forms in which `text` is stored and searched for; a blank text has none. The size notation depends on
 * neighbouring characters, so the plain form is kept too: every substring of a field then finds that field.
 */
export function listSearchForms(text: string): string[] {
  return uniq([foldText(text), foldSizeNotation(text)]).filter(Boolean);
}

/** Builds a record's `search_text` column. The line break keeps a match from spanning two fields. */
export function createSearchText(fields: readonly string[]): string {
  return fields.flatMap(listSearchForms).join('\n');
}
