import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

const LIBRARY_FILTER = { queryKey: queryKeys.links };

/** Returns a mutation that saves a LibraryChange. All changes share one queue, in call order. */
export function useLibraryMutation() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: queryKeys.links,
    scope: { id: 'links' },
    mutationFn: (change) => change.sendRequest(api, queryClient.getQueryData(queryKeys.links)),
    onSuccess(update) {
      queryClient.setQueryData(queryKeys.links, update);
      // Restarts a refetch that may have read the library before this change.
      if (queryClient.isFetching(LIBRARY_FILTER)) queryClient.invalidateQueries(LIBRARY_FILTER);
    },
    onError() {
      // The server may have applied a change whose response was lost.
      queryClient.invalidateQueries(LIBRARY_FILTER);
    },
  });
}
