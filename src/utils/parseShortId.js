import { removeInvisibleMarks, toAsciiDigits } from './text';

export const SHORT_ID_LENGTH = 8;

const PROFILE_CODE_PREFIX = 'app://p/';
const PROFILE_CODE_PATTERN = /^app:\/\/p\/([A-HJ-NP-Z2-9]{8})$/;
const EMBEDDED_PROFILE_CODE_PATTERN = /APP:\/\/P\/([A-Z0-9]{8})(?![A-Z0-9])/;
// A profile code prefix, a label such as "Octavo ID: ", or the "@" or "#" of a handle.
const PREFIX_PATTERN = /^(?:.*APP:\/\/P\/|.*:\s|.*\bID:|[@#])/s;
// Whitespace, dashes, quotes, brackets, sentence punctuation and chat markup.
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Pi}\p{Pf}\p{Ps}\p{Pe}"'`*_.,!·\u2212\u060C\u0964]/gu;

/**
 * @typedef {'empty' | 'invalidCharacter' | 'excludedCharacter' | 'invalidLength'} ShortIdErrorCode
 */

/**
 * Reduces typed or pasted text to the characters that may form an ID, without validating them.
 * @param {string} input
 */
export function normalizeShortId(input) {
  const text = toAsciiDigits(removeInvisibleMarks(input.normalize('NFKC')))
    .toUpperCase()
    .trim();
  return (
    text.match(EMBEDDED_PROFILE_CODE_PATTERN)?.[1] ??
    text.replace(PREFIX_PATTERN, '').replace(SEPARATOR_PATTERN, '')
  );
}

/** @returns {ShortIdErrorCode | null} */
function validateShortId(shortId) {
  if (shortId === '') return 'empty';
  if (/[^A-Z0-9]/.test(shortId)) return 'invalidCharacter';
  if (/[OI01]/.test(shortId)) return 'excludedCharacter';
  return shortId.length === SHORT_ID_LENGTH ? null : 'invalidLength';
}

/**
 * Parses a typed ID or a pasted profile code. Exactly one field of the result is null.
 * @param {string} input
 * @returns {{ shortId: string | null, errorCode: ShortIdErrorCode | null }}
 */
export function parseShortId(input) {
  const shortId = normalizeShortId(input);
  const errorCode = validateShortId(shortId);
  return { shortId: errorCode ? null : shortId, errorCode };
}

/**
 * Returns the ID in the content of a QR code, or null unless it is exactly a profile code.
 * @param {string} content
 */
export function parseProfileCode(content) {
  return content.match(PROFILE_CODE_PATTERN)?.[1] ?? null;
}

/** @param {string} shortId */
export function buildProfileCode(shortId) {
  return `${PROFILE_CODE_PREFIX}${shortId}`;
}
