import { useApi } from '@/hooks/useApi';

import { useEndSession } from './useEndSession';

/** Returns a function that revokes the session and wipes the device, also if revocation fails. */
export function useSignOut() {
  const api = useApi();
  const endSession = useEndSession();

  return async () => {
    await Promise.allSettled([api.DELETE('/auth/session')]);
    await endSession();
  };
}
