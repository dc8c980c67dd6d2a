import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

/** The query of a public profile. Each request records a view, so nothing may prefetch it. */
export function useProfile(shortId) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.profiles, shortId],
    queryFn: ({ signal }) => api.GET('/p/{shortId}', { params: { path: { shortId } }, signal }),
    // A profile kept after the screen closes could outlive a block or a link turning private.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
