import {
  countCharacters,
  foldText,
  normalizeText,
  removeInvisibleMarks,
  toAsciiDigits,
} from './text';

test.each([
  ['trims whitespace', '\uFEFF \tMaya\u00A0\n', 'Maya'],
  ['composes accents', 'E\u0301mile', 'Émile'],
  ['converts line endings', 'a\r\nb\rc', 'a\nb\nc'],
  ['removes NUL and bidi controls', '\u202Ea\0b\u202C \u2066c\u2069', 'ab c'],
  ['keeps ZWJ and ZWNJ', '👩\u200D🎨 می\u200Cروم', '👩\u200D🎨 می\u200Cروم'],
])('normalizeText %s', (description, input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

test.each([
  ['🎬', 1],
  ['👩\u200D🎨', 3],
  [' E\u0301\r\nb ', 3],
])('countCharacters(%j) is %d', (input, expected) => {
  expect(countCharacters(input)).toBe(expected);
});

test.each([
  ['Émile', 'emile'],
  ['İpek', 'ipek'],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['São  Paulo ', 'sao paulo'],
  ['Андрей', 'андрей'],
  ['मुंबई', 'मुंबई'],
])('foldText(%j) is %j', (input, expected) => {
  expect(foldText(input)).toBe(expected);
});

test('toAsciiDigits converts Arabic, Persian and Devanagari digits', () => {
  expect(toAsciiDigits('٠٩ ۰۹ ०९ 09')).toBe('09 09 09 09');
});

test('removeInvisibleMarks removes direction marks and zero-width spaces', () => {
  expect(removeInvisibleMarks('\u200Fma\u200Bya\u202C')).toBe('maya');
});
