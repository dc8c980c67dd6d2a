import { useMutation } from '@tanstack/react-query';

import { useOnlineEffect } from '@/hooks/useOnlineEffect';

import { useSessionStore } from './useSessionStore';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Extends the session once a day while the app is in use. */
export function useSessionRenewal() {
  const issuedAt = useSessionStore((state) => state.session?.issuedAt);
  const renewSession = useSessionStore((state) => state.renewSession);
  const renewal = useMutation({ mutationFn: renewSession });

  useOnlineEffect(() => {
    if (Date.now() - issuedAt >= RENEWAL_INTERVAL_MS) renewal.mutate();
  });
}
