import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads a list route page by page. `data` is the items of all loaded pages. */
export function usePagedQuery<Item extends {id: string}>(
  queryKey: QueryKey,
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<{data: Page<Item>}>,
  refetchIntervalMs?: number,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({pageParam, signal}) =>
      (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    refetchInterval: refetchIntervalMs,
    select: flattenPages<Item>,
    // The rows stay while the next search loads.
    placeholderData: keepPreviousData,
  });
}

/** An item that moved between two page loads appears on both pages, and is kept once. */
function flattenPages<Item extends {id: string}>({
  pages,
}: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
