import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';
import { useClientId } from '@/hooks/useClientId';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

const OWN_LIST_KEY = [...queryKeys.opportunities, 'own'];

export const getOpportunityKey = (id) => [...queryKeys.opportunities, 'detail', id];

/** Other users' open opportunities that match `filters`: `{ q, kind, category }`. */
export function useOpenOpportunities(filters) {
  // No event reports a new or closed opportunity. Subscribing again on focus refetches the list.
  const subscribed = useIsFocused();
  return usePaginatedQuery({
    queryKey: [...queryKeys.opportunities, 'open', filters],
    path: '/opportunities',
    params: { query: filters },
    subscribed,
  });
}

export function useOwnOpportunities() {
  // Decisions only mark this list as stale. Subscribing again on focus refetches it.
  const subscribed = useIsFocused();
  return usePaginatedQuery({ queryKey: OWN_LIST_KEY, path: '/me/opportunities', subscribed });
}

export function useOpportunity(id) {
  const api = useApi();
  return useQuery({
    queryKey: getOpportunityKey(id),
    queryFn: ({ signal }) => api.GET('/opportunities/{id}', { params: { path: { id } }, signal }),
    enabled: Boolean(id),
  });
}

function patchOpportunity(api, id, body) {
  return api.PATCH('/opportunities/{id}', { params: { path: { id } }, body });
}

function useOpportunityMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (opportunity) => {
      queryClient.setQueryData(getOpportunityKey(opportunity.id), opportunity);
      invalidateQueries(queryClient, [OWN_LIST_KEY, queryKeys.summary]);
    },
  });
}

export function useCreateOpportunity() {
  const api = useApi();
  const [id] = useClientId();

  return useOpportunityMutation(async (fields) => {
    const stored = await api.POST('/opportunities', { body: { id, ...fields } });
    // A retry after a lost response returns the first attempt's record, without later edits.
    const isCurrent = Object.keys(fields).every((name) => stored[name] === fields[name]);
    return isCurrent ? stored : patchOpportunity(api, id, fields);
  });
}

/** A mutation that takes an OpportunityUpdate for the opportunity `id`. */
export function useUpdateOpportunity(id) {
  const api = useApi();
  return useOpportunityMutation((changes) => patchOpportunity(api, id, changes));
}
