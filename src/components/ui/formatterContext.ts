import { createContext, use, useMemo } from 'react';
import { createFormatter, type Formatter } from '../../store/domain/format';
import { CANONICAL_FORMAT } from '../../store/domain/numberFormat';

export const FormatterContext = createContext<Formatter>(createFormatter(CANONICAL_FORMAT, ''));

/** Formats in the active number format. Pass the `currency` of a stored record to show its own symbol. */
export function useFormatter(currency?: string): Formatter {
  const formatter = use(FormatterContext);
  return useMemo(
    () =>
      currency === undefined || currency === formatter.currency
        ? formatter
        : createFormatter(formatter.numberFormat, currency),
    [formatter, currency],
  );
}
