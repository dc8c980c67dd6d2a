import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { userStorage } from '@/utils/userStorage';

import { queryKeys } from './queryKeys';

// A stored cache with another version is discarded. To keep it across a change in the shape of a
// persisted query, leave this value and convert the old shape in the persister's `deserialize`.
const CACHE_VERSION = '1';
const WRITE_INTERVAL_MS = 1000;

export const PERSISTED_QUERY_KEYS = [
  queryKeys.currentUser,
  queryKeys.links,
  queryKeys.places,
  queryKeys.summary,
];

function createPersistOptions(queryClient, throttleTime) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: userStorage, key: 'queries', throttleTime }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default tests for status "success", which would drop the data after a failed refetch.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined &&
        PERSISTED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query)),
      shouldDehydrateMutation: () => false,
    },
  };
}

/**
 * Loads the stored queries as stale data, then stores every change.
 * @returns {Promise<() => void>} A function that stops the storing.
 */
export async function startQueryPersistence(queryClient) {
  const options = createPersistOptions(queryClient, WRITE_INTERVAL_MS);
  const [unsubscribe, restoration] = persistQueryClient(options);
  // The library removes an unreadable cache before it rejects, and the server refills it.
  await Promise.allSettled([restoration]);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return () => {
    unsubscribe();
    // Also cancels a throttled write.
    options.persister.removeClient();
  };
}

/** Stores the persisted queries without waiting for WRITE_INTERVAL_MS. */
export function flushQueryPersistence(queryClient) {
  return persistQueryClientSave(createPersistOptions(queryClient, 0));
}
