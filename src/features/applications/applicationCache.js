import { patchCachedLists } from '@/api/patchCachedLists';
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

/** Writes `changes` that the server has stored to every cached copy of the application `id`. */
export function updateCachedApplication(queryClient, id, changes) {
  const applyChanges = (application) =>
    application?.id === id ? { ...application, ...changes } : application;

  function writeChanges() {
    queryClient.setQueryData(getApplicationKey(id), applyChanges);
    patchCachedLists(queryClient, LISTS_KEY, (items) => items.map(applyChanges));
  }

  writeChanges();
  // A fetch in flight may have read the earlier values, so the write is repeated after it succeeds.
  queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.applications, fetchStatus: 'fetching' })
    .forEach((query) => query.promise.then(writeChanges, () => {}));
}
