import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/createApiClient';
import { API_URL } from './servers';

function createApi(token) {
  return createApiClient({ baseUrl: API_URL, getToken: () => token });
}

/** Signs in through the API. Returns the User's fields with `subject`, `session` and `api`. */
export async function signInUser(subject) {
  const { token, user } = await createApi().POST('/auth/google', {
    body: { idToken: `dev:${subject}`, timeZone: 'UTC' },
  });
  const session = { token, userId: user.id, issuedAt: Date.now() };
  return { ...user, subject, session, api: createApi(token) };
}

/** Creates a user who has completed onboarding. `profile` overrides the ProfileUpdate. */
export async function createUser(profile) {
  const user = await signInUser(`e2e-${randomUUID()}`);
  const body = { displayName: 'Sam Rivera', category: 'photographer', ...profile };
  return { ...user, ...(await user.api.PUT('/me/profile', { body })) };
}

/** Returns the localStorage item from which dev/browserServices.js reads the session of `user`. */
export function createSessionItem(user) {
  return { name: 'dev.session', value: JSON.stringify(user?.session ?? null) };
}
