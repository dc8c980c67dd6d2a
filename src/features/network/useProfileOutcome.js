import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { queryKeys } from '@/api/queryKeys';

/**
 * Returns a function that gives the server's response to a profile opened since the caller mounted:
 * 'loaded', 'unavailable', or undefined without one. The cache drops a profile with its screen, so
 * the outcomes are recorded as they occur.
 */
export function useProfileOutcome() {
  const queryClient = useQueryClient();
  const outcomesRef = useRef(new Map());

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ query }) => {
        if (!matchQuery({ queryKey: queryKeys.profiles }, query)) return;
        const shortId = query.queryKey.at(-1);
        const { data, error } = query.state;
        if (error?.code === 'profile_unavailable') outcomesRef.current.set(shortId, 'unavailable');
        else if (data) outcomesRef.current.set(shortId, 'loaded');
      }),
    [queryClient],
  );

  return useCallback((shortId) => outcomesRef.current.get(shortId), []);
}
