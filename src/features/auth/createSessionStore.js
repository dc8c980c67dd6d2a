import { createStore } from 'zustand';

import { queryKeys } from '@/api/queryKeys';
import { startQueryPersistence } from '@/api/queryPersistence';
import { clearUserStorage, openUserStorage } from '@/utils/userStorage';

/** @typedef {{ token: string, userId: string, issuedAt: number }} StoredSession */

/**
 * @param {import('@/api/schema').components['schemas']['Session']} response
 * @returns {StoredSession}
 */
function createStoredSession({ token, user }) {
  return { token, userId: user.id, issuedAt: Date.now() };
}

/** Creates the store that holds the session, and opens and wipes the user's data on the device. */
export function createSessionStore({ api, queryClient, services }) {
  const { tokenStorage } = services;
  let stopQueryPersistence = null;

  async function openUserData(userId) {
    await openUserStorage(userId);
    stopQueryPersistence = await startQueryPersistence(queryClient);
  }

  async function wipeUserData() {
    api.abortRequests();
    stopQueryPersistence?.();
    stopQueryPersistence = null;
    queryClient.clear();
    // A failure in one storage must not keep the data in another.
    await Promise.allSettled([
      tokenStorage.deleteSession(),
      clearUserStorage(),
      services.clearCachedFiles(),
    ]);
  }

  return createStore((set) => ({
    isRestoring: true,
    /** @type {StoredSession | null} */
    session: null,
    /** Whether a 401, rather than the user, ended the last session. */
    wasRevoked: false,
    /**
     * The deep link that sign-in or onboarding interrupted.
     * @type {{ pathname: string, viewerShortId: string | null } | null}
     */
    pendingLink: null,

    setPendingLink: (pendingLink) => set({ pendingLink }),

    async restoreSession() {
      try {
        const session = await tokenStorage.readSession();
        // Data without a session comes from an interrupted wipe or a restored device backup.
        await (session ? openUserData(session.userId) : clearUserStorage());
        set({ session, isRestoring: false });
      } catch {
        // Unreadable storage leads to Sign-in, and startSession replaces it.
        set({ isRestoring: false });
      }
    },

    async startSession(response) {
      const session = createStoredSession(response);
      // The rollback of an aborted mutation can write to the query cache after endSession.
      await wipeUserData();
      await tokenStorage.saveSession(session);
      await openUserData(session.userId);
      queryClient.setQueryData(queryKeys.currentUser, response.user);
      set({ session, wasRevoked: false });
    },

    async renewSession() {
      const session = createStoredSession(await api.POST('/auth/refresh'));
      set({ session });
      await tokenStorage.saveSession(session);
    },

    async endSession({ wasRevoked = false } = {}) {
      set({ session: null, wasRevoked });
      await wipeUserData();
    },
  }));
}
