import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

import { useSessionStore } from './useSessionStore';

/** Queries the signed-in user. Screens read the result through useCurrentUser. */
export function useCurrentUserQuery() {
  const api = useApi();
  const hasSession = useSessionStore((state) => state.session !== null);

  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: ({ signal }) => api.GET('/me', { signal }),
    enabled: hasSession,
  });
}
