import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export interface ResultProps {
  /** Forms the test id `result-<name>`; unique on a screen. */
  name: string;
  /** Shown as a dash when absent. */
  value: string | null | undefined;
}

export const ResultText = memo(function ResultText({
  name,
  value,
  ...props
}: ResultProps & TextProps): ReactNode {
  return (
    <Text {...props} testID={`result-${name}`}>
      {value ?? '—'}
    </Text>
  );
});
