import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';
import { useIdempotentBody } from '@/hooks/useIdempotentBody';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

const LISTS_KEY = [...queryKeys.proposals, 'list'];
const getDetailKey = (id) => [...queryKeys.proposals, 'detail', id];

/** @param {import('@/api/schema').components['schemas']['ProposalDirection']} direction */
export function useProposals(direction) {
  return usePaginatedQuery({
    queryKey: [...LISTS_KEY, direction],
    path: '/proposals',
    params: { query: { direction } },
  });
}

export function useProposal(id) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) => api.GET('/proposals/{id}', { params: { path: { id } }, signal }),
  });
}

export function useSendProposal() {
  const api = useApi();
  const queryClient = useQueryClient();
  const addClientId = useIdempotentBody();

  return useMutation({
    mutationFn: (body) => api.POST('/proposals', { body: addClientId(body) }),
    onSuccess: () => {
      invalidateQueries(queryClient, [LISTS_KEY]);
    },
  });
}

/** A mutation that takes the new status of the proposal `id`. */
export function useUpdateProposal(id) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (status) =>
      api.PATCH('/proposals/{id}', { params: { path: { id } }, body: { status } }),
    onSuccess: (proposal) => queryClient.setQueryData(getDetailKey(id), proposal),
    // A refusal means that the other user changed the proposal, so it is refetched then too.
    onSettled: () => {
      invalidateQueries(queryClient, [queryKeys.proposals, queryKeys.summary]);
    },
  });
}
