import { decodePercentEncoding } from './input/decodePercentEncoding';

const ENCODED_NON_ASCII_PATTERN = /(?:%[89a-f][\da-f])+/gi;
// Spaces and direction marks stay encoded, because they could disguise the address.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Z}\p{Cc}\p{Cf}]/u;

function decodeVisibleCharacters(encodedText) {
  const text = decodePercentEncoding(encodedText);
  return INVISIBLE_CHARACTER_PATTERN.test(text) ? encodedText : text;
}

/** Formats a stored URL without its scheme and trailing slash, with non-ASCII text readable. */
export function formatDisplayUrl(url) {
  return url
    .replace(/^https:\/\/|\/$/g, '')
    .replace(ENCODED_NON_ASCII_PATTERN, decodeVisibleCharacters);
}
