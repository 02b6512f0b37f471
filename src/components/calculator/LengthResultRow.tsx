import type { ReactNode } from 'react';
import type { Decimal } from '../../store/domain/decimal';
import { formatTapeInches, type Unit } from '../../store/domain/length';
import { useFieldValue } from '../form/Form';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';

/** A length in the unit of the switch. Inches also show their tape-measure fraction. */
export function LengthResultRow({
  label,
  name,
  lengthMm,
}: {
  label: string;
  name: string;
  lengthMm: Decimal | undefined;
}): ReactNode {
  const { formatLengths } = useFormatter();
  const [unit] = useFieldValue<Unit>('unit');
  const note = lengthMm && unit === 'in' ? `(${formatTapeInches(lengthMm)})` : undefined;
  return (
    <ResultRow label={label} name={name} value={lengthMm && formatLengths([lengthMm], unit)} note={note} />
  );
}
