import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import type { CommonValues } from '../../store/domain/calculators/calculator';
import { openCalculator } from '../../store/domain/calculators/openCalculator';
import { useCalculatorSources } from '../../store/queries/calculationQueries';
import { useSettings } from '../../store/queries/settingsQueries';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { CalculatorForm, type CalculatorScreenProps } from './CalculatorForm';

/** The screen of one tool. It opens the record in the route's `id` parameter, the draft, or the defaults. */
export function CalculatorScreen<TValues extends CommonValues>(
  props: CalculatorScreenProps<TValues>,
): ReactNode {
  const { calculator, title } = props;
  const { id } = useLocalSearchParams<{ id?: string }>();
  const settings = useSettings();
  const query = useCalculatorSources(calculator.tool, id);
  const sources = typeof query.data === 'object' ? query.data : null;
  const initialState = useMemo(
    () => sources && openCalculator(calculator, sources, settings),
    [calculator, sources, settings],
  );

  if (sources && initialState)
    return <CalculatorForm key={id} {...props} initialState={initialState} papers={sources.papers} />;
  return (
    <RecordFallbackScreen
      title={title}
      subject="this calculator"
      query={query}
      reason={typeof query.data === 'object' ? 'unreadable' : query.data}
    />
  );
}
