import type { PropsWithChildren, ReactNode } from 'react';
import { FieldRow } from '../form/FieldRow';
import { LengthField } from '../form/LengthField';
import { OptionField } from '../form/OptionField';
import { CardHeader } from '../ui/Card';

const CARTON_DIMENSION_NAMES = ['length', 'width', 'height'] as const;

const BASIS_OPTIONS = [
  { value: 'internal', label: 'Internal' },
  { value: 'outer', label: 'Outer' },
];

/** Basis, length, width, height and joint, for the top of a `Card`. `children` share the joint's row. */
export function CartonSizeFields({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <CardHeader title="Size">
        <OptionField name="basis" label="Size measured" options={BASIS_OPTIONS} />
      </CardHeader>
      <FieldRow>
        <LengthField name="length" label="Length" sizeNames={CARTON_DIMENSION_NAMES} />
        <LengthField name="width" label="Width" />
        <LengthField name="height" label="Height" />
      </FieldRow>
      <FieldRow>
        <LengthField name="joint" label="Joint" />
        {children}
      </FieldRow>
    </>
  );
}
