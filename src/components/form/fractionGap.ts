import { Platform, type TextStyle } from 'react-native';
import { FRACTION_SPACE_PATTERN } from '../../store/domain/length';

/** Native inputs lack `wordSpacing`, so they show an en space. It has the length of a space, so selections hold. */
const WIDE_SPACE = Platform.select({ native: '\u2002', default: ' ' });

const wideSpaceStyle = { wordSpacing: '0.25em' } as TextStyle;

/** The font's space is so narrow that "9 1/2" would read as "91/2" in an input. */
export function widenFractionGaps(text: string): { value: string; style?: TextStyle } {
  const parts = text.split(FRACTION_SPACE_PATTERN);
  return { value: parts.join(WIDE_SPACE), style: parts.length > 1 ? wideSpaceStyle : undefined };
}

export function restoreFractionGaps(inputText: string): string {
  return inputText.replaceAll(WIDE_SPACE, ' ');
}
