// The server drops bidi embedding, override and isolate characters, and refuses NUL.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\u202A-\u202E\u2066-\u2069]/g;
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
// Arabic-Indic, Persian and Devanagari digits, and their zeros in descending order.
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g;
const LOCAL_ZERO_CODE_POINTS = [0x0966, 0x06f0, 0x0660];
// Marks after other scripts are kept, because in Devanagari they are vowels.
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036F]+/g;
// Latin letters without a Unicode decomposition, and the apostrophe of phone keyboards.
const BASE_LETTERS = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  '’': "'",
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` as the server stores it: with LF line endings, in NFC and trimmed. */
export function normalizeText(text) {
  return text
    .replace(UNSTORABLE_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

/** Returns the length that the server's limits apply to, in Unicode code points. */
export function countCharacters(text) {
  return [...normalizeText(text)].length;
}

/** Returns the search form of `text`: lowercase, without Latin accents and with single spaces. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .replace(LATIN_ACCENT_PATTERN, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export function toAsciiDigits(text) {
  return text.replace(LOCAL_DIGIT_PATTERN, (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - LOCAL_ZERO_CODE_POINTS.find((zero) => zero <= codePoint));
  });
}

/** Removes the direction marks and zero-width characters that copied text often carries. */
export function removeInvisibleMarks(text) {
  return text.replace(FORMAT_CHARACTER_PATTERN, '');
}
