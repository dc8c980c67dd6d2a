import { findPlatformByHost } from '../platforms';
import { parseHttpsUrl } from './url';

// Runs of characters that can belong to a URL. Whitespace, quotes, tags, table bars and the "]("
// of Markdown end a run, and so does a comma or semicolon that another address follows.
const TOKEN_PATTERN =
  /(?:(?!\]\(|[,;](?:https?:|www\.|[a-z\d-]{1,63}\.[a-z]{2,24}\/))[^\s<>"“”„«»`|،、，。])+/giu;
// A scheme or a dotted name. It includes "@", so that a mention or an email is rejected whole.
const URL_START_PATTERN =
  /https?:\/\/|\b(?![a-z]{0,12}https?:)[a-z]{2,12}:\/\/|[@\p{L}\p{N}][@\p{L}\p{M}\p{N}_+-]{0,63}\.[\p{L}\p{N}]/iu;
const PUNCTUATION_PATTERN = /[.,;:!?'’*…।؟\uFE0F\p{Extended_Pictographic}]/u;
// A bare host is distinguished from "notes.txt" or "sample.maker" by its top-level domain.
const COMMON_TLD_PATTERN =
  /\.(?:(?!js$|md$)[a-z]{2}|com|org|net|edu|info|biz|app|art|blog|design|dev|film|link|live|media|online|page|photo|photography|shop|site|store|studio|tech|xyz)$/;

/** Cuts text at the first closing bracket that it did not open, then removes final punctuation. */
function trimUrlEnd(text) {
  const characters = [];
  let bracketDepth = 0;
  for (const character of text) {
    if ('([{'.includes(character)) bracketDepth += 1;
    if (')]}'.includes(character)) bracketDepth -= 1;
    if (bracketDepth < 0) break;
    characters.push(character);
  }
  while (PUNCTUATION_PATTERN.test(characters.at(-1))) characters.pop();
  return characters.join('');
}

/** A CSV cell without quotes ends at the delimiter that precedes it. Other URLs keep their commas. */
function cutAtCellEnd(text, precedingCharacter) {
  return [',', ';'].includes(precedingCharacter) ? text.split(precedingCharacter)[0] : text;
}

function isUrl(text) {
  if (/^(?:[a-z]+:\/\/|www\.)/i.test(text)) return true;
  const url = parseHttpsUrl(text);
  if (!url) return false;
  return (
    text.includes('/') ||
    COMMON_TLD_PATTERN.test(url.hostname) ||
    findPlatformByHost(url.hostname) !== undefined
  );
}

/**
 * Finds the web addresses in prose, Markdown or a spreadsheet row.
 * @param {string} text
 * @param {string} [cellDelimiter] The comma or semicolon that ends a URL at the start of `text`.
 * @returns {{ text: string, index: number }[]}
 */
export function findUrls(text, cellDelimiter) {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap((token) => {
    const startIndex = token[0].search(URL_START_PATTERN);
    if (startIndex === -1) return [];
    const index = token.index + startIndex;
    const cellText = cutAtCellEnd(token[0].slice(startIndex), text[index - 1] ?? cellDelimiter);
    const urlText = trimUrlEnd(cellText);
    return isUrl(urlText) ? [{ text: urlText, index }] : [];
  });
}
