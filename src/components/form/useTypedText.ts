import { useState } from 'react';
import { swapSeparators } from '../../store/domain/numberFormat';
import { useFormatter } from '../ui/formatterContext';

/**
 * Returns the text that a numeric field shows: the user's own spelling while `canonicalText` is the value that it
 * produced, and otherwise `canonicalText` in the active number format.
 */
export function useTypedText(
  canonicalText: string,
): [string, (typedText: string, canonicalText: string) => void] {
  const { numberFormat } = useFormatter();
  const [typed, setTyped] = useState<{ text: string; canonicalText: string; numberFormat: string } | null>(
    null,
  );
  const isCurrent = typed?.canonicalText === canonicalText && typed.numberFormat === numberFormat;
  return [
    isCurrent ? typed.text : swapSeparators(canonicalText, numberFormat),
    (text, nextCanonicalText) => setTyped({ text, canonicalText: nextCanonicalText, numberFormat }),
  ];
}
