import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Divider } from './Card';
import { QueryFallback, StateMessage } from './StateMessage';

interface QueryListProps<TRecord> {
  query: UseQueryResult<TRecord[]>;
  /** Completes "Could not load …". */
  subject: string;
  emptyState: ComponentProps<typeof StateMessage>;
  renderRecord: (record: TRecord) => ReactElement;
  onEndReached?: () => void;
}

/** Record lists are FlatLists: FlashList measures the rows of a hidden tab as zero high, and then mounts them all. */
export const VIRTUALIZED_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  initialNumToRender: 12,
  windowSize: 5,
  onEndReachedThreshold: 2,
} as const;

/** A virtualised list of a query's records, with its empty, loading and failed states. */
export function QueryList<TRecord extends { id: string }>({
  query,
  subject,
  emptyState,
  renderRecord,
  onEndReached,
}: QueryListProps<TRecord>): ReactNode {
  if (!query.data) return <QueryFallback query={query} subject={subject} />;
  if (query.data.length === 0) return <StateMessage {...emptyState} />;
  return (
    <FlatList
      data={query.data}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRecord(item)}
      ItemSeparatorComponent={Divider}
      {...VIRTUALIZED_LIST_PROPS}
      onEndReached={onEndReached}
    />
  );
}
