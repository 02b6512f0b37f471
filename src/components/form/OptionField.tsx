import type { ReactNode } from 'react';
import { UNITS } from '../../store/domain/length';
import { SegmentedControl, type SegmentedControlProps } from '../ui/SegmentedControl';
import { useFieldValue } from './Form';

export const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

/** A segmented control on the form value at `name`. */
export function OptionField<TValue extends string>(
  props: Omit<SegmentedControlProps<TValue>, 'value' | 'onChange'>,
): ReactNode {
  const [value, setValue] = useFieldValue<TValue>(props.name);
  return <SegmentedControl {...props} value={value} onChange={setValue} />;
}
