import { createContext, use } from 'react';

// A context instead of a query per component, so that the route guards and the screens that they
// guard see the end of a session in the same render.
export const CurrentUserContext = createContext(null);

/**
 * Returns the signed-in user. It is null only on the routes that need no session.
 * @returns {import('@/api/schema').components['schemas']['User'] | null}
 */
export function useCurrentUser() {
  return use(CurrentUserContext);
}
