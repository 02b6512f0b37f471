import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatRelativeDay, getLocalDate, parseLocalDate } from '../../store/domain/localDate';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Formats a timestamp as "Today", "Yesterday" or a date. A tab stays mounted overnight, so a resume refreshes it. */
export function useDayFormatter(): (timestamp: number) => string {
  const today = useSyncExternalStore(subscribeToAppState, () => getLocalDate(Date.now()));
  return (timestamp) => formatRelativeDay(timestamp, parseLocalDate(today).getTime());
}
