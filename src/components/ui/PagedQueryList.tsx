import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { QueryList } from './QueryList';

type PagedQueryListProps<TRecord extends { id: string }> = ComponentProps<typeof QueryList<TRecord>> & {
  query: UseInfiniteQueryResult<TRecord[]>;
};

export function loadNextPage(query: UseInfiniteQueryResult): void {
  // Cancelling a refetch would append the next page to stale ones.
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** Reports a failed read while earlier pages are still listed. */
export function PageFailureNotice({
  query,
  subject,
}: {
  query: UseInfiniteQueryResult;
  subject: string;
}): ReactNode {
  if (!query.isError || !query.data) return null;
  return (
    <Notice tone="error" message={`Could not load all of ${subject}`}>
      <Button
        label="Retry"
        variant="plain"
        testID="action-retry"
        onPress={() => (query.isFetchNextPageError ? loadNextPage(query) : query.refetch())}
      />
    </Notice>
  );
}

/** A `QueryList` that reads the next page near its end. */
export function PagedQueryList<TRecord extends { id: string }>(
  props: PagedQueryListProps<TRecord>,
): ReactNode {
  return (
    <>
      <QueryList {...props} onEndReached={() => loadNextPage(props.query)} />
      <PageFailureNotice query={props.query} subject={props.subject} />
    </>
  );
}
