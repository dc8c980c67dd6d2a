import { TEXT_LIMITS } from '@/constants/textLimits';
import { countCharacters, foldText, normalizeText, removeInvisibleMarks } from '@/utils/text';

import { getDuplicateKey } from '../getDuplicateKey';
import { findUrls } from '../input/findUrls';
import { parseHttpsUrl } from '../input/url';
import { parseLinkInput } from '../parseLinkInput';
import { findPlatformByHost, isBrand, PLATFORMS } from '../platforms';

/**
 * @typedef {import('../parseLinkInput').LinkTarget & { key: string, title: string }} DetectedLink
 * @typedef {{ input: string, platform: string | null, errorCode: string }} InvalidEntry
 */

const PLATFORM_IDS_BY_NAME = new Map([
  ...PLATFORMS.filter(isBrand).map(({ id }) => [id, id]),
  ['fb', 'facebook'],
  ['ig', 'instagram'],
  ['insta', 'instagram'],
  ['ko-fi', 'kofi'],
  ['twitter', 'x'],
  ['yt', 'youtube'],
]);
// A line break, or what separates the entries of a one-line bio such as "Editor | IG: @a YT: @b".
const LINE_SEPARATOR_PATTERN =
  /[\r\n\u2028]| [•·] |[|,;/] (?=\p{L}{1,20}(?:: | [@+]))| (?<=(?:^|[\s:])@\S{1,100} )/u;
// Bullets, emoji, numbering, opening quotes and separators before a line's text.
const LINE_PREFIX_PATTERN = /^(?:[^\p{L}\p{N}@]|\d{1,3}[.)]\s)+/u;
const TRAILING_SEPARATOR_PATTERN = /[\s:|,;=<>→"*[\](\p{Pd}]{1,40}$/u;
// "Instagram: name", "Instagram - name", "IG @name", "WhatsApp +1 202 555 0123" or two cells.
const NAMED_ENTRY_PATTERN =
  /^([a-z-]{1,12})(?:["*\s]{0,3}[:|=\t]|"?[,;](?=\S)| \p{Pd} | (?=[@+]))[\s"*]*([^"|]+)/iu;
// A mention, a phone number or a single word. Several words are prose.
const HANDLE_PATTERN = /^@\S*[^\s.,;!]|^[+(\p{Nd}]\P{L}*\p{Nd}$|^\S+$/u;
const MENTION_PATTERN = /^@\S+$/;
// A CSV header whose first column holds the URLs. It captures the delimiter.
const URL_HEADER_PATTERN = /^(?:url|link)([,;])\S/im;

/** Returns the label in "Portfolio: " or "[Portfolio](". A sentence before a URL is not a title. */
function extractTitle(precedingText) {
  const text = precedingText.replace(LINE_PREFIX_PATTERN, '');
  const separator = TRAILING_SEPARATOR_PATTERN.exec(text)?.[0] ?? '';
  if (!/[^ "*<([]/.test(separator)) return '';

  const title = normalizeText(text.slice(0, -separator.length)).replace(/\s+/g, ' ');
  const isUsable =
    countCharacters(title) <= TEXT_LIMITS.linkTitle && !PLATFORM_IDS_BY_NAME.has(foldText(title));
  return isUsable ? title : '';
}

function parseEntry(platform, input, title = '') {
  return { platform, input, title, ...parseLinkInput({ platform, input }) };
}

function parseUrls(line, urls) {
  return urls.map((url, index) => {
    const previousUrl = urls[index - 1];
    const labelIndex = previousUrl ? previousUrl.index + previousUrl.text.length : 0;
    const hostname = parseHttpsUrl(url.text)?.hostname ?? '';
    const platformId = findPlatformByHost(hostname)?.id ?? 'website';
    return parseEntry(platformId, url.text, extractTitle(line.slice(labelIndex, url.index)));
  });
}

function parseLine(line, cellDelimiter) {
  const text = line.replace(LINE_PREFIX_PATTERN, '').trim();
  const urls = findUrls(line, cellDelimiter);
  const [, name = '', value = ''] = NAMED_ENTRY_PATTERN.exec(text) ?? [];
  const [handle] = HANDLE_PATTERN.exec(value.trim()) ?? [];
  const platformId = PLATFORM_IDS_BY_NAME.get(name.toLowerCase());

  // After a platform's name, a dotted word such as "sample.studio" is a handle.
  if (platformId && handle && urls.every((url) => !url.text.includes('/'))) {
    return [parseEntry(platformId, handle)];
  }
  if (MENTION_PATTERN.test(text)) {
    return [{ platform: null, input: text, errorCode: 'platform_required' }];
  }
  return parseUrls(line, urls);
}

/**
 * Finds the links in a block of text, each once, and the entries that could not be read as links.
 * @param {string} text
 * @returns {{ links: DetectedLink[], invalidEntries: InvalidEntry[] }}
 */
export function extractLinks(text) {
  const plainText = removeInvisibleMarks(text).replaceAll('&amp;', '&');
  const cellDelimiter = URL_HEADER_PATTERN.exec(plainText)?.[1];
  const entries = plainText
    .split(LINE_SEPARATOR_PATTERN)
    .flatMap((line) => parseLine(line, cellDelimiter));
  const linksByKey = new Map();
  const invalidEntries = [];

  for (const { input, errorCode, ...link } of entries) {
    if (errorCode) {
      invalidEntries.push({ input, platform: link.platform, errorCode });
      continue;
    }
    const key = getDuplicateKey(link);
    if (!linksByKey.has(key)) linksByKey.set(key, { ...link, key });
  }
  return { links: [...linksByKey.values()], invalidEntries };
}
