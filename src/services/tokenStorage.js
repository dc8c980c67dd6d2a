import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
// Keeps the token out of backups that are restored on another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores the session in the iOS Keychain or under an Android Keystore key. */
export const tokenStorage = {
  /** @returns {Promise<import('@/features/auth/createSessionStore').StoredSession | null>} */
  readSession: async () => JSON.parse(await SecureStore.getItemAsync(SESSION_KEY, OPTIONS)),
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
