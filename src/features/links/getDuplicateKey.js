import { toASCII } from 'punycode/punycode.js';

/**
 * Returns a string that is equal for links to the same page. It ignores "www.", a trailing slash
 * and the letter case of a handle.
 * @param {{ handle: string | null, url: string }} link
 */
export function getDuplicateKey({ handle, url }) {
  // The server stores an internationalized host in ASCII, which the phone's URL does not produce.
  const key = url.replace(/^https:\/\/(?:www\.)?|\/$/g, '').replace(/^[^/:?#]+/, toASCII);
  return handle ? key.toLowerCase() : key;
}
