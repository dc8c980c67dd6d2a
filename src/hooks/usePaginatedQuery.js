import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from './useApi';

/**
 * Queries an `{ items, nextCursor }` list. Returns useInfiniteQuery's result with the `items` of
 * all loaded pages. `queryKey` must contain every value in `params`.
 * @param {{ queryKey: unknown[], path: keyof import('@/api/schema').paths,
 *   params?: { path?: object, query?: object } }} options Also takes useInfiniteQuery's options.
 */
export function usePaginatedQuery({ path, params, ...queryOptions }) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.GET(path, {
        params: { ...params, query: { ...params?.query, cursor: pageParam } },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  return { ...query, items };
}
