import type { LengthEntry, LengthUnit, Unit } from '../length';
import { MAX_NUMERIC_TEXT_LENGTH, RANGES } from '../limits';
import { checkRange } from './checkRange';
import { normalizeNumericText } from './normalizeNumericText';
import {
  getRequiredSuffix,
  parseLength,
  splitLengthText,
  type LengthParseOptions,
  type LengthTextParts,
} from './parseLength';

const DIMENSION_LABELS = { length: 'Length', width: 'Width', height: 'Height' } as const;
export type DimensionName = keyof typeof DIMENSION_LABELS;

export type SizeParseResult =
  { isValid: true; entries: [DimensionName, LengthEntry][] } | { isValid: false; message: string };

interface SizePart extends LengthTextParts {
  name: DimensionName | undefined;
}

/** "B" is breadth, the usual word for width in South Asian enquiries. */
const NAMES_BY_INITIAL: Record<string, DimensionName> = { l: 'length', w: 'width', b: 'width', h: 'height' };
const LABEL_SOURCE = '\\(?(length|width|breadth|height|[lwbh])\\)?';
const LEADING_LABEL_PATTERN = new RegExp(`^${LABEL_SOURCE}\\.? ?[:=-]? ?`, 'i');
const TRAILING_LABEL_PATTERN = new RegExp(` ?${LABEL_SOURCE}$`, 'i');
const SEPARATOR_PATTERN = /[x×✕*\t]/i;

function splitSizePart(text: string, defaultUnit: Unit): SizePart {
  // A trailing label stands before the unit ("250H mm") or after it ("250 mm H").
  const { numberText, suffix } = splitLengthText(text, defaultUnit);
  const pattern = LEADING_LABEL_PATTERN.test(numberText) ? LEADING_LABEL_PATTERN : TRAILING_LABEL_PATTERN;
  const initial = pattern.exec(numberText)?.[1]?.charAt(0).toLowerCase() ?? '';
  return {
    ...splitLengthText(numberText.replace(pattern, '') + suffix, defaultUnit),
    name: NAMES_BY_INITIAL[initial],
  };
}

/** Returns the unit of the parts that have no suffix, or null when it is ambiguous. */
function inferSharedUnit(parts: SizePart[], defaultUnit: Unit): LengthUnit | null {
  const suffixedParts = parts.filter((part) => part.suffix !== '');
  if (suffixedParts.length === 0) return parts.some((part) => part.unit === 'in') ? 'in' : defaultUnit;
  const trailingUnit = parts.at(-1)?.unit ?? defaultUnit;
  return suffixedParts.every((part) => part.unit === trailingUnit) ? trailingUnit : null;
}

/** Returns the field's entry, or the reason why `part` is invalid. */
function parseSizePart(
  part: SizePart,
  sharedUnit: LengthUnit | null,
  options: LengthParseOptions,
): LengthEntry | string {
  const unit = part.suffix ? part.unit : (sharedUnit ?? (part.numberText.includes('/') ? 'in' : null));
  if (!unit) return 'Add its unit';
  const result = parseLength(
    part.numberText + getRequiredSuffix(part.numberText, unit, options.unit),
    options,
  );
  if (!result.isValid) return result.message;
  return (
    checkRange(result.value.mm, RANGES.dimension)?.message ?? {
      text: result.canonicalText,
      unit: options.unit,
    }
  );
}

/** Parses a whole size such as "40 x 30 x 25 cm" into one entry per name. Returns null if `text` is not a size. */
export function parseSize(
  text: string,
  names: readonly DimensionName[],
  options: LengthParseOptions,
): SizeParseResult | null {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return null;
  const parts = normalizeNumericText(text)
    .split(SEPARATOR_PATTERN)
    .map((partText) => splitSizePart(partText.trim(), options.unit));
  if (parts.length < 2) return null;
  if (parts.length > names.length)
    return { isValid: false, message: `Too many values: enter ${names.join(' × ')}` };

  const sharedUnit = inferSharedUnit(parts, options.unit);
  const unlabelledParts = parts.filter((part) => !part.name);
  const entries: [DimensionName, LengthEntry][] = [];
  for (const name of names) {
    const part = parts.find((candidate) => candidate.name === name) ?? unlabelledParts.shift();
    if (!part?.numberText)
      return { isValid: false, message: `${DIMENSION_LABELS[name]} is missing from this size` };
    const entry = parseSizePart(part, sharedUnit, options);
    if (typeof entry === 'string') return { isValid: false, message: `${DIMENSION_LABELS[name]}: ${entry}` };
    entries.push([name, entry]);
  }
  return { isValid: true, entries };
}
