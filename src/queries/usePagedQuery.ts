import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../services/api/paging';

export interface PagedQuery<T> {
  /** Undefined until the first page is known, from the cache or the store. */
  items: T[] | undefined;
  error: Error | null;
  updatedAtMs: number;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

interface PagedQueryOptions<T> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Page<T>>;
  /** Set for search results, which are neither stored nor kept in memory once unused. */
  isTransient?: boolean;
}

export function usePagedQuery<T>({
  queryKey,
  fetchPage,
  isTransient = false,
}: PagedQueryOptions<T>): PagedQuery<T> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: isTransient ? 0 : Infinity,
    meta: { isTransient },
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    items,
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: query.refetch,
  };
}
