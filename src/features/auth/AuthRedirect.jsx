import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useSessionStore } from './useSessionStore';

const PROFILE_PATHNAME_PREFIX = '/p/';

/**
 * Leaves a guarded route for Sign-in or Onboarding, and keeps a profile link for afterwards.
 * @param {{ viewerShortId: string | null }} props The user who opened the route, if any.
 */
export function AuthRedirect({ viewerShortId }) {
  const pathname = usePathname();
  const destination = useCurrentUser() ? '/onboarding' : '/sign-in';
  const setPendingLink = useSessionStore((state) => state.setPendingLink);

  useFocusEffect(
    useCallback(() => {
      if (pathname.startsWith(PROFILE_PATHNAME_PREFIX)) {
        setPendingLink({ pathname, viewerShortId });
      }
      // Returns to the destination if it is open already, which keeps the Onboarding form's input.
      router.dismissTo(destination);
    }, [destination, pathname, setPendingLink, viewerShortId]),
  );

  return null;
}
