const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FRACTION_GLYPHS = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[/⁄][₀-₉\d]+/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
// Tabs and line breaks are excluded: they separate spreadsheet cells, never digit groups.
const SPACES = /[ \u00a0\u2000-\u200a\u202f\u205f\u3000]+/g;
const NON_ASCII_DIGITS = /[٠-٩۰-۹०-९০-৯]/g;
/** Bengali, Devanagari, Urdu and Arabic-Indic, in descending order. */
const ZERO_CODE_POINTS = [0x9e6, 0x966, 0x6f0, 0x660];

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
}

/**
 * Maps digits, spaces, dashes and fraction glyphs to ASCII. NFKC is applied to selected characters only:
 * on the whole text it turns "9½" into "91⁄2" and "10²" into "102".
 */
export function normalizeNumericText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FRACTION_GLYPHS, (fraction) => ` ${fraction.normalize('NFKC')} `)
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(NON_ASCII_DIGITS, convertDigitToAscii)
    .replace(/[⁄∕]/g, '/')
    .replace(/[\u2010-\u2014−]/g, '-')
    .replace(SPACES, ' ')
    .trim();
}
