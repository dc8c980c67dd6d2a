import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSessionStore } from './useSessionStore';

/** Opens the deep link that sign-in or onboarding interrupted. */
export function usePendingDeepLink() {
  const pendingPathname = useSessionStore((state) => state.pendingPathname);
  const setPendingPathname = useSessionStore((state) => state.setPendingPathname);

  useFocusEffect(
    useCallback(() => {
      if (pendingPathname === null) return;
      setPendingPathname(null);
      router.push(pendingPathname);
    }, [pendingPathname, setPendingPathname]),
  );
}
