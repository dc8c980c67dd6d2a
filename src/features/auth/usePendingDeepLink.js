import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useSessionStore } from './useSessionStore';

/** Opens the deep link that sign-in or onboarding interrupted. */
export function usePendingDeepLink() {
  const { shortId } = useCurrentUser();
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const setPendingLink = useSessionStore((state) => state.setPendingLink);

  useFocusEffect(
    useCallback(() => {
      if (pendingLink === null) return;
      setPendingLink(null);
      // After a 401, another account must not open, and so view, the previous user's screen.
      const { pathname, viewerShortId } = pendingLink;
      if (viewerShortId === null || viewerShortId === shortId) router.push(pathname);
    }, [pendingLink, setPendingLink, shortId]),
  );
}
