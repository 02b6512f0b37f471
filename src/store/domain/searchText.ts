import deburr from 'lodash/deburr';

/**
 * Folds letter case in any script and removes Latin accents; SQLite folds ASCII case only.
 * The round trip through upper case maps "ß" to "ss"; the final sigma is positional, so it is unified.
 */
export function foldSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Builds a record's `search_text` column. The line break keeps a match from spanning two fields. */
export function createSearchText(fields: readonly string[]): string {
  return fields.map(foldSearchText).join('\n');
}
