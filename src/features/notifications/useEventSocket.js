import { useRef } from 'react';

import { connectEventSocket } from '@/api/connectEventSocket';
import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { useRuntime } from '@/runtime/RuntimeProvider';

import { EVENT_QUERY_KEYS, getChangedQueryKeys } from './events';

/** Keeps lists and badges current while the app is online and in the foreground. */
export function useEventSocket() {
  const { queryClient, services, sessionStore } = useRuntime();
  const attemptCountRef = useRef(0);

  useOnlineEffect(() =>
    connectEventSocket({
      createSocket() {
        attemptCountRef.current += 1;
        const url = `${services.apiUrl.replace(/^http/, 'ws')}/events`;
        return services.createEventSocket(url, sessionStore.getState().session?.token);
      },
      onOpen() {
        // The server does not replay the events that it sent while the socket was closed.
        if (attemptCountRef.current > 1) invalidateQueries(queryClient, EVENT_QUERY_KEYS);
      },
      onEvent: (event) => invalidateQueries(queryClient, getChangedQueryKeys(event)),
      // The server closes the socket of a revoked session, but only an HTTP request sees the 401.
      onDisconnect: () => invalidateQueries(queryClient, [queryKeys.currentUser]),
    }),
  );
}
