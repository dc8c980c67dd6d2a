import { useSessionStore } from './useSessionStore';

/** Returns a function that wipes the token and the user's data without calling the server. */
export function useEndSession() {
  return useSessionStore((state) => state.endSession);
}
