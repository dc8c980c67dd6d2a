import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useSessionStore } from './useSessionStore';

const PROFILE_PATHNAME_PREFIX = '/p/';

/** Leaves a guarded route for Sign-in or Onboarding, and keeps a profile link for afterwards. */
export function AuthRedirect() {
  const pathname = usePathname();
  const destination = useCurrentUser() ? '/onboarding' : '/sign-in';
  const setPendingPathname = useSessionStore((state) => state.setPendingPathname);

  useFocusEffect(
    useCallback(() => {
      if (pathname.startsWith(PROFILE_PATHNAME_PREFIX)) setPendingPathname(pathname);
      // Returns to the destination if it is open already, which keeps the Onboarding form's input.
      router.dismissTo(destination);
    }, [destination, pathname, setPendingPathname]),
  );

  return null;
}
