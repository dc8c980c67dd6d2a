import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from '@/api/createApiClient';
import { createQueryClient } from '@/api/queryClient';
import { createSessionStore } from '@/features/auth/createSessionStore';

/**
 * Builds the objects that live as long as the app from the services of an entry point.
 * @param {import('@/services/createServices').Services} services
 */
export function createRuntime(services) {
  const queryClient = createQueryClient();
  const api = createApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    getToken: () => sessionStore.getState().session?.token,
    isOffline: () => !onlineManager.isOnline(),
    onUnauthorized: () => sessionStore.getState().endSession({ wasRevoked: true }),
  });
  const sessionStore = createSessionStore({ api, queryClient, services });

  return { api, queryClient, services, sessionStore };
}
