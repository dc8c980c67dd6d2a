import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

/**
 * Returns the query of the user's groups and links. The cache holds only what the server has
 * confirmed; pending changes are applied on top of it here. A failed change therefore disappears
 * without a rollback, whatever other changes overlap it, and is never persisted.
 */
export function useLinkLibrary() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.links,
    queryFn: ({ signal }) => api.GET('/links', { signal }),
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey: queryKeys.links, status: 'pending' },
    select: (mutation) => mutation.state.variables.applyOptimistically,
  });

  const data = useMemo(
    () =>
      query.data &&
      pendingUpdates.filter(Boolean).reduce((library, update) => update(library), query.data),
    [pendingUpdates, query.data],
  );
  return { ...query, data };
}
