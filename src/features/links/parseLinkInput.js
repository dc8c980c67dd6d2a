import { TEXT_LIMITS } from '@/constants/textLimits';
import { removeInvisibleMarks } from '@/utils/text';

import { findUrls } from './input/findUrls';
import { buildHandleTarget } from './input/handle';
import { parsePhoneNumber } from './input/phoneNumber';
import { extractHandle } from './input/profileUrl';
import { parseHttpsUrl, removeTrackingParameters } from './input/url';
import { findPlatformByHost, getPlatform, isBrand } from './platforms';

/**
 * @typedef {{ platform: string, handle: string | null, url: string }} LinkTarget
 * @typedef {'input_required' | 'invalid_handle' | 'invalid_url' | 'url_required' | 'url_too_long'
 *   | 'host_mismatch' | 'multiple_urls' | 'country_code_required' | 'invalid_phone_number'
 * } LinkInputErrorCode
 */

// Whitespace, or an opening quote or bracket.
const SURROUNDING_TEXT_PATTERN = /\s|^[<(["'“‘„«`]/;
// A scheme, "www." or a dotted name before a slash. None of them occurs in a handle.
const URL_SYNTAX_PATTERN = /^(?:[a-z]*:?\/\/|https?:|www\.|[^@/.]+\.[^/]+\/)/i;

function buildUrlTarget(platform, url) {
  if (url.length > TEXT_LIMITS.url) return { errorCode: 'url_too_long' };
  return { platform: platform.id, handle: null, url };
}

function parseBrandUrl(platform, url) {
  const handle = extractHandle(platform, url);
  if (handle && platform.inputKind === 'phone') {
    // The digits in a link are already international.
    const target = buildHandleTarget(platform, handle.replace(/^00|[+()-]/g, ''));
    return target ?? { errorCode: 'invalid_phone_number' };
  }
  const profileTarget = handle && buildHandleTarget(platform, handle);
  return profileTarget || buildUrlTarget(platform, removeTrackingParameters(url));
}

function parseTypedHandle(platform, text) {
  // A profile path such as "u/name" or "/in/name/" also identifies the handle.
  const pathUrl =
    text.includes('/') && parseHttpsUrl(`${platform.hosts[0]}/${text.replace(/^\//, '')}`);
  const handle = (pathUrl && extractHandle(platform, pathUrl)) || text;
  return buildHandleTarget(platform, handle) ?? { errorCode: 'invalid_handle' };
}

function parseTypedPhoneNumber(platform, text) {
  const { digits, errorCode = 'invalid_phone_number' } = parsePhoneNumber(text);
  return (digits && buildHandleTarget(platform, digits)) || { errorCode };
}

function parseSingleInput(platform, text) {
  const url = parseHttpsUrl(text);
  if (!isBrand(platform)) {
    return url ? buildUrlTarget(platform, url.href) : { errorCode: 'invalid_url' };
  }

  const hostPlatform = url && findPlatformByHost(url.hostname);
  if (hostPlatform) return parseBrandUrl(hostPlatform, url);
  if (URL_SYNTAX_PATTERN.test(text)) return { errorCode: url ? 'host_mismatch' : 'invalid_url' };

  if (platform.inputKind === 'url') return { errorCode: 'url_required' };
  if (platform.inputKind === 'phone') return parseTypedPhoneNumber(platform, text);
  return parseTypedHandle(platform, text);
}

/**
 * Interprets what a user typed or pasted for a platform. docs/links.md lists the rules.
 * @param {{ platform: string, input: string }} options
 * @returns {LinkTarget | { errorCode: LinkInputErrorCode }}
 */
export function parseLinkInput({ platform, input }) {
  const text = removeInvisibleMarks(input).trim();
  if (/^[@＠]?$/.test(text)) return { errorCode: 'input_required' };
  if (text.length > TEXT_LIMITS.url) return { errorCode: 'url_too_long' };

  const embeddedUrls = SURROUNDING_TEXT_PATTERN.test(text) ? findUrls(text) : [];
  if (embeddedUrls.length > 1) return { errorCode: 'multiple_urls' };
  // Share sheets put a sentence before the URL. Text that only follows a URL is not dropped, since
  // it may be the rest of a URL that a space has broken.
  const sharedUrl = embeddedUrls.find((url) => url.index > 0 && URL_SYNTAX_PATTERN.test(url.text));
  return parseSingleInput(getPlatform(platform), sharedUrl?.text ?? text);
}
