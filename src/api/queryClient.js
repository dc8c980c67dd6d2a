import { QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_KEYS } from './queryPersistence';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Screens offer Retry; an automatic retry would multiply the request timeout.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // The default mode would queue an offline write and replay it later.
      mutations: { networkMode: 'always' },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}
