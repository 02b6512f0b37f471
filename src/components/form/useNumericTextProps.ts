import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useWindowDimensions, type TextInputProps } from 'react-native';
import { typeScale } from '../ui/tokens';
import { INPUT_PADDING } from './fieldStyles';
import { widenFractionGaps } from './fractionGap';

const DIGIT_WIDTH_EM = 0.6;
const CHARACTER_WIDTHS_EM: Record<string, number> = {
  '.': 0.3,
  ',': 0.3,
  '/': 0.45,
  ' ': 0.5,
  i: 0.3,
  m: 0.9,
};
const MIN_FONT_SIZE = 11;

/** Shows `text` with a legible fraction gap, in a smaller size if it would otherwise be clipped. */
export function useNumericTextProps(text: string): TextInputProps & { value: string } {
  const { fontScale } = useWindowDimensions();
  const [inputWidth, setInputWidth] = useState(0);
  const textWidthEm = sumBy([...text], (character) => CHARACTER_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM);
  const fittingSize = Math.floor((inputWidth - INPUT_PADDING) / (textWidthEm * fontScale));
  const fullSize = typeScale.heading.fontSize;
  const { value, style } = widenFractionGaps(text);
  return {
    value,
    style: [style, inputWidth > INPUT_PADDING && { fontSize: clamp(fittingSize, MIN_FONT_SIZE, fullSize) }],
    onLayout: (event) => setInputWidth(event.nativeEvent.layout.width),
  };
}
