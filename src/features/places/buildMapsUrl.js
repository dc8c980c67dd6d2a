import { Platform } from 'react-native';

/**
 * Returns the URL that shows `place` as a labeled pin in the phone's maps app.
 * @param {import('@/api/schema').components['schemas']['Place']} place
 */
export function buildMapsUrl({ name, lat, lng }) {
  const coordinates = `${lat},${lng}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo URI.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

  return Platform.OS === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${label}`;
}
