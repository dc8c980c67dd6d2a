/**
 * Returns a string that is equal for links to the same page. It ignores "www.", a trailing slash
 * and the letter case of a handle.
 * @param {{ handle: string | null, url: string }} link
 */
export function getDuplicateKey({ handle, url }) {
  const key = url.replace(/^https:\/\/(?:www\.)?|\/$/g, '');
  return handle ? key.toLowerCase() : key;
}
