import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { queryKeys } from '@/api/queryKeys';

const REASONS_BY_ERROR_CODE = {
  link_limit_reached: 'links',
  place_limit_reached: 'places',
  pro_required: 'insights',
};

/**
 * Opens the Paywall for a `reason` ('links', 'places' or 'insights') or for a plan limit error.
 * `onUnlock` runs once, if the user is on Pro when the calling screen regains focus.
 */
export function usePaywall() {
  const queryClient = useQueryClient();
  const onUnlockRef = useRef(undefined);

  useFocusEffect(
    useCallback(() => {
      const onUnlock = onUnlockRef.current;
      onUnlockRef.current = undefined;
      if (queryClient.getQueryData(queryKeys.currentUser)?.plan === 'pro') onUnlock?.();
    }, [queryClient]),
  );

  const openPaywall = useCallback((reason, onUnlock) => {
    onUnlockRef.current = onUnlock;
    router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
  }, []);

  /** Returns whether `error` is a plan limit error. */
  const openPaywallForError = useCallback(
    (error, onUnlock) => {
      const reason = REASONS_BY_ERROR_CODE[error?.code];
      if (!reason) return false;
      // The cached plan is outdated if Pro lapsed after the last read.
      queryClient.setQueryData(queryKeys.currentUser, (user) => user && { ...user, plan: 'free' });
      openPaywall(reason, onUnlock);
      return true;
    },
    [openPaywall, queryClient],
  );

  return { openPaywall, openPaywallForError };
}
