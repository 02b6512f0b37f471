export type ParseErrorCode =
  'required' | 'invalidNumber' | 'ambiguousSeparator' | 'invalidFraction' | 'improperFraction' | 'outOfRange';

export interface ParseFailure {
  isValid: false;
  code: ParseErrorCode;
  /** User-facing text, with numbers in the canonical format. */
  message: string;
  /** Canonical field texts that the user probably meant. */
  corrections: string[];
}

export type ParseResult<TValue> = { isValid: true; value: TValue; canonicalText: string } | ParseFailure;

export function createFailure(
  code: ParseErrorCode,
  message: string,
  corrections: string[] = [],
): ParseFailure {
  return { isValid: false, code, message, corrections };
}
