import { mapPageItems } from './pages';

/**
 * Applies `mapItems` to each page of the paginated queries under `queryKey`, without a request.
 * They are left stale, because setQueriesData alone would cancel an earlier invalidation.
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 */
export function patchCachedLists(queryClient, queryKey, mapItems) {
  queryClient.setQueriesData({ queryKey }, (data) => mapPageItems(data, mapItems));
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
