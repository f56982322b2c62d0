import type { Page } from '@quadside/core/common';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
  enabled?: boolean;
  gcTime?: number;
  /** Keeps the previous key's items on screen while the new key loads, as a search needs. */
  keepPreviousItems?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Queries a cursor-paged endpoint. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  fetchPage,
  keepPreviousItems,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
  });
}
