import { router } from 'expo-router';

/**
 * Opens Profile view. `source` is stored with the contact if the viewer adds this user.
 * @param {string} shortId
 * @param {import('@/api/schema').components['schemas']['ContactSource']} [source]
 */
export function openProfile(shortId, source = 'id') {
  router.navigate({ pathname: '/p/[shortId]', params: { shortId, source } });
}
