import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryList } from '../ui/QueryList';

type PagedQueryListProps<TRecord extends { id: string }> = ComponentProps<typeof QueryList<TRecord>> & {
  query: UseInfiniteQueryResult<TRecord[]>;
};

/** A `QueryList` that reads the next page near its end, and reports a page that fails. */
export function PagedQueryList<TRecord extends { id: string }>(
  props: PagedQueryListProps<TRecord>,
): ReactNode {
  const { query, subject } = props;
  const loadNextPage = (): unknown => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return (
    <>
      <QueryList {...props} onEndReached={loadNextPage} />
      {query.isFetchNextPageError && (
        <Notice tone="error" message={`Could not load all of ${subject}`}>
          <Button label="Retry" variant="plain" testID="action-retry" onPress={loadNextPage} />
        </Notice>
      )}
    </>
  );
}
