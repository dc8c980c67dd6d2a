/** @typedef {import('../platforms').Platform} Platform */

/** Escapes everything but RFC 3986's unreserved characters, as the server does. */
function encodeHandle(handle) {
  return encodeURIComponent(handle).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function normalizeHandle(platform, text) {
  const handle = text
    .replace(/\s/g, '')
    .replace(/^[@＠]/, '')
    .normalize('NFC');
  const needsDomain = platform.defaultDomain && !handle.includes('.');
  return needsDomain ? `${handle}.${platform.defaultDomain}` : handle;
}

function isValidHandle(platform, handle) {
  // "." and ".." are path navigation, and encodeURIComponent throws on a lone surrogate.
  if (/^\.+$|\p{Cs}/u.test(handle)) return false;
  if (platform.reservedHandles?.includes(handle.toLowerCase())) return false;
  return new RegExp(platform.handlePattern, 'u').test(handle);
}

/**
 * Fills the platform's template with a handle.
 * @param {Platform} platform
 * @param {string} text
 * @returns {import('../parseLinkInput').LinkTarget | null} Null if text is not a valid handle.
 */
export function buildHandleTarget(platform, text) {
  const handle = normalizeHandle(platform, text);
  if (!isValidHandle(platform, handle)) return null;
  const url = platform.urlTemplate.replace('{handle}', encodeHandle(handle));
  return { platform: platform.id, handle, url };
}
