import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/hooks/useApi';

import { getApplicationKey, updateCachedApplication } from '../applicationCache';

/** Loads the application `id` with all of the applicant's links, and marks it as viewed. */
export function useApplication(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getApplicationKey(id),
    queryFn: ({ signal }) => api.GET('/applications/{id}', { params: { path: { id } }, signal }),
    // updateCachedApplication cancels an earlier invalidation, so each opening refetches.
    staleTime: 0,
  });

  // A failure is not reported: the application keeps its unread mark until it is opened again.
  const { mutate: markViewed } = useMutation({
    mutationFn: (viewedId) =>
      api.PATCH('/applications/{id}', {
        params: { path: { id: viewedId } },
        body: { viewed: true },
      }),
    onSuccess: (_, viewedId) =>
      updateCachedApplication(queryClient, viewedId, { viewedAt: new Date().toISOString() }),
  });

  const isUnread = query.data?.viewedAt === null;
  useEffect(() => {
    if (isUnread) markViewed(id);
  }, [id, isUnread, markViewed]);

  return query;
}
