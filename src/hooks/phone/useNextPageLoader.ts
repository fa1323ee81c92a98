import {useEffect, useState} from 'react';
import type {PagedQuery} from './usePagedQuery';

/**
 * Returns a list's `onEndReached` handler. A list reports its end only once, so the request stays
 * pending until more items have loaded: a refetch may delay or cancel it.
 */
export function useNextPageLoader({
  data,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: PagedQuery<unknown>): () => void {
  const itemCount = data?.length ?? 0;
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const shouldFetch =
    itemCount === itemCountAtEnd && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      void fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setItemCountAtEnd(itemCount);
}
