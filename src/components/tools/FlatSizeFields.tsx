import type { ReactNode } from 'react';
import { FieldRow } from '../form/FieldRow';
import { LengthField } from '../form/LengthField';

const DIMENSION_NAMES = ['length', 'width'] as const;

/** The fields of `FlatSizeValues`. A whole size entered as the length fills both. */
export function FlatSizeFields(): ReactNode {
  return (
    <FieldRow>
      <LengthField name="length" label="Length" sizeNames={DIMENSION_NAMES} />
      <LengthField name="width" label="Width" />
    </FieldRow>
  );
}
