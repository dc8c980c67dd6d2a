import { randomUUID } from 'expo-crypto';

/** Creates a push service. The development server logs what it sends to this token. */
export function createFakePush({ isPermissionGranted = true, token = `dev:${randomUUID()}` } = {}) {
  const listeners = new Set();

  return {
    requestPermission: async () => isPermissionGranted,
    getToken: async () => (isPermissionGranted ? token : null),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** @param {import('@/services/createPush').PushMessage} message */
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
