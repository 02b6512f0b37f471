import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { formatRelativeDay, getLocalDate, parseLocalDate } from '../../store/domain/localDate';
import { GroupLabel } from '../ui/Card';
import { spacing } from '../ui/tokens';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getStartOfToday(): number {
  return parseLocalDate(getLocalDate(Date.now())).getTime();
}

export function DayHeading({ timestamp }: { timestamp: number | null }): ReactNode {
  // A tab stays mounted overnight, so "Today" is evaluated again whenever the app returns to the foreground.
  const startOfToday = useSyncExternalStore(subscribeToAppState, getStartOfToday);
  return (
    <View testID="heading-day" style={styles.heading}>
      <GroupLabel>
        {timestamp === null ? 'Unknown date' : formatRelativeDay(timestamp, startOfToday)}
      </GroupLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
