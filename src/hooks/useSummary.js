import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';

import { useApi } from './useApi';

/** Queries the counts shown on Home, in Settings and on the tab badges. */
export function useSummary() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.summary,
    queryFn: ({ signal }) => api.GET('/me/summary', { signal }),
  });
}
