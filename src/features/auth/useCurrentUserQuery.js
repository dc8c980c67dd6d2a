import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

import { useSessionStore } from './useSessionStore';

// The server assigns shortId before the photo is uploaded, and receiving it would close Onboarding
// while a failed upload waits for Retry.
function canRefetchUser(query) {
  return query.state.data?.shortId !== null;
}

/** Queries the signed-in user. Screens read the result through useCurrentUser. */
export function useCurrentUserQuery() {
  const api = useApi();
  const hasSession = useSessionStore((state) => state.session !== null);

  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: ({ signal }) => api.GET('/me', { signal }),
    enabled: hasSession,
    refetchOnReconnect: canRefetchUser,
    refetchOnWindowFocus: canRefetchUser,
  });
}
