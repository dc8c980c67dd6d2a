import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { setCachedIsContact } from '@/features/network/useContactMutations';
import { useApi } from '@/hooks/useApi';
import { useIdempotentBody } from '@/hooks/useIdempotentBody';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

const APPLICATION_KEYS = [queryKeys.opportunities, queryKeys.ownApplications];

export function useOwnApplications() {
  return usePaginatedQuery({
    queryKey: queryKeys.ownApplications,
    path: '/me/applications',
    // No event reports a closed opportunity, and the event of a decision is delayed.
    staleTime: 0,
  });
}

export function useCreateApplication({ id, poster }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const addClientId = useIdempotentBody();

  return useMutation({
    mutationFn: (body) =>
      api.POST('/opportunities/{id}/applications', {
        params: { path: { id } },
        body: addClientId(body),
      }),
    onSuccess: (_, { addPosterAsContact }) => {
      if (addPosterAsContact) setCachedIsContact(queryClient, poster.shortId, true);
    },
    onSettled: (_, error) => {
      const refetch = invalidateQueries(queryClient, APPLICATION_KEYS);
      // A success stays pending until the opportunity shows it. An error is reported at once.
      return error ? undefined : refetch;
    },
  });
}

export function useWithdrawApplication() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) =>
      api.PATCH('/applications/{id}', { params: { path: { id } }, body: { status: 'withdrawn' } }),
    onSuccess: () => invalidateQueries(queryClient, APPLICATION_KEYS),
  });
}
