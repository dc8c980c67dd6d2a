import { mapPageItems } from '@/api/pages';
import { queryKeys } from '@/api/queryKeys';

const LISTS_KEY = [...queryKeys.applications, 'list'];

export const getApplicationKey = (id) => [...queryKeys.applications, 'detail', id];

export const getApplicationListKey = (opportunityId, filters) => [
  ...LISTS_KEY,
  opportunityId,
  filters,
];

/** Whether `error` means that the poster can no longer read or change the application. */
export function isApplicationUnavailable(error) {
  return error?.code === 'application_withdrawn' || error?.code === 'not_found';
}

/**
 * Writes `changes` that the server has stored to every cached copy of the application `id`.
 * A fetch in flight may have read the earlier values and would restore them, so it is restarted.
 */
export async function updateCachedApplication(queryClient, id, changes) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.applications, fetchStatus: 'fetching' });
  const fetchingFilter = { predicate: (query) => fetchingQueries.includes(query) };
  const applyChanges = (application) =>
    application?.id === id ? { ...application, ...changes } : application;

  await queryClient.cancelQueries(fetchingFilter);
  queryClient.setQueryData(getApplicationKey(id), applyChanges);
  queryClient.setQueriesData({ queryKey: LISTS_KEY }, (data) =>
    mapPageItems(data, (items) => items.map(applyChanges)),
  );
  queryClient.invalidateQueries(fetchingFilter);
}
